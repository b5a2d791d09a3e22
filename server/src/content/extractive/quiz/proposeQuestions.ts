import { QUIZ_QUESTION_COUNT } from '../../types.ts';
import type { Fact } from '../facts/types.ts';
import type { DocumentIndex } from './indexDocument.ts';
import { proposeSingleBlanks } from './techniques/blankQuestions.ts';
import { proposeDefinition } from './techniques/definitionQuestions.ts';
import { proposeFullNames } from './techniques/fullNameQuestions.ts';
import { proposeMinimalPair } from './techniques/minimalPairQuestions.ts';
import { proposeSourceQuestion } from './techniques/sourceQuestions.ts';
import { proposeStepOrder } from './techniques/stepQuestions.ts';
import { proposeTableCells } from './techniques/tableQuestions.ts';
import { createSentence, listSentences, type Sentence } from './text/sentences.ts';
import { splitClauses } from './text/splitClauses.ts';
import { createPhraseKey } from './text/stems.ts';
import type { Proposal } from './types.ts';

export function proposeQuestions(lessonFacts: Fact[], document: DocumentIndex): Proposal[] {
  const proseFacts = lessonFacts.filter(({ kind }) => kind !== 'keyedQuestion' && kind !== 'tableRow');
  const sentences = listQuizSentences(proseFacts);
  const structuralProposals = lessonFacts.flatMap((fact) => proposeFromStructure(fact, document));
  const blankProposals = sentences.flatMap((sentence) => proposeSingleBlanks(sentence, document));
  return [
    ...structuralProposals,
    ...blankProposals.filter((blank) => !structuralProposals.some((other) => asksSameTerm(blank, other))),
    ...sentences.flatMap((sentence) => proposeFullNames(sentence, document)),
    ...proseFacts.flatMap(listSentences).flatMap(proposeMinimalPair),
  ];
}

/** With fewer sentences than questions, each clause gets its own question, so that it gives no other away. */
export function listQuizSentences(facts: Fact[]): Sentence[] {
  const sentences = facts.flatMap(listSentences);
  if (sentences.length >= QUIZ_QUESTION_COUNT) return sentences;
  return sentences.flatMap(({ fact, text, precedingText }) =>
    splitClauses(text).map((clause) => createSentence(fact, clause, precedingText)),
  );
}

function asksSameTerm(blank: Proposal, other: Proposal): boolean {
  const hasSameAnswer = createPhraseKey(blank.correctOption) === createPhraseKey(other.correctOption);
  return blank.technique === 'keyTerm' && blank.fact === other.fact && hasSameAnswer;
}

function proposeFromStructure(fact: Fact, document: DocumentIndex): Proposal[] {
  switch (fact.kind) {
    case 'keyedQuestion':
      return proposeSourceQuestion(fact, document.facts);
    case 'definition':
      return proposeDefinition(fact, document);
    case 'tableRow':
      return proposeTableCells(fact, document);
    case 'list':
      return proposeStepOrder(fact);
    default:
      return [];
  }
}
