import { isEqual, xor } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { calculateOverlap, getFactKeywords } from './keywords.ts';

/** A summary restates a rule of its section in slightly different words. */
const MIN_SUMMARY_OVERLAP = 0.75;
/** Shorter statements can share their words and differ: "Ice causes drag" and "Drag causes ice". */
const MIN_KEYWORD_COUNT = 4;
const SUMMARY_HEADING = /^key |\b(?:summary|recap|takeaways)\b/i;
const DECISIVE_KEYWORD = /^(?:\d.*|not|no|never|without|befor|after|abov|below|over|under)$/;

/** True when `fact` says nothing that `other` does not. "Monitor potassium" under two drugs is two facts. */
export function repeatsFact(fact: Fact, other: Fact): boolean {
  const [keywords, otherKeywords] = [getFactKeywords(fact), getFactKeywords(other)];
  const overlap = calculateOverlap(keywords, otherKeywords);
  if (overlap < MIN_SUMMARY_OVERLAP) return false;
  const isSameSection = isEqual(fact.headingPath, other.headingPath);
  if (isSameSection && fact.text.toLowerCase() === other.text.toLowerCase()) return true;
  const isSummary = !isSameSection && [fact, other].some(isUnderSummary);
  const isParallelSection = !isSameSection && fact.headingPath.length === other.headingPath.length;
  if (fact.kind === 'keyedQuestion' || (isParallelSection && !isSummary)) return false;
  return (
    keywords.size >= MIN_KEYWORD_COUNT &&
    (overlap === 1 || isSummary) &&
    !xor([...keywords], [...otherKeywords]).some((keyword) => DECISIVE_KEYWORD.test(keyword))
  );
}

function isUnderSummary({ headingPath }: Fact): boolean {
  return SUMMARY_HEADING.test(headingPath.at(-1) ?? '');
}
