import { expandNotation } from '../../speech/normalization/expandNotation.ts';
import { createAlternation } from '../../speech/normalization/replacements.ts';
import { UNIT_NAMES_BY_SYMBOL } from '../../speech/normalization/unitNames.ts';
import { FRACTION_IN_WORDS, NUMBER_IN_DIGITS, NUMBER_IN_WORDS, parseNumber } from './parseNumber.ts';

export interface Quantity {
  value: number;
  /** The singular name, such as "milligram per kilogram". */
  unit: string | null;
}

interface QuantityMention extends Quantity {
  /** "five", as opposed to "5". */
  isSpelledOut: boolean;
  /** True for the 3 of "3 to 5 days", whose unit comes with a later number. */
  isJoinedToNext: boolean;
}

const UNITS_WITHOUT_SYMBOL = [
  'day',
  'dose',
  'tablet',
  'capsule',
  'puff',
  'beat',
  'breath',
  'bit',
  'byte',
  'amp',
  'dollar',
  'euro',
];

const UNIT_NAMES = [
  ...UNIT_NAMES_BY_SYMBOL.values(),
  ...UNITS_WITHOUT_SYMBOL.map((singular) => ({ singular, plural: `${singular}s` })),
  { singular: 'inch', plural: 'inches' },
];

const SINGULARS_BY_PLURAL = new Map(
  UNIT_NAMES.map((name) => [name.plural.toLowerCase(), name.singular.toLowerCase()]),
);

const UNIT_WORD = String.raw`(?:square |cubic )?${createAlternation([...SINGULARS_BY_PLURAL].flat())}\b`;
const COMPOUND_UNIT = `${UNIT_WORD}(?: per ${UNIT_WORD}){0,3}`;
const UNIT_PATTERN = new RegExp(String.raw`\b${COMPOUND_UNIT}`, 'g');
const PLURAL_UNIT_PATTERN = new RegExp(String.raw`\b${createAlternation(SINGULARS_BY_PLURAL.keys())}\b`, 'g');

// A digit that follows a letter belongs to a name, such as EC2.
const QUANTITY_PATTERN = new RegExp(
  String.raw`\b(?<sign>negative )?(?<amount>${NUMBER_IN_DIGITS}|${FRACTION_IN_WORDS}|(?<words>${NUMBER_IN_WORDS}))` +
    `(?:[ -](?<unit>${COMPOUND_UNIT}))?`,
  'g',
);
const BRITISH_UNIT_ENDING = /(?<=lit|met)re(?=s?\b)/g;
const PER_SYNONYM = / for (?:each|every) /g;
const JOINER = /^(?:-?,? (?:to|or|and|through)|,) $/;

/** Finds each number with its unit. "0.5 mg", "0.50 milligrams" and "½ mg" give the same quantity. */
export function findQuantities(text: string): QuantityMention[] {
  const spokenText = toSpokenText(text);
  const matches = [...spokenText.matchAll(QUANTITY_PATTERN)];
  return matches.map((match, index) => {
    const { sign, amount = '', words, unit } = match.groups ?? {};
    const textBeforeNext = spokenText.slice(match.index + match[0].length, matches[index + 1]?.index);
    return {
      value: parseNumber(amount) * (sign ? -1 : 1),
      unit: unit ? toSingular(unit) : null,
      isSpelledOut: words !== undefined,
      isJoinedToNext: JOINER.test(textBeforeNext),
    };
  });
}

/** Finds the units that text names with or without a number, as the column header "Dose (mg)" does. */
export function findUnits(text: string): string[] {
  return (toSpokenText(text).match(UNIT_PATTERN) ?? []).map(toSingular);
}

function toSpokenText(text: string): string {
  return expandNotation(text).toLowerCase().replace(BRITISH_UNIT_ENDING, 'er').replace(PER_SYNONYM, ' per ');
}

function toSingular(unit: string): string {
  return unit.replace(PLURAL_UNIT_PATTERN, (plural) => SINGULARS_BY_PLURAL.get(plural) ?? plural);
}
