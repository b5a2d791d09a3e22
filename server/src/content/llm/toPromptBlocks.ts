import { sumBy } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { splitText } from '../../speech/splitText.ts';
import { sampleEvenly } from '../retrieval/sampleEvenly.ts';

interface PromptBlock {
  index: number;
  /** Includes the level of a heading and the depth of a list item, such as "heading 2". */
  kind: string;
  text: string;
}

/** In characters of JSON: about 10,000 tokens, and twice the size of a typical longest lesson. */
const MAX_SOURCE_LENGTH = 40_000;

const MAX_PART_LENGTH = 2000;
const SHRINK_FACTOR = 0.9;

/** Prepares blocks for a request. Above MAX_SOURCE_LENGTH it keeps parts from throughout, not just the start. */
export function toPromptBlocks(blocks: SourceBlock[]): PromptBlock[] {
  const parts = blocks.flatMap((block) =>
    splitText(block.text, MAX_PART_LENGTH).map((text) => ({
      index: block.index,
      kind: describeKind(block),
      text,
    })),
  );
  let keptParts = parts;
  while (sumBy(keptParts, (part) => JSON.stringify(part).length) > MAX_SOURCE_LENGTH) {
    keptParts = sampleEvenly(parts, Math.floor(keptParts.length * SHRINK_FACTOR));
  }
  return keptParts;
}

function describeKind(block: SourceBlock): string {
  if (block.kind === 'heading') return `heading ${block.level}`;
  return block.kind === 'listItem' ? `listItem ${block.depth + 1}` : block.kind;
}
