import { canBeLowerCase } from '../language/tagTokens.ts';

const CAPITALIZED_WORD = /(?<![\p{L}\d'’])\p{Lu}\p{Ll}+(?![\p{L}\d])/gu;
const FUNCTION_OPENING = /^(?:How to \w+(?: and \w+)?|The|An?) /i;
const LOWER_CASE_CONTENT_WORD =
  /(?:^| )(?!(?:with|from|that|versus|into|over|under|during|without|when)\b)\p{Ll}{4}/u;
const NAME_OPENING = /^\S+ \p{Lu}\p{Ll}/u;
/** An ordinary word is often a name here: "Bishop Score", "Mark II". */
const EPONYM = /^\S+ (?:Act|Law|Method|Score|Sign|Syndrome|Theorem|[IVX]{2,4})$/;
const INNER_CAPITAL = / \p{Lu}\p{Ll}/u;

/** True for "Night Flights", and not for "Night flights" or "Night VFR". */
export function hasInnerCapital(title: string): boolean {
  return INNER_CAPITAL.test(title);
}

/**
 * Prepares a heading or label for the middle of a sentence. A title that may hold a name keeps all of its
 * capitals, since "the Treaty of Paris" reads better than "the treaty of Paris".
 */
export function lowerTitleCase(title: string, isOrdinaryWord = canBeLowerCase): string {
  const opening = FUNCTION_OPENING.exec(title)?.[0] ?? '';
  const phrase = title.slice(opening.length);
  const words = phrase.match(CAPITALIZED_WORD) ?? [];
  // In sentence case, the later capitals are the author's own.
  const isSentenceCase = LOWER_CASE_CONTENT_WORD.test(phrase);
  const titleWords = isSentenceCase ? words.filter((word) => phrase.startsWith(word)) : words;
  const isName = (isSentenceCase ? NAME_OPENING : EPONYM).test(phrase);
  const canLower = !isName && titleWords.every((word) => isOrdinaryWord(word.toLowerCase()));
  const lowerWord = (word: string): string =>
    canLower && titleWords.includes(word) ? word.toLowerCase() : word;
  return opening.toLowerCase() + phrase.replace(CAPITALIZED_WORD, lowerWord);
}
