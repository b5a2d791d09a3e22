import { describe, expect, it, vi } from 'vitest';
import { SAMPLE_BLOCKS } from '../../../../test/mocks/sampleLesson.ts';
import type { SourceBlock } from '../../../extraction/types.ts';
import { PassageIndexCache } from '../PassageIndexCache.ts';

describe('PassageIndexCache', () => {
  it('loads a document once for concurrent and later questions', async () => {
    const cache = new PassageIndexCache();
    const source = { documentId: 'a', loadBlocks: vi.fn().mockResolvedValue(SAMPLE_BLOCKS) };

    await Promise.all([cache.getIndex(source), cache.getIndex(source)]);
    await cache.getIndex(source);

    expect(source.loadBlocks).toHaveBeenCalledOnce();
  });

  it('keeps documents apart', async () => {
    const cache = new PassageIndexCache();
    await cache.getIndex({ documentId: 'a', loadBlocks: async () => SAMPLE_BLOCKS });

    const index = await cache.getIndex({ documentId: 'b', loadBlocks: async () => [] });

    expect(index.blocks).toEqual([]);
  });

  it('loads again after a failed load', async () => {
    const cache = new PassageIndexCache();
    const loadBlocks = vi
      .fn()
      .mockRejectedValueOnce(new Error('Connection lost'))
      .mockResolvedValue(SAMPLE_BLOCKS);
    await Promise.allSettled([cache.getIndex({ documentId: 'a', loadBlocks })]);

    const index = await cache.getIndex({ documentId: 'a', loadBlocks });

    expect(index.blocks).toHaveLength(5);
  });

  it('lets other callbacks run while it indexes a long document', async () => {
    const block: SourceBlock = {
      kind: 'paragraph',
      index: 0,
      pageNumber: null,
      text: 'Wash both hands. '.repeat(2000),
    };
    const callback = vi.fn();
    setImmediate(callback);

    await new PassageIndexCache().getIndex({ documentId: 'a', loadBlocks: async () => [block] });

    expect(callback).toHaveBeenCalledOnce();
  });
});
