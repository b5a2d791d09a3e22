import { orderBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { formatSeries } from '../language/words.ts';
import { countOccurrences } from './countOccurrences.ts';

const MIN_MENTION_COUNT = 3;
const MAX_ABBREVIATION_COUNT = 3;
const ABBREVIATION = /\b[A-Z]{2,6}(?=s?\b)/g;

/**
 * Spells out the abbreviations that `facts` keep using without introducing them, since a listener cannot look them
 * up. `fullNames` holds those of the whole document. Returns '' when there are none.
 */
export function formatAbbreviations(facts: Fact[], fullNames: ReadonlyMap<string, string>): string {
  const text = facts.map((fact) => fact.text).join(' ');
  const mentionCounts = countOccurrences(text.match(ABBREVIATION) ?? []);
  const unexplained = [...fullNames].filter(
    ([abbreviation, fullName]) =>
      (mentionCounts.get(abbreviation) ?? 0) >= MIN_MENTION_COUNT &&
      !text.toLowerCase().includes(`${fullName} (${abbreviation}`.toLowerCase()),
  );
  const phrases = orderBy(unexplained, [([abbreviation]) => mentionCounts.get(abbreviation)], ['desc'])
    .slice(0, MAX_ABBREVIATION_COUNT)
    .map(([abbreviation, fullName]) => `${abbreviation} for ${fullName}`);
  return phrases.length > 0 ? `You'll hear ${formatSeries(phrases)}.` : '';
}
