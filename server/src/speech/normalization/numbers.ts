import { applyReplacements, NUMBER, type Replacement } from './replacements.ts';
import { UNIT_SYMBOL } from './units.ts';

const CURRENCY_NAMES: Record<string, string> = { $: 'dollar', '€': 'euro', '£': 'pound' };
const SCALE_NAMES: Record<string, string> = { k: 'thousand', m: 'million', b: 'billion', bn: 'billion' };
const MONEY = new RegExp(
  String.raw`(?:\bUS)?([$€£]) ?(${NUMBER})(?: (thousand|million|billion|trillion)\b|([kKmMbB]|bn)\b)?`,
  'g',
);
const DOLLARS_WITH_CENTS = /(?<![\d,])([\d,]+)\.(\d\d) dollars\b/g;

// A chain such as 70-7460-1 is a code, not a range.
const RANGE = new RegExp(
  String.raw`(?<![\w.,]|\w-)(${NUMBER})( ?${UNIT_SYMBOL}| [AP]M)?( ?– ?|[-—−]| - )(?=[$€£]?(${NUMBER})(?!\d|-\d))`,
  'g',
);
// As in 1/4-1/2 and L4–L5.
const OTHER_RANGE_DASH = /(?<=\d\/\d)[-–](?=\d\/\d)|(?<=\b[A-Z]\d{1,2})–(?=[A-Z]\d)/g;
const CODE_LABEL = /\b(?:Law|Form|Table|Figure|Order|Circular|Notice|SP|AC|FIPS|ISO) $/i;
const MAX_CODE_LABEL_LENGTH = 10;
const YEAR_SPAN = /^(?:19|20)\d\d-\d\d$/;

const SIGNS: Replacement[] = [
  [/\+\/[-−]|±/g, ' plus or minus '],
  [/(?<![\w)] ?)−(?=[$€£]?\d)|(?<=[a-z]{2} )−(?=[$€£]?\d)/g, ' negative '],
  [/(?<=^|[(=<>≤≥~"]|\D )[-–](?=[$€£]?\d)/g, ' negative '],
];
const MISSING_LEADING_ZERO = /(?<=^|[ (=<>≤≥~$–−-])\.(?=\d)/g;

const FRACTION_CHARACTER = / ?([¼-¾⅐-⅞])/g;
// 4/15/2024 and 8/2025 are dates.
const NUMBER_PAIR = new RegExp(
  String.raw`(?<![\w/.,])(\d{1,3}[ -])?(${NUMBER})/(?!19\d\d|20[1-9]\d)(${NUMBER})(?![\d/])`,
  'g',
);
const NUMERATOR_NAMES = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];
// Fifths and tenths are left out: 4/5 and 7/10 are more often scores.
const DENOMINATOR_NAMES: Record<string, string> = {
  2: 'half',
  3: 'third',
  4: 'quarter',
  6: 'sixth',
  8: 'eighth',
};
const SCORE_DENOMINATORS = ['5', '10'];

export function addLeadingZeros(text: string): string {
  return text.replace(MISSING_LEADING_ZERO, '0.');
}

/** An en dash between numbers is always a range. Another dash is one when the numbers rise and name no document. */
export function expandRanges(text: string): string {
  return text
    .replace(OTHER_RANGE_DASH, ' to ')
    .replace(
      RANGE,
      (match, low: string, unit: string | undefined, dash: string, high: string, offset: number) => {
        const isCode = CODE_LABEL.test(text.slice(Math.max(0, offset - MAX_CODE_LABEL_LENGTH), offset));
        const isRange =
          dash.includes('–') || parseDigits(low) < parseDigits(high) || YEAR_SPAN.test(match + high);
        return isRange && !isCode ? `${low}${unit ?? ''} to ` : match;
      },
    );
}

export function expandSigns(text: string): string {
  return applyReplacements(text, SIGNS);
}

export function expandCurrency(text: string): string {
  return text
    .replace(MONEY, (_match, symbol: string, amount: string, scaleWord?: string, scaleLetter?: string) => {
      const scale = scaleLetter ? SCALE_NAMES[scaleLetter.toLowerCase()] : scaleWord;
      const number = scale ? `${amount} ${scale}` : amount;
      return ` ${formatCount(number, CURRENCY_NAMES[symbol] ?? symbol)}`;
    })
    .replace(DOLLARS_WITH_CENTS, (_match, dollars: string, cents: string) => {
      const centsText = formatCount(String(Number(cents)), 'cent');
      if (cents === '00') return formatCount(dollars, 'dollar');
      return dollars === '0' ? centsText : `${formatCount(dollars, 'dollar')} and ${centsText}`;
    });
}

/** Reads 1/2 as "one half", 7/10 as "7 out of 10" and 120/80 as "120 over 80". */
export function expandFractions(text: string): string {
  return text
    .replace(
      FRACTION_CHARACTER,
      (_match, character: string) => ` ${character.normalize('NFKD').replace('⁄', '/')}`,
    )
    .replace(NUMBER_PAIR, (_match, wholePart: string | undefined, numerator: string, denominator: string) => {
      const fraction = nameFraction(Number(numerator), denominator);
      if (fraction) return wholePart ? `${parseInt(wholePart)} and ${fraction}` : fraction;
      const isScore = SCORE_DENOMINATORS.includes(denominator) && Number(numerator) <= Number(denominator);
      return `${wholePart ?? ''}${numerator} ${isScore ? 'out of' : 'over'} ${denominator}`;
    });
}

function nameFraction(numerator: number, denominator: string): string | null {
  const numeratorName = NUMERATOR_NAMES[numerator - 1];
  const denominatorName = DENOMINATOR_NAMES[denominator];
  if (!numeratorName || !denominatorName || numerator >= Number(denominator)) return null;
  return `${numeratorName} ${denominatorName}${numerator > 1 ? 's' : ''}`;
}

function formatCount(number: string, noun: string): string {
  return `${number} ${noun}${number === '1' ? '' : 's'}`;
}

export function parseDigits(number: string): number {
  return Number(number.replaceAll(',', ''));
}
