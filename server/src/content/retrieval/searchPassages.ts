import { sumBy, uniq, windowed, zip } from 'es-toolkit';
import { isInRange } from '../partition/blockRanges.ts';
import type { BlockRange } from '../partition/types.ts';
import { createDefinitionPattern } from './createDefinitionPattern.ts';
import type { Passage } from './createPassages.ts';
import { extractTerms, foldText, splitWords } from './extractTerms.ts';
import type { IndexedPassage, PassageIndex } from './PassageIndex.ts';

export interface PassageMatch {
  passage: Passage;
  score: number;
  /** The share, from 0 to 1, of the query's term weight that the passage and its ancestors hold. */
  coverage: number;
  /** One for each sentence of the passage. */
  sentenceScores: number[];
}

interface SearchOptions {
  /** Limits the search to these blocks. */
  range?: BlockRange;
  /** Its terms raise a passage's rank but do not count toward coverage. */
  subjectText?: string;
}

interface Query {
  terms: { term: string; weight: number }[];
  termBigrams: Set<string>;
  /** Unstemmed and with stop words, so these reward the question's own phrasing. */
  wordBigrams: Set<string>;
  definitionPattern: RegExp | null;
}

interface Candidate {
  entry: IndexedPassage;
  score: number;
}

const CANDIDATE_COUNT = 20;
const TERM_BIGRAM_WEIGHT = 1;
const WORD_BIGRAM_WEIGHT = 0.5;
const DEFINITION_BONUS = 3;

/** Finds candidates by BM25, then ranks them by adding the score of each one's best sentence. */
export function searchPassages(
  index: PassageIndex,
  queryText: string,
  { range, subjectText = '' }: SearchOptions = {},
): PassageMatch[] {
  const terms = extractTerms(queryText).map((term) => index.correctSpelling(term));
  const query: Query = {
    terms: uniq(terms).map((term) => ({ term, weight: index.getInverseFrequency(term) })),
    termBigrams: new Set(listBigrams(terms)),
    wordBigrams: new Set(listBigrams(splitWords(queryText))),
    definitionPattern: createDefinitionPattern(queryText),
  };
  return findCandidates(index, uniq([...terms, ...extractTerms(subjectText)]), range)
    .map((candidate) => rescoreCandidate(candidate, query))
    .sort((first, second) => second.score - first.score);
}

/** Keeps a short sorted list instead of sorting every match, so the cost barely grows with the document. */
function findCandidates(index: PassageIndex, terms: string[], range?: BlockRange): Candidate[] {
  let candidates: Candidate[] = [];
  let minScore = 0;
  index.scoreEntries(terms).forEach((score, entryIndex) => {
    if (score <= minScore) return;
    const entry = index.entries[entryIndex];
    if (!entry || (range && !isInRange(entry.passage.block.index, range))) return;
    candidates = [...candidates, { entry, score }]
      .sort((first, second) => second.score - first.score)
      .slice(0, CANDIDATE_COUNT);
    minScore = candidates[CANDIDATE_COUNT - 1]?.score ?? 0;
  });
  return candidates;
}

function rescoreCandidate({ entry, score }: Candidate, query: Query): PassageMatch {
  const { passage, termsBySentence, contextTerms } = entry;
  const sentenceScores = zip(passage.sentences, termsBySentence).map(
    ([sentence, terms]) =>
      sumMatchedWeights([...terms, ...contextTerms], query) +
      TERM_BIGRAM_WEIGHT * countSharedBigrams(terms, query.termBigrams) +
      WORD_BIGRAM_WEIGHT * countSharedBigrams(splitWords(sentence), query.wordBigrams) +
      (query.definitionPattern?.test(foldText(sentence)) ? DEFINITION_BONUS : 0),
  );
  const matchedWeight = sumMatchedWeights([...termsBySentence.flat(), ...contextTerms], query);
  const coverage = matchedWeight === 0 ? 0 : matchedWeight / sumBy(query.terms, ({ weight }) => weight);
  return { passage, score: score + Math.max(...sentenceScores), coverage, sentenceScores };
}

function sumMatchedWeights(terms: string[], query: Query): number {
  return sumBy(query.terms, ({ term, weight }) => (terms.includes(term) ? weight : 0));
}

function countSharedBigrams(tokens: string[], queryBigrams: Set<string>): number {
  return uniq(listBigrams(tokens).filter((bigram) => queryBigrams.has(bigram))).length;
}

function listBigrams(tokens: string[]): string[] {
  return windowed(tokens, 2).map((pair) => pair.join(' '));
}
