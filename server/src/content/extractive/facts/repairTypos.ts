import { isCommonWord } from '../language/tagTokens.ts';

const DOUBLED_WORD = /\b(the|an?|of|and) \1 (?=\p{Ll}{2})/gu;
/** A bold phrase or a line runs into the next sentence: "stores backups If the disk fails…". */
const MISSING_PERIOD = /(?<=\p{Ll}{3}) (?=(?:If|When|This|These) \p{Ll})/gu;
const CAPITALIZED_TEXT = /^(?=.*\p{Lu}{6})\p{Lu}+(?:(?: [=–-]|[:,])? \p{Lu}+){3,}[.!]?$/u;
const WORD = /\p{L}+/gu;
/** A shorter word in capitals may be an acronym that is spelled like a word. */
const FUNCTION_WORD = /^(?:an?|and|are|at|be|by|do|for|in|is|no|not|of|on|the|to|you)$/;
const MIN_WORD_LENGTH = 4;

/** Repairs the slips of typing that a reader overlooks and a listener does not. */
export function repairTypos(text: string): string {
  if (CAPITALIZED_TEXT.test(text)) return text.replace(WORD, lowerCommonWord);
  return text.replace(DOUBLED_WORD, '$1 ').replace(MISSING_PERIOD, '. ');
}

function lowerCommonWord(word: string): string {
  const lowered = word.toLowerCase();
  const isWord = FUNCTION_WORD.test(lowered) || (word.length >= MIN_WORD_LENGTH && isCommonWord(lowered));
  return isWord ? lowered : word;
}
