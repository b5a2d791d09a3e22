import { parseDigits } from '../../speech/normalization/numbers.ts';
import { createAlternation, NUMBER } from '../../speech/normalization/replacements.ts';

const WORDS_BELOW_TWENTY =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_FROM_TWENTY = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const WORD_VALUES = new Map([
  ...WORDS_BELOW_TWENTY.map((word, index): [string, number] => [word, index]),
  ...TENS_FROM_TWENTY.map((word, index): [string, number] => [word, 20 + index * 10]),
]);
const SCALE_VALUES = new Map(Object.entries({ thousand: 1e3, million: 1e6, billion: 1e9, trillion: 1e12 }));
const DENOMINATOR_VALUES = new Map(
  Object.entries({ half: 2, third: 3, quarter: 4, fifth: 5, sixth: 6, eighth: 8 }),
);

const DIGIT_WORD = createAlternation(WORDS_BELOW_TWENTY.slice(0, 10));
const SCALE_WORD = createAlternation(SCALE_VALUES.keys());
const BELOW_HUNDRED = String.raw`(?:${createAlternation(TENS_FROM_TWENTY)}(?:[ -]${DIGIT_WORD})?|${createAlternation(WORDS_BELOW_TWENTY)})\b`;
const BELOW_THOUSAND = `${BELOW_HUNDRED}(?: hundred(?: (?:and )?${BELOW_HUNDRED})?)?`;

/** The source of a pattern for "1,500", "0.5" or "2 million". */
export const NUMBER_IN_DIGITS = `${NUMBER}(?: ${SCALE_WORD})?`;
/** The source of a pattern for "three quarters". */
export const FRACTION_IN_WORDS = String.raw`${DIGIT_WORD}[ -]${createAlternation(DENOMINATOR_VALUES.keys())}s?\b`;
/** The source of a pattern for "twenty-five", "two thousand five hundred" or "zero point five". */
export const NUMBER_IN_WORDS = String.raw`${BELOW_THOUSAND}(?: ${SCALE_WORD}(?: ${BELOW_THOUSAND})?)?(?: point(?: ${DIGIT_WORD}\b){1,6})?`;

/** Parses lower-case text that matches one of this module's patterns. */
export function parseNumber(text: string): number {
  const [wholePart = '', decimalPart = 'zero'] = text.split(' point ');
  const decimalDigits = decimalPart.split(' ').map((word) => WORD_VALUES.get(word));
  return sumTokens(wholePart.split(/[ -]/)) + Number(`0.${decimalDigits.join('')}`);
}

function sumTokens(tokens: string[]): number {
  let total = 0;
  let group = 0;
  for (const token of tokens) {
    const scale = SCALE_VALUES.get(token);
    const denominator = DENOMINATOR_VALUES.get(token.replace(/s$/, ''));
    if (denominator) return group / denominator;
    if (scale) {
      total += group * scale;
      group = 0;
    } else if (token === 'hundred') {
      group *= 100;
    } else {
      group += WORD_VALUES.get(token) ?? parseDigits(token);
    }
  }
  return total + group;
}
