import { sortBy } from 'es-toolkit';
import type { SourceBlock, TableRowBlock } from '../../../extraction/types.ts';
import type { BlockRange } from '../../partition/types.ts';
import { formatSentence, trimPunctuation } from '../language/words.ts';
import { buildPassages, type Passage } from './buildPassages.ts';
import { createKeyedQuestionFacts } from './createKeyedQuestionFacts.ts';
import { createStatementFact } from './createStatementFact.ts';
import {
  CELL_CONTENT,
  createTableRowFacts,
  hasIndependentColumns,
  hasSubjectColumn,
} from './createTableRowFacts.ts';
import { expandShorthand } from './expandShorthand.ts';
import { extractProseFacts, isBareSupposition } from './extractProseFacts.ts';
import { extractNodeFacts, extractSiblingFacts } from './extractTreeFacts.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { indentFieldValues } from './indentFieldValues.ts';
import { nestAttributeLines } from './nestAttributeLines.ts';
import { omitBoilerplate } from './omitBoilerplate.ts';
import { omitExercises } from './omitExercises.ts';
import { omitSampleDocuments } from './omitSampleDocuments.ts';
import { removeReferences } from './removeReferences.ts';
import { repairTypos } from './repairTypos.ts';
import { supplyHeadingAsSubject } from './supplyHeadingAsSubject.ts';
import type { Fact, FactScope } from './types.ts';

const WHOLE_DOCUMENT: BlockRange = { firstBlockIndex: 0, lastBlockIndex: Infinity };
const DEFINITION_HEADER = /^(?:definition|meaning|description)$/i;

/** Returns the facts of every passage that overlaps `range`, in document order. `blocks` is the whole document. */
export function extractFacts(blocks: SourceBlock[], range: BlockRange = WHOLE_DOCUMENT): Fact[] {
  const expandedBlocks = blocks.map((block) =>
    block.kind === 'heading' ? block : { ...block, text: expandShorthand(repairTypos(block.text)) },
  );
  const passages = buildPassages(nestAttributeLines(indentFieldValues(expandedBlocks)));
  const facts = omitExercises(omitBoilerplate(omitSampleDocuments(passages)))
    .filter((passage) => passage.lastBlockIndex >= range.firstBlockIndex)
    .filter((passage) => passage.firstBlockIndex <= range.lastBlockIndex)
    .flatMap(extractPassageFacts)
    .filter((fact) => !isBareSupposition(fact));
  // A note between two list items is a passage of its own, after the whole list.
  return sortBy(facts, [(fact) => Math.min(...fact.blockIndexes)]);
}

function extractPassageFacts(passage: Passage): Fact[] {
  const scope = { headingPath: passage.headingPath, blockIndexes: [] };
  const blockScope = { ...scope, blockIndexes: [passage.firstBlockIndex] };
  switch (passage.kind) {
    case 'paragraph': {
      const heading = passage.opensSection ? passage.headingPath.at(-1) : undefined;
      const block = heading ? supplyHeadingAsSubject(passage.block, heading) : passage.block;
      return extractNodeFacts({ block, children: passage.children }, scope);
    }
    case 'list':
      return extractSiblingFacts(passage.children, scope);
    case 'tableRow':
      return extractTableRowFacts(passage.block, blockScope);
    case 'question':
      return createKeyedQuestionFacts(passage.block, blockScope);
  }
}

function extractTableRowFacts({ cells }: TableRowBlock, scope: FactScope): Fact[] {
  const areColumnsIndependent = hasIndependentColumns(cells);
  if (areColumnsIndependent || !hasSubjectColumn(cells)) {
    const entries = cells
      .filter(({ value }) => CELL_CONTENT.test(value))
      .map(({ header, value }) => `${trimPunctuation(header).replace(/\?$/, '')}: ${value}`);
    // "TCP: reliable; UDP: fast" is true whether the row or the column holds the cells together.
    const statements = areColumnsIndependent ? entries : [entries.map(trimPunctuation).join('; ')];
    return statements.filter(isSpeakable).map((text) => createStatementFact(formatSentence(text), scope));
  }
  const [termCell, definitionCell] = cells;
  if (cells.length !== 2 || !termCell || !definitionCell || !DEFINITION_HEADER.test(definitionCell.header)) {
    return createTableRowFacts(cells, scope);
  }
  return extractProseFacts({ label: termCell.value, body: removeReferences(definitionCell.value) }, scope);
}
