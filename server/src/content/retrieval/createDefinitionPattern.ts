import { escapeRegExp } from 'es-toolkit';
import { splitWords } from './extractTerms.ts';

const DEFINITION_QUESTION =
  /^(?:what (?:is|are|s|does)|whats|define|explain) (?:an? |the )?(.{1,60}?)(?: mean)?$/;

/** For "what is X?", returns a pattern that matches folded text of the form "X is ...", "X: ..." or "... (X)". */
export function createDefinitionPattern(question: string): RegExp | null {
  const subject = DEFINITION_QUESTION.exec(splitWords(question).join(' '))?.[1];
  if (!subject) return null;

  const term = escapeRegExp(subject).replaceAll(' ', '[ -]');
  return new RegExp(
    String.raw`^(?:an? |the )?${term}(?: \([^)]*\))?(?: (?:is|are|means|refers)\b|[:.]| [-–—] |$)|\(${term}\)`,
  );
}
