import { escapeRegExp } from 'es-toolkit/string';

export type Replacement = readonly [pattern: RegExp, replacement: string];

/** The source of a pattern for an unsigned number: 12, 1,500 or 0.25. */
export const NUMBER = String.raw`\d+(?:,\d{3}){0,6}(?:\.\d+)?`;

export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  let result = text;
  for (const [pattern, replacement] of replacements) result = result.replace(pattern, replacement);
  return result;
}

/** Returns the source of a pattern that matches the longest of the given literals. */
export function createAlternation(literals: Iterable<string>): string {
  const longestFirst = [...literals].sort((left, right) => right.length - left.length);
  return `(?:${longestFirst.map(escapeRegExp).join('|')})`;
}

export function applySteps(text: string, steps: ((text: string) => string)[]): string {
  let result = text;
  for (const applyStep of steps) result = applyStep(result);
  return result;
}
