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
const NOUN_VARIANTS = { maximum: 'max', dose: 'dosage', child: 'children', foot: 'feet' };
// A form that is also another common word, such as "left", "rose" or "ground", is not listed.
const IRREGULAR_VERBS = {
  begin: 'began begun',
  break: 'broke broken',
  bring: 'brought',
  build: 'built',
  buy: 'bought',
  choose: 'chose chosen',
  draw: 'drew drawn',
  drive: 'drove driven',
  eat: 'ate eaten',
  fly: 'flew flown flies',
  freeze: 'froze frozen',
  give: 'gave given',
  grow: 'grew grown',
  hear: 'heard',
  hold: 'held',
  keep: 'kept',
  lose: 'lost',
  make: 'made',
  pay: 'paid',
  see: 'seen',
  sell: 'sold',
  send: 'sent',
  shake: 'shook shaken',
  take: 'took taken',
  teach: 'taught',
  wear: 'wore worn',
  withdraw: 'withdrew withdrawn',
  withhold: 'withheld',
  write: 'wrote written',
};
const WORD_VARIANTS = new Map(
  Object.entries({ ...NOUN_VARIANTS, ...IRREGULAR_VERBS }).flatMap(([word, variants]) =>
    variants.split(' ').map((variant) => [variant, word]),
  ),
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
