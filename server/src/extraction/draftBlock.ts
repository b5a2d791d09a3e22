import { UNREADABLE } from './prose/characters.ts';
import type { SkipReason, SourceBlock } from './types.ts';

type WithoutIndex<Block> = Block extends unknown ? Omit<Block, 'index'> : never;

/** A block before cleanup. Its `text` still starts with any list marker, such as "3." or "(b)". */
export type DraftBlock = WithoutIndex<SourceBlock>;

type PageSpan = Pick<SourceBlock, 'pageNumber' | 'lastPageNumber'>;

export interface DraftDocument {
  title: string | null;
  pageCount: number | null;
  blocks: DraftBlock[];
  /** Reasons, by page number, for the pages that the parser itself left out. */
  skipReasons: Map<number, SkipReason>;
}

/** Returns the page fields of a block that is made from all of `parts`. */
export function getPageSpan(parts: PageSpan[]): PageSpan {
  const lastPart = parts.at(-1);
  const pageNumber = parts[0]?.pageNumber ?? null;
  const lastPageNumber = lastPart?.lastPageNumber ?? lastPart?.pageNumber;
  return lastPageNumber && lastPageNumber !== pageNumber ? { pageNumber, lastPageNumber } : { pageNumber };
}

/** Stands for a listing or table that was left out, so that cleanup also drops the sentence that leads into it. */
export function createGap(pageNumber: number | null): DraftBlock {
  return { kind: 'paragraph', pageNumber, text: UNREADABLE };
}

export function createTableRow(headers: string[], values: string[], pageNumber: number | null): DraftBlock {
  const cells = values
    .map((value, index) => ({ header: headers[index]?.replace(/:$/, '') ?? '', value }))
    .filter((cell) => cell.value);
  const text = cells.map(({ header, value }) => (header ? `${header}: ${value}` : value)).join('; ');
  return { kind: 'tableRow', pageNumber, text, cells };
}

export function createDefinition(term: string, definition: string, pageNumber: number | null): DraftBlock {
  const label = term.replace(/:$/, '');
  return { kind: 'paragraph', pageNumber, text: `${label}: ${definition}`, label };
}
