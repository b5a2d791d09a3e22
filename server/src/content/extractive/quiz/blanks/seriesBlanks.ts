import { isInEnumeration, isInParentheses } from '../text/positions.ts';
import { DISTRACTOR_COUNT } from '../types.ts';
import { pickNeighbors } from './pickNeighbors.ts';
import type { Blank } from './types.ts';

const SERIES_MEMBER =
  /\b(type|class|category|level|stage|phase|grade|tier|layer|schedule|group|factor|lead|nerve|hepatitis|RAID) (\d|[IVX]{1,4}|[A-G])(?![\w-]|[.,]\d)/gi;
const LABEL_SCALES = [
  ['1', '2', '3', '4', '5', '6', '7', '8', '9'],
  ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'],
  ['A', 'B', 'C', 'D', 'E', 'F', 'G'],
];
/** Most series end at their fourth member, so a later label is offered only for those known to be longer. */
const LENGTH_BY_SERIES = new Map([
  ['layer', 7],
  ['level', 5],
  ['schedule', 5],
  ['factor', 12],
  ['nerve', 12],
]);

/** Many things come in two types only, which rules out two of the options. */
const SHORT_SERIES_BONUS = -8;

/** Finds the members of a numbered or lettered series, such as "Type II" and "Class B". */
export function findSeriesBlanks(sentence: string): Blank[] {
  return [...sentence.matchAll(SERIES_MEMBER)].flatMap((match): Blank[] => {
    const [member, name = '', label = ''] = match;
    const span = { start: match.index, end: match.index + member.length };
    const scale = LABEL_SCALES.find((labels) => labels.includes(label));
    if (!scale || isInParentheses(sentence, span) || isInEnumeration(sentence, span)) return [];
    const index = scale.indexOf(label);
    const usualLength = LENGTH_BY_SERIES.get(name.toLowerCase()) ?? DISTRACTOR_COUNT + 1;
    const labels = pickNeighbors(scale.slice(0, Math.max(index + 1, usualLength)), index, sentence);
    const listAlternatives = (): string[] => labels.map((other) => `${name} ${other}`);
    const bonus = name.toLowerCase() === 'type' && index < 2 ? SHORT_SERIES_BONUS : 0;
    return [{ ...span, technique: 'series', listAlternatives, bonus }];
  });
}
