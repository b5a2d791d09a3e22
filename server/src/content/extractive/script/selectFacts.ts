import { sumBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isHistory, rankFacts } from './rankFacts.ts';
import { repeatsFact } from './repeatsFact.ts';
import { isMinorFact } from './scoreFact.ts';

/**
 * Keeps `requiredFacts` and the best of the others, up to `maxLength` characters of text, in document order.
 * A fact that repeats another is left out.
 */
export function selectFacts(facts: Fact[], requiredFacts: Fact[], maxLength: number): Fact[] {
  const selected = new Set(requiredFacts);
  let length = sumLengths([...selected]);
  for (const fact of rankFacts(facts)) {
    if (selected.has(fact) || length + fact.text.length > maxLength) continue;
    if ([...selected].some((other) => repeatsFact(fact, other))) continue;
    selected.add(fact);
    length += fact.text.length;
  }
  return facts.filter((fact) => selected.has(fact));
}

/** Leaves out the minor facts of a lesson that exceeds `maxLength`, unless little would remain. */
export function omitMinorFacts(facts: Fact[], requiredFacts: Fact[], maxLength: number): Fact[] {
  if (sumLengths(facts) <= maxLength || isHistory(facts)) return facts;
  const majorFacts = facts.filter((fact) => !isMinorFact(fact) || requiredFacts.includes(fact));
  return sumLengths(majorFacts) > maxLength / 2 ? majorFacts : facts;
}

export function sumLengths(facts: Fact[]): number {
  return sumBy(facts, (fact) => fact.text.length);
}
