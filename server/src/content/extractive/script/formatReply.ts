import { formatAnswer } from '../facts/createKeyedQuestionFacts.ts';
import { isDisclaimer } from '../facts/joinListItems.ts';
import type { Fact } from '../facts/types.ts';
import { formatSentence } from '../language/words.ts';
import type { Question } from './Interviewer.ts';
import { calculateOverlap, listKeywords } from './keywords.ts';
import { readHeading } from './readHeading.ts';
import { splitOffLabel } from './splitOffLabel.ts';

const ROW_WITH_LABEL = /^([^:]+): (.+)$/;
const LABEL_WITH_ASIDE = /^([^()]+) (\([^()]{1,30}\))$/;

/** Formats `fact` as the reply to `prompt`, without repeating a question or label that the prompt has just spoken. */
export function formatReply(fact: Fact, prompt: string, question: Question | undefined): string {
  if (question?.technique === 'negation') return `No. ${fact.text}`;
  if (question?.technique === 'keyed' && fact.kind === 'keyedQuestion') return formatAnswer(fact.answer);
  if (question?.technique === 'tableRow') return removeRowLabel(fact, question);
  return removeSpokenLabel(fact, prompt) ?? fact.text;
}

/** Returns the body of "Label: body" when `heardText` has every word of the label. */
export function removeSpokenLabel(fact: Fact, heardText: string): string | undefined {
  const { label, body } = splitOffLabel(fact) ?? {};
  if (!label || !body || isDisclaimer(label)) return undefined;
  const spokenLabel = label.includes('(') ? label : (readHeading(label)?.name ?? label);
  return calculateOverlap(listKeywords(spokenLabel), listKeywords(heardText)) === 1
    ? formatSentence(body)
    : undefined;
}

/** Moves the aside of a label such as "Peak (acme)" into a question that ends with the label. */
export function addLabelAside(question: Question, fact: Fact): Question {
  const [, name, aside] = LABEL_WITH_ASIDE.exec(splitOffLabel(fact)?.label ?? '') ?? [];
  const endsWithName = name !== undefined && question.text.toLowerCase().endsWith(`${name.toLowerCase()}?`);
  return endsWithName ? { ...question, text: `${question.text.slice(0, -1)} ${aside}?` } : question;
}

/** "Caution for aspirin: avoid in children" opens with what its question has just said. */
function removeRowLabel({ text }: Fact, question: Question): string {
  const [, label = '', body] = ROW_WITH_LABEL.exec(text) ?? [];
  const isLabelSpoken = calculateOverlap(listKeywords(label), listKeywords(question.text)) === 1;
  return body && isLabelSpoken ? formatSentence(body) : text;
}
