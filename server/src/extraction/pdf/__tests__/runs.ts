import { formatBlocks } from '../../__tests__/blocks.ts';
import { parsePdfPages } from '../parsePdfPages.ts';
import type { TextRun } from '../types.ts';

/** 60 characters, which fill a column from 70 to 370 points. */
export const FULL_LINE = 'The heart pumps blood through the lungs and around the body.';

/** Each character is half an em wide. */
export function createRun(
  text: string,
  left: number,
  baseline: number,
  overrides: Partial<TextRun> = {},
): TextRun {
  const { fontSize = 10 } = overrides;
  const right = left + (text.length * fontSize) / 2;
  return { text, left, right, baseline, fontSize, fontFamily: 'Times', fontStyle: 'regular', ...overrides };
}

export function createColumn(texts: string[], left = 70, top = 200, overrides: Partial<TextRun> = {}) {
  return texts.map((text, index) => createRun(text, left, top + index * 12, overrides));
}

export function createRow(texts: string[], baseline: number, overrides: Partial<TextRun> = {}) {
  return texts.map((text, index) => createRun(text, 70 + index * 120, baseline, overrides));
}

export function parseRuns(pages: TextRun[][], metadataTitle: string | null = null) {
  return parsePdfPages(
    pages.map((runs, index) => ({ pageNumber: index + 1, height: 792, runs, shapes: [] })),
    metadataTitle,
  );
}

export function parseToLines(...pages: TextRun[][]) {
  return formatBlocks(parseRuns(pages).blocks);
}
