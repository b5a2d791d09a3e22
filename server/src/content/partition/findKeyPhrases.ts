import { groupBy, orderBy } from 'es-toolkit';
import { splitSentences } from '../extractive/language/splitSentences.ts';
import { tagTokens, type Token } from '../extractive/language/tagTokens.ts';
import { countWords } from '../extractive/language/words.ts';

const NOUN_TAGS = ['NOUN', 'PROPN'];
const MAX_PHRASE_WORD_COUNT = 4;
const SINGLE_WORD_SCORE_FACTOR = 0.3;
const PHRASE_WORD = /^\p{L}[\p{L}\d]*$/u;
const VAGUE_WORD =
  /^(?:other|such|many|most|more|same|several|various|different|certain|following|example|number|way|thing|type|kind|case|use|part|time|year|term|name|result|purpose|reason)$/;

/** Returns the noun phrases that `texts` repeat most, best first, no two of them with the same last word. */
export function findKeyPhrases(texts: string[]): string[] {
  const occurrences = texts.flatMap(splitSentences).flatMap(findNounPhrases);
  const groups = Object.values(groupBy(occurrences, (phrase) => `phrase:${phrase.key}`));
  const phraseByHead = new Map<string, string>();
  for (const group of orderBy(groups, [scoreOccurrences], ['desc'])) {
    const phrase = group.find(({ start }) => start > 0) ?? group[0];
    if (phrase && !phraseByHead.has(phrase.head)) phraseByHead.set(phrase.head, phrase.text);
  }
  return [...phraseByHead.values()];
}

interface NounPhrase {
  text: string;
  /** The same for "T cell" and "T cells". */
  key: string;
  head: string;
  start: number;
}

function scoreOccurrences(occurrences: NounPhrase[]): number {
  const isSingleWord = occurrences.every((phrase) => countWords(phrase.text) === 1);
  return occurrences.length * (isSingleWord ? SINGLE_WORD_SCORE_FACTOR : 1);
}

function findNounPhrases(sentence: string): NounPhrase[] {
  const runs: Token[][] = [[]];
  for (const token of tagTokens(sentence)) {
    if (isPhraseToken(token, sentence)) runs.at(-1)?.push(token);
    else runs.push([]);
  }
  return runs.flatMap((run) => {
    const [first, last] = [run[0], run.at(-1)];
    if (!first || !last || first.text === '-' || !NOUN_TAGS.includes(last.pos)) return [];
    const text = sentence.slice(first.start, last.end);
    if (countWords(text) > MAX_PHRASE_WORD_COUNT || text.length === 1) return [];
    return [{ text, key: run.map(({ lemma }) => lemma).join(' '), head: last.lemma, start: first.start }];
  });
}

function isPhraseToken(token: Token, sentence: string): boolean {
  const neighbors = sentence.charAt(token.start - 1) + sentence.charAt(token.end);
  if (token.text === '-') return PHRASE_WORD.test(neighbors);
  if (!PHRASE_WORD.test(token.text)) return false;
  return (
    neighbors.includes('-') || (!VAGUE_WORD.test(token.lemma) && [...NOUN_TAGS, 'ADJ'].includes(token.pos))
  );
}
