import type {
  ListItemBlock,
  ParagraphBlock,
  QuestionBlock,
  SourceBlock,
  TableRowBlock,
} from '../../../extraction/types.ts';
import { findSections } from '../../partition/findSections.ts';
import type { BlockRange, Section } from '../../partition/types.ts';

/** A paragraph or list item with the list items that it introduces. */
export interface TextNode {
  block: ParagraphBlock | ListItemBlock;
  children: TextNode[];
}

type PassageContent =
  | { kind: 'paragraph'; block: ParagraphBlock; children: TextNode[] }
  | { kind: 'list'; children: TextNode[] }
  | { kind: 'tableRow'; block: TableRowBlock }
  | { kind: 'question'; block: QuestionBlock };

/** The smallest run of blocks whose facts can be extracted without reading its neighbors. */
export type Passage = PassageContent & BlockRange & { headingPath: string[]; opensSection: boolean };

const LIST_INTRODUCTION = /(?:[^.!?"”)]|\.{3})$|\b(?:the following|as follows)\b[^.]{0,120}\.$/i;

export function buildPassages(blocks: SourceBlock[]): Passage[] {
  const sectionByHeading = new Map(findSections(blocks).map((section) => [section.firstBlockIndex, section]));
  const passages: Passage[] = [];
  let openSections: Section[] = [];
  for (const block of blocks) {
    const previous = passages.at(-1);
    if (block.kind === 'heading') {
      const section = sectionByHeading.get(block.index);
      openSections = openSections.filter(({ lastBlockIndex }) => lastBlockIndex >= block.index);
      if (section) openSections.push(section);
    } else if (block.kind === 'listItem' && previous && acceptsListItem(previous, block)) {
      appendListItem(previous.children, block);
      previous.lastBlockIndex = block.index;
    } else {
      const headingPath = openSections.map(({ title }) => title);
      const range = { firstBlockIndex: block.index, lastBlockIndex: block.index };
      const opensSection = openSections.at(-1)?.firstBlockIndex === block.index - 1;
      passages.push({ ...createContent(block), ...range, headingPath, opensSection });
    }
  }
  return passages;
}

function createContent(
  block: ParagraphBlock | ListItemBlock | TableRowBlock | QuestionBlock,
): PassageContent {
  if (block.kind === 'paragraph') return { kind: 'paragraph', block, children: [] };
  if (block.kind === 'listItem') return { kind: 'list', children: [{ block, children: [] }] };
  return block.kind === 'tableRow' ? { kind: 'tableRow', block } : { kind: 'question', block };
}

function acceptsListItem(
  passage: Passage,
  item: ListItemBlock,
): passage is Passage & { children: TextNode[] } {
  if (passage.lastBlockIndex !== item.index - 1) return false;
  if (passage.kind !== 'paragraph') return passage.kind === 'list';
  return passage.children.length > 0 || LIST_INTRODUCTION.test(passage.block.text);
}

function appendListItem(siblings: TextNode[], item: ListItemBlock): void {
  const last = siblings.at(-1);
  if (last?.block.kind === 'listItem' && last.block.depth < item.depth) appendListItem(last.children, item);
  else siblings.push({ block: item, children: [] });
}
