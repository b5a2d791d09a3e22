import { once } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';

const WORD = /\p{L}+/gu;
const LOWER_CASE_LETTER = /\p{Ll}/u;

/** An acronym is a word that the body text writes in capitals and never in lower case. */
export function createAcronymTest(blocks: SourceBlock[]): (word: string) => boolean {
  const getBodyWords = once(() => {
    const bodyBlocks = blocks.filter(({ kind, text }) => kind !== 'heading' && LOWER_CASE_LETTER.test(text));
    return new Set(bodyBlocks.flatMap((block) => block.text.match(WORD) ?? []));
  });
  return (word) => getBodyWords().has(word) && !getBodyWords().has(word.toLowerCase());
}
