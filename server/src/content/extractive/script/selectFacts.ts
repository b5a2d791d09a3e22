import { groupBy, orderBy, sumBy, uniqBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isMinorFact, scoreFact } from './scoreFact.ts';

const SECTION_OPENING_SCORE = 1;
const SECTION_RANK_SCORE = -0.1;
const FORM_FIELD_SCORE = -3;

/**
 * Keeps `requiredFacts` and the best of the others, up to `maxLength` characters of text, in document order.
 * A fact that repeats another is left out.
 */
export function selectFacts(facts: Fact[], requiredFacts: Fact[], maxLength: number): Fact[] {
  const selected = new Set(requiredFacts);
  let length = sumLengths([...selected]);
  const majorFacts = facts.filter((fact) => !isMinorFact(fact));
  const canOmitMinorFacts = sumLengths(facts) > maxLength && sumLengths(majorFacts) > maxLength / 2;
  const candidates = rankFacts(canOmitMinorFacts ? majorFacts : facts);
  for (const fact of uniqBy([...requiredFacts, ...candidates], getContentKey)) {
    if (selected.has(fact) || length + fact.text.length > maxLength) continue;
    selected.add(fact);
    length += fact.text.length;
  }
  return facts.filter((fact) => selected.has(fact));
}

export function sumLengths(facts: Fact[]): number {
  return sumBy(facts, (fact) => fact.text.length);
}

/** Orders `facts` best first. A section's later picks rank lower, so that every section is heard. */
export function rankFacts(facts: Fact[]): Fact[] {
  const sections = Object.values(groupBy(facts, (fact) => JSON.stringify(fact.headingPath)));
  const formFields = findFormFields(facts);
  const entries = sections.flatMap((sectionFacts) => {
    const scored = sectionFacts.map((fact, index) => ({
      fact,
      score:
        scoreFact(fact) +
        (index === 0 ? SECTION_OPENING_SCORE : 0) +
        (formFields.has(fact) ? FORM_FIELD_SCORE : 0),
    }));
    return orderBy(scored, ['score'], ['desc']).map(({ fact, score }, rank) => ({
      fact,
      score: score + rank * SECTION_RANK_SCORE,
    }));
  });
  return orderBy(entries, ['score'], ['desc']).map(({ fact }) => fact);
}

/** A label that recurs, such as "Primary responsibility", is a field of a form and defines nothing. */
function findFormFields(facts: Fact[]): Set<Fact> {
  const definitions = facts.filter((fact) => fact.kind === 'definition');
  const groups = Object.values(groupBy(definitions, ({ term }) => JSON.stringify(term)));
  return new Set(groups.filter((group) => group.length > 1).flat());
}

/** "Monitor potassium" under two drugs is two facts. */
function getContentKey({ text, headingPath }: Fact): string {
  return `${headingPath.at(-1)}\n${text}`.toLowerCase();
}
