import { isInEnumeration, isInParentheses } from '../text/positions.ts';
import type { Blank } from './types.ts';
import { varyName } from './varyName.ts';

/** Two to five capitalized words after an article: "the Notice of Default". */
const PROPER_NAME =
  /(?<=\b(?:[Tt]he|[Aa]n?) )\p{Lu}\p{Ll}+(?: (?:of |for )?\p{Lu}\p{Ll}+){1,4}\b(?![-’'/]| (?:and |of |for |on )?\p{Lu})/gu;

/** Finds the names of documents, offices and programs, with invented names of the same sound as alternatives. */
export function findNameBlanks(sentence: string): Blank[] {
  return [...sentence.matchAll(PROPER_NAME)].flatMap(({ 0: name, index }): Blank[] => {
    const span = { start: index, end: index + name.length };
    if (isInEnumeration(sentence, span) || isInParentheses(sentence, span)) return [];
    const listAlternatives = (): string[] => varyName(name, { keepsInitials: false });
    return [{ ...span, technique: 'properName', listAlternatives, bonus: 0 }];
  });
}
