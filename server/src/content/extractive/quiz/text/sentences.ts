import type { Fact } from '../../facts/types.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { createPhraseKey, listStems } from './stems.ts';

export interface Sentence {
  fact: Fact;
  text: string;
  /** The earlier sentences of the fact, which `text` may refer to. Empty for the first sentence. */
  precedingText: string;
  stems: string[];
  phraseKey: string;
}

export function listSentences(fact: Fact): Sentence[] {
  return splitSentences(fact.text).map((text, index, texts) =>
    createSentence(fact, text, texts.slice(0, index).join(' ')),
  );
}

export function createSentence(fact: Fact, text: string, precedingText: string): Sentence {
  return { fact, text, precedingText, stems: listStems(text), phraseKey: createPhraseKey(text) };
}
