import anyAscii from 'any-ascii';
import { spellAcronyms } from './acronyms.ts';
import { expandNotation } from './expandNotation.ts';
import { applyReplacements, applySteps, type Replacement } from './replacements.ts';
import { spellNumbers } from './spellNumbers.ts';
import { breakOverlongTokens } from './typography.ts';

// any-ascii would turn an emoji into its name, such as ":pill:".
const UNNAMED_SYMBOL = /[\p{S}\p{Extended_Pictographic}•]/gu;
const CLAUSE_DASH = /—| [-–]{1,3} |--/g;

const PUNCTUATION: Replacement[] = [
  // Flite does not pause at a bracket.
  [/[()[\]{}]/g, ', '],
  // It says "slash", "asterisk" and "hash".
  [/[^a-z .,;:!?']|(?<![a-z])'|'(?![a-z])/g, ' '],
  [/ +/g, ' '],
  // A long run of punctuation crashes it.
  [/ ?([.,;:!?])[ .,;:!?]*/g, '$1 '],
  [/^[ .,;:!?]+/, ''],
];

const STEPS = [
  expandNotation,
  transliterateToAscii,
  breakOverlongTokens,
  spellAcronyms,
  spellNumbers,
  simplifyPunctuation,
];

/** Returns only lower-case words and basic punctuation: the input that Flite reads without guessing. */
export function normalizeForFlite(text: string): string {
  return applySteps(text, STEPS);
}

function transliterateToAscii(text: string): string {
  return anyAscii(text.replace(CLAUSE_DASH, ', ').replace(UNNAMED_SYMBOL, ' '));
}

/** Lower case turns off Flite's own expansions, by which "Ca" is California. */
function simplifyPunctuation(text: string): string {
  return applyReplacements(text.toLowerCase(), PUNCTUATION).trim();
}
