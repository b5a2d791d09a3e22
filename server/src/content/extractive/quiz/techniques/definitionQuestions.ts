import { orderBy, sum } from 'es-toolkit';
import type { DefinitionFact, Fact } from '../../facts/types.ts';
import { isPluralNoun } from '../../language/parseClause.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { capitalizeSentence, countWords, trimPunctuation } from '../../language/words.ts';
import { calculateCoverage, listStems } from '../text/stems.ts';
import { classifyLetterCase } from '../text/terms.ts';
import type { Proposal } from '../types.ts';

const TERM_DECORATION = /^(?:an?|the) | ?\([^()]*\)|["“”]/gi;
const NOUN_PHRASE_OPENING = /^(?:an?|the|any) /i;
const MAX_TERM_WORD_COUNT = 6;
const MAX_DESCRIPTION_WORD_COUNT = 30;
/** Two terms whose definitions share this much may be synonyms. */
const SYNONYM_COVERAGE = 0.75;

export function proposeDefinition(fact: DefinitionFact, documentFacts: Fact[]): Proposal[] {
  const term = getBareTerm(fact);
  if (countWords(term) > MAX_TERM_WORD_COUNT) return [];
  const description = shortenDefinition(fact.definition);
  const stems = listStems(description);
  const others = documentFacts
    .filter((other) => other.kind === 'definition')
    .filter((other) => calculateCoverage(stems, listStems(other.definition)) < SYNONYM_COVERAGE)
    .map((other) => ({ term: getBareTerm(other), similarity: scoreSimilarity(fact, other) }));
  return [
    {
      technique: 'definition',
      fact,
      conceptName: capitalizeSentence(term),
      prompt: wordPrompt(description),
      correctOption: term,
      alternatives: orderBy(others, ['similarity'], ['desc']).map((other) => other.term),
      explanation: splitSentences(fact.text)[0] ?? fact.text,
      bonus: 0,
    },
  ];
}

function getBareTerm({ term }: DefinitionFact): string {
  return term.replace(TERM_DECORATION, '');
}

function shortenDefinition(definition: string): string {
  const [sentence = definition] = splitSentences(definition);
  const [firstClause = sentence] = sentence.split(/; (?![^(]*\))/);
  return trimPunctuation(countWords(sentence) > MAX_DESCRIPTION_WORD_COUNT ? firstClause : sentence);
}

function wordPrompt(description: string): string {
  if (!NOUN_PHRASE_OPENING.test(description)) return `What fits this description: “${description}”?`;
  return `What is the name for ${description.replace(NOUN_PHRASE_OPENING, (word) => word.toLowerCase())}?`;
}

/** Terms that look alike and are defined side by side are the ones that a learner confuses. */
function scoreSimilarity(fact: DefinitionFact, other: DefinitionFact): number {
  const [term, otherTerm] = [getBareTerm(fact), getBareTerm(other)];
  const blockDistance = Math.abs((fact.blockIndexes[0] ?? 0) - (other.blockIndexes[0] ?? 0));
  return sum([
    3 * calculateCoverage(listStems(term), listStems(otherTerm)),
    2 * Number(fact.headingPath.at(-1) === other.headingPath.at(-1)),
    2 * Number(isAcronym(term) === isAcronym(otherTerm)),
    Number(isPluralNoun(term) === isPluralNoun(otherTerm)),
    -Math.abs(countWords(term) - countWords(otherTerm)) / 2,
    -Math.log10(1 + blockDistance),
  ]);
}

function isAcronym(term: string): boolean {
  return classifyLetterCase(term) === 'acronym';
}
