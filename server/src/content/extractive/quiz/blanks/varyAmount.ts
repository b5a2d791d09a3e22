import { range } from 'es-toolkit';
import { NUMBER } from '../../../../speech/normalization/replacements.ts';
import { parseNumber } from '../../../validation/parseNumber.ts';
import { DISTRACTOR_COUNT } from '../types.ts';
import { createNumberScale, removeRoundingError } from './numberScales.ts';
import { pickNeighbors } from './pickNeighbors.ts';

export const COUNT_WORDS = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'twelve'];

const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const MAX_NARROW_RANGE_RATIO = 1.5;
const MAX_FRACTION_DIGIT_COUNT = 20;
const UNGROUPED_THOUSANDS = /^\d{4}/;

/** Returns three wrong amounts written like `amount`, which is a number ("2,550", "three") or a range ("2 to 3"). */
export function varyAmount(amount: string, unit: string, seed: string): string[] {
  const countIndex = COUNT_WORDS.indexOf(amount.toLowerCase());
  if (countIndex !== -1) return pickNeighbors(COUNT_WORDS, countIndex, seed);

  const values = (amount.match(NUMBER_PATTERN) ?? []).map(parseNumber);
  const amounts = range(-DISTRACTOR_COUNT, DISTRACTOR_COUNT + 1).flatMap((stepCount) => {
    if (stepCount === 0) return amount;
    const shiftedValues = shiftValues(values, unit, stepCount);
    return canReplace(values, shiftedValues) ? replaceNumbers(amount, shiftedValues) : [];
  });
  return pickNeighbors(amounts, amounts.indexOf(amount), seed);
}

/** A narrow range moves by its own width, so that no wrong range overlaps it. */
function shiftValues(values: number[], unit: string, stepCount: number): number[] {
  const [low = 0, high = 0] = values;
  if (high > low && high <= low * MAX_NARROW_RANGE_RATIO) {
    return values.map((value) => removeRoundingError(value + stepCount * (high - low)));
  }
  return values.flatMap((value) => {
    const scale = createNumberScale(value, unit);
    return scale[scale.indexOf(value) + stepCount] ?? [];
  });
}

/** 1 is left out, since it would not agree with a plural unit. */
function canReplace(values: number[], shiftedValues: number[]): boolean {
  const isComplete = shiftedValues.length === values.length && shiftedValues.every((value) => value > 0);
  return isComplete && shiftedValues.at(-1) !== 1 && getDirection(shiftedValues) === getDirection(values);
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
