import { NUMBER } from '../../../../speech/normalization/replacements.ts';
import { parseNumber } from '../../../validation/parseNumber.ts';
import { isInParentheses } from '../text/positions.ts';
import { findUnit, isThreshold, type AmountContext } from './amountUnits.ts';
import type { Blank } from './types.ts';
import { NUMBER_WORD_SCALES, varyAmount } from './varyAmount.ts';

const NUMBER_WORD = `(?:${NUMBER_WORD_SCALES.flat().join('|')})`;
const PRICED_NUMBER = `[$€£]?${NUMBER}`;
const RANGE_SEPARATOR = String.raw`(?:%|°[CF])?(?: to | ?[–-] ?|(?<=between \S{1,20}) and |/(?=\d+ ?mm ?Hg))`;
const NUMBER_END = String.raw`(?![\d/:^⁰¹²³⁴-⁹]|[.,–-]\d)`;
const AMOUNT = new RegExp(
  String.raw`(?<=^|[\s(~<>≤≥=])(?:${PRICED_NUMBER}(?:${RANGE_SEPARATOR}${PRICED_NUMBER})?${NUMBER_END}%?|${NUMBER_WORD}(?= ))`,
  'gi',
);

const ANY_NUMBER = String.raw`(?:\d|\b(?:one|${NUMBER_WORD})\b)`;
/** A series, a range or a conversion in parentheses narrows down the number that follows. */
const REVEALING_BEFORE = new RegExp(
  String.raw`${ANY_NUMBER}(?:%, |%?,? (?:to|and|or) | [a-z]+ to | [a-z]+, \d\S* [a-z]+,? (?:and|or) |\S*(?: \S+)? \()$|\b(?:out of(?: every)?|per) $`,
  'i',
);
const REVEALING_AFTER = new RegExp(`^(?:,|,? (?:to|and|or)| [a-z]+ to) ${ANY_NUMBER}`, 'i');
/** A singular unit gives 1 away, and the wording usually gives away 0 and 100%. */
const OBVIOUS_AMOUNT = /^(?:0%?|1|\S+ to 1|100%)$/;
/** A figure this precise is a measurement, which nobody is expected to memorize. */
const STATISTIC =
  /^(?!99)\d+(?:\.\d+|[1-46-9])%$|^\D?[1-9](?:[.,]?\d){2,}(?<!\.)[1-9]0*$|^[1-9]\.\d[1-46-9]$/;
const SHARE_OF_GROUP = /^\S+% of (?:\S+ ){0,2}(?:\w+[^s]s|people)\b/;
const PAST_TENSE = /\b(?:was|were|had|led|occurred|received|started|showed|found)\b/;
/** A limit is worth learning however precise it is. */
const LIMIT_BEFORE = /\b(?:maximum|minimum|limit|not (?:to )?exceed)(?: \w+){0,3} $/i;
const YEAR = /\b(?:1\d|20)\d\d\b/;
const FIGURE = /\d[\d.,]{2}|\d%/;
/** In "5 mg: peach, scored" the amount only names a row. */
const LABEL_END = /^ ?\S*: /;
/** These units go into the options: "1 week" and "2 weeks" differ in number, and "____°F" cannot be spoken. */
const OPTION_UNIT =
  /^(?: (?:(?:calendar|business|statute|nautical)[ -])?(?:seconds|minutes|hours|days|weeks|months|years|miles|pounds|inches|[mb]illion|trillion)\b(?! old| of age)|°[CF])/;

const MEASURE = new RegExp(String.raw`(${NUMBER}) (\p{L}+)`, 'gu');
/** The alternatives are about 15% apart, so a figure this close to the answer is nearest to it. */
const MAX_CLOSE_DIFFERENCE = 0.07;

const THRESHOLD_BONUS = 10;
const NO_UNIT_BONUS = -12;
const CALENDAR_YEAR_BONUS = -14;
const STATISTIC_BONUS = -14;
const BACKGROUND_BONUS = -28;
const PARENTHESES_BONUS = -35;

/** Finds the doses, limits, counts and years of `sentence`. */
export function findQuantityBlanks(sentence: string): Blank[] {
  return [...sentence.matchAll(AMOUNT)].flatMap(({ 0: amount, index: start }): Blank[] => {
    const context = {
      amount,
      before: sentence.slice(0, start),
      after: sentence.slice(start + amount.length),
    };
    const unit = findUnit(context);
    if (unit === undefined || isGuessable(context, unit)) return [];
    const optionUnit = OPTION_UNIT.exec(context.after)?.[0] ?? '';
    const span = { start, end: start + amount.length + optionUnit.length };
    const bonus = scoreAmount(context, unit) + (isInParentheses(sentence, span) ? PARENTHESES_BONUS : 0);
    const listAlternatives = (): string[] => varyAmount({ amount, unit, optionUnit, seed: sentence + start });
    return [{ ...span, technique: 'quantity', listAlternatives, bonus }];
  });
}

function isGuessable(context: AmountContext, unit: string): boolean {
  const { amount, before, after } = context;
  if (hasCloseMeasure(context)) return true;
  // Another year of the sentence rules out the options on its far side.
  if (unit === 'calendarYear' && YEAR.test(`${before} ${after}`)) return true;
  return OBVIOUS_AMOUNT.test(amount) || REVEALING_BEFORE.test(before) || REVEALING_AFTER.test(after);
}

/** "80.2 years for males" points to 84 years for females. */
function hasCloseMeasure({ amount, before, after }: AmountContext): boolean {
  return [...`${before} ${after}`.matchAll(MEASURE)].some(
    ([, number = '', unitWord = '']) =>
      number !== amount &&
      after.startsWith(` ${unitWord}`) &&
      Math.abs(parseNumber(number) / parseNumber(amount) - 1) <= MAX_CLOSE_DIFFERENCE,
  );
}

function scoreAmount(context: AmountContext, unit: string): number {
  const { amount, before, after } = context;
  // The year in which a figure was measured matters less than the year of an event.
  if (unit === 'calendarYear') return FIGURE.test(before + after) ? BACKGROUND_BONUS : CALENDAR_YEAR_BONUS;
  if (before === '' && LABEL_END.test(after)) return BACKGROUND_BONUS;
  if (unit === 'port' || LIMIT_BEFORE.test(before)) return THRESHOLD_BONUS;
  if (SHARE_OF_GROUP.test(amount + after)) return BACKGROUND_BONUS;
  if (STATISTIC.test(amount) || PAST_TENSE.test(before)) return STATISTIC_BONUS;
  return (isThreshold(context) ? THRESHOLD_BONUS : 0) + (unit === 'none' ? NO_UNIT_BONUS : 0);
}
