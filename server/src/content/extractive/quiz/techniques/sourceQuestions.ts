import { orderBy } from 'es-toolkit';
import type { Fact, KeyedQuestionFact } from '../../facts/types.ts';
import { tagTokens } from '../../language/tagTokens.ts';
import { countWords } from '../../language/words.ts';
import { varyValue } from '../blanks/varyValue.ts';
import { nameLeadingPhrase } from '../text/conceptName.ts';
import { calculateCoverage, listStems } from '../text/stems.ts';
import { DISTRACTOR_COUNT, type Proposal } from '../types.ts';

const OPTION_LIST_SUBJECT =
  /^Which of (?:the following|these) (?=(?:is|are|can|could|would|should|must|might|may|will|describes|best|has) )/;
const NEEDS_OPTIONS =
  /\bthe following\b|\bof these\b|\bstatements?\b|\bis true\b|\bNOT\b|\bEXCEPT\b|\b[Ff]igure\b/;
const REFERS_TO_OPTIONS = /\b(?:all|none|both|any|either) of (?:these|the above)\b|\b[A-D] and [A-D]\b/i;
const REWORDED_BONUS = -8;
const BORROWED_ANSWERS_BONUS = -14;
/** Two prompts that share this much may have interchangeable answers. */
const SAME_QUESTION_COVERAGE = 0.85;

export function proposeSourceQuestion(fact: KeyedQuestionFact, documentFacts: Fact[]): Proposal[] {
  const prompt = fact.prompt.replace(OPTION_LIST_SUBJECT, 'What ');
  if (NEEDS_OPTIONS.test(prompt) || REFERS_TO_OPTIONS.test(fact.answer)) return [];
  const bonus = prompt === fact.prompt ? 0 : REWORDED_BONUS;
  const question = {
    fact,
    conceptName: nameLeadingPhrase(prompt),
    prompt,
    correctOption: fact.answer,
    explanation: fact.text,
    bonus,
  };

  const distractors = fact.distractors.filter((distractor) => !REFERS_TO_OPTIONS.test(distractor));
  if (distractors.length >= DISTRACTOR_COUNT)
    return [{ ...question, technique: 'keyedQuestion', listAlternatives: () => distractors }];

  const variants = [...distractors, ...varyValue(fact.answer)];
  if (variants.length >= DISTRACTOR_COUNT)
    return [{ ...question, technique: 'answeredQuestion', listAlternatives: () => variants }];

  const listAlternatives = (): string[] => [...distractors, ...listSimilarAnswers(fact, documentFacts)];
  // A long answer to another question is easily recognized as off the subject.
  const borrowedBonus = bonus + BORROWED_ANSWERS_BONUS - countWords(fact.answer);
  return [{ ...question, technique: 'answeredQuestion', listAlternatives, bonus: borrowedBonus }];
}

/** Returns the answers of the same grammatical form to other questions, the most closely related first. */
function listSimilarAnswers(fact: KeyedQuestionFact, documentFacts: Fact[]): string[] {
  const promptStems = listStems(fact.prompt);
  const form = classifyAnswerForm(fact.answer);
  const others = documentFacts
    .filter((other) => other.kind === 'keyedQuestion')
    .filter(({ answer }) => classifyAnswerForm(answer) === form)
    .map(({ prompt, answer }) => ({ answer, coverage: calculateCoverage(promptStems, listStems(prompt)) }))
    .filter(({ coverage }) => coverage < SAME_QUESTION_COVERAGE);
  return orderBy(others, ['coverage'], ['desc']).map(({ answer }) => answer);
}

function classifyAnswerForm(answer: string): string {
  const [first] = tagTokens(answer);
  if (!first || /^\d/.test(answer)) return 'quantity';
  if (['ADP', 'SCONJ', 'PART', 'PRON', 'ADV'].includes(first.pos)) return first.lemma;
  if (first.text.endsWith('ing')) return 'gerund';
  if (first.pos === 'VERB') return 'instruction';
  return tagTokens(answer).some(({ pos }) => pos === 'AUX') ? 'sentence' : 'nounPhrase';
}
