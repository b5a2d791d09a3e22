import type { SourceBlock } from '../../../../extraction/types.ts';
import { findQuantities } from '../../../validation/findQuantities.ts';
import { findQuantityProblems } from '../../../validation/findQuantityProblems.ts';
import { cacheByText } from '../text/cacheByText.ts';
import { BLANK, type FactQuestion } from '../types.ts';

type Claim = Pick<FactQuestion, 'prompt' | 'correctOption' | 'explanation' | 'blockIndexes'>;

const hasQuantity = cacheByText((text) => findQuantities(text).length > 0);

/** False for a question that validation would reject, which would fail its whole lesson. */
export function isGrounded(
  { prompt, correctOption, explanation, blockIndexes }: Claim,
  blocks: SourceBlock[],
): boolean {
  const texts = [prompt, prompt.split(BLANK).join(correctOption), correctOption, explanation];
  return hasSupportedQuantities(texts.join('; '), blockIndexes, blocks);
}

export function hasSupportedQuantities(text: string, blockIndexes: number[], blocks: SourceBlock[]): boolean {
  return (
    !hasQuantity(text) || findQuantityProblems({ path: 'question', text, blockIndexes }, blocks).length === 0
  );
}
