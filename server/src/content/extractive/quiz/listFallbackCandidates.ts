import { escapeRegExp, uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../../extraction/types.ts';
import type { Fact } from '../facts/types.ts';
import { composeQuestion } from './composeQuestion.ts';
import { isGrounded } from './guards/grounding.ts';
import { proposeWordBlanks } from './techniques/blankQuestions.ts';
import { listSentences } from './text/sentences.ts';
import { createPhraseKey } from './text/stems.ts';
import { BLANK, DISTRACTOR_COUNT, type Candidate, type FactQuestion, type Proposal } from './types.ts';

const MAX_FALLBACK_COUNT = 12;
const FALLBACK_SCORE = -200;

/** Hides single words. No guard rejects these questions, so canCreateQuiz needs only to count words. */
export function listFallbackCandidates(facts: Fact[], blocks: SourceBlock[]): Candidate[] {
  const proposals = uniqBy(proposeWordBlanks(facts.flatMap(listSentences)), ({ correctOption }) =>
    createPhraseKey(correctOption),
  );
  return proposals.slice(0, MAX_FALLBACK_COUNT).map((proposal) => ({
    question: composeFallbackQuestion(proposal, blocks),
    score: FALLBACK_SCORE + proposal.bonus,
  }));
}

function composeFallbackQuestion(proposal: Proposal, blocks: SourceBlock[]): FactQuestion {
  const { correctOption, explanation } = proposal;
  const words = uniqBy([correctOption, ...proposal.listAlternatives()], createPhraseKey);
  const distractors = words.slice(1, DISTRACTOR_COUNT + 1);
  const question = composeQuestion(proposal, distractors, []);
  if (isGrounded(question, blocks)) return question;

  // Shortening "5 (five) mg" or capitalizing a unit changes a quantity, so this question keeps the source's text.
  const wholeWord = new RegExp(String.raw`(?<!\p{L})${escapeRegExp(correctOption)}(?!\p{L})`, 'u');
  return {
    ...question,
    prompt: explanation.replace(wholeWord, BLANK),
    correctOption,
    distractors,
  };
}
