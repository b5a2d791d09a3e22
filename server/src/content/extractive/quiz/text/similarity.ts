import { intersection, sum } from 'es-toolkit';
import type { Fact } from '../../facts/types.ts';
import { isPluralNoun } from '../../language/vocabulary.ts';
import { isAcronym } from '../../terms/abbreviations.ts';
import { listKinds } from '../lexicon/nounKinds.ts';
import { areOpposedTerms } from '../lexicon/opposites.ts';

const SAME_KIND_WEIGHT = 4;
const SHARED_WORD_WEIGHT = 2;
/** Covers a shared last word, and a shared suffix such as "-ity". */
const ENDING_LENGTH = 3;
const OPPOSITE_WEIGHT = 3;
const ACRONYM_MISMATCH_WEIGHT = -2;
const WORD_COUNT_WEIGHT = -0.5;
const SAME_HEADING_WEIGHT = 2;
const SECOND_SENSE_AGREEMENT = 0.7;
const UNKNOWN_KIND_AGREEMENT = 0.3;

/** Higher, up to 10, for names that a learner could confuse: those that look alike and name the same kind of thing. */
export function scoreNameSimilarity(name: string, otherName: string): number {
  const [words, otherWords] = [name.toLowerCase().split(' '), otherName.toLowerCase().split(' ')];
  return sum([
    SAME_KIND_WEIGHT * calculateKindAgreement(name, otherName),
    SHARED_WORD_WEIGHT * Number(words[0] === otherWords[0] || name.endsWith(otherName.slice(-ENDING_LENGTH))),
    OPPOSITE_WEIGHT * Number(areOpposedTerms(name, otherName)),
    ACRONYM_MISMATCH_WEIGHT * Number(isAcronym(name) !== isAcronym(otherName)),
    Number(isPluralNoun(name) === isPluralNoun(otherName)),
    WORD_COUNT_WEIGHT * Math.abs(words.length - otherWords.length),
  ]);
}

/** Higher for facts that stand side by side. */
export function scoreProximity(fact: Fact, other: Fact): number {
  const blockDistance = Math.abs((fact.blockIndexes[0] ?? 0) - (other.blockIndexes[0] ?? 0));
  const hasSameHeading = fact.headingPath.at(-1) === other.headingPath.at(-1);
  return SAME_HEADING_WEIGHT * Number(hasSameHeading) - Math.log10(1 + blockDistance);
}

function calculateKindAgreement(name: string, otherName: string): number {
  const [kinds, otherKinds] = [listKinds(name), listKinds(otherName)];
  if (kinds.length === 0 || otherKinds.length === 0) return UNKNOWN_KIND_AGREEMENT;
  if (kinds[0] === otherKinds[0]) return 1;
  return intersection(kinds, otherKinds).length > 0 ? SECOND_SENSE_AGREEMENT : 0;
}
