import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { memoize } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import type { SourceBlock } from '../../extraction/types.ts';
import { createPassages, getSubjectSentence, type Passage } from './createPassages.ts';
import { extractTerms } from './extractTerms.ts';

export interface IndexedPassage {
  passage: Passage;
  termsBySentence: string[][];
  /** The terms of the passage's ancestors, which name the subject of a bullet or table row. */
  contextTerms: string[];
  termCount: number;
}

interface Posting {
  entryIndex: number;
  frequency: number;
  termCount: number;
}

const BM25_K1 = 1.2;
const BM25_B = 0.5;
const CONTEXT_TERM_FREQUENCY = 0.5;
const MIN_CORRECTABLE_TERM_LENGTH = 6;
const TERMS_PER_YIELD = 1000;

/** An inverted index of one document, scored by BM25. */
export class PassageIndex {
  readonly entries: IndexedPassage[] = [];
  totalTermCount = 0;
  private readonly postingsByTerm = new SearchableMap<Posting[]>();

  private constructor(readonly blocks: SourceBlock[]) {}

  /** Yields to the event loop every few milliseconds, so a long document delays no other request. */
  static async build(blocks: SourceBlock[]): Promise<PassageIndex> {
    const index = new PassageIndex(blocks);
    const getSubjectTerms = memoize((passage: Passage) => extractTerms(getSubjectSentence(passage)));
    let nextYieldTermCount = TERMS_PER_YIELD;
    for (const passage of createPassages(blocks)) {
      const termsBySentence = passage.sentences.map(extractTerms);
      const contextTerms = passage.ancestors.flatMap((ancestor) => getSubjectTerms(ancestor));
      index.addEntry({ passage, termsBySentence, contextTerms, termCount: termsBySentence.flat().length });
      if (index.totalTermCount >= nextYieldTermCount) {
        nextYieldTermCount = index.totalTermCount + TERMS_PER_YIELD;
        await yieldToEventLoop();
      }
    }
    return index;
  }

  /** A term that the document lacks has the highest weight. */
  getInverseFrequency(term: string): number {
    const passageCount = this.postingsByTerm.get(term)?.length ?? 0;
    return Math.log(1 + (this.entries.length - passageCount + 0.5) / (passageCount + 0.5));
  }

  /** Replaces a long word that the document lacks with one that is a single edit away, if there is one. */
  correctSpelling(term: string): string {
    if (term.length < MIN_CORRECTABLE_TERM_LENGTH || /\d/.test(term) || this.postingsByTerm.has(term))
      return term;
    const candidates = [...this.postingsByTerm.fuzzyGet(term, 1).keys()];
    // A different start is often the opposite word: "afebrile" and "febrile", "abduct" and "adduct".
    return candidates.find((candidate) => candidate.startsWith(term.slice(0, 2))) ?? term;
  }

  /** Returns the score of each of `entries`. */
  scoreEntries(terms: string[]): Float64Array {
    const scores = new Float64Array(this.entries.length);
    const averageTermCount = this.totalTermCount / this.entries.length;
    for (const term of terms) {
      const weight = this.getInverseFrequency(term);
      for (const { entryIndex, frequency, termCount } of this.postingsByTerm.get(term) ?? []) {
        const lengthFactor = 1 - BM25_B + (BM25_B * termCount) / averageTermCount;
        const termScore = (weight * frequency * (BM25_K1 + 1)) / (frequency + BM25_K1 * lengthFactor);
        scores[entryIndex] = (scores[entryIndex] ?? 0) + termScore;
      }
    }
    return scores;
  }

  private addEntry(entry: IndexedPassage): void {
    const frequencies = new Map(entry.contextTerms.map((term) => [term, CONTEXT_TERM_FREQUENCY]));
    for (const term of entry.termsBySentence.flat()) frequencies.set(term, (frequencies.get(term) ?? 0) + 1);

    const { termCount } = entry;
    const entryIndex = this.entries.length;
    for (const [term, frequency] of frequencies) {
      this.postingsByTerm.fetch(term, () => []).push({ entryIndex, frequency, termCount });
    }
    this.entries.push(entry);
    this.totalTermCount += termCount;
  }
}
