import { takeWhile } from 'es-toolkit';
import { parseClause } from '../language/parseClause.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { isCommonWord, type Token } from '../language/tagTokens.ts';
import { createWordSet, isPluralNoun, NOUN_TAGS, VAGUE_WORDS } from '../language/vocabulary.ts';
import { removeParentheticals } from '../language/words.ts';

const MAX_NAME_TOKEN_COUNT = 6;
const SERIES_COMMA = /^[^,]*, (?!such as|including|which|also)/;
const JOINING_WORDS = createWordSet('- and');

/** Returns the subject of `text` when it names a topic of its own, as "hand hygiene" does and "the nurse" does not. */
export function findNamedSubject(text: string): string | undefined {
  const [sentence = text] = splitSentences(text);
  const clause = parseClause(sentence);
  if (!clause || SERIES_COMMA.test(clause.subject)) return undefined;
  const tokens = takeWhile(clause.subjectTokens, (token) => token.text !== ',');
  const [first, last] = [tokens[0], tokens.at(-1)];
  if (!first || !last || tokens.length > MAX_NAME_TOKEN_COUNT || !NOUN_TAGS.has(last.pos)) return undefined;
  const isEverydayWord = first === last && (isCommonWord(first.lemma) || isPluralNoun(first.text));
  if (isEverydayWord || !tokens.every((token, index) => isNameToken(token, tokens[index - 1])))
    return undefined;
  return removeParentheticals(sentence.slice(first.start, last.end));
}

function isNameToken({ pos, lemma, text }: Token, previous: Token | undefined): boolean {
  if (VAGUE_WORDS.has(lemma) || VAGUE_WORDS.has(text.toLowerCase())) return false;
  return NOUN_TAGS.has(pos) || pos === 'ADJ' || JOINING_WORDS.has(lemma) || previous?.text === '-';
}
