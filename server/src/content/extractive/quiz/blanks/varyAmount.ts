import { range } from 'es-toolkit';
import { NUMBER } from '../../../../speech/normalization/replacements.ts';
import { parseNumber } from '../../../validation/parseNumber.ts';
import { DISTRACTOR_COUNT } from '../types.ts';
import { createNumberScale, removeRoundingError } from './numberScales.ts';
import { pickNeighbors } from './pickNeighbors.ts';

interface AmountVariation {
  /** A number ("2,550", "three") or a range ("2 to 3"). */
  amount: string;
  /** The unit's name, which selects the scale. */
  unit: string;
  /** Text that follows the amount in each option, such as " days". */
  optionUnit: string;
  seed: string;
}

export const NUMBER_WORD_SCALES = [
  ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'],
  ['two', 'three', 'five', 'ten', 'fifteen', 'twenty', 'thirty'],
  ['four', 'six', 'eight', 'twelve', 'sixteen', 'eighteen', 'twenty'],
];

const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const PLURAL_ENDING = /(?<=ch)es$|s$/;
const MAX_NARROW_RANGE_RATIO = 1.5;
const MAX_STEP_SHARE = 0.6;
const RANGE_STEPS = [0.5, 1, 2, 5, 10, 50, 100, 500, 1000, 10_000, 100_000];
const MAX_FRACTION_DIGIT_COUNT = 20;
const UNGROUPED_THOUSANDS = /^\d{4}/;

/** Returns three wrong amounts that are written like `amount`. */
export function varyAmount({ amount, unit, optionUnit, seed }: AmountVariation): string[] {
  const key = amount.toLowerCase();
  const scale = NUMBER_WORD_SCALES.find((words) => words.includes(key)) ?? createAmountScale(amount, unit);
  // 1 would not agree with a plural unit that stays in the prompt.
  const amounts = scale.filter((candidate) => candidate !== '1' || optionUnit !== '');
  const index = amounts.findIndex((candidate) => candidate.toLowerCase() === key);
  return pickNeighbors(amounts, index, seed).map(
    (neighbor) => neighbor + (neighbor === '1' ? optionUnit.replace(PLURAL_ENDING, '') : optionUnit),
  );
}

function createAmountScale(amount: string, unit: string): string[] {
  const values = (amount.match(NUMBER_PATTERN) ?? []).map(parseNumber);
  return range(-DISTRACTOR_COUNT, DISTRACTOR_COUNT + 1).flatMap((stepCount) => {
    if (stepCount === 0) return amount;
    const shiftedValues = shiftValues(values, unit, stepCount).filter((value) => value > 0);
    const isComplete = shiftedValues.length === values.length;
    return isComplete && getDirection(shiftedValues) === getDirection(values)
      ? replaceNumbers(amount, shiftedValues)
      : [];
  });
}

/** A narrow range keeps its width and moves in round steps; other values move along their own scales. */
function shiftValues(values: number[], unit: string, stepCount: number): number[] {
  const [low = 0, high = 0] = values;
  if (high > low && high <= low * MAX_NARROW_RANGE_RATIO) {
    const width = removeRoundingError(high - low);
    const step = RANGE_STEPS.findLast((candidate) => candidate <= width * MAX_STEP_SHARE) ?? width;
    return values.map((value) => removeRoundingError(value + stepCount * step));
  }
  return values.flatMap((value) => {
    const scale = createNumberScale(value, unit);
    return scale[scale.indexOf(value) + stepCount] ?? [];
  });
}

function getDirection([first = 0, second = 0]: number[]): number {
  return Math.sign(second - first);
}

function replaceNumbers(amount: string, values: number[]): string {
  const remainingValues = [...values];
  return amount.replace(NUMBER_PATTERN, (original) => formatLike(original, remainingValues.shift() ?? 0));
}

function formatLike(original: string, value: number): string {
  const fractionDigitCount = original.split('.')[1]?.length ?? 0;
  const paddedDigitCount = original.endsWith('0') ? fractionDigitCount : Math.min(fractionDigitCount, 1);
  return value.toLocaleString('en-US', {
    useGrouping: !UNGROUPED_THOUSANDS.test(original),
    minimumFractionDigits: Math.min(paddedDigitCount, MAX_FRACTION_DIGIT_COUNT),
    maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT,
  });
}
