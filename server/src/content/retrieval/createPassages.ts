import { chunk } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { splitText } from '../../speech/splitText.ts';
import { splitSentences } from '../extractive/language/splitSentences.ts';

/** The unit of retrieval: a block, or a part of a very long one. */
export interface Passage {
  block: SourceBlock;
  sentences: string[];
  /** The headings, list lead-in and parent list items above the passage, outermost first. */
  ancestors: Passage[];
  children: Passage[];
}

const MAX_SENTENCE_COUNT = 25;
const MAX_SENTENCE_LENGTH = 800;
// Deeper than any heading level.
const PARAGRAPH_DEPTH = 100;
// A note between two items does not end their list.
const NOTE_LABEL = /^(?:note|example):/i;
const LIST_LEAD_IN = /[^.!?]$|\b(?:following|follows)\b/;

/** Yields the passages in source order. A passage's `children` are complete once the iteration ends. */
export function* createPassages(blocks: SourceBlock[]): Generator<Passage> {
  let openPassages: Passage[] = [];
  for (const block of blocks) {
    const ancestors = openPassages.filter((passage) => getDepth(passage.block) < getDepth(block));
    const blockSentences = splitSentences(block.text).flatMap((sentence) =>
      splitText(sentence, MAX_SENTENCE_LENGTH),
    );
    for (const sentences of chunk(blockSentences, MAX_SENTENCE_COUNT)) {
      const passage: Passage = { block, sentences, ancestors, children: [] };
      ancestors.at(-1)?.children.push(passage);
      openPassages = canHaveChildren(passage) ? [...ancestors, passage] : ancestors;
      yield passage;
    }
  }
}

/** A paragraph introduces its list in its last sentence. A list item names its subject in its first. */
export function getSubjectSentence({ block, sentences }: Passage): string {
  if (block.kind === 'heading') return sentences.join(' ');
  return sentences.at(block.kind === 'paragraph' ? -1 : 0) ?? '';
}

function getDepth(block: SourceBlock): number {
  if (block.kind === 'heading') return block.level;
  if (block.kind === 'listItem') return PARAGRAPH_DEPTH + 1 + block.depth;
  if (block.kind === 'tableRow') return PARAGRAPH_DEPTH + 1;
  return NOTE_LABEL.test(block.text) ? Infinity : PARAGRAPH_DEPTH;
}

function canHaveChildren(passage: Passage): boolean {
  const { kind } = passage.block;
  if (kind === 'paragraph') return LIST_LEAD_IN.test(getSubjectSentence(passage));
  return kind === 'heading' || kind === 'listItem';
}
