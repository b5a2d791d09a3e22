import { groupBy, orderBy, sumBy, uniq } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { isAttributeLabel } from '../extractive/facts/isAttributeLabel.ts';
import { parseClause } from '../extractive/language/parseClause.ts';
import { splitSentences } from '../extractive/language/splitSentences.ts';
import {
  decapitalizeSentence,
  isCommonWord,
  tagTokens,
  type Token,
} from '../extractive/language/tagTokens.ts';
import { isPluralNoun, NOUN_TAGS, VAGUE_WORDS } from '../extractive/language/vocabulary.ts';
import { countWords, removeParentheticals } from '../extractive/language/words.ts';

const MAX_PHRASE_COUNT = 12;
const GLOSSARY_LABEL_SHARE = 0.5;
const MAX_PHRASE_WORD_COUNT = 4;
const MIN_PHRASE_LENGTH = 3;
const MAX_SENTENCE_LENGTH = 900;
const COMMON_WORD_SCORE = 0.25;
const RARE_WORD_SCORE = 0.7;
const SUBJECT_SCORE = 0.8;
const RELATIVE_PRONOUN = /^(?:that|which|who)$/;
const PHRASE_WORD = /^\p{L}[\p{L}\d]*$/u;
// The tokenizer splits a word at some accented letters, and "mEq/L" at its slash.
const ATTACHED_CHARACTER = /[\p{L}\d/]/u;

interface NounPhrase {
  text: string;
  lemmas: string[];
  isSentenceStart: boolean;
  isSubject: boolean;
}

/** Returns the first terms of a glossary, or else the most repeated noun phrases, no two with a word in common. */
export function findKeyPhrases(blocks: SourceBlock[]): string[] {
  const labels = uniq(
    blocks.flatMap((block) =>
      'label' in block && block.label && !isAttributeLabel(block.label) ? [block.label] : [],
    ),
  );
  if (labels.length > blocks.length * GLOSSARY_LABEL_SHARE)
    return labels.slice(0, MAX_PHRASE_COUNT).map(removeParentheticals);
  const occurrences = blocks
    .filter((block) => block.kind !== 'heading')
    .flatMap((block) => splitSentences(block.text))
    .filter((sentence) => sentence.length <= MAX_SENTENCE_LENGTH)
    .flatMap(findNounPhrases);
  const groups = Object.values(groupBy(occurrences, ({ lemmas }) => JSON.stringify(lemmas)));
  const selected: NounPhrase[] = [];
  for (const group of orderBy(groups, [scorePhrase], ['desc'])) {
    if (selected.length === MAX_PHRASE_COUNT) break;
    const phrase = group.find(({ isSentenceStart }) => !isSentenceStart) ?? group[0];
    const usedLemmas = selected.flatMap(({ lemmas }) => lemmas);
    if (phrase?.lemmas.every((lemma) => !usedLemmas.includes(lemma))) selected.push(phrase);
  }
  return selected.map(({ text, isSentenceStart }) => (isSentenceStart ? decapitalizeSentence(text) : text));
}

/** In a short text, where nothing is repeated, the subjects of the sentences come first. */
function scorePhrase(occurrences: NounPhrase[]): number {
  const isSubject = occurrences.some((occurrence) => occurrence.isSubject);
  return sumBy(occurrences, scoreOccurrence) + (isSubject ? SUBJECT_SCORE : 0);
}

function scoreOccurrence({ text }: NounPhrase): number {
  if (text.includes(' ')) return 1;
  return isCommonWord(text.toLowerCase()) ? COMMON_WORD_SCORE : RARE_WORD_SCORE;
}

function findNounPhrases(sentence: string): NounPhrase[] {
  const runs: Token[][] = [[]];
  const tokens = tagTokens(sentence);
  const verbStart = parseClause(sentence)?.verb.start ?? -1;
  for (const [index, token] of tokens.entries()) {
    // The tagger reads the verbs of "the liver stores iron" and "cells that digest waste" as nouns.
    const isVerb = token.start === verbStart || RELATIVE_PRONOUN.test(tokens[index - 1]?.text ?? '');
    const isInPhrase = !isVerb && isPhraseToken(token, sentence);
    if (isInPhrase) runs.at(-1)?.push(token);
    // Only the last word of a noun phrase is plural. What follows one is often a mistagged verb.
    if (!isInPhrase || isPluralNoun(token.text)) runs.push([]);
  }
  return runs.flatMap((run) => {
    const [first, last] = [run[0], run.at(-1)];
    if (!first || !last || first.text === '-' || !NOUN_TAGS.has(last.pos)) return [];
    const text = sentence.slice(first.start, last.end);
    const followsNumber = /\d[ -]$/.test(sentence.slice(0, first.start));
    if (followsNumber || countWords(text) > MAX_PHRASE_WORD_COUNT || text.length < MIN_PHRASE_LENGTH)
      return [];
    const lemmas = run.map(({ lemma }) => lemma).filter((lemma) => lemma !== '-');
    return [{ text, lemmas, isSentenceStart: first.start === 0, isSubject: last.end + 1 === verbStart }];
  });
}

function isPhraseToken({ text, pos, lemma, start, end }: Token, sentence: string): boolean {
  const neighbors = sentence.charAt(start - 1) + sentence.charAt(end);
  if (text === '-') return PHRASE_WORD.test(neighbors);
  if (!PHRASE_WORD.test(text) || ATTACHED_CHARACTER.test(neighbors)) return false;
  return neighbors.includes('-') || (!VAGUE_WORDS.has(lemma) && (NOUN_TAGS.has(pos) || pos === 'ADJ'));
}
