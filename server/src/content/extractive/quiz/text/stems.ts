import { uniq } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { extractTerms, splitWords } from '../../../retrieval/extractTerms.ts';
import { removeArticle } from '../../terms/articles.ts';
import { cacheByText } from './cacheByText.ts';

/** "Semi-critical" is one word, and does not mention "critical". */
const PREFIX_HYPHEN = /(?<=\b(?:non|semi|multi|anti|pre|post))-/gi;
const LATIN_PLURAL = /(?<=matr|append)ices$/;
/** The stemmer leaves "assessor" and "assess" apart, so stems that start alike count as one root. */
export const ROOT_LENGTH = 5;
const LETTER = /\p{L}/u;

/**
 * Returns the stem of every word, each between spaces. One text mentions another when its key includes the
 * other's, whatever their letter case, punctuation and inflection.
 */
export const createPhraseKey = cacheByText(
  (text) =>
    ` ${splitWords(removeArticle(text).replace(PREFIX_HYPHEN, ''))
      .map((word) => stemmer(word.replace(LATIN_PLURAL, 'ix')))
      .join(' ')} `,
);

/** Returns the stems of the content words and numbers. */
export const listStems = cacheByText(extractTerms);

/** Returns the distinct roots of the content words. Leaves out numbers, since "5 GB" says nothing about "5 TB". */
export function listRoots(text: string): string[] {
  const stems = listStems(text).filter((stem) => LETTER.test(stem));
  return uniq(stems.map((stem) => stem.slice(0, ROOT_LENGTH)));
}

/** The share, from 0 to 1, of the distinct `stems` that `otherStems` holds too. */
export function calculateCoverage(stems: readonly string[], otherStems: readonly string[]): number {
  const distinctStems = [...new Set(stems)];
  if (distinctStems.length === 0) return 0;
  return distinctStems.filter((stem) => otherStems.includes(stem)).length / distinctStems.length;
}
