import { flow } from 'es-toolkit';
import { cleanText, collapseSpaces } from './cleanText.ts';
import { expandUnits, unifyUnitSymbols } from './units.ts';

/** Rewrites English notation as the words that a person would say. Plain numbers stay digits. */
export function expandNotation(text: string): string {
  return flow(cleanText, unifyUnitSymbols, expandUnits, collapseSpaces)(text);
}
