import type { SourceBlock, TableRowBlock } from '../../extraction/types.ts';
import { NUMBER } from '../../speech/normalization/replacements.ts';
import { findQuantities, findUnits, type Quantity } from './findQuantities.ts';
import { parseNumber } from './parseNumber.ts';

const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
const TRAILING_PERIOD = / per (?:day|week|month|year)$/;
// "1.1 million" and "1,100,000" differ by a floating-point rounding error.
const RELATIVE_TOLERANCE = 1e-14;

// Every statement of a section cites its headings, and a long block is cited many times.
const quantitiesByBlock = new WeakMap<SourceBlock, Quantity[]>();

/** Lists the quantities that a statement citing this block may use. Callers share the result. */
export function listSupportedQuantities(block: SourceBlock): Quantity[] {
  const quantities = quantitiesByBlock.get(block) ?? findBlockQuantities(block);
  quantitiesByBlock.set(block, quantities);
  return quantities;
}

function findBlockQuantities(block: SourceBlock): Quantity[] {
  const quantities = findQuantitiesWithSharedUnits(block.text);
  // "2 g per day" supports "2 g daily", but "2 mg per kg" does not support "2 mg".
  const withoutPeriod = quantities.map(({ value, unit }) => ({
    value,
    unit: unit?.replace(TRAILING_PERIOD, '') ?? null,
  }));
  const writtenNumbers = (block.text.match(NUMBER_PATTERN) ?? []).map((digits) => ({
    value: parseNumber(digits),
    unit: null,
  }));
  const cellQuantities = block.kind === 'tableRow' ? findCellQuantities(block) : [];
  return [...quantities, ...withoutPeriod, ...writtenNumbers, ...cellQuantities];
}

/**
 * Returns the index, among the statement's quantities, of the first that is not supported, or -1.
 * A spelled-out number with no unit ("three steps", "one reason") is the speaker's own count and is not checked.
 */
export function findUnsupportedQuantityIndex(statement: string, supported: Quantity[]): number {
  return findQuantities(statement)
    .filter((claim) => claim.unit !== null || !claim.isSpelledOut)
    .findIndex((claim) => !supported.some((quantity) => isSupportedBy(claim, quantity)));
}

function isSupportedBy(claim: Quantity, source: Quantity): boolean {
  const isSameValue = Math.abs(claim.value - source.value) <= Math.abs(source.value) * RELATIVE_TOLERANCE;
  return isSameValue && (claim.unit === null || claim.unit === source.unit);
}

/** In "250, 500 or 850 mg", the last unit applies to every number. */
function findQuantitiesWithSharedUnits(text: string): Quantity[] {
  const quantities: Quantity[] = [];
  for (const { value, unit, isJoinedToNext } of findQuantities(text).reverse()) {
    const sharedUnit = isJoinedToNext ? quantities.at(-1)?.unit : null;
    quantities.push({ value, unit: unit ?? sharedUnit ?? null });
  }
  return quantities;
}

/** A bare number in a cell takes its unit from the column header or the row's first cell. */
function findCellQuantities({ cells }: TableRowBlock): Quantity[] {
  return cells.flatMap((cell) => {
    const units = findUnits(`${cell.header}; ${cells[0]?.value}`);
    const bareNumbers = findQuantitiesWithSharedUnits(cell.value).filter(({ unit }) => unit === null);
    const inherited = bareNumbers.flatMap(({ value }) => units.map((unit) => ({ value, unit })));
    return [...findQuantities(cell.header), ...findQuantities(cell.value), ...inherited];
  });
}
