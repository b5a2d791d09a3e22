import { dependsOnContext } from '../../facts/dependsOnContext.ts';
import type { Fact, ListFact } from '../../facts/types.ts';
import { isSentence } from '../../language/phraseShape.ts';
import { splitSentences } from '../../language/splitSentences.ts';
import { decapitalizeSentence } from '../../language/tagTokens.ts';
import { capitalizeSentence, countWords, formatSentence } from '../../language/words.ts';
import { createPhraseKey, listStems } from './stems.ts';
import { findNamedSubject } from './subjects.ts';

export interface Sentence {
  fact: Fact;
  text: string;
  /** The earlier sentences of the fact, if `text` may refer to them. */
  precedingText: string;
  stems: string[];
  phraseKey: string;
}

const MAX_WHOLE_LIST_WORD_COUNT = 30;
const ELLIPSIS = '…';

export function listSentences(fact: Fact): Sentence[] {
  const isSplitList =
    fact.kind === 'list' && (hasOnlyHeading(fact) || countWords(fact.text) > MAX_WHOLE_LIST_WORD_COUNT);
  if (isSplitList) return fact.items.map((_, index) => createSentence(fact, quoteItem(fact, index), ''));
  return splitSentences(fact.text).map((text, index, texts) =>
    createSentence(fact, text, index === 0 || standsAlone(text) ? '' : texts.slice(0, index).join(' ')),
  );
}

export function createSentence(fact: Fact, text: string, precedingText: string): Sentence {
  return { fact, text, precedingText, stems: listStems(text), phraseKey: createPhraseKey(text) };
}

function hasOnlyHeading({ leadIn, headingPath }: ListFact): boolean {
  return leadIn === headingPath.at(-1);
}

function standsAlone(text: string): boolean {
  return findNamedSubject(text) !== undefined && !dependsOnContext(text);
}

/** The items under a heading are separate points. Those after a lead-in may hold only together, so an omission shows. */
function quoteItem(fact: ListFact, index: number): string {
  const { leadIn, items } = fact;
  const item = items[index] ?? '';
  if (hasOnlyHeading(fact))
    return formatSentence(isSentence(item) && !dependsOnContext(item) ? item : `${leadIn}: ${item}`);
  const opening = `${capitalizeSentence(leadIn)}: ${index > 0 ? `${ELLIPSIS} ` : ''}`;
  return `${opening}${decapitalizeSentence(item)}${index < items.length - 1 ? ` ${ELLIPSIS}` : '.'}`;
}
