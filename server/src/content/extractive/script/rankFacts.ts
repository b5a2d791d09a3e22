import { groupBy, orderBy } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isBackground, scoreFact } from './scoreFact.ts';

const SECTION_OPENING_SCORE = 1;
const SECTION_RANK_SCORE = -0.1;
const FORM_FIELD_SCORE = -3;
const DATED_EVENT_SCORE = 1.5;
const MIN_HISTORY_SHARE = 0.6;
const YEAR = /\b(?:1\d|20)\d\d\b/;

/** Orders `facts` best first. A section's later picks rank lower, so that every section is heard. */
export function rankFacts(facts: Fact[]): Fact[] {
  const scores = scoreInLesson(facts);
  const getScore = (fact: Fact): number => scores.get(fact) ?? 0;
  const entries = groupBySection(facts).flatMap((sectionFacts) =>
    orderBy(sectionFacts, [getScore], ['desc']).map((fact, rank) => ({
      fact,
      score: getScore(fact) + rank * SECTION_RANK_SCORE,
    })),
  );
  return orderBy(entries, ['score'], ['desc']).map(({ fact }) => fact);
}

/** Adds to scoreFact what depends on the other facts of the lesson. */
export function scoreInLesson(facts: Fact[]): Map<Fact, number> {
  const formFields = findFormFields(facts);
  const sectionOpenings = new Set(groupBySection(facts).map(([first]) => first));
  const datedEventScore = isHistory(facts) ? DATED_EVENT_SCORE : 0;
  return new Map(
    facts.map((fact) => [
      fact,
      scoreFact(fact) +
        (sectionOpenings.has(fact) ? SECTION_OPENING_SCORE : 0) +
        (YEAR.test(fact.text) ? datedEventScore : 0) +
        (formFields.has(fact) ? FORM_FIELD_SCORE : 0),
    ]),
  );
}

function groupBySection(facts: Fact[]): Fact[][] {
  return Object.values(groupBy(facts, (fact) => JSON.stringify(fact.headingPath)));
}

/** A label that recurs, such as "Primary responsibility", is a field of a form and defines nothing. */
function findFormFields(facts: Fact[]): Set<Fact> {
  const definitions = facts.filter((fact) => fact.kind === 'definition');
  // Quoting keeps a term such as "constructor" apart from the members of Object.
  const groups = Object.values(groupBy(definitions, ({ term }) => JSON.stringify(term)));
  return new Set(groups.filter((group) => group.length > 1).flat());
}

/** In a lesson that is mostly about the past, events are the subject and no background. */
export function isHistory(facts: Fact[]): boolean {
  return facts.filter(isBackground).length > MIN_HISTORY_SHARE * facts.length;
}
