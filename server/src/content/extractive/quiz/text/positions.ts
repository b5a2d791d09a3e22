import type { Span } from './nounPhrases.ts';

const OPEN_PARENTHESIS = /\([^)]*$/;
const EXAMPLE_INTRODUCTION = /\b(?:such as|includ(?:es?|ing)|e\.g\.|for (?:example|instance)|like)[ ,:]/i;
const CONJUNCTION_BEFORE = /(?:\b(?:and|or|nor|versus|vs\.?) |[/&] ?|;.*; )(?:an? |the )?$/i;
const CONJUNCTION_AFTER = /^(?: \([^)]*\))?(?:(?:,(?: [\w'’-]+){1,4})*,? (?:and|or|nor|versus|vs)\b| ?[/&])/i;
const NAMING_PHRASE =
  /(?<!\b(?:not|also) )\b(?:called|known as|termed|referred to as|named) (?:an? |the )?["“]?$/i;

export function isInParentheses(sentence: string, { start }: Span): boolean {
  return OPEN_PARENTHESIS.test(sentence.slice(0, start));
}

/** A member of a series or of a list of examples could be replaced by other true members. */
export function isInEnumeration(sentence: string, span: Span): boolean {
  return EXAMPLE_INTRODUCTION.test(sentence.slice(0, span.start)) || isCoordinated(sentence, span);
}

export function isCoordinated(sentence: string, { start, end }: Span): boolean {
  return CONJUNCTION_BEFORE.test(sentence.slice(0, start)) || CONJUNCTION_AFTER.test(sentence.slice(end));
}

export function isIntroducedByName(sentence: string, { start }: Span): boolean {
  return NAMING_PHRASE.test(sentence.slice(0, start));
}
