import { uniq } from 'es-toolkit';
import type { DraftQuestion } from '../../../types.ts';
import { trimPunctuation } from '../../language/words.ts';
import { listStems } from '../text/stems.ts';
import { DISTRACTOR_COUNT } from '../types.ts';
import { createAcronym, isNamedIn } from './distractorGuards.ts';

export type Wording = Pick<DraftQuestion, 'prompt' | 'correctOption' | 'distractors'>;

/** The stemmer leaves "assessor" and "assess" apart, so stems that start alike count as one. */
const ROOT_LENGTH = 5;
const MIN_PROMPT_STEM_COUNT = 2;
const STANDOUT_LENGTH_RATIO = 1.3;
const STANDOUT_LENGTH_DIFFERENCE = 6;
const LETTER = /\p{L}/u;
const ACRONYM = /\b\p{Lu}{2,}(?=s?\b)/gu;

export function isFair(wording: Wording): boolean {
  return ![lacksOptions, lacksContext, revealsAnswer, hasStandoutAnswer].some((hasFault) =>
    hasFault(wording),
  );
}

function lacksOptions({ correctOption, distractors }: Wording): boolean {
  const options = [correctOption, ...distractors].map((option) =>
    trimPunctuation(option).trim().toLowerCase(),
  );
  return options.includes('') || new Set(options).size <= DISTRACTOR_COUNT;
}

/** True when the prompt points to the correct option or rules out a distractor. */
export function narrowsOptions(wording: Wording): boolean {
  return (
    revealsAnswer(wording) ||
    wording.distractors.some((distractor) => namesOption(wording.prompt, distractor))
  );
}

function revealsAnswer(wording: Wording): boolean {
  return (
    namesOption(wording.prompt, wording.correctOption) || echoesAnswer(wording) || abbreviatesAnswer(wording)
  );
}

function namesOption(prompt: string, option: string): boolean {
  return LETTER.test(option) && isNamedIn(prompt, option);
}

/** True when the prompt repeats more words of the correct option than of most distractors. */
function echoesAnswer({ prompt, correctOption, distractors }: Wording): boolean {
  const promptRoots = new Set(listRoots(prompt));
  const countEchoes = (option: string): number =>
    listRoots(option).filter((root) => promptRoots.has(root)).length;
  const weakerDistractors = distractors.filter((option) => countEchoes(option) < countEchoes(correctOption));
  return weakerDistractors.length * 2 > distractors.length;
}

function abbreviatesAnswer({ prompt, correctOption }: Wording): boolean {
  const isSpelledOutInPrompt =
    /^\p{Lu}{3,}$/u.test(correctOption) && createAcronym(prompt).includes(correctOption);
  return isSpelledOutInPrompt || (prompt.match(ACRONYM)?.includes(createAcronym(correctOption)) ?? false);
}

function hasStandoutAnswer({ correctOption, distractors }: Wording): boolean {
  const longestLength = Math.max(...distractors.map(({ length }) => length));
  return (
    correctOption.length >
    Math.max(longestLength * STANDOUT_LENGTH_RATIO, longestLength + STANDOUT_LENGTH_DIFFERENCE)
  );
}

function lacksContext({ prompt }: Wording): boolean {
  return listStems(prompt).length < MIN_PROMPT_STEM_COUNT;
}

/** Leaves out numbers, since "5 GB" says nothing about "5 TB". */
function listRoots(text: string): string[] {
  const stems = listStems(text).filter((stem) => LETTER.test(stem));
  return uniq(stems.map((stem) => stem.slice(0, ROOT_LENGTH)));
}
