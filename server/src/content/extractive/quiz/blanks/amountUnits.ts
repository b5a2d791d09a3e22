import { UNIT_NAMES_BY_SYMBOL } from '../../../../speech/normalization/unitNames.ts';

/** A number or range, with the rest of its sentence. */
export interface AmountContext {
  amount: string;
  before: string;
  after: string;
}

const MONTH = 'January|February|March|April|May|June|July|August|September|October|November|December';
const LABEL_BEFORE = new RegExp(
  String.raw`(?:\b(?:sections?|parts?|chapters?|articles?|title|version|form|number|no\.|step|type|class|category|level|stage|phase|grade|tier|layer|${MONTH})|§|\d,?) $`,
  'i',
);
const DATE_OR_ORDINAL_AFTER = new RegExp(String.raw`^ (?:${MONTH})\b|^(?:st|nd|rd|th|'?s)\b`);
const NAME_AFTER = /^[\p{L}-]|^ (?:CFR|U\.?S\.?C)\b/u;
const OPERATOR_BEFORE = /[=×*+√∑±].{0,12}$/;
const OPERATOR_AFTER = /^.{0,12}[=×*+√∑±]/;
const CALENDAR_YEAR = /^(?:1\d|20)\d\d(?:\D+\d{4})?$/;
const YEAR_CUE = new RegExp(String.raw`\b(?:in|since|until|by|from|around|${MONTH}) $`, 'i');
const CURRENCY = /^[$€£]/;
const FIRST_WORD =
  /^[ -]?(?:(?:calendar|business|working|statute|nautical|consecutive|square)[ -])?(°?\p{L}+\d?\p{L}?|°)/u;
const UNIT_WORD =
  /^(?:day|time|dose|bit|byte|dollar|beat|breath|inch|character|[mb]illion|trillion|metre|kilometre|litre)(?:e?s)?$/i;
const NAME_OR_ARTICLE_BEFORE = /(?:\p{Lu}\S*|\bthe) $/u;
const COUNTED_NOUN = /^ (?!(?:of|or|and|to|in|is|are) )(?:[a-z-]+ ){0,2}(?!is|was|has|as)[a-z]+s\b/;
const ENUMERATION_AFTER = /[:;(—–]|,.* (?:and|or) /;
const DIGIT = /\d/;
const THRESHOLD_BEFORE =
  /(?:\b(?:at least|at most|within|up to|(?<!different |other )than|exceeds?|exceeding|below|above|under|over|max(?:imum)?|min(?:imum)?|every|limit(?:ed)?|between|after|is|are)(?: of| to)?|[<>≤≥:]) ?$/i;
const THRESHOLD_AFTER =
  /^\S*(?: \S+){0,3} (?:or (?:more|less|greater|higher|lower|older|fewer)|before|after)\b/;
/** In these patterns "#" is the amount. */
const CONTEXT_UNITS: [unit: string, pattern: RegExp][] = [
  ['age', /\bage[ds]?(?: of)? #|#[ -]years?[ -](?:old|of age)/i],
  ['port', /\bports? #/i],
  ['pH', /\bpH\b[^\d#]{0,25}#/],
];

/**
 * Returns the unit's name, 'calendarYear', or 'none' for a count or a bare limit.
 * Returns undefined for a number that is a label, a date or part of a formula.
 */
export function findUnit(context: AmountContext): string | undefined {
  const { amount, before, after } = context;
  if (DATE_OR_ORDINAL_AFTER.test(after)) return undefined;
  const measureUnit = findMeasureUnit(context);
  if (measureUnit !== undefined) return measureUnit;
  const standsAlone = before === '' && after === '';
  if (CALENDAR_YEAR.test(amount)) return standsAlone || YEAR_CUE.test(before) ? 'calendarYear' : undefined;
  if (standsAlone) return 'none';
  if (LABEL_BEFORE.test(before) || NAME_AFTER.test(after)) return undefined;
  if (OPERATOR_BEFORE.test(before) || OPERATOR_AFTER.test(after)) return undefined;
  return isCount(context) || (THRESHOLD_BEFORE.test(before) && DIGIT.test(amount)) ? 'none' : undefined;
}

export function isThreshold({ before, after }: AmountContext): boolean {
  return THRESHOLD_BEFORE.test(before) || THRESHOLD_AFTER.test(after);
}

function findMeasureUnit({ amount, before, after }: AmountContext): string | undefined {
  const contextUnit = CONTEXT_UNITS.find(([, pattern]) => pattern.test(`${before}#${after}`));
  if (contextUnit) return contextUnit[0];
  if (amount.endsWith('%')) return 'percent';
  if (CURRENCY.test(amount)) return 'money';
  const word = FIRST_WORD.exec(after)?.[1] ?? '';
  if (UNIT_WORD.test(word)) return word.toLowerCase();
  const unitName =
    UNIT_NAMES_BY_SYMBOL.get(word) ??
    [...UNIT_NAMES_BY_SYMBOL.values()].find(({ singular, plural }) => [singular, plural].includes(word));
  return unitName?.singular;
}

/** "Two" would always be the lowest option, and a sentence that goes on to list the things shows their count. */
function isCount({ amount, before, after }: AmountContext): boolean {
  if (amount.toLowerCase() === 'two' || NAME_OR_ARTICLE_BEFORE.test(before)) return false;
  return COUNTED_NOUN.test(after) && !ENUMERATION_AFTER.test(after);
}
