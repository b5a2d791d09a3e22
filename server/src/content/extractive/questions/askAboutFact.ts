import { isAttributeCell } from '../facts/createTableRowFacts.ts';
import type { DefinitionFact, Fact, ListFact, TableRowFact } from '../facts/types.ts';
import { isPluralNoun, parseClause } from '../language/parseClause.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { formatSeries } from '../language/words.ts';
import { askAboutClause } from './askAboutClause.ts';
import { getSimpleSubject, removeParentheticals } from './clauseText.ts';
import type { HostQuestion } from './types.ts';

const COUNTED_ITEMS =
  /^(?:there are|the) ((?:two|three|four|five|six|seven|eight|nine|ten|\d+) [^,:;]{3,70}?)(?: (?:are|include)(?: as follows)?)?$/i;

/** Lists the specific questions that `fact` answers, the best first. Many facts have none. */
export function askAboutFact(fact: Fact): HostQuestion[] {
  const [sentence = fact.text] = splitSentences(fact.text);
  switch (fact.kind) {
    case 'keyedQuestion':
      return fact.prompt.endsWith('?') ? [{ technique: 'keyed', text: fact.prompt }] : [];
    case 'tableRow':
      return askAboutTableRow(fact);
    case 'definition':
      return [...askAboutDefinition(fact, sentence), ...askAboutClause(sentence)];
    case 'list':
      return [...askAboutList(fact), ...askAboutClause(sentence)];
    default:
      return askAboutClause(sentence);
  }
}

function askAboutDefinition({ term }: DefinitionFact, sentence: string): HostQuestion[] {
  const clause = parseClause(sentence);
  const subject = clause?.subject.toLowerCase().endsWith(term.toLowerCase()) && getSimpleSubject(clause);
  if (!clause || !subject) return [];
  const { verb } = clause;
  if (verb.lemma === 'be') return [{ technique: 'definition', text: `What ${verb.text} ${subject}?` }];
  if (verb.lemma !== 'mean' && verb.lemma !== 'refer') return [];
  return [{ technique: 'definition', text: `What is meant by ${subject}?` }];
}

function askAboutList({ leadIn }: ListFact): HostQuestion[] {
  const items = COUNTED_ITEMS.exec(leadIn)?.[1];
  return items ? [{ technique: 'list', text: `What are the ${items}?` }] : [];
}

function askAboutTableRow({ cells: [rowCell, ...valueCells] }: TableRowFact): HostQuestion[] {
  if (!rowCell || !valueCells.every(isAttributeCell)) return [];
  const headers = valueCells.map(({ header }) => decapitalizeSentence(header));
  const verb = headers.length > 1 || headers.some(isPluralNoun) ? 'are' : 'is';
  const subject = decapitalizeSentence(removeParentheticals(rowCell.value));
  return [{ technique: 'tableRow', text: `What ${verb} the ${formatSeries(headers)} for ${subject}?` }];
}
