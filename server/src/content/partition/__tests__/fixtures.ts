import type { ExtractedDocument, SourceBlock } from '../../../extraction/types.ts';

const HEADING = /^(#+) (.*)/;
const LIST_ITEM = /^( *)(-|\d\.) (.*)/;

/** Builds one block from each line: "# Heading", "- item" (two spaces a level), "1. item" or a paragraph. */
export function createBlocks(lines: string[]) {
  return lines.map((line, index): SourceBlock => {
    const base = { index, pageNumber: null };
    const [, hashes, title = ''] = HEADING.exec(line) ?? [];
    if (hashes) return { ...base, kind: 'heading', level: hashes.length, text: title };
    const [, indent = '', marker, text = ''] = LIST_ITEM.exec(line) ?? [];
    if (marker)
      return { ...base, kind: 'listItem', depth: indent.length / 2, isOrdered: marker !== '-', text };
    return { ...base, kind: 'paragraph', text: line };
  });
}

export function createDocument(
  lines: string[],
  overrides: Partial<ExtractedDocument> = {},
): ExtractedDocument {
  return {
    title: null,
    pageCount: null,
    blocks: createBlocks(lines),
    skippedPages: [],
    isEnglish: true,
    ...overrides,
  };
}

/** Returns paragraphs of 100 words each, in which `subject` is the only compound noun. */
export function createParagraphs(wordCount: number, subject = 'fuel pump') {
  const paragraph = `The ${subject} is tested. `.repeat(20).trim();
  return Array.from({ length: wordCount / 100 }, () => paragraph);
}
