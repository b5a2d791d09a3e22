import { xor } from 'es-toolkit';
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
  const headings = [fact.headingPath.at(-1) ?? '', other.headingPath.at(-1) ?? ''];
  const isSameSection = isWithinSection(fact, other) || isWithinSection(other, fact);
  if (!isSameSection && !headings.some((heading) => SUMMARY_HEADING.test(heading))) return false;
  if (fact.text.toLowerCase() === other.text.toLowerCase()) return true;
  const [keywords, otherKeywords] = [getFactKeywords(fact), getFactKeywords(other)];
  return (
    keywords.size >= MIN_KEYWORD_COUNT &&
    fact.kind !== 'keyedQuestion' &&
    calculateOverlap(keywords, otherKeywords) >= (isSameSection ? 1 : MIN_SUMMARY_OVERLAP) &&
    !xor([...keywords], [...otherKeywords]).some((keyword) => DECISIVE_KEYWORD.test(keyword))
  );
}

function isWithinSection({ headingPath }: Fact, other: Fact): boolean {
  return other.headingPath.every((heading, index) => heading === headingPath[index]);
}
