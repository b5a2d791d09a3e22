import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createAnswerRequest, SAMPLE_BLOCKS } from '../../../../test/mocks/sampleLesson.ts';
import type { SourceBlock } from '../../../extraction/types.ts';
import { createGenerator, readRequestData } from './createGenerator.ts';

const CITATION = { blockIndex: 1, quote: 'The starting dose is 0.5 mg.' };
const OUTPUT = { text: 'Lesson 1 gives it as 0.5 mg.', citations: [CITATION] };
const REQUEST = createAnswerRequest('What is the starting dose?');

async function loadLongDocument(): Promise<SourceBlock[]> {
  const text = 'Wash your hands before every contact.';
  return [
    ...SAMPLE_BLOCKS,
    ...range(SAMPLE_BLOCKS.length, 1000).map((index): SourceBlock => ({
      kind: 'paragraph',
      index,
      pageNumber: 4,
      text,
    })),
  ];
}

describe('LlmContentGenerator.answerQuestion', () => {
  it('returns the model’s answer with the page of each citation', async () => {
    const { generator } = await createGenerator(OUTPUT);

    expect(await generator.answerQuestion(REQUEST)).toEqual({
      text: 'Lesson 1 gives it as 0.5 mg.',
      citations: [{ ...CITATION, pageNumber: 1 }],
    });
  });

  it('replaces an answer that cites nothing', async () => {
    const { generator } = await createGenerator({ text: 'It is usually 5 mg.', citations: [] });

    expect(await generator.answerQuestion(REQUEST)).toEqual({
      text: 'I couldn’t find that in this document.',
      citations: [],
    });
  });

  it.each([
    ['a changed dose', { text: 'It is 5 mg.' }, 'text: the quantity at index 0 does not occur in blocks [1]'],
    [
      'an invented quote',
      { citations: [{ ...CITATION, quote: 'Start low.' }] },
      'the quote does not occur in block 1',
    ],
    [
      'an unknown block',
      { citations: [{ ...CITATION, blockIndex: 9 }] },
      'the quote does not occur in block 9',
    ],
  ])('rejects %s', async (_name, overrides, message) => {
    const { generator } = await createGenerator({ ...OUTPUT, ...overrides });

    await expect(generator.answerQuestion(REQUEST)).rejects.toThrow(message);
  });

  it.each([
    ['What pulse is too slow?', [0, 2]],
    ['What is lesson 2 about?', [3, 4]],
    ['Summarize this', [1, 4]],
  ])('sends only the relevant blocks of a long document for %j', async (question, blockIndexes) => {
    const { generator, requests } = await createGenerator(OUTPUT);

    await generator.answerQuestion(createAnswerRequest(question, { loadBlocks: loadLongDocument }));

    expect(readRequestData(requests[0]).blocks).toMatchObject(blockIndexes.map((index) => ({ index })));
  });
});
