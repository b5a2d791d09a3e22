const DIVISION_NAME =
  '(?:chapter|section|part|appendix|unit|module|lesson|lecture|week|domain|topic|task|step|subelement)';
const DIVISION_NUMBER = String.raw`(?:[a-z]?-?\d+(?:\.\d+)*[a-z]?|[ivx]+|[a-z]|one|two|three|four|five|six|seven|eight|nine|ten)`;
const NAMED_DIVISION = new RegExp(String.raw`^${DIVISION_NAME}[ -]${DIVISION_NUMBER}(?:[\s.:–—-]+|$)`, 'i');
const ENUMERATOR =
  /^(?:(?:\d{1,2}|[A-Z]|[IVX]+)(?:\.\d{1,2})+\.?|\(?(?:\d{1,3}|[A-Za-z]|[IVX]+)[.):]|\d{1,2}(?= \p{Lu})|[A-Z]\d[A-Z] [–—-])\s+/u;
const TRAILING_REFERENCE =
  / ?\((?:cont(?:inued|'d|\.)?|\d+(?:\/\d+)?|[^()]{0,30}\b(?:chpts?|chapters?|ch|pages?|pp?|sections?)\.? \d[^()]{0,30})\)$/i;
const EDGE_DECORATION = /^[^\p{L}\p{N}"“(]{1,10}|[\s.:;,–—\-\p{Extended_Pictographic}]{1,10}$/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}'’]*/gu;
const MINOR_WORD = /^(?:a|an|and|as|at|by|for|from|in|of|on|or|the|to|vs|with)$/i;
const CODE_WORD = /\d|^[IVX]+$|^[^AEIOUY]+$/;
const LOWER_CASE_WORD = /\p{Ll}{2}/u;

/** Removes numbering and decoration, and rewrites ALL CAPS in title case. A bare "Chapter 3" gives "". */
export function cleanHeading(text: string, isAcronym: (word: string) => boolean): string {
  const title = removeNumbering(text).replace(TRAILING_REFERENCE, '').replace(EDGE_DECORATION, '');
  return LOWER_CASE_WORD.test(title) ? title : convertCapitalsToTitleCase(title, isAcronym);
}

function removeNumbering(text: string): string {
  return text.trim().replace(NAMED_DIVISION, '').replace(ENUMERATOR, '');
}

function convertCapitalsToTitleCase(title: string, isAcronym: (word: string) => boolean): string {
  return title.replace(WORD, (word: string, offset: number) => {
    if (offset > 0 && MINOR_WORD.test(word) && offset + word.length < title.length) return word.toLowerCase();
    if (CODE_WORD.test(word) || word !== word.toUpperCase() || isAcronym(word)) return word;
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}
