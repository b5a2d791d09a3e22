import { describe, expect, it } from 'vitest';
import type { SourceBlock } from '../../../../../extraction/types.ts';
import { isGrounded } from '../grounding.ts';

const explanation = 'The fund holds $4.5 billion.';
const blocks: SourceBlock[] = [{ kind: 'paragraph', index: 0, pageNumber: null, text: explanation }];

describe('isGrounded', () => {
  it.each([
    ['The fund holds ____.', '$4.5 billion', true],
    ['The fund holds ____ billion.', '$4.5', false],
    ['After 3 years the fund holds ____.', '$4.5 billion', false],
  ])('checks "%s" with the answer "%s"', (prompt, correctOption, expected) => {
    expect(isGrounded({ prompt, correctOption, explanation, blockIndexes: [0] }, blocks)).toBe(expected);
  });
});
