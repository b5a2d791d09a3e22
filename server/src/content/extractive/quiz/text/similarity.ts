import { sum } from 'es-toolkit';
import type { Fact } from '../../facts/types.ts';
import { isPluralNoun } from '../../language/parseClause.ts';
import { classifyLetterCase } from './terms.ts';

const SHARED_WORD_WEIGHT = 2;
const ACRONYM_WEIGHT = 2;
const WORD_COUNT_WEIGHT = 0.5;
const SAME_HEADING_WEIGHT = 2;

/** Higher for names that look alike, which are the ones that a learner confuses. */
export function scoreNameSimilarity(name: string, otherName: string): number {
  const [words, otherWords] = [name.toLowerCase().split(' '), otherName.toLowerCase().split(' ')];
  return sum([
    SHARED_WORD_WEIGHT * Number(words[0] === otherWords[0] || words.at(-1) === otherWords.at(-1)),
    ACRONYM_WEIGHT * Number(isAcronym(name) === isAcronym(otherName)),
    Number(isPluralNoun(name) === isPluralNoun(otherName)),
    Number(name.endsWith('ing') === otherName.endsWith('ing')),
    -WORD_COUNT_WEIGHT * Math.abs(words.length - otherWords.length),
  ]);
}

/** Higher for facts that stand side by side. */
export function scoreProximity(fact: Fact, other: Fact): number {
  const blockDistance = Math.abs((fact.blockIndexes[0] ?? 0) - (other.blockIndexes[0] ?? 0));
  return (
    SAME_HEADING_WEIGHT * Number(fact.headingPath.at(-1) === other.headingPath.at(-1)) -
    Math.log10(1 + blockDistance)
  );
}

function isAcronym(name: string): boolean {
  return classifyLetterCase(name) === 'acronym';
}
