import type {
  ListItemBlock,
  ParagraphBlock,
  QuestionBlock,
  SourceBlock,
  TableRowBlock,
} from '../../../extraction/types.ts';
import { findSections } from '../../partition/findSections.ts';
import type { BlockRange, Section } from '../../partition/types.ts';

/** A paragraph or list item with the list items or short lines that depend on it. */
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

const DEPENDENT_OPENING = /^(?:It|Its|They|Their|This|These|He|She|However|But|For example)\b/;
/** Notes often have one sentence to a line. In longer paragraphs a pronoun's antecedent is too uncertain. */
const MAX_LINE_LENGTH = 250;
const LIST_INTRODUCTION = /(?:[^.!"”)]|[^.]\)|\.{3})$|\b(?:the following|as follows)\b[^.]{0,120}\.$/i;

const ASIDE = /^(?:\S+ ){0,2}(?:Example|Note): .*\.$/;

export function buildPassages(blocks: SourceBlock[]): Passage[] {
  const sectionByHeading = new Map(findSections(blocks).map((section) => [section.firstBlockIndex, section]));
  const passages: Passage[] = [];
  let openSections: Section[] = [];
  let previous: Passage | undefined;
  for (const [position, block] of blocks.entries()) {
    if (block.kind === 'heading') {
      const section = sectionByHeading.get(block.index);
      openSections = openSections.filter(({ lastBlockIndex }) => lastBlockIndex >= block.index);
      if (section) openSections.push(section);
    } else if (isTextBlock(block) && previous && continuesPassage(previous, block)) {
      appendNode(previous.children, block);
      previous.lastBlockIndex = block.index;
    } else {
      const headingPath = openSections.map(({ title }) => title);
      const range = { firstBlockIndex: block.index, lastBlockIndex: block.index };
      const opensSection = openSections.at(-1)?.firstBlockIndex === block.index - 1;
      const passage = { ...createContent(block), ...range, headingPath, opensSection };
      passages.push(passage);
      if (previous && interruptsList(blocks, position)) previous.lastBlockIndex = block.index;
      else previous = passage;
    }
  }
  return passages;
}

/** The list goes on after an example or note that stands between two of its items. */
function interruptsList(blocks: SourceBlock[], position: number): boolean {
  const [before, block, after] = [blocks[position - 1], blocks[position], blocks[position + 1]];
  return (
    before?.kind === 'listItem' &&
    after?.kind === 'listItem' &&
    block?.kind === 'paragraph' &&
    ASIDE.test(block.text)
  );
}

function createContent(
  block: ParagraphBlock | ListItemBlock | TableRowBlock | QuestionBlock,
): PassageContent {
  if (block.kind === 'paragraph') return { kind: 'paragraph', block, children: [] };
  if (block.kind === 'listItem') return { kind: 'list', children: [{ block, children: [] }] };
  return block.kind === 'tableRow' ? { kind: 'tableRow', block } : { kind: 'question', block };
}

function isTextBlock(block: SourceBlock): block is TextNode['block'] {
  return block.kind === 'paragraph' || block.kind === 'listItem';
}

function continuesPassage(
  passage: Passage,
  block: TextNode['block'],
): passage is Passage & { children: TextNode[] } {
  if (passage.lastBlockIndex !== block.index - 1) return false;
  if (passage.kind !== 'paragraph') return passage.kind === 'list' && block.kind === 'listItem';
  const lastBlock = passage.children.at(-1)?.block ?? passage.block;
  if (block.kind === 'listItem')
    return lastBlock.kind === 'listItem' || LIST_INTRODUCTION.test(lastBlock.text);
  const areShortLines = [passage.block, block].every(({ text }) => text.length <= MAX_LINE_LENGTH);
  return lastBlock.kind === 'paragraph' && areShortLines && DEPENDENT_OPENING.test(block.text);
}

function appendNode(siblings: TextNode[], block: TextNode['block']): void {
  const last = siblings.at(-1);
  if (last && isParent(last.block, block)) appendNode(last.children, block);
  else siblings.push({ block, children: [] });
}

function isParent(candidate: TextNode['block'], block: TextNode['block']): boolean {
  return block.kind === 'listItem' && (candidate.kind === 'paragraph' || candidate.depth < block.depth);
}
