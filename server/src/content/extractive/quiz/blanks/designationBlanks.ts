import type { Sentence } from '../text/sentences.ts';
import { isInEnumeration, isInParentheses } from '../text/positions.ts';
import type { Blank } from './types.ts';

const DESIGNATION =
  /\b([Pp]art|Form|Title|Article|Rule|ISO|IEEE|RFC|FIPS|SP) (\d+(?:[.-]\d+)*[A-Za-z]?(?:-[A-Z]+)?)\b(?!, \d)/g;

/** Finds the numbers of regulations, forms and standards, with the document's other ones as alternatives. */
export function findDesignationBlanks(sentence: string, documentSentences: Sentence[]): Blank[] {
  return [...sentence.matchAll(DESIGNATION)].flatMap(({ 0: designation, 1: name, index }): Blank[] => {
    const span = { start: index, end: index + designation.length };
    if (isInEnumeration(sentence, span) || isInParentheses(sentence, span)) return [];
    const listAlternatives = (): string[] =>
      documentSentences
        .flatMap(({ text }) => [...text.matchAll(DESIGNATION)])
        .filter(([, otherName]) => otherName?.toLowerCase() === name?.toLowerCase())
        .map(([otherDesignation]) => otherDesignation);
    return [{ ...span, technique: 'designation', listAlternatives, bonus: 0 }];
  });
}
