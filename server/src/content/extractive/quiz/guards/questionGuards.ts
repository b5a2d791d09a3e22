import type { DraftQuestion } from '../../../types.ts';
import { listStems } from '../text/stems.ts';
import { DISTRACTOR_COUNT } from '../types.ts';
import { createAcronym } from './distractorGuards.ts';

export type Wording = Pick<DraftQuestion, 'prompt' | 'correctOption' | 'distractors'>;

/** The stemmer leaves "assessor" and "assess" apart, so stems that start alike count as one. */
const ROOT_LENGTH = 5;
const MIN_PROMPT_STEM_COUNT = 2;
const STANDOUT_LENGTH_RATIO = 1.3;
const STANDOUT_LENGTH_DIFFERENCE = 6;
const ACRONYM = /\b\p{Lu}{2,}(?=s?\b)/gu;

export function isFair(wording: Wording): boolean {
  return ![lacksOptions, lacksContext, echoesAnswer, abbreviatesAnswer, hasStandoutAnswer].some((hasFault) =>
    hasFault(wording),
  );
}

export function lacksOptions({ correctOption, distractors }: Wording): boolean {
  const options = [correctOption, ...distractors].map((option) => option.trim().toLowerCase());
  return options.includes('') || new Set(options).size <= DISTRACTOR_COUNT;
}

/** True when the prompt repeats more words of the correct option than of most distractors. */
export function echoesAnswer({ prompt, correctOption, distractors }: Wording): boolean {
  const promptRoots = new Set(listRoots(prompt));
  const countEchoes = (option: string): number =>
    listRoots(option).filter((root) => promptRoots.has(root)).length;
  const weakerDistractors = distractors.filter((option) => countEchoes(option) < countEchoes(correctOption));
  return weakerDistractors.length * 2 > distractors.length;
}

export function abbreviatesAnswer({ prompt, correctOption }: Wording): boolean {
  const isSpelledOutInPrompt =
    /^\p{Lu}{3,}$/u.test(correctOption) && createAcronym(prompt).includes(correctOption);
  return isSpelledOutInPrompt || (prompt.match(ACRONYM)?.includes(createAcronym(correctOption)) ?? false);
}

export function hasStandoutAnswer({ correctOption, distractors }: Wording): boolean {
  const longestLength = Math.max(...distractors.map(({ length }) => length));
  return (
    correctOption.length >
    Math.max(longestLength * STANDOUT_LENGTH_RATIO, longestLength + STANDOUT_LENGTH_DIFFERENCE)
  );
}

export function lacksContext({ prompt }: Wording): boolean {
  return listStems(prompt).length < MIN_PROMPT_STEM_COUNT;
}

function listRoots(text: string): string[] {
  return [...new Set(listStems(text).map((stem) => (/^\d/.test(stem) ? stem : stem.slice(0, ROOT_LENGTH))))];
}
