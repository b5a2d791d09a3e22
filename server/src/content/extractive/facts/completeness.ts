import { QUANTITY } from '../language/vocabulary.ts';

const MIN_LETTER_SHARE = 0.4;
const MISSING_LIST =
  /\b[Tt]he following(?:\.|(?: [\w-]+){0,5} (?!days|weeks|months|years|decades)(?:\w+[^s\W]s|information|process|list|criteria)\b)[^:—]*$/;
const TRUNCATED_ENDING =
  /(?:\b(?:a|an|the|than|including|following|follows)\.?|\b(?:of|by|that|should|must|(?<!\b(?:how|what|where) .{3,60})(?:is|are))|[=,(] ?\.)$/;
const CITED_REQUIREMENTS =
  /\b(?:requirements|provisions|criteria) (?:(?:set forth|specified|provided) )?(?:of|in|at) §§? ?\d(?:[\d.,§ ]|\(\w+\)|and|or)*$/;
const BARE_POINTER = /^.{1,80} (?:is|are) (?:provided|contained) in (?:part|[A-Z]{2,}) \d[\w.-]*$/;
const CONDITION = /\b(?:unless|[Ii]f|before|prohibited)\b|\. \p{Lu}/u;
const LABELED_VALUE =
  /^\p{L}[\p{L}\p{N}+ ]{0,30}: [<>≤≥~]? ?\d{1,4}(?:[.,]\d+)?(?: ?(?:[-–/]|to) ?\d[\d.,]*)?(?: ?[\p{L}%°.]\S*)?$/u;
const WORDED_QUANTITY = /^\p{L}{3,}[\p{L} ]*:? \d[^=]{0,50}$/u;
const NON_LETTERS = /\P{L}+/gu;

/** True for text that stops where no sentence can. */
export function isTruncated(text: string): boolean {
  return TRUNCATED_ENDING.test(text);
}

/** True for "A lease must meet the requirements of § 12.3.", which does not say what they are. */
export function isBareCitation(statement: string): boolean {
  return BARE_POINTER.test(statement) || (CITED_REQUIREMENTS.test(statement) && !CONDITION.test(statement));
}

/** True for "Take the following steps." Only a lead-in may say that. */
export function announcesMissingList(sentence: string): boolean {
  return MISSING_LIST.test(sentence);
}

/** False for a row of figures or a formula, but not for one labeled value such as "pH: 7.35-7.45" or "Store at 2° to 8°C". */
export function isMostlyWords(text: string): boolean {
  if (WORDED_QUANTITY.test(text) && QUANTITY.test(text)) return true;
  return LABELED_VALUE.test(text) || text.replace(NON_LETTERS, '').length >= MIN_LETTER_SHARE * text.length;
}
