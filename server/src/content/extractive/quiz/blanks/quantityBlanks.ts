import { NUMBER } from '../../../../speech/normalization/replacements.ts';
import { UNIT_NAMES_BY_SYMBOL } from '../../../../speech/normalization/unitNames.ts';
import { isInParentheses } from '../text/positions.ts';
import type { Blank } from './types.ts';
import { COUNT_WORDS, varyAmount } from './varyAmount.ts';

const SIGNED_NUMBER = `[$€£]?${NUMBER}`;
const RANGE_SEPARATOR = String.raw`(?:%|°[CF])?(?: to | ?[–-] ?|(?<=between \S+) and |/(?=\d+ ?mm ?Hg))`;
const AMOUNT = new RegExp(
  String.raw`(?<=^|[\s(~<>≤≥=])(?:${SIGNED_NUMBER}(?:${RANGE_SEPARATOR}${SIGNED_NUMBER})?(?![\d/:^⁰¹²³⁴-⁹]|[.,–-]\d)%?|(?:${COUNT_WORDS.join('|')})(?= ))`,
  'gi',
);
const MONTH = 'January|February|March|April|May|June|July|August|September|October|November|December';
const REFERENCE_BEFORE = new RegExp(
  String.raw`(?:\b(?:sections?|parts?|chapters?|articles?|title|version|form|number|no\.|step|type|class|category|level|stage|phase|grade|tier|layer|${MONTH})|§|\d,?) $`,
  'i',
);
const DATE_AFTER = new RegExp(String.raw`^ (?:${MONTH})\b|^(?:st|nd|rd|th|s|'s)\b`);
const ANY_NUMBER = String.raw`(?:\d|\b(?:one|${COUNT_WORDS.join('|')})\b)`;
/** The other numbers of a series or range narrow down the one that is hidden. */
const NUMBER_BEFORE = new RegExp(`${ANY_NUMBER}(?:%,|%?,? (?:to|and|or)) $`, 'i');
const NUMBER_AFTER = new RegExp(`^(?:,|,? (?:to|and|or)) ${ANY_NUMBER}`, 'i');
/** A singular unit gives 1 away, and the wording usually gives away 0 and 100%. */
const OBVIOUS_AMOUNT = /^(?:0%?|1|100%)$/;
const FORMULA = /[=×*+√∑]/;
const CALENDAR_YEAR = /^(?:1\d|20)\d\d$/;
const YEAR_CUE = new RegExp(String.raw`\b(?:in|since|until|by|from|around|${MONTH}) $`, 'i');
const FIRST_WORD =
  /^[ -]?(?:(?:calendar|business|working|statute|nautical|consecutive|square)[ -])?(°?[\p{L}Ω]+\d?\p{L}?|°)/u;
const UNIT_WORD =
  /^(?:day|time|dose|bit|byte|dollar|beat|breath|inch|character|million|billion|metre|kilometre|litre)(?:e?s)?$/i;
const COUNTED_NOUN = /^ (?:[a-z-]+ ){0,2}(?!is|was|has|as)[a-z]+s\b/;
const UNCOUNTED_FOLLOWER = /^ (?:of|or|and|to|in|is|are)\b/;
const THRESHOLD_BEFORE =
  /(?:\b(?:at least|at most|within|up to|than|exceeds?|exceeding|below|above|under|over|max(?:imum)?|min(?:imum)?|every|limit(?:ed)?|between|after|is|are)(?: of| to)?|[<>≤≥:]) ?$/i;
const THRESHOLD_AFTER =
  /^\S*(?: \S+){0,3} (?:or (?:more|less|greater|higher|lower|older|fewer)|before|after)\b/;
