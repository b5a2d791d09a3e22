import type { DraftBlock } from './draftBlock.ts';
import { countWords } from './prose/sentences.ts';

const SIDE_HEADER = /^(?:pros|advantages|benefits|strengths|do['’]?s?)$/;
/** A cell that names the subject of its row is no longer than this. */
const MAX_SUBJECT_WORD_COUNT = 5;

/** True for lists set side by side, as under "Pros" and "Cons", whose cells share a row only by chance. */
export function hasParallelColumns(headers: string[], firstColumn: string[]): boolean {
  const [first = '', ...others] = headers.map((header) => header.replace(/:$/, '').toLowerCase());
  const getLastWord = (header: string): string | undefined => header.split(' ').at(-1);
  const areSiblings =
    others.length > 0 && others.every((header) => getLastWord(header) === getLastWord(first));
  const hasNoSubjects = firstColumn.some((cell) => countWords(cell) > MAX_SUBJECT_WORD_COUNT);
  return SIDE_HEADER.test(first) || (areSiblings && hasNoSubjects);
}

/** Writes a column as an item for its header, with an item under it for each cell. */
export function createColumnList(header: string, cells: string[], pageNumber: number | null): DraftBlock[] {
  const texts = [`${header.replace(/:$/, '')}:`, ...cells.filter(Boolean)];
  return texts.map((text, index) => ({
    kind: 'listItem',
    pageNumber,
    text,
    depth: index === 0 ? 0 : 1,
    isOrdered: false,
  }));
}
