import { parseClause } from '../extractive/language/parseClause.ts';
import { tagTokens, type Token } from '../extractive/language/tagTokens.ts';
import { createWordSet, isPluralNoun, NOUN_TAGS, VAGUE_WORDS } from '../extractive/language/vocabulary.ts';
import { countWords } from '../extractive/language/words.ts';

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_PHRASE_LENGTH = 3;
const RELATIVE_PRONOUN = /^(?:that|which|who)$/;
/** A unit follows a number or "per", and a numeral follows a word such as "type". */
const PARTIAL_PHRASE_CONTEXT = /(?:\d[ -]|\bper )$/;
const NUMERAL = /^[IV]+$/;
const GERUND_FOLLOWER_TAGS = new Set(['AUX', 'PUNCT', 'CCONJ']);
const PHRASE_WORD = /^\p{L}[\p{L}\d]*$/u;
// The tokenizer splits a word at some accented letters, and "mEq/L" at its slash.
const ATTACHED_CHARACTER = /[\p{L}\d/]/u;
/** A phrase that ends in one of these needs an "of" to name anything. */
const RELATIONAL_NOUNS = createWordSet('amount unit form factor advantage effect info level period role');
const VAGUE_MODIFIERS = createWordSet('approximate common first given main new second third typical');

export interface NounPhrase {
  text: string;
  lemmas: string[];
  isSentenceStart: boolean;
  isSubject: boolean;
}

export function findNounPhrases(sentence: string): NounPhrase[] {
  const runs: Token[][] = [[]];
  const tokens = tagTokens(sentence);
  const verbStart = parseClause(sentence)?.verb.start ?? -1;
  for (const [index, token] of tokens.entries()) {
    // The tagger reads the verbs of "the liver stores iron" and "cells that digest waste" as nouns.
    const isVerb = token.start === verbStart || RELATIVE_PRONOUN.test(tokens[index - 1]?.text ?? '');
    const isInPhrase = !isVerb && (isPhraseToken(token, sentence) || isGerundHead(tokens, index));
    if (isInPhrase) runs.at(-1)?.push(token);
    // Only the last word of a noun phrase is plural. What follows one is often a mistagged verb.
    if (!isInPhrase || isPluralNoun(token.text)) runs.push([]);
  }
  return runs.flatMap((run) => {
    const [first, last] = [run[0], run.at(-1)];
    if (!first || !last || first.text === '-' || !(NOUN_TAGS.has(last.pos) || last.text.endsWith('ing')))
      return [];
    if (RELATIONAL_NOUNS.has(last.lemma) && sentence.startsWith(' of ', last.end)) return [];
    const text = sentence.slice(first.start, last.end);
    const isPartial = PARTIAL_PHRASE_CONTEXT.test(sentence.slice(0, first.start)) || NUMERAL.test(first.text);
    if (isPartial || countWords(text) > MAX_PHRASE_WORD_COUNT || text.length < MIN_PHRASE_LENGTH) return [];
    const lemmas = run.map(({ lemma }) => lemma).filter((lemma) => lemma !== '-');
    return [{ text, lemmas, isSentenceStart: first.start === 0, isSubject: last.end + 1 === verbStart }];
  });
}

function isPhraseToken({ text, pos, lemma, start, end }: Token, sentence: string): boolean {
  const neighbors = sentence.charAt(start - 1) + sentence.charAt(end);
  if (text === '-') return PHRASE_WORD.test(neighbors);
  if (!PHRASE_WORD.test(text) || ATTACHED_CHARACTER.test(neighbors)) return false;
  if (VAGUE_MODIFIERS.has(text)) return false;
  return neighbors.includes('-') || (!VAGUE_WORDS.has(lemma) && (NOUN_TAGS.has(pos) || pos === 'ADJ'));
}

/** The tagger reads the last word of "load balancing" as a verb. */
function isGerundHead(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const endsPhrase = !next || GERUND_FOLLOWER_TAGS.has(next.pos);
  return (
    previous?.pos === 'NOUN' &&
    !isPluralNoun(previous.text) &&
    endsPhrase &&
    /^\p{L}{3,}ing$/u.test(token?.text ?? '')
  );
}
