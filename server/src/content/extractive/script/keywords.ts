import type { Fact } from '../facts/types.ts';
import { createWordSet } from '../language/vocabulary.ts';
import { cacheByFact } from '../questions/cacheByFact.ts';

const WORD = /[\p{L}\p{N}]+(?:[.,]\d+)*/gu;
const INFLECTION = /(?<=\p{L}{3})(?:ing|ed|es|e|(?<!s)s)$/u;
/** Negations, "before" and the like are not here, since they change what a statement says. */
const FUNCTION_WORDS = createWordSet(`
  a also an and any are as at be been by can could did do does e for from g had has have how i if in is it its many may
  might must of on or s shall should such that the their them these they this those to was we were what when where which
  who why will with would you your
`);

/** Returns the content words and numbers of `text`, without inflection. A stemmer would slow the outline down. */
export function listKeywords(text: string): Set<string> {
  const words = text.toLowerCase().match(WORD) ?? [];
  return new Set(
    words.filter((word) => !FUNCTION_WORDS.has(word)).map((word) => word.replace(INFLECTION, '')),
  );
}

export const getFactKeywords = cacheByFact((fact: Fact) => listKeywords(fact.text));

/** The share, from 0 to 1, of `keywords` that `otherKeywords` holds too. */
export function calculateOverlap(keywords: Set<string>, otherKeywords: Set<string>): number {
  let sharedCount = 0;
  for (const keyword of keywords) if (otherKeywords.has(keyword)) sharedCount++;
  return keywords.size === 0 ? 0 : sharedCount / keywords.size;
}
