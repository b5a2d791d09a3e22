import { escapeRegExp, isSubset } from 'es-toolkit';
import { isPluralNoun } from '../../language/vocabulary.ts';
import { listKinds } from '../lexicon/nounKinds.ts';
import type { Sentence } from '../text/sentences.ts';
import { calculateCoverage, createPhraseKey, listRoots, listStems, ROOT_LENGTH } from '../text/stems.ts';
import { BLANK } from '../types.ts';

/** A sentence that has this share of a prompt's words says much the same thing. */
const RESTATEMENT_COVERAGE = 0.6;
const RELATING_STEMS = String.raw`(?:is|ar|who|includ|contain)(?! that| differ| not)(?: \S+){0,8}`;
const NEIGHBOR_WORD_COUNT = 3;
const MAX_LENGTH_RATIO = 2;
const TOLERATED_LENGTH_DIFFERENCE = 8;
const PROPER_NAME = /^(?:\p{Lu}\p{Ll}+ ?)+$/u;
const PLURAL_SUBJECT_BLANK = new RegExp(`${BLANK} (?:are|were|have) `);
const WORD_PREFIX = /\bsub-?(?=\w{5})/gi;
const WORD_INITIAL = /(?<![\p{L}\d])(?!(?:of|and|the|for)\b)\p{L}/giu;

/** "Controls" and "common controls" would both be right, as would "DC" and "direct current". */
export function overlapsOption(distractor: string, option: string): boolean {
  const distractorStems = createPhraseKey(distractor).split(' ');
  const optionStems = createPhraseKey(option).split(' ');
  if (isSubset(distractorStems, optionStems) || isSubset(optionStems, distractorStems)) return true;
  return createAcronym(distractor) === option || createAcronym(option) === distractor;
}

/** Writers vary a term, as in "drug vial" and "drug container". Only terms that both have a label surely differ. */
export function mayBeVariant(distractor: string, correctOption: string, labelKeys: Set<string>): boolean {
  const keys = [distractor, correctOption].map(createPhraseKey);
  const [firstStem, otherFirstStem] = keys.map((key) => key.trim().split(' ')[0]);
  return firstStem === otherFirstStem && !keys.every((key) => labelKeys.has(key));
}

/** True when a sentence says that one of the two is, or includes, the other: "every square is a rectangle". */
export function isKindOrPartOf(distractor: string, correctOption: string, mentions: Sentence[]): boolean {
  const keys = [distractor, correctOption].map(createPhraseKey);
  const option = `(?:${keys.map(escapeRegExp).join('|')})`;
  const jointMentions = mentions.filter(({ phraseKey }) => keys.every((key) => phraseKey.includes(key)));
  return jointMentions.some(({ phraseKey }) => new RegExp(option + RELATING_STEMS + option).test(phraseKey));
}

/** "Liquid assets include cash" makes "cash assets" a kind of them, although it shortens that term. */
export function isListedUnder(term: string, broaderTerm: string, mentions: Sentence[]): boolean {
  const [stems = [], broaderStems = []] = [term, broaderTerm].map(listStems);
  if (stems.length < 2 || stems.at(-1) !== broaderStems.at(-1)) return false;
  const statementKey = createPhraseKey(`${broaderTerm} include ${stems.slice(0, -1).join(' ')}`);
  return mentions.some(({ phraseKey }) => phraseKey.includes(statementKey));
}

/** "Your ____ are working" rules out "liver". */
export function disagreesWithVerb(distractor: string, correctOption: string, prompt: string): boolean {
  return PLURAL_SUBJECT_BLANK.test(prompt) && isPluralNoun(correctOption) && !isPluralNoun(distractor);
}

export function createAcronym(phrase: string): string {
  return (phrase.match(WORD_INITIAL) ?? []).join('').toUpperCase();
}

/** A learner rules out an option that the prompt already names. */
export function isNamedIn(text: string, option: string): boolean {
  return createPhraseKey(text).includes(createPhraseKey(option));
}

/** A learner picks the option that repeats the most words of the prompt, even inside longer words. */
export function countRepeatedRoots(prompt: string, option: string): number {
  const isRepeated = (root: string): boolean =>
    listRoots(prompt).includes(root) || (root.length === ROOT_LENGTH && prompt.toLowerCase().includes(root));
  return listRoots(option.replace(WORD_PREFIX, '')).filter(isRepeated).length;
}

/** Other kinds blur into each other, but nobody mistakes a person, a drug or a named place for anything else. */
export function isOtherKind(distractor: string, correctOption: string): boolean {
  const isNamedPlace = PROPER_NAME.test(correctOption) && listKinds(correctOption)[0] === 'place';
  const kinds = isNamedPlace ? ['place'] : ['person', 'drug'];
  return kinds.some(
    (kind) => listKinds(distractor).includes(kind) !== listKinds(correctOption).includes(kind),
  );
}

export function hasSimilarLength(distractor: string, correctOption: string): boolean {
  const [shorter = 0, longer = 0] = [distractor.length, correctOption.length].sort((a, b) => a - b);
  return longer <= Math.max(shorter * MAX_LENGTH_RATIO, shorter + TOLERATED_LENGTH_DIFFERENCE);
}

/** True when one of the `mentions` of `distractor` says of it what the prompt says of the answer. */
export function mayBeTrue(distractor: string, prompt: string, mentions: Sentence[]): boolean {
  const promptStems = listStems(prompt);
  const filledPhraseKeys = listFilledPhrases(distractor, prompt).map(createPhraseKey);
  return mentions.some(
    ({ phraseKey, stems }) =>
      calculateCoverage(promptStems, stems) >= RESTATEMENT_COVERAGE ||
      filledPhraseKeys.some((key) => phraseKey.includes(key)),
  );
}

/** Returns `distractor` with the words before the blank, and with the words after it, where those say something. */
function listFilledPhrases(distractor: string, prompt: string): string[] {
  const [before = '', after] = prompt.split(BLANK);
  if (after === undefined) return [];
  const wordsBefore = before.trim().split(' ').slice(-NEIGHBOR_WORD_COUNT).join(' ');
  const wordsAfter = after.trim().split(' ').slice(0, NEIGHBOR_WORD_COUNT).join(' ');
  return [
    ...(listStems(wordsBefore).length > 1 ? [`${wordsBefore} ${distractor}`] : []),
    ...(listStems(wordsAfter).length > 1 ? [`${distractor} ${wordsAfter}`] : []),
  ];
}
