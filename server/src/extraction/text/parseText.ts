import type { DraftBlock, DraftDocument } from '../draftBlock.ts';
import { parseDocument } from '../html/parseDocument.ts';
import { readHtmlBlocks } from '../html/readHtmlBlocks.ts';
import { countWords, hasSentenceEnd } from '../prose/sentences.ts';
import { convertToMarkdown } from './convertToMarkdown.ts';
import { readFrontMatterTitle, readTextLines } from './readTextLines.ts';
import { renderMarkdown } from './renderMarkdown.ts';
import { unwrapLines } from './unwrapLines.ts';

const MAX_TITLE_WORD_COUNT = 12;
const STUDY_WORD =
  /\b(?:notes|(?:flash)?cards|cheat sheet|vocab(?:ulary)?|glossary|study guide|outline|review|exam|midterm)\b/i;
const STUDY_TITLE = new RegExp(
  String.raw`^[^:=–—-]*${STUDY_WORD.source}$|\b(?:exam|quiz|midterm|lecture) #?\d\d?(?:$|:| [-–(])`,
  'i',
);

export function parseText(text: string): DraftDocument {
  const markdown = convertToMarkdown(unwrapLines(readTextLines(text)));
  const blocks = readHtmlBlocks(parseDocument(renderMarkdown(markdown)).body);
  const [first, ...rest] = blocks;
  const content =
    first && isTitleOnly(first, rest[0])
      ? { title: first.text, blocks: rest }
      : { title: readFrontMatterTitle(text) ?? findTitle(blocks), blocks };
  return { ...content, pageCount: null, skipReasons: new Map() };
}

/** True for a first line such as "Cardiac drugs - exam 3", which has the form of a definition and teaches nothing. */
function isTitleOnly({ kind, text }: DraftBlock, next: DraftBlock | undefined): boolean {
  if (!next || kind !== 'paragraph' || hasSentenceEnd(text) || countWords(text) > MAX_TITLE_WORD_COUNT)
    return false;
  return STUDY_TITLE.test(text) || (next.kind === 'heading' && STUDY_WORD.test(text));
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
