import { zip } from 'es-toolkit';
import { UNREADABLE } from './characters.ts';

const SUPERSCRIPTS = new Map(zip([...'0123456789+-−–()nTH'], [...'⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁽⁾ⁿᵀᴴ']));
const SUBSCRIPTS = new Map(zip([...'0123456789ijkn'], [...'₀₁₂₃₄₅₆₇₈₉ᵢⱼₖₙ']));
const BASELINE_SUPERSCRIPT = /^(?:st|nd|rd|th|[°®™.,’”]?)$/i;
const NOTE_MARKER = /^(?:[*∗†‡§¶#]+|TM|SM|\[.*\]|\d+(?:[,–-]\d+)+,?)$/;
const WORD_SUBSCRIPT = /^[\p{L}\d]+$/u;

export function formatSuperscript(text: string): string {
  const script = text.replace(/\s/g, '');
  if (BASELINE_SUPERSCRIPT.test(script)) return script;
  if (NOTE_MARKER.test(script)) return '';
  return mapCharacters(script, SUPERSCRIPTS) ?? UNREADABLE;
}

/** A subscript that is not an index is part of a name, as in HbA1c or Cmax, and stays on the baseline. */
export function formatSubscript(text: string): string {
  const script = text.replace(/\s/g, '');
  return mapCharacters(script, SUBSCRIPTS) ?? (WORD_SUBSCRIPT.test(script) ? script : UNREADABLE);
}

/** The subscript of a variable. On the baseline it would read as a factor. */
export function formatIndex(text: string): string {
  return mapCharacters(text.replace(/\s/g, ''), SUBSCRIPTS) ?? UNREADABLE;
}

function mapCharacters(text: string, replacements: Map<string, string>): string | null {
  const characters = [...text].map((character) => replacements.get(character));
  return characters.includes(undefined) ? null : characters.join('');
}
