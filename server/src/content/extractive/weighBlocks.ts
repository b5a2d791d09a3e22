import { uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import type { Fact } from './facts/types.ts';
import { countWords } from './language/words.ts';
import { isMinorFact } from './script/scoreFact.ts';

/** The average length of the question that precedes a fact. */
const QUESTION_WORD_COUNT = 7;
const FILLER_WEIGHT_FACTOR = 0.1;
/** The first pattern that matches a section's heading gives the factor for its weight. */
const SECTION_FACTORS: [RegExp, number][] = [
  [/^(?:appendix|annex)\b.*\b(?:checklist|form|worksheet|template|sample|scenario|summary)s?\b/i, 0.3],
  [/^(?:appendix|annex)\b/i, 0.6],
  [/^(?:introduction|background)$/i, 0.3],
];

/**
 * Returns the number of words that it takes to teach each block. Minor and repeated facts count for little, so
 * that an appendix of acronyms gets no lesson of its own, unless the document is mostly such facts.
 */
export function weighBlocks(blocks: SourceBlock[], facts: Fact[]): number[] {
  const majorFacts = new Set(uniqBy(facts, (fact) => fact.text).filter((fact) => !isMinorFact(fact)));
  const fillerFactor = majorFacts.size > facts.length / 2 ? FILLER_WEIGHT_FACTOR : 1;
  const weights = blocks.map(() => 0);
  for (const fact of facts) {
    const weight = (countWords(fact.text) + QUESTION_WORD_COUNT) * (majorFacts.has(fact) ? 1 : fillerFactor);
    for (const index of fact.blockIndexes)
      weights[index] = (weights[index] ?? 0) + weight / fact.blockIndexes.length;
  }
  return discountSections(blocks, weights);
}

/** An introduction prepares for the chapters and an appendix applies them again, so both are condensed more. */
function discountSections(blocks: SourceBlock[], weights: number[]): number[] {
  let sectionLevel = Infinity;
  let factor = 1;
  return blocks.map((block) => {
    if (block.kind === 'heading' && block.level <= sectionLevel) {
      factor = SECTION_FACTORS.find(([heading]) => heading.test(block.text))?.[1] ?? 1;
      sectionLevel = factor === 1 ? Infinity : block.level;
    }
    return (weights[block.index] ?? 0) * factor;
  });
}
