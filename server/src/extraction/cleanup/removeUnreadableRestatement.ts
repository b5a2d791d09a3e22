import { UNREADABLE } from '../prose/characters.ts';

const INSERTED_RESTATEMENT = /, (?:that is|i\.e\.), \uFFFD(?=, )/;
const FINAL_RESTATEMENT = /(?:, |; | ?— ?)(?:that is,|i\.e\.|namely\b|or equivalently\b)/;
/** The main clause of such a sentence can come after the restatement. */
const SUBORDINATE_START = /(?:^|[:–] )(?:If|When|Since|Because|Although|Given|Let|Suppose|For|By|To)\b/;
const MAIN_VERB = /\b(?:is|are|has|have|equals?)\b(?: \S+){3}/;
const DEFINITION_BEFORE_FORMULA =
  /\b(?:is|are) (?:an?|the|defined as|such that)(?: \S+){5,60}(?<=\p{L}):\uFFFD$/u;
const FORWARD_REFERENCE =
  /\b(?:follow\w+|below|formula|equation|expression|form|result|given by|example)\b|\b(?:as|by|is|are|be|have|has|that|if|when|where|with|to|of|\w+(?:ing|es|ed)):\uFFFD$/;

/** Keeps a sentence that is complete in words, without the formula that says the same again. */
export function removeUnreadableRestatement(sentence: string): string {
  if (!sentence.includes(UNREADABLE)) return sentence;
  const text = sentence.replace(INSERTED_RESTATEMENT, '');
  const [statement = '', restatement] = text.split(FINAL_RESTATEMENT);
  if (restatement?.includes(UNREADABLE) && MAIN_VERB.test(statement) && !SUBORDINATE_START.test(statement)) {
    return `${statement}.`;
  }
  const isDefinition = DEFINITION_BEFORE_FORMULA.test(text) && !FORWARD_REFERENCE.test(text);
  return isDefinition ? text.replace(`:${UNREADABLE}`, '.') : text;
}
