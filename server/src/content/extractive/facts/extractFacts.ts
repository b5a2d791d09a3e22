import type { ParagraphBlock, SourceBlock } from '../../../extraction/types.ts';
import type { BlockRange } from '../../partition/types.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { buildPassages, type Passage } from './buildPassages.ts';
import { createKeyedQuestionFacts } from './createKeyedQuestionFacts.ts';
import { createTableRowFacts } from './createTableRowFacts.ts';
import { dependsOnContext } from './dependsOnContext.ts';
import { extractNodeFacts, extractSiblingFacts } from './extractTreeFacts.ts';
import type { Fact } from './types.ts';

const WHOLE_DOCUMENT: BlockRange = { firstBlockIndex: 0, lastBlockIndex: Infinity };
const OPENING_PRONOUN = /^(?:It|They)(?= )/;

/** Returns the facts of every passage that overlaps `range`, in document order. `blocks` is the whole document. */
export function extractFacts(blocks: SourceBlock[], range: BlockRange = WHOLE_DOCUMENT): Fact[] {
  return buildPassages(blocks)
    .filter((passage) => passage.lastBlockIndex >= range.firstBlockIndex)
    .filter((passage) => passage.firstBlockIndex <= range.lastBlockIndex)
    .flatMap(extractPassageFacts);
}

function extractPassageFacts(passage: Passage): Fact[] {
  const scope = { headingPath: passage.headingPath, blockIndexes: [] };
  const blockScope = { ...scope, blockIndexes: [passage.firstBlockIndex] };
  switch (passage.kind) {
    case 'paragraph':
      return extractNodeFacts({ ...passage, block: resolveOpeningPronoun(passage.block, passage) }, scope);
    case 'list':
      return extractSiblingFacts(passage.children, scope);
    case 'tableRow':
      return createTableRowFacts(passage.block.cells, blockScope);
    case 'question':
      return createKeyedQuestionFacts(passage.block, blockScope);
  }
}

/** Directly under the heading "Insulin", "It lowers glucose" can only mean "Insulin lowers glucose". */
function resolveOpeningPronoun(
  block: ParagraphBlock,
  { headingPath, opensSection }: Passage,
): ParagraphBlock {
  const heading = headingPath.at(-1);
  if (!opensSection || !heading || !OPENING_PRONOUN.test(block.text) || !isNounPhrase(heading)) return block;
  if (!dependsOnContext(splitSentences(block.text)[0] ?? '')) return block;
  return { ...block, text: heading + block.text.replace(OPENING_PRONOUN, '') };
}
