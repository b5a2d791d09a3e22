import type { DraftBlock, DraftDocument } from '../draftBlock.ts';
import { parseDocument } from '../html/parseDocument.ts';
import { readHtmlBlocks } from '../html/readHtmlBlocks.ts';
import { countWords, hasSentenceEnd } from '../prose/sentences.ts';
import { convertToMarkdown } from './convertToMarkdown.ts';
import { readTextLines } from './readTextLines.ts';
import { renderMarkdown } from './renderMarkdown.ts';
import { unwrapLines } from './unwrapLines.ts';

const MAX_TITLE_WORD_COUNT = 12;

export function parseText(text: string): DraftDocument {
  const markdown = convertToMarkdown(unwrapLines(readTextLines(text)));
  const blocks = readHtmlBlocks(parseDocument(renderMarkdown(markdown)).body);
  return { title: findTitle(blocks), pageCount: null, blocks, skipReasons: new Map() };
}

/** An opening heading with siblings names only the first section, unless another heading follows it directly. */
function findTitle([first, ...rest]: DraftBlock[]): string | null {
  if (!first || countWords(first.text) > MAX_TITLE_WORD_COUNT) return null;
  const [second] = rest;
  if (first.kind === 'heading') {
    const sibling = rest.find((block) => block.kind === 'heading' && block.level <= first.level);
    return !sibling || sibling === second ? first.text : null;
  }
  const isTitleLine = first.kind === 'paragraph' && !hasSentenceEnd(first.text) && second?.kind === 'heading';
  return isTitleLine ? first.text : null;
}
