import { groupBy, maxBy, orderBy, uniq } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { splitSentences } from '../extractive/language/splitSentences.ts';
import { decapitalizeSentence, isCommonWord } from '../extractive/language/tagTokens.ts';
import { sampleEvenly } from '../retrieval/sampleEvenly.ts';
import { findNounPhrases, type NounPhrase } from './findNounPhrases.ts';

const MAX_CANDIDATE_COUNT = 40;
/** Bounds the work for each lesson of a long document. */
const MAX_SAMPLE_BLOCK_COUNT = 300;
const MAX_SENTENCE_LENGTH = 900;
const MIN_RECURRING_PHRASE_COUNT = 2;
/** A word that is as frequent in other lessons does not describe this one. */
const MIN_WORD_DISTINCTIVENESS = 0.25;
/** Lets a word that recurs outrank a longer phrase that does not. */
const FIRST_MENTION_DISCOUNT = 0.75;
const PLURAL_PREFERENCE = 3;
const COMMON_WORD_SCORE = 0.3;
const RARE_WORD_SCORE = 0.7;
const NAME_SCORE = 0.5;
const SUBJECT_SCORE = 0.8;
const NAME = /^\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)*$|^\p{Lu}+$/u;
const PLURAL_ENDING = /(?<!s)s$/;

interface Candidate {
  text: string;
  lemmas: string[];
  occurrenceCount: number;
  isSubject: boolean;
  /** The subject of the first sentence is usually the theme of a short text. */
  isOpeningSubject: boolean;
}

/**
 * Returns the noun phrases that best describe `blocks`, no two with a word in common. A phrase ranks by how many of
 * the blocks mention it, and by how few of the other `documentBlocks` do.
 */
export function findKeyPhrases(blocks: SourceBlock[], documentBlocks = blocks): string[] {
  const sample = sampleEvenly(documentBlocks, MAX_SAMPLE_BLOCK_COUNT);
  const [countInBlocks, countInSample] = [createMentionCounter(blocks), createMentionCounter(sample)];
  const candidates = listCandidates(blocks).map((candidate) => {
    const blockCount = countInBlocks(candidate.text);
    const documentBlockCount = (countInSample(candidate.text) * documentBlocks.length) / sample.length;
    const distinctiveness = blockCount / Math.max(documentBlockCount, blockCount, 1);
    const frequency =
      Math.sqrt(blockCount * candidate.occurrenceCount * distinctiveness) - FIRST_MENTION_DISCOUNT;
    return { ...candidate, distinctiveness, score: scoreCandidate(candidate, frequency) };
  });
  const ranked = orderBy(candidates, ['score'], ['desc']);
  // A phrase that occurs once is a detail, unless the text is too short to repeat anything.
  const recurring = selectDistinctPhrases(
    ranked.filter(
      ({ text, occurrenceCount, distinctiveness }) =>
        occurrenceCount > 1 && (text.includes(' ') || distinctiveness >= MIN_WORD_DISTINCTIVENESS),
    ),
  );
  if (recurring.length >= MIN_RECURRING_PHRASE_COUNT) return recurring;
  return selectDistinctPhrases(
    orderBy(ranked, [({ occurrenceCount }) => occurrenceCount > 1, 'isOpeningSubject'], ['desc', 'desc']),
  );
}

/** The counter gives the number of blocks that have a phrase, in the singular or plural, at the start of a word. */
export function createMentionCounter(blocks: SourceBlock[]): (phrase: string) => number {
  const texts = blocks.map(({ text }) => ` ${text.toLowerCase()}`);
  return (phrase) => {
    const stem = ` ${phrase.toLowerCase().replace(PLURAL_ENDING, '')}`;
    return texts.filter((text) => text.includes(stem)).length;
  };
}

function listCandidates(blocks: SourceBlock[]): Candidate[] {
  const occurrences = blocks
    .filter(({ kind }) => kind !== 'heading')
    .flatMap((block) =>
      splitSentences(block.kind === 'tableRow' ? (block.cells[0]?.value ?? '') : block.text),
    )
    .filter((sentence) => sentence.length <= MAX_SENTENCE_LENGTH)
    .flatMap(findNounPhrases);
  const candidates = Object.values(groupBy(occurrences, ({ lemmas }) => JSON.stringify(lemmas))).map(
    (group) => ({
      text: chooseWording(group),
      lemmas: group[0]?.lemmas ?? [],
      occurrenceCount: group.length,
      isSubject: group.some(({ isSubject }) => isSubject),
      isOpeningSubject: group.some((phrase) => phrase === occurrences[0] && phrase.isSubject),
    }),
  );
  const scoreByOccurrences = (candidate: Candidate): number =>
    scoreCandidate(candidate, candidate.occurrenceCount);
  return orderBy(candidates, [scoreByOccurrences], ['desc']).slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the usual wording, preferably in the plural. A word's own case shows only within a sentence. */
function chooseWording(occurrences: NounPhrase[]): string {
  const inner = occurrences.filter(({ isSentenceStart }) => !isSentenceStart).map(({ text }) => text);
  const wordings = inner.length > 0 ? inner : occurrences.map(({ text }) => decapitalizeSentence(text));
  const scoreWording = (wording: string): number =>
    wordings.filter((other) => other === wording).length *
    (PLURAL_ENDING.test(wording) ? PLURAL_PREFERENCE : 1);
  return maxBy(uniq(wordings), scoreWording) ?? '';
}

/** In a short text, where nothing is repeated, the subjects of the sentences come first. */
function scoreCandidate({ text, isSubject }: Candidate, frequency: number): number {
  return frequency * scoreSpecificity(text) + (isSubject ? SUBJECT_SCORE : 0);
}

/** A person, place or acronym is more often an example than the theme. */
function scoreSpecificity(phrase: string): number {
  if (NAME.test(phrase)) return NAME_SCORE;
  if (phrase.includes(' ')) return 1;
  return isCommonWord(phrase.toLowerCase()) ? COMMON_WORD_SCORE : RARE_WORD_SCORE;
}

function selectDistinctPhrases(ranked: Candidate[]): string[] {
  const usedLemmas = new Set<string>();
  const phrases: string[] = [];
  for (const { text, lemmas } of ranked) {
    if (lemmas.some((lemma) => usedLemmas.has(lemma))) continue;
    for (const lemma of lemmas) usedLemmas.add(lemma);
    phrases.push(text);
  }
  return phrases;
}
