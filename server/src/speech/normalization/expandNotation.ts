import { expandAbbreviations, expandClinicalShorthand } from './abbreviations.ts';
import { cleanText, collapseSpaces } from './cleanText.ts';
import { expandDates, expandIdentifiers, expandTimesAndRatios } from './identifiers.ts';
import { addLeadingZeros, expandCurrency, expandFractions, expandRanges, expandSigns } from './numbers.ts';
import { applySteps } from './replacements.ts';
import { expandRomanNumerals } from './romanNumerals.ts';
import { expandExponents, expandIons } from './science.ts';
import { expandSymbols } from './symbols.ts';
import { breakOverlongTokens, expandBlanks, tidySpacing, unifyTypography } from './typography.ts';
import { expandUnits, unifyUnitSymbols } from './units.ts';

// The order matters: a specific reading of "/", "-" or ":" must come before the general one.
const STEPS = [
  cleanText,
  expandBlanks,
  breakOverlongTokens,
  unifyTypography,
  collapseSpaces,
  unifyUnitSymbols,
  expandAbbreviations,
  expandClinicalShorthand,
  expandDates,
  expandIdentifiers,
  expandTimesAndRatios,
  expandIons,
  addLeadingZeros,
  expandRanges,
  expandSigns,
  expandCurrency,
  expandUnits,
  expandFractions,
  expandExponents,
  expandRomanNumerals,
  expandSymbols,
  tidySpacing,
];

/** Rewrites English notation as the words that a person would say. Plain numbers stay digits. */
export function expandNotation(text: string): string {
  return applySteps(text, STEPS);
}
