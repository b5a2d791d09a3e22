import { countBy, memoize, uniq } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { isEverydayWord } from './lexicon/nounKinds.ts';
import { listGlossaryEntries, type GlossaryEntry } from './text/glossary.ts';
import { listSentences, type Sentence } from './text/sentences.ts';
import { createPhraseKey } from './text/stems.ts';
import { findNamedSubject, type Subject } from './text/subjects.ts';
import { listTermFamilies } from './text/termFamilies.ts';
import { indexTerms, isVagueTerm, scoreProminence, type Term } from './text/terms.ts';

interface DocumentSubject extends Subject {
  fact: Fact;
  prominence: number;
}

/** What the techniques need from the text around a lesson, to find distractors and to check that they are false. */
export interface DocumentIndex {
  facts: Fact[];
  sentences: Sentence[];
  /** Returns the sentences that mention a phrase. */
  findMentions(phrase: string): Sentence[];
  glossary: GlossaryEntry[];
  /** The phrase keys of the headings and the defined terms. */
  labelKeys: Set<string>;
  /** The stems that so many sentences use that they tell none apart. */
  commonStems: Set<string>;
  termsByKey: Map<string, Term>;
  distractorSubjects: DocumentSubject[];
  distractorTerms: Term[];
  termsByFamily: Map<string, Term[]>;
  /** All terms of several words, by their last noun. */
  termsByHead: Map<string, Term[]>;
}

/** A document with fewer established terms than this needs all its phrases as distractors. */
const MIN_ESTABLISHED_TERM_COUNT = 30;
const MAX_DISTINCTIVE_SENTENCE_COUNT = 4;

export function indexDocument(facts: Fact[]): DocumentIndex {
  const sentences = facts.flatMap(listSentences);
  const glossary = listGlossaryEntries(facts);
  const labels = [...facts.flatMap(({ headingPath }) => headingPath), ...glossary.map(({ term }) => term)];
  const labelKeys = new Set(labels.map(createPhraseKey));
  const termsByKey = indexTerms(sentences, labelKeys);

  const terms = [...termsByKey.values()].filter((term) => !isVagueTerm(term));
  const establishedTerms = terms.filter(isEstablishedTerm);
  const isShort = establishedTerms.length < MIN_ESTABLISHED_TERM_COUNT;
  const distractorTerms = isShort ? terms : establishedTerms;
  return {
    facts,
    sentences,
    findMentions: createMentionFinder(sentences),
    glossary,
    labelKeys,
    commonStems: findCommonStems(sentences),
    termsByKey,
    distractorSubjects: listSubjects(sentences, termsByKey).filter(
      ({ prominence }) => isShort || prominence >= 0,
    ),
    distractorTerms,
    termsByFamily: groupTerms(distractorTerms, listTermFamilies),
    termsByHead: groupTerms(terms, ({ text, headLemma }) => (text.includes(' ') ? [headLemma] : [])),
  };
}

function createMentionFinder(sentences: Sentence[]): DocumentIndex['findMentions'] {
  const findByKey = memoize((key: string) => sentences.filter(({ phraseKey }) => phraseKey.includes(key)));
  return (phrase) => findByKey(createPhraseKey(phrase));
}

/** A phrase that occurs once, such as "brief report", is more often a description than a term. */
function isEstablishedTerm(term: Term): boolean {
  return (
    scoreProminence(term) >= 0 ||
    term.letterCase !== 'lowerCase' ||
    !(term.text.includes(' ') || isEverydayWord(term.text))
  );
}

function findCommonStems(sentences: Sentence[]): Set<string> {
  const sentenceCounts = countBy(
    sentences.flatMap(({ stems }) => uniq(stems)),
    (stem) => stem,
  );
  const commonEntries = Object.entries(sentenceCounts).filter(
    ([, count]) => count > MAX_DISTINCTIVE_SENTENCE_COUNT,
  );
  return new Set(commonEntries.map(([stem]) => stem));
}

function listSubjects(sentences: Sentence[], termsByKey: Map<string, Term>): DocumentSubject[] {
  return sentences.flatMap(({ text, fact }) => {
    const subject = findNamedSubject(text);
    if (!subject) return [];
    return { ...subject, fact, prominence: scoreProminence(termsByKey.get(createPhraseKey(subject.name))) };
  });
}

function groupTerms(terms: Term[], listKeys: (term: Term) => string[]): Map<string, Term[]> {
  const groups = new Map<string, Term[]>();
  for (const term of terms) {
    for (const key of listKeys(term)) groups.set(key, [...(groups.get(key) ?? []), term]);
  }
  return groups;
}
