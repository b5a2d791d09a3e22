import { uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../../extraction/types.ts';
import type { Fact } from '../facts/types.ts';
import { selectWordBlankFacts } from './canCreateQuiz.ts';
import { chooseDistractors } from './chooseDistractors.ts';
import { composeQuestion } from './composeQuestion.ts';
import { isGrounded } from './guards/grounding.ts';
import { isFair } from './guards/questionGuards.ts';
import { indexDocument, type DocumentIndex } from './indexDocument.ts';
import { listFallbackCandidates } from './listFallbackCandidates.ts';
import { listQuizSentences, proposeQuestions } from './proposeQuestions.ts';
import { rankBy } from './rankBy.ts';
import { scoreOptions } from './scoreOptions.ts';
import { scoreProposal } from './scoreProposal.ts';
import { selectQuestions } from './selectQuestions.ts';
import { proposeWordBlanks } from './techniques/blankQuestions.ts';
import { createPhraseKey } from './text/stems.ts';
import { listTopics } from './text/topic.ts';
import type { Candidate, FactQuestion, Proposal } from './types.ts';

interface QuizRequest {
  lessonFacts: Fact[];
  /** The facts of the lesson and of the text around it, which supply distractors. */
  documentFacts: Fact[];
  /** All blocks of the document. */
  blocks: SourceBlock[];
}

/** Enough for four questions that go together; guarding more would only take time. */
const MAX_CANDIDATE_COUNT = 12;
const MAX_PROPOSAL_COUNT = 150;

/** Returns four questions with distinct concept names if canCreateQuiz(lessonFacts), and otherwise maybe fewer. */
export function createQuiz({ lessonFacts, documentFacts, blocks }: QuizRequest): FactQuestion[] {
  const document = indexDocument(documentFacts, blocks);
  const candidates = listFairCandidates(proposeQuestions(lessonFacts, document), document, blocks);
  if (candidates.length < MAX_CANDIDATE_COUNT) {
    const firstFacts = selectWordBlankFacts(lessonFacts);
    candidates.push(
      ...listFairCandidates(proposeWordBlanks(listQuizSentences(firstFacts)), document, blocks),
      ...listFallbackCandidates(firstFacts, blocks),
    );
  }
  return selectQuestions(keepBestByConcept(candidates), lessonFacts);
}

/** Returns the best candidate of each concept, from the highest score down. */
function keepBestByConcept(candidates: Candidate[]): Candidate[] {
  const rankedCandidates = rankBy(candidates, ({ score }) => score);
  return uniqBy(rankedCandidates, ({ question }) => createPhraseKey(question.conceptName));
}

function listFairCandidates(
  proposals: Proposal[],
  document: DocumentIndex,
  blocks: SourceBlock[],
): Candidate[] {
  let candidates: Candidate[] = [];
  for (const proposal of rankBy(proposals, scoreProposal).slice(0, MAX_PROPOSAL_COUNT)) {
    // Options only lower a score, so no later proposal can displace the candidates that score more than this one.
    const maxScore = scoreProposal(proposal);
    if (candidates.filter(({ score }) => score >= maxScore).length >= MAX_CANDIDATE_COUNT) break;
    const distractors = chooseDistractors(proposal, document);
    if (!isFair({ ...proposal, distractors })) continue;
    const question = composeQuestion(proposal, distractors, listTopics(proposal.fact, blocks));
    if (!isGrounded(question, blocks)) continue;
    const score = maxScore + scoreOptions(question, document);
    candidates = keepBestByConcept([...candidates, { question, score }]);
  }
  return candidates;
}
