import { collapseSpaces } from './cleanText.ts';
import { applyReplacements, type Replacement } from './replacements.ts';

const OVERLONG_TOKEN = /[^ ]{60}(?=[^ ])/gu;
const BLANK = /[$€£]?_{3,}/g;
const SPACE_AT_PUNCTUATION = / (?=[,;:?!)]|\.(?!\w)|-[a-z]{2})|(?<=\() /g;

const TYPOGRAPHIC_VARIANTS: Replacement[] = [
  [/[‘’ʼ]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/[\u2010\u2011]/g, '-'],
  [/\u2012/g, '–'],
  [/, ?(?:…|\.{3}), ?/g, ' through '],
  [/…|\.{2,}/g, '. '],
  [/[®™©†‡]/g, ''],
];
// Ligatures, subscripts, full-width forms and Roman-numeral characters. NFKC on everything would turn 10⁶ into 106.
const COMPATIBILITY_CHARACTER = /[\uFB00-\uFB06\u2080-\u209C\uFF01-\uFF5E\u2160-\u217F]/g;
const LETTER_INDEX = /[ᵢⱼₖₙ]+/g;
/** NFC composes these variables, which expandSymbols reads as a letter and an accent. */
const COMPOSED_ACCENT = /(?<!\p{L})[ŷŶȳȲĀ](?!\p{L})/gu;
const NUMBER_BASE = /(?<=\b\d{1,32})[₀-₉]{1,2}/g;

/** No later pattern repeats across a space without a bound, so short tokens keep every step linear. */
export function breakOverlongTokens(text: string): string {
  return text.replace(OVERLONG_TOKEN, '$& ');
}

export function unifyTypography(text: string): string {
  return applyReplacements(text.normalize('NFC'), TYPOGRAPHIC_VARIANTS)
    .replace(LETTER_INDEX, (index) => ` sub ${[...index.normalize('NFKC')].join(' ')} `)
    .replace(COMPOSED_ACCENT, (letter) => letter.normalize('NFD'))
    .replace(NUMBER_BASE, ' base $&')
    .replace(COMPATIBILITY_CHARACTER, (character) => character.normalize('NFKC'));
}

export function expandBlanks(text: string): string {
  return text.replace(BLANK, ' blank ');
}

/** Other steps pad the words that they insert with spaces. */
export function tidySpacing(text: string): string {
  return collapseSpaces(text).replace(SPACE_AT_PUNCTUATION, '');
}
