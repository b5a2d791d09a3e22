import { meanBy } from 'es-toolkit';
import type { Fact, KeyedQuestionFact } from '../../facts/types.ts';
import { tagTokens } from '../../language/tagTokens.ts';
import { createWordSet } from '../../language/vocabulary.ts';
import { capitalizeSentence, countWords, formatSentence } from '../../language/words.ts';
import { removeArticle } from '../../terms/articles.ts';
import { varyName } from '../blanks/varyName.ts';
import { findValueBlanks, varyValue } from '../blanks/varyValue.ts';
import { rankBy } from '../rankBy.ts';
import { nameLongestPhrase } from '../text/conceptName.ts';
import { createSentence } from '../text/sentences.ts';
import { scoreNameSimilarity } from '../text/similarity.ts';
import { calculateCoverage, listStems } from '../text/stems.ts';
import { DISTRACTOR_COUNT, type Proposal } from '../types.ts';
import { proposeBlank } from './blankQuestions.ts';

const NEEDS_OPTIONS =
  /\bthe following\b|\bof these\b|\b[Ww]h(?:ich|at) statements?\b|\bis true\b|^Which .* has the \w+est\b|\bNOT\b|\bEXCEPT\b|\b[Ff]igure\b/;
const REFERS_TO_OPTIONS =
  /\b(?:[Aa]ll|[Nn]one|[Bb]oth|[Aa]ny|[Ee]ither)(?: of)? (?:these|the above)\b|\b[A-D] and [A-D]\b/;
const ASKS_FOR_FULL_NAME = /\b(?:stands? for|abbreviation)\b/;
const MAX_TERM_WORD_COUNT = 3;
const FUNCTION_WORD_TAGS = createWordSet('ADP SCONJ PART PRON ADV');
/** Two prompts that share this much may have interchangeable answers. */
const SAME_QUESTION_COVERAGE = 0.85;
const PROMPT_COVERAGE_WEIGHT = 10;
const OTHER_FORM_SIMILARITY = -8;
const BORROWED_ANSWERS_BONUS = -70;
const RELATEDNESS_WEIGHT = 4;
/** The longer an answer to another question, the easier it is to see that it is off the subject. */
const ANSWER_WORD_BONUS = -3;

/** Asks a question of the source, with its own distractors, variants of its answer or other questions' answers. */
export function proposeSourceQuestion(fact: KeyedQuestionFact, documentFacts: Fact[]): Proposal[] {
  const { prompt, answer } = fact;
  // An answer with semicolons joins several right options.
  if (NEEDS_OPTIONS.test(prompt) || answer.includes('; ')) return [];
  const question = {
    fact,
    conceptName: nameQuestion(fact),
    prompt,
    correctOption: answer,
    explanation: fact.text,
  };

  const distractors = fact.distractors.filter((distractor) => !REFERS_TO_OPTIONS.test(distractor));
  if (distractors.length >= DISTRACTOR_COUNT) {
    return [{ ...question, technique: 'keyedQuestion', listAlternatives: () => distractors, bonus: 0 }];
  }
  const variants = [...distractors, ...varyAnswer(fact)];
  if (variants.length >= DISTRACTOR_COUNT) {
    return [{ ...question, technique: 'answeredQuestion', listAlternatives: () => variants, bonus: 0 }];
  }
  const answerSentence = createSentence(fact, formatSentence(answer), prompt);
  const blanks = findValueBlanks(answerSentence.text);
  if (blanks.length > 0) return blanks.map((blank) => proposeBlank(answerSentence, blank));

  const related = listRelatedAnswers(fact, documentFacts);
  if (distractors.length + related.length < DISTRACTOR_COUNT) return [];
  const relatedness = meanBy(related.slice(0, DISTRACTOR_COUNT), (other) => other.relatedness);
  const listAlternatives = (): string[] => [...distractors, ...related.map((other) => other.answer)];
  const bonus =
    BORROWED_ANSWERS_BONUS + RELATEDNESS_WEIGHT * relatedness + ANSWER_WORD_BONUS * countWords(answer);
  return [{ ...question, technique: 'answeredQuestion', listAlternatives, bonus }];
}

function varyAnswer({ prompt, answer }: KeyedQuestionFact): string[] {
  return ASKS_FOR_FULL_NAME.test(prompt) ? varyName(answer, { keepsInitials: true }) : varyValue(answer);
}

function nameQuestion({ prompt, answer }: KeyedQuestionFact): string {
  const isTermAnswer =
    countWords(answer) <= MAX_TERM_WORD_COUNT &&
    ['nounPhrase', 'gerund'].includes(classifyAnswerForm(answer));
  return isTermAnswer ? capitalizeSentence(removeArticle(answer)) : nameLongestPhrase(prompt);
}

/** Returns the answers to other questions, first those of the same grammatical form on a related subject. */
function listRelatedAnswers(
  fact: KeyedQuestionFact,
  documentFacts: Fact[],
): { answer: string; relatedness: number }[] {
  const form = classifyAnswerForm(fact.answer);
  const related = documentFacts.flatMap((other) => {
    if (other.kind !== 'keyedQuestion') return [];
    const coverage = calculateCoverage(listStems(fact.prompt), listStems(other.prompt));
    if (coverage >= SAME_QUESTION_COVERAGE) return [];
    const similarity =
      classifyAnswerForm(other.answer) === form
        ? scoreNameSimilarity(removeArticle(fact.answer), removeArticle(other.answer))
        : OTHER_FORM_SIMILARITY;
    return { answer: other.answer, relatedness: PROMPT_COVERAGE_WEIGHT * coverage + similarity };
  });
  return rankBy(related, ({ relatedness }) => relatedness);
}

function classifyAnswerForm(answer: string): string {
  const tokens = tagTokens(answer);
  const [first] = tokens;
  if (!first || first.pos === 'NUM') return 'quantity';
  if (FUNCTION_WORD_TAGS.has(first.pos)) return first.lemma;
  if (first.text.endsWith('ing')) return 'gerund';
  if (first.pos === 'VERB') return 'instruction';
  return tokens.some(({ pos }) => pos === 'AUX') ? 'sentence' : 'nounPhrase';
}
