import { memoize } from 'es-toolkit';
import type { SourceBlock } from '../../../extraction/types.ts';
import type { Fact } from '../facts/types.ts';
import { WORD_BLANK_FACT_COUNT } from './canCreateQuiz.ts';
import { chooseDistractors } from './chooseDistractors.ts';
import { composeQuestion } from './composeQuestion.ts';
import { isFair } from './guards/questionGuards.ts';
import { indexDocument } from './indexDocument.ts';
import { listQuizSentences, proposeQuestions } from './proposeQuestions.ts';
import { rankBy } from './rankBy.ts';
import { scoreOptions } from './scoreOptions.ts';
import { scoreProposal } from './scoreProposal.ts';
import { selectQuestions } from './selectQuestions.ts';
import { proposeWordBlanks } from './techniques/blankQuestions.ts';
import { listSentences } from './text/sentences.ts';
import { createPhraseKey } from './text/stems.ts';
import { listTopics } from './text/topic.ts';
import { DISTRACTOR_COUNT, type Candidate, type FactQuestion, type Proposal } from './types.ts';

interface QuizRequest {
  lessonFacts: Fact[];
  /** The facts of the lesson and of the text around it, which supply distractors. */
  documentFacts: Fact[];
  /** All blocks of the document. */
  blocks: SourceBlock[];
}

/** Enough for four questions that go together; guarding more would only take time. */
const MAX_CANDIDATE_COUNT = 30;
const UNGUARDED_SCORE = -200;

/** Returns four questions with distinct concept names if canCreateQuiz(lessonFacts), and otherwise maybe fewer. */
export function createQuiz(request: QuizRequest): FactQuestion[] {
  const candidatesByConcept = new Map<string, Candidate>();
  for (const candidate of generateCandidates(request)) {
    const conceptKey = createPhraseKey(candidate.question.conceptName);
    if (!candidatesByConcept.has(conceptKey)) candidatesByConcept.set(conceptKey, candidate);
    if (candidatesByConcept.size === MAX_CANDIDATE_COUNT) break;
  }
  return selectQuestions([...candidatesByConcept.values()], request.lessonFacts);
}

/** Yields the best candidates first, and works out the later ones only when they are asked for. */
function* generateCandidates({ lessonFacts, documentFacts, blocks }: QuizRequest): Generator<Candidate> {
  const document = indexDocument(documentFacts);
  const getTopics = memoize((fact: Fact) => listTopics(fact, blocks));

  function* generateFairCandidates(proposals: Proposal[]): Generator<Candidate> {
    for (const proposal of rankBy(proposals, scoreProposal)) {
      const distractors = chooseDistractors(proposal, document);
      if (!isFair({ ...proposal, distractors })) continue;
      const question = composeQuestion(proposal, distractors, getTopics(proposal.fact));
      yield { question, score: scoreProposal(proposal) + scoreOptions(question, document) };
    }
  }

  const firstFacts = lessonFacts.slice(0, WORD_BLANK_FACT_COUNT);
  yield* generateFairCandidates(proposeQuestions(lessonFacts, document));
  yield* generateFairCandidates(proposeWordBlanks(listQuizSentences(firstFacts)));
  yield* proposeWordBlanks(firstFacts.flatMap(listSentences)).map(createUnguardedCandidate);
}

function createUnguardedCandidate(proposal: Proposal): Candidate {
  const answerKey = createPhraseKey(proposal.correctOption);
  const distractors = proposal
    .listAlternatives()
    .slice(0, DISTRACTOR_COUNT + 1)
    .filter((alternative) => createPhraseKey(alternative) !== answerKey)
    .slice(0, DISTRACTOR_COUNT);
  return { question: composeQuestion(proposal, distractors, []), score: UNGUARDED_SCORE + proposal.bonus };
}
