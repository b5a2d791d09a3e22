import { uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import type { Fact } from './facts/types.ts';
import { countWords } from './language/words.ts';
import { isMinorFact } from './script/scoreFact.ts';

/** The average length of the question that precedes a fact. */
const QUESTION_WORD_COUNT = 7;
const FILLER_WEIGHT_FACTOR = 0.1;
const FORM_WEIGHT_FACTOR = 0.3;
const FORM_APPENDIX =
  /^(?:appendix|annex)\b.*\b(?:checklist|form|worksheet|template|sample|scenario|summary)s?\b/i;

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
  return discountForms(blocks, weights);
}

/** An appendix of forms or samples applies the chapters again, so it is condensed more than they are. */
function discountForms(blocks: SourceBlock[], weights: number[]): number[] {
  let formLevel = Infinity;
  return blocks.map((block) => {
    if (block.kind === 'heading' && block.level <= formLevel) {
      formLevel = FORM_APPENDIX.test(block.text) ? block.level : Infinity;
    }
    return (weights[block.index] ?? 0) * (formLevel === Infinity ? 1 : FORM_WEIGHT_FACTOR);
  });
}
