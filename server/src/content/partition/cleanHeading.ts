import { stripNumbering } from '../../extraction/prose/markers.ts';
import { isUppercase } from '../../extraction/prose/sentences.ts';
import { removeParentheticals } from '../extractive/language/words.ts';

const LETTERED_NUMERAL = /^[IVX]{1,4}\.?[a-h]\. /;
const TRAILING_REFERENCE =
  / ?\((?:cont(?:inued|'d|\.)?|\d+(?:\/\d+)?|[^()]{0,30}\b(?:chpts?|chapters?|ch|pages?|pp?|sections?)\.? \d[^()]{0,30})\)/i;
const EDGE_DECORATION = /^[^\p{L}\p{N}"“(]{1,10}|[\s.:;,–—\-\p{Extended_Pictographic}]{1,10}$/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}'’]*/gu;
const MINOR_WORD = /(?<= )(?:A|AN|AND|AS|AT|BY|FOR|FROM|IN|OF|ON|OR|THE|TO|VS|WITH)(?= )/g;
const CODE_WORD = /\d|^[IVX]+$|^[^AEIOUY]+$/;
/** In a heading of mixed case, a shorter word in capitals is taken for an acronym. */
const MAX_ACRONYM_LENGTH = 7;

/** Removes numbering and decoration, and rewrites ALL CAPS in title case. A bare "Chapter 3" gives "". */
export function cleanHeading(text: string, isAcronym: (word: string) => boolean): string {
  const title = stripNumbering(text.trim().replace(LETTERED_NUMERAL, ''))
    .replace(TRAILING_REFERENCE, '')
    .replace(EDGE_DECORATION, '');
  if (!isUppercase(removeParentheticals(title))) return lowerCapitals(title, () => true);
  return lowerCapitals(
    title.replace(MINOR_WORD, (word) => word.toLowerCase()),
    isAcronym,
  );
}

function lowerCapitals(title: string, isAcronym: (word: string) => boolean): string {
  return title.replace(WORD, (word) => {
    if (word !== word.toUpperCase() || CODE_WORD.test(word)) return word;
    if (word.length <= MAX_ACRONYM_LENGTH && isAcronym(word)) return word;
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}
