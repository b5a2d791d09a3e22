import { sortBy, uniqBy } from 'es-toolkit';
import type { Token } from '../../language/tagTokens.ts';
import { createWordSet } from '../../language/vocabulary.ts';
import { isDescriptiveWord } from '../../terms/genericWords.ts';
import { isEverydayWord } from '../lexicon/nounKinds.ts';
import { isCompoundPart, isNoun } from '../text/nounPhrases.ts';
import { createPhraseKey } from '../text/stems.ts';
import { tagCorrectedTokens } from '../text/tagCorrectedTokens.ts';
import type { Blank } from './types.ts';

const CONTENT_TAGS = createWordSet('NOUN PROPN ADJ VERB');
const CONTENT_WORD = /^\p{L}[\p{L}\d]{2,}$/u;
const INFLECTION = /(?:ing|ed|(?<![siu])s)$/;
const NOUN_BONUS = 6;
const RARE_WORD_BONUS = 8;

/** Returns the content words of `sentences`, one for each stem. */
export function listContentWords(sentences: string[]): Token[] {
  const words = sentences
    .flatMap((sentence) => tagCorrectedTokens(sentence).filter((token) => !isCompoundPart(token, sentence)))
    .filter(({ text, pos }) => CONTENT_TAGS.has(pos) && CONTENT_WORD.test(text) && !isDescriptiveWord(text));
  return uniqBy(words, ({ text }) => createPhraseKey(text));
}

/** The last resort: every content word, with all other `contentWords` as alternatives. */
export function findWordBlanks(sentence: string, contentWords: Token[]): Blank[] {
  return listContentWords([sentence]).map((word) => ({
    technique: 'word',
    start: word.start,
    end: word.end,
    listAlternatives: () => rankOtherWords(word, sentence, contentWords),
    bonus: (isNoun(word) ? NOUN_BONUS : 0) + (isEverydayWord(word.lemma) ? 0 : RARE_WORD_BONUS),
  }));
}

function rankOtherWords(word: Token, sentence: string, contentWords: Token[]): string[] {
  const rankedWords = sortBy(contentWords, [
    (other) => Number(getWordClass(other) !== getWordClass(word)),
    (other) => Number(sentence.includes(other.text)),
    (other) => Number(getInflection(other) !== getInflection(word)),
    (other) => Math.abs(other.text.length - word.text.length),
  ]);
  return rankedWords.map(({ text }) => text);
}

function getWordClass(word: Token): string {
  return isNoun(word) ? 'NOUN' : word.pos;
}

function getInflection({ text }: Token): string | undefined {
  return INFLECTION.exec(text)?.[0];
}
