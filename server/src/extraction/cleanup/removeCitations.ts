import { splitSentences } from '../prose/sentences.ts';

const SUPERSCRIPT_DIGIT = /[⁰¹²³⁴-⁹]/;
const SUPERSCRIPT_NUMBER = /(?<![⁰¹²³⁴-⁹⁺⁻⁽ⁿ])[⁰¹²³⁴-⁹]{1,9}(?![⁰¹²³⁴-⁹⁺⁻⁾ⁿ/⁄]|\p{Lu}\p{Ll}?\b)/gu;
const EXPONENT_BASE =
  /(?:(?<!\p{L})(?:\p{L}|[cdkmnµμ]m|ft|in|yd|mi|sec|sin|cos|tan|chi|mc|πr|[a-d][xyz])|\/\p{L}+|[-+−/][ \w.]{1,8}\))$/u;
const COMMON_NUMERIC_BASE = /(?<![\d.-])(?:2|10|16)$/;
// A longer number, or one after a hyphen, is a year or an identifier.
const NUMERIC_BASE = /(?<!\d|\w-)\d{1,3}$/;
const BASE_CONTEXT_LENGTH = 16;

// An index such as a[1] and an interval such as "in [0, 1]" are not citations. The lookahead is for speed.
const NUMERIC_CITATION =
  /(?= ?\[)(?<=[.,;:"”)\]]|\p{L}{4})(?<!\b(?:interval|range|array|list|vector)) ?\[(?:[1-9]\d{0,2}(?:[,–-] ?\d{1,3}){0,9}|(?:note|n|nb) \d{1,2}|citation needed|edit)\]|\[\^\w{1,20}\]/gu;
const CROSS_REFERENCE =
  / ?(?:\[ ?see [^[\]]{1,250}\]|\((?:see|refer to) (?:[^()]|\([^()]{1,20}\)){1,200}\))/gi;
const SOURCE_LOCATION =
  / ?\((?:[\w-]{1,12},? ){0,2}(?:chpts?|section|chapters?|ch\.|pp?\.|pages?|figure|fig\.|table|slide) ?\d[\d ,&.–-]{0,20}\)/gi;
const AUTHOR_YEAR_CITATION =
  / ?\((?:e\.g\.,? )?\p{Lu}[\p{L}’'-]{1,30}(?: et al\.,?| (?:and|&) \p{Lu}\p{L}{1,30},?|,) (?:19|20)\d\d[a-z]?(?:[;,] [^()]{1,150})?\)/gu;
const TRAILING_SOURCE = /(?<=\.) \[[^[\]]{1,100}\]$/g;
const ASTERISK_MARKER = /(?<=\p{L}{3}|\.)\*{1,4}(?=$|[ .,;:])|(?<=^| )\*{1,4}(?=\p{L}{3})/gu;
/** What remains of "(pronounced /…/; …)" without its phonetic symbols. */
const EMPTY_PRONUNCIATION = /(?<=\()pronounced ?; | ?\(pronounced ?\)/g;
const CITATION_PATTERNS = [
  NUMERIC_CITATION,
  AUTHOR_YEAR_CITATION,
  CROSS_REFERENCE,
  SOURCE_LOCATION,
  TRAILING_SOURCE,
  ASTERISK_MARKER,
  EMPTY_PRONUNCIATION,
];
// Each of CITATION_PATTERNS needs one of these characters, and is slow to rule out without it.
const CITATION_DELIMITER = /[[(*]/;

const DOCUMENT_KEY = /( ?)\[((?:\d{1,3} )?[A-Z]{2}[\w .,-]{0,30}|[A-Z][a-z]{1,4}\d\d)\]/g;
// Brackets around a formula mean its concentration.
const CHEMICAL_FORMULA = /^[CHNOPS]{1,4}\d?$/;
const KEY_AS_NOUN_CONTEXT =
  /(?:^|[.,;:(]|\b(?:in|of|by|to|and|or|with|from|see|under|per|the|on|as|for|that))$/i;

/** Removes footnote markers, citation markers and cross-references, none of which can be followed by ear. */
export function removeCitations(text: string): string {
  const remainingText = CITATION_DELIMITER.test(text) ? removeDelimitedCitations(text) : text;
  if (!SUPERSCRIPT_DIGIT.test(remainingText)) return remainingText;
  return splitSentences(remainingText).map(removeFootnoteMarkers).join(' ');
}

function removeDelimitedCitations(text: string): string {
  let remainingText = text;
  for (const pattern of CITATION_PATTERNS) remainingText = remainingText.replace(pattern, '');
  return resolveDocumentKeys(remainingText);
}

function getTextBefore(text: string, offset: number): string {
  return text.slice(Math.max(0, offset - BASE_CONTEXT_LENGTH), offset);
}

function removeFootnoteMarkers(sentence: string): string {
  const isEquation = sentence.includes('=');
  return sentence.replace(SUPERSCRIPT_NUMBER, (superscript, offset: number) =>
    isExponent(superscript, getTextBefore(sentence, offset), isEquation) ? superscript : '',
  );
}

/** A superscript number is an exponent after a number, unit or variable, or within an equation. */
function isExponent(superscript: string, textBefore: string, isEquation: boolean): boolean {
  if (isEquation && /[\p{L}\p{N})]$/u.test(textBefore)) return true;
  const numericBase = superscript.length === 1 ? NUMERIC_BASE : COMMON_NUMERIC_BASE;
  return numericBase.test(textBefore) || EXPONENT_BASE.test(textBefore);
}

/** A key such as "[RFC 793]" is dropped where it only cites, and loses its brackets where the sentence needs it. */
function resolveDocumentKeys(text: string): string {
  return text.replace(DOCUMENT_KEY, (match, space: string, key: string, offset: number) => {
    const before = getTextBefore(text, offset);
    if (CHEMICAL_FORMULA.test(key)) return match;
    const isFollowedByWord = /^ [^[]/.test(text.slice(offset + match.length, offset + match.length + 2));

    if (KEY_AS_NOUN_CONTEXT.test(before)) return space + key;
    if (!/ .*\d/.test(key)) return `${space}(${key})`;
    return isFollowedByWord ? space + key : '';
  });
}
