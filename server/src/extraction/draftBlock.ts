import type { SkipReason, SourceBlock } from './types.ts';

type WithoutIndex<Block> = Block extends unknown ? Omit<Block, 'index'> : never;

/** A block before cleanup. Its `text` still starts with any list marker, such as "3." or "(b)". */
export type DraftBlock = WithoutIndex<SourceBlock>;

export interface DraftDocument {
  title: string | null;
  pageCount: number | null;
  blocks: DraftBlock[];
  /** Reasons, by page number, for the pages that the parser itself left out. */
  skipReasons: Map<number, SkipReason>;
}

/** Returns the page fields of a block that is made from all of `blocks`. */
export function getPageSpan(blocks: DraftBlock[]): Pick<DraftBlock, 'pageNumber' | 'lastPageNumber'> {
  const lastBlock = blocks.at(-1);
  const pageNumber = blocks[0]?.pageNumber ?? null;
  const lastPageNumber = lastBlock?.lastPageNumber ?? lastBlock?.pageNumber;
  return lastPageNumber && lastPageNumber !== pageNumber ? { pageNumber, lastPageNumber } : { pageNumber };
}

export function createTableRow(headers: string[], values: string[], pageNumber: number | null): DraftBlock {
  const cells = values
    .map((value, index) => ({ header: headers[index] ?? '', value }))
    .filter((cell) => cell.value);
  const text = cells.map(({ header, value }) => (header ? `${header}: ${value}` : value)).join('; ');
  return { kind: 'tableRow', pageNumber, text, cells };
}

export function createDefinition(term: string, definition: string, pageNumber: number | null): DraftBlock {
  const label = term.replace(/:$/, '');
  return { kind: 'paragraph', pageNumber, text: `${label}: ${definition}`, label };
}
