import { memoize, once } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { isCommonWord } from '../extractive/language/tagTokens.ts';

const MAX_UNCONFIRMED_LENGTH = 4;
const LOWER_CASE_LETTER = /\p{Ll}/u;
const LETTER = /\p{L}/u;

/** An acronym is never in lower case in the body text, and is either in capitals there or no English word. */
export function createAcronymTest(blocks: SourceBlock[]): (word: string) => boolean {
  const getBodyText = once(() =>
    blocks
      .filter(({ kind, text }) => kind !== 'heading' && LOWER_CASE_LETTER.test(text))
      .map(({ text }) => text)
      .join(' '),
  );
  return memoize(
    (word: string) =>
      !includesWord(getBodyText(), word.toLowerCase()) &&
      (includesWord(getBodyText(), word) || isShortUnknownWord(word)),
  );
}

function includesWord(text: string, word: string): boolean {
  for (let index = text.indexOf(word); index >= 0; index = text.indexOf(word, index + 1)) {
    if (!LETTER.test(text.charAt(index - 1) + text.charAt(index + word.length))) return true;
  }
  return false;
}

function isShortUnknownWord(word: string): boolean {
  return word.length <= MAX_UNCONFIRMED_LENGTH && !isCommonWord(word.toLowerCase());
}
