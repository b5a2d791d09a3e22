import type { Fact } from '../facts/types.ts';
import { isVagueTerm, listTermFamilies } from './blanks/termFamilies.ts';
import { listSentences, type Sentence } from './text/sentences.ts';
import { indexTerms, type Term } from './text/terms.ts';

/** What the techniques need from the text around a lesson, to find distractors and to check that they are false. */
export interface DocumentIndex {
  facts: Fact[];
  sentences: Sentence[];
  termsByKey: Map<string, Term>;
  /** The terms that can serve as distractors. */
  establishedTerms: Term[];
  termsByFamily: Map<string, Term[]>;
}

export function indexDocument(facts: Fact[]): DocumentIndex {
  const sentences = facts.flatMap(listSentences);
  const termsByKey = indexTerms(sentences);
  const establishedTerms = [...termsByKey.values()].filter(isEstablishedTerm);
  const termsByFamily = new Map<string, Term[]>();
  for (const term of establishedTerms) {
    for (const family of listTermFamilies(term))
      termsByFamily.set(family, [...(termsByFamily.get(family) ?? []), term]);
  }
  return { facts, sentences, termsByKey, establishedTerms, termsByFamily };
}

/** A phrase that occurs once, such as "brief report", is more often a description than a term. */
function isEstablishedTerm(term: Term): boolean {
  if (isVagueTerm(term)) return false;
  const isTechnicalWord = !term.text.includes(' ') && listTermFamilies(term).length > 0;
  return (
    term.isKeyTerm || term.sentenceIndexes.length > 1 || term.letterCase !== 'lowerCase' || isTechnicalWord
  );
}
