export { countWords } from '../../../extraction/prose/sentences.ts';

const LOWER_CASE_FIRST_WORD = /^[a-z](?![\p{L}\d]*[\p{Lu}\d])/u;
const TRAILING_PUNCTUATION = /[\s.,;:!…]{1,8}$/;
const SENTENCE_END = /[^.!][.!?]["”’]?$/;
// A parenthesis that is attached to a word, as in "n(1 − p)" or "401(k)", is not an aside.
const PARENTHETICAL = /(?:^| )\([^()]*(?:\([^()]*\)[^()]*){0,5}\)|\(s\)/g;

/** Leaves a first word such as "eGFR" or "pH" as it is. */
export function capitalizeSentence(text: string): string {
  return text.replace(LOWER_CASE_FIRST_WORD, (letter) => letter.toUpperCase());
}

export function trimPunctuation(text: string): string {
  return text.replace(TRAILING_PUNCTUATION, '');
}

export function removeParentheticals(text: string): string {
  return text.replace(PARENTHETICAL, '');
}

/** Gives `text` an initial capital and final punctuation. */
export function formatSentence(text: string): string {
  return capitalizeSentence(SENTENCE_END.test(text) ? text : `${trimPunctuation(text)}.`);
}

/** Joins `items` as "a, b, and c", with semicolons when an item has a comma of its own. */
export function formatSeries(items: string[]): string {
  const hasComma = items.some((item) => item.includes(', '));
  if (items.length === 1 || (items.length === 2 && !hasComma)) return items.join(' and ');
  return items
    .map((item, index) => (index === items.length - 1 ? `and ${item}` : item))
    .join(hasComma ? '; ' : ', ');
}

export function matchesAny(patterns: RegExp[], text: string): boolean {
  return patterns.some((pattern) => pattern.test(text));
}
