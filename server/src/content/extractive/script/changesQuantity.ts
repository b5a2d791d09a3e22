import { findQuantities } from '../../validation/findQuantities.ts';
import { findUnsupportedQuantityIndex } from '../../validation/quantitySupport.ts';

/** True when `excerpt` claims "5 mg" and `text` says "5 mg per kg". Validation would fail the lesson for it. */
export function changesQuantity(excerpt: string, text: string): boolean {
  if (excerpt === text || findQuantities(excerpt).length === 0) return false;
  return findUnsupportedQuantityIndex(excerpt, findQuantities(text)) !== -1;
}
