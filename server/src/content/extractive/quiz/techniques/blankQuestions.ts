import { capitalizeSentence } from '../../language/words.ts';
import { findCategoryBlanks, findContrastBlanks } from '../blanks/lexiconBlanks.ts';
import { findQuantityBlanks } from '../blanks/quantityBlanks.ts';
import { findSeriesBlanks } from '../blanks/seriesBlanks.ts';
import { findTermBlanks } from '../blanks/termBlanks.ts';
import type { Blank } from '../blanks/types.ts';
import { findWordBlanks, listKeyWords } from '../blanks/wordBlanks.ts';
import type { DocumentIndex } from '../indexDocument.ts';
import { chooseIndefiniteArticle } from '../text/articles.ts';
import { nameSubject } from '../text/conceptName.ts';
import type { Span } from '../text/nounPhrases.ts';
import type { Sentence } from '../text/sentences.ts';
import { createPhraseKey } from '../text/stems.ts';
import { BLANK, DISTRACTOR_COUNT, type Proposal } from '../types.ts';

/** An abbreviation or a converted value right after a blank would give the answer away. */
const RESTATEMENT = /^((?: ?[^\s(),.;]+){0,2}?) \([^()]*\)/;
const INDEFINITE_ARTICLE_BEFORE = /\b(an?) $/i;

export function proposeSingleBlanks(sentence: Sentence, document: DocumentIndex): Proposal[] {
  const blanks = [
    ...findQuantityBlanks(sentence.text),
    ...findSeriesBlanks(sentence.text),
    ...findCategoryBlanks(sentence.text),
    ...findTermBlanks(sentence.text, document),
  ];
  return blanks
    .filter(({ alternatives }) => alternatives.length >= DISTRACTOR_COUNT)
    .map((blank) => proposeBlank(sentence, blank));
}

export function proposeWordBlanks(sentences: Sentence[]): Proposal[] {
  const keyWords = listKeyWords(sentences.map(({ text }) => text));
  return sentences.flatMap((sentence) =>
    findWordBlanks(sentence.text, keyWords).map((blank) => proposeBlank(sentence, blank)),
  );
}

/** Two blanks with two values each give four options of equal length, and need no other text. */
export function proposeMinimalPair(sentence: Sentence): Proposal[] {
  const [first, second] = findContrastBlanks(sentence.text).filter((blank) =>
    isOpenChoice(sentence.text, blank),
  );
  if (!first || !second) return [];
  const [correctOption = '', ...alternatives] = listValues(sentence.text, first).flatMap((firstValue) =>
    listValues(sentence.text, second).map((secondValue) => `${firstValue} / ${secondValue.toLowerCase()}`),
  );
  const prompt = addPrecedingText(sentence, hideSpan(hideSpan(sentence.text, second), first));
  const conceptName = nameSubject(sentence.text);
  return [{ ...proposeBlank(sentence, first), conceptName, prompt, correctOption, alternatives }];
}

function proposeBlank(sentence: Sentence, blank: Blank): Proposal {
  const { technique, alternatives, bonus } = blank;
  const correctOption = sentence.text.slice(blank.start, blank.end);
  const isTerm = ['siblingTerm', 'keyTerm', 'word'].includes(technique);
  return {
    technique,
    fact: sentence.fact,
    conceptName: isTerm
      ? capitalizeSentence(correctOption)
      : nameSubject(sentence.text, technique === 'quantity' ? blank : undefined),
    prompt: addPrecedingText(sentence, hideSpan(sentence.text, blank)),
    correctOption,
    alternatives,
    explanation: addPrecedingText(sentence, sentence.text),
    bonus,
  };
}

function hideSpan(text: string, { start, end }: Span): string {
  return text.slice(0, start) + BLANK + text.slice(end).replace(RESTATEMENT, '$1');
}

function addPrecedingText({ precedingText }: Sentence, text: string): string {
  return `${precedingText} ${text}`.trim();
}

function listValues(text: string, blank: Blank): string[] {
  return [text.slice(blank.start, blank.end), ...blank.alternatives];
}

/** False when "a" or "an" decides the blank, or when the sentence repeats its value. */
function isOpenChoice(text: string, blank: Blank): boolean {
  const values = listValues(text, blank);
  const hasArticle = INDEFINITE_ARTICLE_BEFORE.test(text.slice(0, blank.start));
  if (hasArticle && new Set(values.map(chooseIndefiniteArticle)).size > 1) return false;
  return !createPhraseKey(hideSpan(text, blank)).includes(createPhraseKey(values[0] ?? ''));
}
