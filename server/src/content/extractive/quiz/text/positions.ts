import type { Span } from './nounPhrases.ts';

const OPEN_PARENTHESIS = /\([^)]*$/;
const EXAMPLE_INTRODUCTION = /\b(?:such as|includ(?:es?|ing)|e\.g\.|for (?:example|instance)|like)[ ,:]/i;
const CONJUNCTION_BEFORE = /(?:\b(?:and|or|nor|versus|vs\.?) |[/&] ?|;.*; )(?:an? |the )?$/i;
const CONJUNCTION_AFTER = /^(?: \([^)]*\))?(?:(?:,(?: [\w'’-]+){1,4})*,? (?:and|or|nor|versus|vs)\b| ?[/&])/i;
const COUNTED_LIST_OPENING =
  /\b(?:three|four|five|six|seven) (?:[\w-]+ ){0,2}\w+s(?: [\w-]+){0,4}(?: are|:) [^.;:()]*$/i;
const LIST_ITEM_START = /[:;…] (?:an? |the )?$/i;
const LIST_ITEM_END = /^(?: \([^)]*\))?(?:[.;]| …)/;
const NAMING_PHRASE =
  /(?<!\b(?:not|also) )\b(?:called|known as|termed|referred to as|named) (?:an? |the )?["“]?$/i;

export function isInParentheses(sentence: string, { start }: Span): boolean {
  return OPEN_PARENTHESIS.test(sentence.slice(0, start));
}

/** A member of a series or of a list of examples could be replaced by other true members. */
export function isInEnumeration(sentence: string, span: Span): boolean {
  return EXAMPLE_INTRODUCTION.test(sentence.slice(0, span.start)) || isCoordinated(sentence, span);
}

/** A list that gives its own length is complete, so nothing else can replace one of its members. */
export function isInCountedList(sentence: string, span: Span): boolean {
  return COUNTED_LIST_OPENING.test(sentence.slice(0, span.start)) && isCoordinated(sentence, span);
}

/** True for "Signs: ____." and "Signs: … ____ …", which any other item of the list would complete. */
export function isWholeListItem(sentence: string, { start, end }: Span): boolean {
  return LIST_ITEM_START.test(sentence.slice(0, start)) && LIST_ITEM_END.test(sentence.slice(end));
}

export function isCoordinated(sentence: string, { start, end }: Span): boolean {
  return CONJUNCTION_BEFORE.test(sentence.slice(0, start)) || CONJUNCTION_AFTER.test(sentence.slice(end));
}

export function isIntroducedByName(sentence: string, { start }: Span): boolean {
  return NAMING_PHRASE.test(sentence.slice(0, start));
}
