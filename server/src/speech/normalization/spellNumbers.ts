import { toCardinal, toOrdinal } from 'n2words/en-US';
import { MONTH_NAMES } from './identifiers.ts';

const MONTH = `(?:${MONTH_NAMES.join('|')})`;
// A plural noun after the number makes it a count: "1500 milliliters".
const YEAR = /\b(?<![.,])(1[6-9]|20(?!0))(\d\d)\b(?![.,]\d|(?: to [\d,]+)? (?:[a-z]{3,}s|feet|hertz)\b)/g;
const FOUR_DIGIT_DECADE = /\b(1[1-9]|20(?!0))(\d0)(?=s\b)/g;
const FORM_NUMBER = /\b(?<=\bForms? )(\d\d)(\d\d)\b/g;
const RETIREMENT_PLAN = /\b(4)(0[13])(?= [KBkb]\b)/g;

const DAY_OF_MONTH = new RegExp(String.raw`\b([1-9]|[12]\d|3[01])\b(?<=\b${MONTH} \d{1,2})`, 'g');
const ORDINAL = /\b([1-9]\d{0,8})(?:st|nd|rd|th)\b/g;
const CARDINAL = /(\d+(?:,\d{3}(?!\d))*)(?:\.(\d+))?(s\b)?/g;
const MAX_CARDINAL_DIGIT_COUNT = 15;

/** Flite decides from the neighboring words whether "32" is "thirty-two" or "three two", and is often wrong. */
export function spellNumbers(text: string): string {
  return text
    .replace(YEAR, spellInPairs)
    .replace(
      FOUR_DIGIT_DECADE,
      (_match, century: string, decade: string) => `${century} ${decade === '00' ? 'hundred' : decade}`,
    )
    .replace(FORM_NUMBER, spellInPairs)
    .replace(RETIREMENT_PLAN, spellInPairs)
    .replace(DAY_OF_MONTH, (day) => toOrdinal(day))
    .replace(ORDINAL, (_match, digits: string) => toOrdinal(digits))
    .replace(CARDINAL, spellCardinal);
}

/** 1905 is "nineteen oh five". */
function spellInPairs(_match: string, head: string, lastPair: string): string {
  return `${head} ${lastPair === '00' ? 'hundred' : lastPair.replace(/^0/, 'oh ')}`;
}

function spellCardinal(_match: string, wholePart: string, decimals?: string, pluralSuffix?: string): string {
  const digits = wholePart.replaceAll(',', '');
  const isCode = digits.startsWith('0') || digits.length > MAX_CARDINAL_DIGIT_COUNT;
  const wholeWords = isCode ? spellDigits(digits) : toCardinal(digits);
  return wholeWords + (decimals ? ` point ${spellDigits(decimals)}` : '') + (pluralSuffix ? "'s" : '');
}

function spellDigits(digits: string): string {
  return [...digits].map((digit) => toCardinal(digit)).join(' ');
}
