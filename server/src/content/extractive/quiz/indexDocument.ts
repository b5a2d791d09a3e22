import type { Fact } from '../facts/types.ts';
import { listTermFamilies } from './blanks/termFamilies.ts';
import { listGlossaryEntries, type GlossaryEntry } from './text/glossary.ts';
import { listSentences, type Sentence } from './text/sentences.ts';
import { createPhraseKey } from './text/stems.ts';
import { findNamedSubject, type Subject } from './text/subjects.ts';
import { indexTerms, isVagueTerm, scoreProminence, type Term } from './text/terms.ts';

/** What the techniques need from the text around a lesson, to find distractors and to check that they are false. */
export interface DocumentIndex {
  facts: Fact[];
  sentences: Sentence[];
  glossary: GlossaryEntry[];
  subjects: (Subject & { fact: Fact; prominence: number })[];
  termsByKey: Map<string, Term>;
  distractorTerms: Term[];
  termsByFamily: Map<string, Term[]>;
}

/** A document with fewer established terms than this needs all its phrases as distractors. */
const MIN_ESTABLISHED_TERM_COUNT = 30;

export function indexDocument(facts: Fact[]): DocumentIndex {
  const sentences = facts.flatMap(listSentences);
  const termsByKey = indexTerms(sentences);
  const distractorTerms = listDistractorTerms([...termsByKey.values()]);
  const subjects = sentences.flatMap(({ text, fact }) => {
    const subject = findNamedSubject(text);
    return subject
      ? { ...subject, fact, prominence: scoreProminence(termsByKey.get(createPhraseKey(subject.name))) }
      : [];
  });
  return {
    facts,
    sentences,
    glossary: listGlossaryEntries(facts),
    subjects,
    termsByKey,
    distractorTerms,
    termsByFamily: groupByFamily(distractorTerms),
  };
}

function listDistractorTerms(terms: Term[]): Term[] {
  const specificTerms = terms.filter((term) => !isVagueTerm(term));
  const establishedTerms = specificTerms.filter(isEstablishedTerm);
  return establishedTerms.length < MIN_ESTABLISHED_TERM_COUNT ? specificTerms : establishedTerms;
}

/** A phrase that occurs once, such as "brief report", is more often a description than a term. */
function isEstablishedTerm(term: Term): boolean {
  return scoreProminence(term) >= 0 || term.letterCase !== 'lowerCase';
}

function groupByFamily(terms: Term[]): Map<string, Term[]> {
  const termsByFamily = new Map<string, Term[]>();
  for (const term of terms) {
    for (const family of listTermFamilies(term)) {
      termsByFamily.set(family, [...(termsByFamily.get(family) ?? []), term]);
    }
  }
  return termsByFamily;
}
