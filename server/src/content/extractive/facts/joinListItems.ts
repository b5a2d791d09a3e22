import { decapitalizeSentence } from '../language/tagTokens.ts';
import { countWords, formatSentence, formatSeries, trimPunctuation } from '../language/words.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';
import { hasVerb, joinNotes } from './joinNotes.ts';

export interface ListItem {
  /** Without final punctuation. */
  text: string;
  blockIndexes: number[];
  isOrdered: boolean;
  /** Also true for an entry such as "Mild: no symptoms", which needs a sentence of its own. */
  isSentence: boolean;
}

const MAX_SERIES_ITEM_WORD_COUNT = 8;
const OWN_SEPARATOR = /^(?:and|or|must|can|not|except|unless)\b|\b(?:and|or)$|[:,;] | and .* /i;
const TRAILING_CONJUNCTION = /[,;]? (and\/or|and|or|followed by)$/i;
// After such a lead-in the items may be alternatives, so an added "and" could change the rule.
const CONDITIONAL_LEAD_IN =
  /\b(?:if|when|unless|either|any of|one of|one or more|not|never|may be|can be)\b/i;
const DISCLAIMER =
  /\b(?:myths?|misconceptions?|mistakes|pitfalls|explanations|don['’]ts|do not|not to|avoid|prohibited)\b|^never$/i;
const FINAL_NEGATION = /\b(?:(?:do|must|shall|should|may) not|don['’]t|never)$/i;
const FINAL_EITHER = /\beither(?: \w+)?$/i;
const SEQUENCE_LEAD_IN =
  /^(?:the )?(?:\w+ )?(?:steps|phases|stages)\b|\b(?:steps|process|procedure|order|sequence|phases|stages)$/i;

/** Joins items as numbered steps, sentences, a series with "and", notes on a heading, or with semicolons alone. */
export function joinListItems(leadIn: string, items: ListItem[], isHeading = false): string {
  const texts = decapitalizeItems(items.map((item) => item.text));
  if (items.length > 1 && items.every((item) => item.isOrdered) && SEQUENCE_LEAD_IN.test(leadIn)) {
    return joinSentences(
      texts.map((text, index) => `${nameStep(index, texts.length)}, ${trimConjunction(text)}`),
    );
  }
  const negation = FINAL_NEGATION.exec(leadIn)?.[0];
  // A listener would otherwise hear each later item as an instruction.
  if (negation) return texts.map(trimConjunction).join(`; ${negation.toLowerCase()} `);
  if (FINAL_EITHER.test(leadIn)) return texts.map(trimConjunction).join('; or ');
  if (CONDITIONAL_LEAD_IN.test(leadIn) || isDisclaimer(leadIn)) return joinWithSemicolons(texts);
  if (items.every((item) => item.isSentence)) return joinSentences(texts);
  const isSeries = texts.every(
    (text) => countWords(text) <= MAX_SERIES_ITEM_WORD_COUNT && !OWN_SEPARATOR.test(text),
  );
  if (isSeries && areParallel(texts)) return formatSeries(texts);
  // Under "Contraindications" the items are one series, and a period would make one of them sound like advice.
  const areNotes =
    isHeading && !isAttributeLabel(leadIn) && !texts.some((text) => TRAILING_CONJUNCTION.test(text));
  return areNotes ? joinNotes(leadIn, texts) : joinWithSemicolons(texts);
}

/** True for a heading without which its items would be heard as true statements or as advice. */
export function isDisclaimer(heading: string): boolean {
  return DISCLAIMER.test(heading);
}

export function trimConjunction(text: string): string {
  return text.replace(TRAILING_CONJUNCTION, '');
}

/** An "and" cannot join a name, a predicate and an instruction: "diuretic, lowers potassium, and give early". */
function areParallel(texts: string[]): boolean {
  const verbalCount = texts.filter(hasVerb).length;
  return verbalCount === 0 || verbalCount === texts.length;
}

/** In a list that is mostly names, an item such as "Route 53" is a name too. */
function decapitalizeItems(texts: string[]): string[] {
  const decapitalized = texts.map(decapitalizeSentence);
  const changedCount = decapitalized.filter((text, index) => text !== texts[index]).length;
  return changedCount > texts.length / 2 ? decapitalized : texts;
}

function nameStep(index: number, stepCount: number): string {
  if (index === 0) return 'first';
  if (index === stepCount - 1) return 'finally';
  return index % 2 === 1 ? 'next' : 'then';
}

function joinSentences(texts: string[]): string {
  return trimPunctuation(decapitalizeSentence(texts.map(formatSentence).join(' ')));
}

function joinWithSemicolons(texts: string[]): string {
  const terminated = texts.map((text) =>
    TRAILING_CONJUNCTION.test(text) ? text.replace(TRAILING_CONJUNCTION, '; $1') : `${text};`,
  );
  return trimConjunction(trimPunctuation(terminated.join(' ')));
}
