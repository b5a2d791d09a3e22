import { escapeRegExp, uniq } from 'es-toolkit';
import { decapitalizeSentence } from '../../language/tagTokens.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { rankBy } from '../rankBy.ts';
import { isCoordinated, isInEnumeration, isInParentheses } from '../text/positions.ts';
import type { Blank } from './types.ts';

const DESIGNATION =
  /\b([Pp]art|Form|Title|Article|Rule|ISO|IEEE|RFC|FIPS|SP|[Cc]ircular) ((?:[A-Z]-)?\d+(?:[.-]\d+)*[A-Za-z]?(?:-[A-Z]+)?)\b(?!, \d)/g;
/** Next to a number or a capitalized word an abbreviation is a part of a name, and after "a" it is one of many. */
const STANDALONE_ABBREVIATION =
  /(?<![\w-]|\d |\S \p{Lu}\S* |\ban? (?!\w+-))\p{Lu}{2,}(?![\w'’]|[ -][\d\p{Lu}])/gu;
/** An agency that is mentioned more often wrote the document, and a rule is its subject. Either is every learner's first guess. */
const MAX_MENTION_COUNT = 24;

/** Finds the numbers of regulations, forms and standards, with the document's other ones as alternatives. */
export function findDesignationBlanks(sentence: string, document: DocumentIndex): Blank[] {
  return [...sentence.matchAll(DESIGNATION)].flatMap(
    ({ 0: designation, 1: name = '', 2: number, index }): Blank[] => {
      const span = { start: index, end: index + designation.length };
      const citesOwnSection = sentence.includes(` ${number}.`) && sentence.includes('§');
      if (citesOwnSection || isInEnumeration(sentence, span) || isInParentheses(sentence, span)) return [];
      if (isDominant(designation, document)) return [];
      const listAlternatives = (): string[] => listDesignations(name, document.text);
      return [{ ...span, technique: 'designation', listAlternatives, bonus: 0 }];
    },
  );
}

/** Finds the agency that approves, receives or requires a thing, with the document's other ones as alternatives. */
export function findAgencyBlanks(sentence: string, document: DocumentIndex): Blank[] {
  const { agencies, findMentions } = document;
  return [...sentence.matchAll(STANDALONE_ABBREVIATION)].flatMap(({ 0: text, index }): Blank[] => {
    const span = { start: index, end: index + text.length };
    if (!agencies.includes(text) || isCoordinated(sentence, span) || isInParentheses(sentence, span))
      return [];
    if (isDominant(text, document)) return [];
    const listAlternatives = (): string[] => rankBy(agencies, (other) => findMentions(other).length);
    return [{ ...span, technique: 'agency', listAlternatives, bonus: 0 }];
  });
}

function listDesignations(name: string, documentText: string): string[] {
  const designations = [...documentText.matchAll(DESIGNATION)]
    .filter(([, otherName]) => otherName?.toLowerCase() === name.toLowerCase())
    .map(([, , number]) => `${name} ${number}`);
  return uniq(designations);
}

function isDominant(name: string, document: DocumentIndex): boolean {
  const spellings = [name, decapitalizeSentence(name)].map(escapeRegExp).join('|');
  const mentions = document.text.match(new RegExp(String.raw`\b(?:${spellings})\b`, 'g')) ?? [];
  return mentions.length > MAX_MENTION_COUNT;
}
