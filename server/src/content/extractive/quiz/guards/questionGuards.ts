import type { DraftQuestion } from '../../../types.ts';
import { trimPunctuation } from '../../language/words.ts';
import { listStems } from '../text/stems.ts';
import { DISTRACTOR_COUNT } from '../types.ts';
import { countRepeatedRoots, createAcronym, isNamedIn } from './distractorGuards.ts';

export type QuizWording = Pick<DraftQuestion, 'prompt' | 'correctOption' | 'distractors'>;

const MIN_PROMPT_STEM_COUNT = 2;
const STANDOUT_LENGTH_RATIO = 1.3;
const STANDOUT_LENGTH_DIFFERENCE = 6;
const LETTER = /\p{L}/u;
const LONG_ACRONYM = /^\p{Lu}{3,}$/u;
const FINAL_NUMBER = /(?<=\p{L} )\d+$/u;
const ACRONYM = /\b\p{Lu}{2,}(?=s?\b)/gu;

export function isFair(wording: QuizWording): boolean {
  return ![lacksOptions, lacksContext, revealsAnswer, hasStandoutAnswer].some((test) => test(wording));
}

function lacksOptions({ correctOption, distractors }: QuizWording): boolean {
  const options = [correctOption, ...distractors].map((option) =>
    trimPunctuation(option).trim().toLowerCase(),
  );
  return options.includes('') || new Set(options).size <= DISTRACTOR_COUNT;
}

/** True when the prompt points to the correct option or rules out a distractor. */
export function narrowsOptions(wording: QuizWording): boolean {
  return revealsAnswer(wording) || wording.distractors.some((option) => namesOption(wording.prompt, option));
}

function revealsAnswer(wording: QuizWording): boolean {
  const { prompt, correctOption } = wording;
  return (
    namesOption(prompt, correctOption) ||
    repeatsAnswerRoots(wording) ||
    abbreviatesAnswer(wording) ||
    repeatsDesignation(wording)
  );
}

function namesOption(prompt: string, option: string): boolean {
  return LETTER.test(option) && isNamedIn(prompt, option);
}

function repeatsAnswerRoots({ prompt, correctOption, distractors }: QuizWording): boolean {
  return distractors.some(
    (option) => countRepeatedRoots(prompt, option) < countRepeatedRoots(prompt, correctOption),
  );
}

function abbreviatesAnswer({ prompt, correctOption, distractors }: QuizWording): boolean {
  const isAbbreviated = (option: string): boolean =>
    (LONG_ACRONYM.test(option) && createAcronym(prompt).includes(option)) ||
    (prompt.match(ACRONYM)?.includes(createAcronym(option)) ?? false);
  return isAbbreviated(correctOption) && !distractors.every(isAbbreviated);
}

/** "Level 2 care" in the prompt points to "Ward 2". */
function repeatsDesignation({ prompt, correctOption }: QuizWording): boolean {
  const designation = FINAL_NUMBER.exec(correctOption)?.[0];
  return designation !== undefined && listStems(prompt).includes(designation);
}

function hasStandoutAnswer({ correctOption, distractors }: QuizWording): boolean {
  const longestLength = Math.max(...distractors.map(({ length }) => length));
  return (
    correctOption.length >
    Math.max(longestLength * STANDOUT_LENGTH_RATIO, longestLength + STANDOUT_LENGTH_DIFFERENCE)
  );
}

function lacksContext({ prompt }: QuizWording): boolean {
  return listStems(prompt).length < MIN_PROMPT_STEM_COUNT;
}
