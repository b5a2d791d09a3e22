import { range } from 'es-toolkit';
import { DISTRACTOR_COUNT } from '../types.ts';

/** The values that rules and specifications commonly use with a unit. */
const CONVENTIONAL_SCALES: [unit: RegExp, values: number[]][] = [
  [/^(?:second|minute)/, [1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240]],
  [/^hour/, [1, 2, 4, 6, 8, 12, 24, 36, 48, 72, 96]],
  [/^day/, [15, 30, 45, 60, 90, 120, 180, 270, 365]],
  [/^day/, [1, 2, 3, 5, 7, 10, 14, 21, 28, 30, 60]],
  [/^week/, [16, 20, 24, 28, 32, 34, 36, 37, 38, 40, 42]],
  [/^month/, [1, 2, 3, 6, 9, 12, 18, 24, 36, 48, 60]],
  [/^beat|mercury/, [40, 50, 60, 70, 80, 90, 100, 110, 120, 130, 140, 150, 160, 170, 180]],
  [/^year/, [1, 2, 3, 5, 7, 10]],
  [/^(?:bit|\w*byte)/, [4, 8, 16, 32, 64, 128, 256, 512, 1024, 2048, 4096]],
  [/^percent/, [99.5, 99.9, 99.95, 99.99, 99.999, 99.9999, 99.99999, 99.9999999, 99.999999999]],
  [/^percent/, [1, 2, 5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 75, 80, 85, 90, 95, 98, 99]],
  [/^none/, [0.001, 0.005, 0.01, 0.05, 0.1, 0.25, 0.5]],
  [/^port/, [20, 21, 22, 23, 25, 53, 69, 80, 110, 123, 143, 161, 389, 443, 445, 636, 993, 1433, 3306, 3389]],
];
const ROUND_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 7.5];
const ROUND_EXPONENTS = range(-4, 13);
const SMALL_NUMBER_SCALES = [range(1, 10), [3, 5, 10, 15, 20, 25, 30], range(10, 100, 10)];
const MAX_PERCENTAGE = 100;
const RELATIVE_STEP = 0.15;
/** Values that differ by 15% would be absurd for these units. */
const RELATIVE_STEP_BY_UNIT = new Map([
  ['calendarYear', 0.04],
  ['degree Celsius', 0.03],
  ['degree Fahrenheit', 0.01],
  ['pH', 0.015],
  ['age', 0.08],
]);
const MAX_PRECISION_BY_UNIT = new Map([
  ['calendarYear', 10],
  ['age', 5],
  ['degree Fahrenheit', 5],
]);
/** The closer a year is to this one, the closer its alternatives are to it. */
const RECENT_YEAR = 2030;
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Returns ascending values, `value` among them, that are about as round and as plausible as `value`. */
export function createNumberScale(value: number, unit: string): number[] {
  const values = findPresetScale(value, unit) ?? createEvenScale(value, unit);
  const maxValue = unit === 'percent' && value <= MAX_PERCENTAGE ? MAX_PERCENTAGE : Infinity;
  return values.filter((candidate) => candidate === value || (candidate > 0 && candidate < maxValue));
}

export function removeRoundingError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function findPresetScale(value: number, unit: string): number[] | undefined {
  if (RELATIVE_STEP_BY_UNIT.has(unit)) return undefined;
  const conventionalScales = CONVENTIONAL_SCALES.filter(([pattern]) => pattern.test(unit));
  const roundValues = ROUND_EXPONENTS.flatMap((exponent) =>
    ROUND_MANTISSAS.map((mantissa) => Number(`${mantissa}e${exponent}`)),
  );
  const scales = [
    ...conventionalScales.map(([, values]) => values),
    ...SMALL_NUMBER_SCALES,
    Number.isInteger(value) ? roundValues.filter(Number.isInteger) : roundValues,
  ];
  return scales.find((values) => values.includes(value));
}

function createEvenScale(value: number, unit: string): number[] {
  const precision = findPrecision(value, unit);
  const magnitude = unit === 'calendarYear' ? RECENT_YEAR - value : value;
  const idealStep = magnitude * (RELATIVE_STEP_BY_UNIT.get(unit) ?? RELATIVE_STEP);
  const step = precision * Math.max(1, Math.round(idealStep / precision));
  return range(-DISTRACTOR_COUNT, DISTRACTOR_COUNT + 1).map((stepCount) =>
    stepCount === 0 ? value : removeRoundingError(value + stepCount * step),
  );
}

/** Returns the largest of ..., 10, 5, 1, 0.5, 0.1, ... that divides `value` into several steps: 50 for 850. */
function findPrecision(value: number, unit: string): number {
  const maxPrecision = Math.min(value / (DISTRACTOR_COUNT + 1), MAX_PRECISION_BY_UNIT.get(unit) ?? Infinity);
  const divisors = ROUND_EXPONENTS.flatMap((exponent) => [Number(`1e${exponent}`), Number(`5e${exponent}`)]);
  const isDivisor = (divisor: number): boolean => Number.isInteger(removeRoundingError(value / divisor));
  return divisors.findLast((divisor) => divisor <= maxPrecision && isDivisor(divisor)) ?? value;
}
