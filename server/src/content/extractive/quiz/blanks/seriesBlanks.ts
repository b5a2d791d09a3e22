import { without } from 'es-toolkit';
import { isInEnumeration, isInParentheses } from '../text/positions.ts';
import { pickNeighbors } from './pickNeighbors.ts';
import type { Blank } from './types.ts';

const SERIES_MEMBER =
  /\b(type|class|category|level|stage|phase|grade|tier|layer|schedule|group|factor|lead|nerve|hepatitis|RAID) (\d|[IVX]{1,4}|[A-G])(?![\w-]|[.,]\d)/gi;
const MEMBER_PAIR =
  /\b((?:[Cc]lass|[Cc]ategor|[Ll]evel|[Ss]tage|[Pp]hase|[Gg]rade|[Tt]ier|[Ss]chedule)(?:y|ies|e?s)?) (\d|[IVX]{1,3}|[A-D]) (and|or) (\d|[IVX]{1,3}|[A-D])(?![\w-]|[.,]\d)/g;
const LABEL_SCALES = [
  ['1', '2', '3', '4', '5', '6', '7', '8', '9'],
  ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'],
  ['A', 'B', 'C', 'D', 'E', 'F', 'G'],
];
/** Most series end at their fourth member, so a later label is offered only for those known to be longer. */
const USUAL_LENGTH = 4;
const LENGTH_BY_SERIES = new Map([
  ['layer', 7],
  ['level', 5],
  ['schedule', 5],
  ['factor', 12],
  ['nerve', 12],
]);

/** Many things come in two types only, which rules out two of the options. */
const SHORT_SERIES_BONUS = -45;

/** Finds the members of a numbered or lettered series, such as "Type II", "Class B" and "stages 3 and 4". */
export function findSeriesBlanks(sentence: string): Blank[] {
  return [...findSingleMembers(sentence), ...findMemberPairs(sentence)];
}

function findMemberPairs(sentence: string): Blank[] {
  return [...sentence.matchAll(MEMBER_PAIR)].flatMap((match): Blank[] => {
    const [pair, name, first = '', conjunction, second = ''] = match;
    const span = { start: match.index, end: match.index + pair.length };
    const labels = LABEL_SCALES.map((scale) => scale.slice(0, USUAL_LENGTH)).find(
      (scale) => scale.includes(first) && scale.includes(second),
    );
    if (!labels || isInParentheses(sentence, span)) return [];
    // Each of the four labels occurs in two of the options.
    const [third, fourth] = without(labels, first, second);
    const otherPairs = [
      [third, fourth],
      [first, third],
      [second, fourth],
    ];
    const listAlternatives = (): string[] =>
      otherPairs.map((others) => `${name} ${others.toSorted().join(` ${conjunction} `)}`);
    return [{ ...span, technique: 'series', listAlternatives, bonus: 0 }];
  });
}

function findSingleMembers(sentence: string): Blank[] {
  return [...sentence.matchAll(SERIES_MEMBER)].flatMap((match): Blank[] => {
    const [member, name = '', label = ''] = match;
    const span = { start: match.index, end: match.index + member.length };
    const scale = LABEL_SCALES.find((labels) => labels.includes(label));
    if (!scale || isInParentheses(sentence, span) || isInEnumeration(sentence, span)) return [];
    const index = scale.indexOf(label);
    const usualLength = LENGTH_BY_SERIES.get(name.toLowerCase()) ?? USUAL_LENGTH;
    const labels = pickNeighbors(scale.slice(0, Math.max(index + 1, usualLength)), index, sentence);
    const listAlternatives = (): string[] => labels.map((other) => `${name} ${other}`);
    const bonus = name.toLowerCase() === 'type' && index < 2 ? SHORT_SERIES_BONUS : 0;
    return [{ ...span, technique: 'series', listAlternatives, bonus }];
  });
}
