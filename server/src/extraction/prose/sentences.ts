const SENTENCE_END = /[.!?]["”’)\]]{0,2}[⁰¹²³⁴-⁹]{0,3}$/;
const SENTENCE_BOUNDARY =
  /(?<=[.!?]["”’)\]]{0,2})(?<!\b(?:e\.g|i\.e|vs|Dr|Mrs?|Ms|St|No|Fig|U\.S|et al)\.) (?=["“(]?[\p{Lu}\uFFFD])/u;
const OPEN_ENDING =
  /(?:[,(/&=<>≤≥]|\p{L}[-‐\u00AD]|(?:^| )(?:a|an|the|and|or|of|to|in|for|with|by|from|at|as|that|than|is|are|be|not))$/u;
const MINOR_WORD =
  /^(?:an?|the|and|or|but|of|to|in|into|on|at|by|as|for|from|with|over|per|than|that|is|vs?\.?)$/;
const BACK_REFERENCE_START =
  /^\(?(?:This|These|That|Those|It|Its|They|Their|Such|Then|Thus|Hence|Therefore|So|However|Otherwise|Furthermore|Here)\b/;
const SPACE_CODE = 32;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

export function hasSentenceEnd(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** Whether `text` stops where no sentence, heading or list item can: at a comma, an article or a hyphen. */
export function hasOpenEnding(text: string): boolean {
  return OPEN_ENDING.test(text);
}

/** Whether `text` opens with a word that only the sentence before it explains. */
export function startsWithBackReference(text: string): boolean {
  return BACK_REFERENCE_START.test(text);
}

/** A name such as "pH" or "eGFR" does not count, since it can start a sentence. */
export function startsInLowercase(text: string): boolean {
  return /^[("“]?\p{Ll}(?!\p{Lu})/u.test(text);
}

/** Runs on every line, block and fact, so it allocates no array of matches. */
export function countWords(text: string): number {
  let wordCount = 0;
  let isInWord = false;
  for (let index = 0; index < text.length; index++) {
    const isWordCharacter = text.charCodeAt(index) > SPACE_CODE;
    if (isWordCharacter && !isInWord) wordCount++;
    isInWord = isWordCharacter;
  }
  return wordCount;
}

export function isUppercase(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && !/\p{Ll}{2}/u.test(text);
}

export function isTitleCase(text: string): boolean {
  const majorWords = text.split(' ').filter((word) => !MINOR_WORD.test(word));
  return /^[\p{Lu}\d]/u.test(text) && !majorWords.some(startsInLowercase);
}

/** Returns a key under which texts that differ only in case, spacing and punctuation are equal. */
export function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}