/** A percentage that is not round is a measurement, which nobody is expected to memorize. */
const STATISTIC = /^(?!99)\d+(?:\.\d+|[1-46-9])%$/;
const ENUMERATION_AFTER = /[:(—–]|,.* (?:and|or) /;
const CONTEXT_UNITS: [unit: string, pattern: RegExp][] = [
  ['age', /\bage[ds]?(?: of)? #|#[ -]years?[ -](?:old|of age)/i],
  ['port', /\bports? #/i],
  ['pH', /\bpH\b[^\d#]{0,25}#/],
];

const THRESHOLD_BONUS = 10;
const NO_UNIT_BONUS = -12;
const CALENDAR_YEAR_BONUS = -14;
const STATISTIC_BONUS = -14;
const PARENTHESES_BONUS = -12;

interface AmountContext {
  amount: string;
  before: string;
  after: string;
}

/** Finds the doses, limits, counts and years of `sentence`. */
export function findQuantityBlanks(sentence: string): Blank[] {
  return [...sentence.matchAll(AMOUNT)].flatMap(({ 0: amount, index: start }): Blank[] => {
    const end = start + amount.length;
    const context = { amount, before: sentence.slice(0, start), after: sentence.slice(end) };
    const unit = findUnit(context);
    if (unit === undefined) return [];
    const bonus =
      scoreAmount(context, unit) + (isInParentheses(sentence, { start, end }) ? PARENTHESES_BONUS : 0);
    return [
      {
        technique: 'quantity',
        start,
        end,
        listAlternatives: () => varyAmount(amount, unit, sentence + start),
        bonus,
      },
    ];
  });
}

/** Returns '' for a plain count, and undefined for a number that is a label, a date or part of a formula. */
function findUnit(context: AmountContext): string | undefined {
  const { amount, before, after } = context;
  const measureUnit = findMeasureUnit(context);
  if (DATE_AFTER.test(after) || NUMBER_BEFORE.test(before) || NUMBER_AFTER.test(after)) return undefined;
  if (OBVIOUS_AMOUNT.test(amount)) return undefined;
  if (measureUnit !== undefined) return measureUnit;
  if (CALENDAR_YEAR.test(amount)) return YEAR_CUE.test(before) ? 'calendarYear' : undefined;
  if (REFERENCE_BEFORE.test(before) || FORMULA.test(before + after) || /^[\p{L}-]/u.test(after))
    return undefined;
  return isCount(context) || (THRESHOLD_BEFORE.test(before) && /\d/.test(amount)) ? '' : undefined;
}

function findMeasureUnit({ amount, before, after }: AmountContext): string | undefined {
  const contextUnit = CONTEXT_UNITS.find(([, pattern]) => pattern.test(`${before}#${after}`));
  if (contextUnit) return contextUnit[0];
  if (amount.endsWith('%')) return 'percent';
  if (/^[$€£]/.test(amount)) return 'money';
  const word = FIRST_WORD.exec(after)?.[1] ?? '';
  if (UNIT_WORD.test(word)) return word.toLowerCase();
  const unitName =
    UNIT_NAMES_BY_SYMBOL.get(word) ??
    [...UNIT_NAMES_BY_SYMBOL.values()].find(({ singular, plural }) => [singular, plural].includes(word));
  return unitName?.singular;
}

/** A count is not asked when the sentence goes on to list the things, or when it belongs to a name ("Route 53"). */
function isCount({ amount, before, after }: AmountContext): boolean {
  if (amount.toLowerCase() === 'two') return false;
  if (/(?:\p{Lu}\S*|\bthe) $/u.test(before) || UNCOUNTED_FOLLOWER.test(after)) return false;
  return COUNTED_NOUN.test(after) && !ENUMERATION_AFTER.test(after);
}

function scoreAmount({ amount, before, after }: AmountContext, unit: string): number {
  if (unit === 'calendarYear') return CALENDAR_YEAR_BONUS;
  if (STATISTIC.test(amount)) return STATISTIC_BONUS;
  const isThreshold = THRESHOLD_BEFORE.test(before) || THRESHOLD_AFTER.test(after);
  return (isThreshold ? THRESHOLD_BONUS : 0) + (unit === '' ? NO_UNIT_BONUS : 0);
}
