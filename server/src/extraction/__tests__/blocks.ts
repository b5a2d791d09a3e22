import type { DraftBlock } from '../draftBlock.ts';

/** Creates blocks from lines such as "## Heading", "  - item" and "paragraph". */
export function createBlocks(lines: string[], pageNumber: number | null = null): DraftBlock[] {
  return lines.map((line) => {
    const [, hashes, indent, text = ''] = /^(?:(#+) |( *)- )?(.*)$/.exec(line) ?? [];
    if (hashes) return { kind: 'heading', pageNumber, text, level: hashes.length };
    if (indent === undefined) return { kind: 'paragraph', pageNumber, text };
    return { kind: 'listItem', pageNumber, text, depth: indent.length / 2, isOrdered: false };
  });
}

/** The inverse of createBlocks. A table row is written as "| text", and a question as "prompt => answer". */
export function formatBlocks(blocks: DraftBlock[]) {
  return blocks.map((block) => {
    if (block.kind === 'heading') return `${'#'.repeat(block.level)} ${block.text}`;
    if (block.kind === 'listItem') return `${'  '.repeat(block.depth)}- ${block.text}`;
    if (block.kind === 'question') return `${block.prompt} => ${block.answer}`;
    return block.kind === 'tableRow' ? `| ${block.text}` : block.text;
  });
}
