import { describe, expect, it } from 'vitest';
import { toPromptBlocks } from '../toPromptBlocks.ts';

describe('toPromptBlocks', () => {
  it('puts a heading’s level in its kind', () => {
    const blocks = toPromptBlocks([{ kind: 'heading', level: 2, index: 7, pageNumber: 3, text: 'Dosing' }]);

    expect(blocks).toEqual([{ index: 7, kind: 'heading 2', text: 'Dosing' }]);
  });

  it('reduces a block of 200,000 characters to under 40,000', () => {
    const text = 'Take the pulse now. '.repeat(10_000);

    const blocks = toPromptBlocks([{ kind: 'paragraph', index: 0, pageNumber: null, text }]);

    expect(JSON.stringify(blocks).length).toBeLessThan(40_000);
  });
});
