import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { SourceBlock } from '../../../extraction/types.ts';
import type { OutlineRequest } from '../../types.ts';
import { createGenerator } from './createGenerator.ts';

const PLAN = { title: 'Dosing', topics: ['Starting dose'], examples: [], takeaways: ['Start with 0.5 mg.'] };
const EMPTY_PLAN = { ...PLAN, takeaways: [] };

/** Each page is one section of 800 words, which makes one lesson. */
function createRequest(pageCount: number): OutlineRequest {
  const blocks = range(pageCount).flatMap((pageIndex): SourceBlock[] => [
    { kind: 'heading', level: 1, index: pageIndex * 2, pageNumber: pageIndex + 1, text: 'Cardiol' },
    {
      kind: 'paragraph',
      index: pageIndex * 2 + 1,
      pageNumber: pageIndex + 1,
      text: 'Start with 0.5 mg. '.repeat(200),
    },
  ]);
  return {
    document: { title: 'Ward drugs', pageCount, blocks, skippedPages: [], isEnglish: true },
    fallbackTitle: null,
    examName: null,
  };
}

describe('LlmContentGenerator.generateOutline', () => {
  it('combines the model’s plan with the partition’s blocks and pages', async () => {
    const { generator } = await createGenerator(PLAN);

    expect(await generator.generateOutline(createRequest(1))).toEqual({
      title: 'Ward drugs',
      lessons: [
        {
          ...PLAN,
          estMinutes: 5.5,
          firstBlockIndex: 0,
          lastBlockIndex: 1,
          firstPageNumber: 1,
          lastPageNumber: 1,
        },
      ],
      skippedPages: [],
    });
  });

  it('numbers repeated titles', async () => {
    const { generator } = await createGenerator(PLAN);

    const { lessons } = await generator.generateOutline(createRequest(2));

    expect(lessons.map(({ title }) => title)).toEqual(['Dosing (1)', 'Dosing (2)']);
  });

  it('lists the page of a lesson with no takeaways as skipped', async () => {
    const { generator } = await createGenerator(EMPTY_PLAN, PLAN);

    const { skippedPages } = await generator.generateOutline(createRequest(2));

    expect(skippedPages).toMatchObject([{ reason: 'nothingToTeach' }]);
  });

  it.each([0, 2])('refuses %d pages with nothing to teach', async (pageCount) => {
    const { generator } = await createGenerator(EMPTY_PLAN);

    await expect(generator.generateOutline(createRequest(pageCount))).rejects.toMatchObject({
      name: 'MaterialError',
      code: 'nothingToTeach',
    });
  });

  it('rejects a takeaway with a changed dose', async () => {
    const { generator } = await createGenerator({ ...PLAN, takeaways: ['Start with 5 mg.'] });

    await expect(generator.generateOutline(createRequest(1))).rejects.toThrow(
      'examples and takeaways: the quantity',
    );
  });
});
