import { areAttributeCells } from '../facts/describeRow.ts';
import { isAttributeLabel } from '../facts/isAttributeLabel.ts';
import type { DefinitionFact, Fact, ListFact, TableRowFact } from '../facts/types.ts';
import { parseClause } from '../language/parseClause.ts';
import { isNounPhrase, isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence, tagTokens } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import { formatSeries, removeParentheticals } from '../language/words.ts';
import { askAboutClause } from './askAboutClause.ts';
import { cacheByFact } from './cacheByFact.ts';
import { findHeadNoun, getSimpleSubject, invertClause } from './clauseText.ts';
import { hasInnerCapital, lowerTitleCase } from './lowerTitleCase.ts';
import type { HostQuestion } from './types.ts';

const DESCRIPTION =
  /^(?:an?|the \w+ (?:who|that|of|responsible)|any\w*|\w{3,}ing|(?!several|some|many|most|all )(?:[a-z-]+ ){1,3}(?:that|of)) /i;
const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const COUNT = String.raw`(?:${COUNT_WORDS.join('|')}|\d+)`;
const NAMED_ITEMS = new RegExp(
  `^(?:there are |the )?((?:${COUNT}|(?:types|kinds|signs|causes|benefits|advantages|examples|phases|stages) of) [^,:;.]{3,70}?)(?: (?:are|include)(?: as follows)?)?$`,
  'i',
);
const ANNOUNCED_ITEMS = new RegExp(
  `^([^,:;.]{0,70}?) ?(?:these|the following|(?<=\\b(?:has|have|into) )${COUNT})(?: ${COUNT})? ((?:[\\w-]+ ){0,2}\\w+s)$`,
);
const EXAMPLE_HEADER = /^examples?$/;
const RESPONSIBILITY_HEADER = /^(?:\w+ )?responsibility$/;
const GERUND = /^\w+ing$/;
const STEP_COUNT = new RegExp(`^([^,:;.]{1,70}) in (?:${COUNT} steps|this order)$`);

/** Lists the specific questions that `fact` answers, the best first. Many facts have none. */
export const askAboutFact = cacheByFact(listQuestions);

function listQuestions(fact: Fact): HostQuestion[] {
  if (fact.kind === 'keyedQuestion')
    return fact.prompt.endsWith('?') ? [{ technique: 'keyed', text: fact.prompt, answer: fact.answer }] : [];
  if (fact.kind === 'tableRow') return askAboutTableRow(fact);
  const [sentence = fact.text] = splitSentences(fact.text);
  const clauseQuestions = askAboutClause(sentence);
  if (fact.kind === 'list') {
    const text = askAboutList(fact);
    return text
      ? [{ technique: 'list', text, answer: fact.spokenItems }, ...clauseQuestions]
      : clauseQuestions;
  }
  // "What is the antidote for heparin?" teaches more than "What is protamine?".
  const isDefinition = fact.kind === 'definition' && clauseQuestions[0]?.technique !== 'role';
  return isDefinition ? [...askAboutDefinition(fact, sentence), ...clauseQuestions] : clauseQuestions;
}

function askAboutDefinition(fact: DefinitionFact, sentence: string): HostQuestion[] {
  if (isGlossaryEntry(fact)) {
    const term = decapitalizeSentence(removeParentheticals(fact.term));
    return [{ technique: 'definition', term, text: askForMeaning(term) }];
  }
  const clause = parseClause(sentence);
  const term = clause?.subject.toLowerCase().endsWith(fact.term.toLowerCase()) && getSimpleSubject(clause);
  if (!clause || !term) return [];
  const { verb } = clause;
  if (verb.lemma === 'be') return [{ technique: 'definition', term, text: `What ${verb.text} ${term}?` }];
  if (verb.lemma !== 'mean' && verb.lemma !== 'refer') return [];
  return [{ technique: 'definition', term, text: askForMeaning(term) }];
}

function askForMeaning(term: string): string {
  return isPluralNoun(findHeadNoun(tagTokens(term))?.text ?? term)
    ? `What are ${term}?`
    : `What does ${term} mean?`;
}

/** "Botnet: a network of…" defines its label, whereas "Calcium: 9 mg/dL" only says something about it. */
function isGlossaryEntry({ text, term, definition }: DefinitionFact): boolean {
  return (
    text.charAt(term.length) === ':' &&
    isNounPhrase(term) &&
    DESCRIPTION.test(definition) &&
    !isSentence(definition) &&
    !parseClause(term)?.predicate
  );
}

function askAboutList({ leadIn, items }: ListFact): string | undefined {
  if (leadIn.endsWith('?')) return leadIn;
  if (items.length === 1) return undefined;
  const itemsName = NAMED_ITEMS.exec(leadIn)?.[1];
  const statedCount = COUNT_WORDS.findIndex((word) => itemsName?.toLowerCase().startsWith(`${word} `)) + 1;
  if (itemsName && !parseClause(itemsName) && statedCount <= items.length)
    return `What are the ${lowerTitleCase(itemsName)}?`;
  const clause = parseClause(leadIn);
  if (!clause) return undefined;
  const [, procedure] = STEP_COUNT.exec(clause.predicate) ?? [];
  const [, stem, noun] = ANNOUNCED_ITEMS.exec(clause.predicate) ?? [];
  const predicate = procedure ?? stem;
  const inverted = predicate === undefined ? undefined : invertClause(clause, predicate);
  const words = [procedure ? 'How' : `Which ${noun}`, inverted, decapitalizeSentence(clause.opener)];
  return inverted && !inverted.endsWith(' of') ? `${words.join(' ').trim()}?` : undefined;
}

function askAboutTableRow({ cells: [rowCell, ...valueCells] }: TableRowFact): HostQuestion[] {
  const hasAttributeHeaders = valueCells.every(
    ({ header }) => isAttributeLabel(header) && !GERUND.test(header),
  );
  // One value is spoken as the whole reply, so it may be a sentence.
  const headerCells = valueCells.map(({ header }) => ({ header, value: '' }));
  if (!rowCell || !isNounPhrase(rowCell.value)) return [];
  if (!hasAttributeHeaders && !areAttributeCells(valueCells.length === 1 ? headerCells : valueCells))
    return [];
  const headers = valueCells.map(({ header }) => lowerTitleCase(header));
  const isExampleRow = EXAMPLE_HEADER.test(headers.join(' '));
  const verb = headers.length > 1 || headers.some(isPluralNoun) ? 'are' : 'is';
  const name = removeParentheticals(rowCell.value);
  // A row in title case is often a product or place, whose words the tagger knows in lower case too.
  const subject = hasInnerCapital(name) ? name : decapitalizeSentence(name);
  const opening = RESPONSIBILITY_HEADER.test(headers.join(' ')) ? 'Who has' : `What ${verb} the`;
  const text = isExampleRow
    ? `Can you give ${verb === 'is' ? 'an example' : 'examples'} for ${subject}?`
    : `${opening} ${formatSeries(headers)} for ${subject}?`;
  const answer = valueCells.length === 1 && !isExampleRow ? valueCells[0]?.value : undefined;
  return [{ technique: 'tableRow', text, answer }];
}
