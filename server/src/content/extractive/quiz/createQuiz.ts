import { uniqBy } from 'es-toolkit';
import type { SourceBlock } from '../../../extraction/types.ts';
import type { Fact } from '../facts/types.ts';
import { selectWordBlankFacts } from './canCreateQuiz.ts';
import { chooseDistractors } from './chooseDistractors.ts';
import { composeQuestion } from './composeQuestion.ts';
import { isGrounded } from './guards/grounding.ts';
import { isFair } from './guards/questionGuards.ts';
import { indexDocument, type DocumentIndex } from './indexDocument.ts';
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
const MAX_CANDIDATE_COUNT = 12;
const MAX_PROPOSAL_COUNT = 150;
const UNGUARDED_SCORE = -200;

/** Returns four questions with distinct concept names if canCreateQuiz(lessonFacts), and otherwise maybe fewer. */
export function createQuiz({ lessonFacts, documentFacts, blocks }: QuizRequest): FactQuestion[] {
  const document = indexDocument(documentFacts, blocks);
  const candidates = listFairCandidates(proposeQuestions(lessonFacts, document), document, blocks);
  if (candidates.length < MAX_CANDIDATE_COUNT) {
    const firstFacts = selectWordBlankFacts(lessonFacts);
    candidates.push(
      ...listFairCandidates(proposeWordBlanks(listQuizSentences(firstFacts)), document, blocks),
      ...listUnguardedCandidates(firstFacts),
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

/** No guard can reject these, which is what makes the promise of canCreateQuiz hold. */
function listUnguardedCandidates(facts: Fact[]): Candidate[] {
  const proposals = uniqBy(proposeWordBlanks(facts.flatMap(listSentences)), ({ correctOption }) =>
    createPhraseKey(correctOption),
  );
  return proposals.slice(0, MAX_CANDIDATE_COUNT).map((proposal) => {
    const words = uniqBy([proposal.correctOption, ...proposal.listAlternatives()], createPhraseKey);
    const question = composeQuestion(proposal, words.slice(1, DISTRACTOR_COUNT + 1), []);
    return { question, score: UNGUARDED_SCORE + proposal.bonus };
  });
}
