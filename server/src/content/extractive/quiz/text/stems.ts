import { stemmer } from 'stemmer';
import { splitWords } from '../../../retrieval/extractTerms.ts';

export { extractTerms as listStems } from '../../../retrieval/extractTerms.ts';

const LEADING_ARTICLE = /^(?:an?|the) /i;

/**
 * Returns the stem of every word, each between spaces. One text mentions another when its key includes the
 * other's, whatever their letter case, punctuation and inflection.
 */
export function createPhraseKey(text: string): string {
  return ` ${splitWords(removeArticle(text)).map(stemmer).join(' ')} `;
}

/** The share, from 0 to 1, of the distinct `stems` that `otherStems` holds too. */
export function calculateCoverage(stems: readonly string[], otherStems: readonly string[]): number {
  const distinctStems = [...new Set(stems)];
  if (distinctStems.length === 0) return 0;
  return distinctStems.filter((stem) => otherStems.includes(stem)).length / distinctStems.length;
}

export function removeArticle(text: string): string {
  return text.replace(LEADING_ARTICLE, '');
}
