import type { SourceBlock } from '../../../../extraction/types.ts';
import type { DefinitionFact, Fact, StatementFact } from '../../facts/types.ts';
import type { Blank } from '../blanks/types.ts';
import { indexDocument } from '../indexDocument.ts';
import { createSentence } from '../text/sentences.ts';
import type { FactQuestion, Proposal } from '../types.ts';

export const SCOPE = { blockIndexes: [0], headingPath: [] };

export function createStatement(text: string, headingPath: string[] = []): StatementFact {
  return { ...SCOPE, kind: 'statement', text, headingPath };
}

export function createDefinition(term: string, definition: string): DefinitionFact {
  return { ...SCOPE, kind: 'definition', text: `${term}: ${definition}.`, term, definition };
}

export function createTestSentence(text: string) {
  return createSentence(createStatement(text), text, '');
}

export function indexTexts(texts: string[]) {
  const facts = texts.map((text) => createStatement(text));
  const blocks = texts.map((text, index): SourceBlock => ({
    kind: 'paragraph',
    index,
    pageNumber: null,
    text,
  }));
  return indexDocument(facts, blocks);
}

export function listHiddenTexts(sentence: string, blanks: Blank[]) {
  return blanks.map(({ start, end }) => sentence.slice(start, end));
}

const fact: Fact = createStatement('Protamine reverses heparin.');
const wording = {
  fact,
  conceptName: 'Protamine',
  prompt: 'What reverses heparin?',
  correctOption: 'Protamine',
  explanation: fact.text,
};

export function createProposal(overrides: Partial<Proposal> = {}): Proposal {
  return { ...wording, technique: 'category', listAlternatives: () => [], bonus: 0, ...overrides };
}

export function createQuestion(overrides: Partial<FactQuestion> = {}): FactQuestion {
  const distractors = ['Naloxone', 'Atropine', 'Flumazenil'];
  return { ...wording, technique: 'keyTerm', distractors, blockIndexes: [0], ...overrides };
}
