import { dependsOnContext } from '../../facts/dependsOnContext.ts';
import type { Fact } from '../../facts/types.ts';
import { isSentence } from '../../language/phraseShape.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { formatSentence } from '../../language/words.ts';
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
  // The items of a list that only a heading introduces are separate points about that heading.
  if (fact.kind === 'list' && fact.leadIn === fact.headingPath.at(-1)) {
    return fact.items.map((item) =>
      createSentence(
        fact,
        formatSentence(isSentence(item) && !dependsOnContext(item) ? item : `${fact.leadIn}: ${item}`),
        '',
      ),
    );
  }
  return splitSentences(fact.text).map((text, index, texts) =>
    createSentence(fact, text, texts.slice(0, index).join(' ')),
  );
}

export function createSentence(fact: Fact, text: string, precedingText: string): Sentence {
  return { fact, text, precedingText, stems: listStems(text), phraseKey: createPhraseKey(text) };
}
