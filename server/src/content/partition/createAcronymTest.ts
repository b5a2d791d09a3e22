import { once } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { isCommonWord } from '../extractive/language/tagTokens.ts';

const MAX_UNCONFIRMED_LENGTH = 4;
const WORD = /\p{L}+/gu;
const LOWER_CASE_LETTER = /\p{Ll}/u;

/** An acronym is never in lower case in the body text, and is either in capitals there or no English word. */
export function createAcronymTest(blocks: SourceBlock[]): (word: string) => boolean {
  const getBodyWords = once(() => {
    const bodyBlocks = blocks.filter(({ kind, text }) => kind !== 'heading' && LOWER_CASE_LETTER.test(text));
    return new Set(bodyBlocks.flatMap((block) => block.text.match(WORD) ?? []));
  });
  return (word) =>
    (getBodyWords().has(word) || isShortUnknownWord(word)) && !getBodyWords().has(word.toLowerCase());
}

function isShortUnknownWord(word: string): boolean {
  return word.length <= MAX_UNCONFIRMED_LENGTH && !isCommonWord(word.toLowerCase());
}
