import { describe, expect, it } from 'vitest';
import { partitionDocument } from '../partitionDocument.ts';
import { createBlocks, createDocument, createParagraphs } from './fixtures.ts';

function createSection(heading: string, wordCount: number) {
  return [heading, ...createParagraphs(wordCount)];
}

function listTitles(lines: string[]) {
  return partitionDocument(createDocument(lines)).lessons.map((lesson) => lesson.title);
}

describe('lesson ranges', () => {
  const twoChapters = createDocument([...createSection('# Engines', 700), ...createSection('# Brakes', 600)]);

  it('starts a lesson at each chapter of a suitable size', () => {
    expect(partitionDocument(twoChapters).lessons).toMatchObject([
      { firstBlockIndex: 0, lastBlockIndex: 7 },
      { firstBlockIndex: 8, lastBlockIndex: 14 },
    ]);
  });

  it.each([
    [100, 1],
    [3000, 3],
    [5000, 5],
    [60_000, 26],
  ])('divides %i words without headings into %i lessons', (wordCount, expectedCount) => {
    const document = createDocument(createParagraphs(wordCount));

    expect(partitionDocument(document).lessons).toHaveLength(expectedCount);
  });

  it('divides a short source into lessons of about five minutes', () => {
    expect(listTitles([...createSection('# Engines', 500), ...createSection('# Brakes', 500)])).toEqual([
      'Engines',
      'Brakes',
    ]);
  });

  it('keeps a lesson to 2,500 source words when few of them are teachable', () => {
    const document = createDocument(createParagraphs(5000));

    const { lessons } = partitionDocument(document, { blockWeights: document.blocks.map(() => 10) });

    expect(lessons.map((lesson) => lesson.wordCount)).toEqual([2500, 2500]);
  });

  it.each([
    ['first', 7],
    ['last', 14],
  ])('merges a %s lesson that is not viable into its neighbor', (_position, unviableEnd) => {
    const { lessons } = partitionDocument(twoChapters, {
      isViableLesson: (range) => range.lastBlockIndex !== unviableEnd,
    });

    expect(lessons).toMatchObject([{ firstBlockIndex: 0, lastBlockIndex: 14 }]);
  });

  it('refuses a document of headings only', () => {
    expect(() => partitionDocument(createDocument(['# Engines']))).toThrow(
      expect.objectContaining({ code: 'nothingToTeach' }),
    );
  });
});

describe('titles and topics', () => {
  it('joins the headings of two short sections', () => {
    expect(listTitles([...createSection('# Engines', 300), ...createSection('# Brakes', 300)])).toEqual([
      'Engines and Brakes',
    ]);
  });

  it('names the parts of a long chapter by their subheadings', () => {
    const lines = ['# Engines', ...createSection('## Ignition', 700), ...createSection('## Cooling', 700)];

    expect(listTitles(lines)).toEqual(['Ignition', 'Cooling']);
  });

  it('adds key phrases to the second lesson of a section without subheadings', () => {
    const engines = [...createSection('# Engines', 700), ...createParagraphs(700, 'oil filter')];

    expect(listTitles([...engines, ...createSection('# Brakes', 700)])).toEqual([
      'Engines',
      'Engines: oil filter',
      'Brakes',
    ]);
  });

  it('distinguishes two chapters with the same heading', () => {
    const lines = [...createSection('# Engines', 700), ...createSection('# Engines', 700)];

    expect(listTitles(lines)).toEqual(['Engines', 'Engines: fuel pump']);
  });

  it('prefers key phrases to a generic heading', () => {
    expect(listTitles(createSection('# Introduction', 300))).toEqual(['Fuel pump']);
  });

  it('names an introduction after the document', () => {
    const lines = [
      ...createParagraphs(600),
      ...createSection('# Ignition', 600),
      ...createSection('# Cooling', 600),
    ];

    expect(partitionDocument(createDocument(lines, { title: 'Engines' })).lessons[0]?.title).toBe(
      'Engines: overview',
    );
  });

  it('lists no heading that recurs through the document', () => {
    const lines = ['Ignition', 'Cooling', 'Exhaust', 'Intake'].flatMap((name) => [
      `# ${name}`,
      ...createSection('## Why it matters', 600),
    ]);

    expect(partitionDocument(createDocument(lines)).lessons.flatMap(({ topics }) => topics)).not.toContain(
      'Why it matters',
    );
  });

  it('lists the subheadings as topics', () => {
    const lines = ['# Engines', ...createSection('## Ignition', 300), ...createSection('## Cooling', 300)];

    expect(partitionDocument(createDocument(lines)).lessons[0]?.topics).toEqual(['Ignition', 'Cooling']);
  });
});

describe('pages', () => {
  const pages = [{ pageNumber: 2 }, { pageNumber: 3, lastPageNumber: 4 }];
  const document = createDocument([], {
    pageCount: 4,
    blocks: createBlocks(createSection('# Engines', 100)).map((block) => ({
      ...block,
      ...pages[block.index],
    })),
    skippedPages: [{ pageNumber: 1, reason: 'contents' }],
  });

  it('gives a lesson the pages that its text spans', () => {
    expect(partitionDocument(document).lessons).toMatchObject([{ firstPageNumber: 3, lastPageNumber: 4 }]);
  });

  it('lists every other page as skipped', () => {
    expect(partitionDocument(document).skippedPages).toEqual([
      { pageNumber: 1, reason: 'contents' },
      { pageNumber: 2, reason: 'nothingToTeach' },
    ]);
  });
});
