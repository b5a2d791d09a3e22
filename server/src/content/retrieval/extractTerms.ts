import { stemmer } from 'stemmer';

const FUNCTION_WORDS = `a about after all also am an and any are as at be because been before being between both but
  by can could did do does doing done during each for from had has have having he her here him his how i if in into is
  it its just may me might must my of on or other our s shall she should so some such t than that the their them then
  there these they this those to upon us was we were what whats when where which while who whom whose why will with
  would you your`;
// These phrase a request without naming its subject.
const REQUEST_WORDS = `according call called define describe describes example examples explain happen happens
  kind kinds known many mean meaning means meant mention mentioned much name often one please say says
  summarise summarize summary tell term thing things type types`;
const STOP_WORDS = new Set(`${FUNCTION_WORDS} ${REQUEST_WORDS}`.split(/\s+/));

// Pairs that the stemmer keeps apart.
const WORD_VARIANTS = new Map(
  Object.entries({ max: 'maximum', dosage: 'dose', children: 'child', feet: 'foot' }),
);

const DIACRITICS = /[\u0300-\u036F]/g;
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3})/g;
// Chinese and Japanese have no spaces, so each ideograph is a word of its own.
const IDEOGRAPH = /\p{Script=Han}/gu;
const WORD = /\d{1,20}(?:\.\d{1,20})?|[\p{L}\p{M}][\p{L}\p{M}\d]{0,40}/gu;

/** Removes letter case and accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(DIACRITICS, '').toLowerCase();
}

export function splitWords(text: string): string[] {
  return foldText(text).replace(THOUSANDS_SEPARATOR, '').replace(IDEOGRAPH, ' $& ').match(WORD) ?? [];
}

/** Returns the stems of the content words, in order. */
export function extractTerms(text: string): string[] {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => stemmer(WORD_VARIANTS.get(word) ?? word));
}
