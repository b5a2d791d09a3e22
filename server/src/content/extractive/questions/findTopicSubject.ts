import { takeWhile } from 'es-toolkit';
import { decapitalizeSentence, isCommonWord, type Token } from '../language/tagTokens.ts';
import { createWordSet, isPluralNoun, NOUN_TAGS, VAGUE_WORDS } from '../language/vocabulary.ts';
import { removeParentheticals } from '../language/words.ts';
import { isAcronym } from '../terms/abbreviations.ts';
import { hasAgentSubject } from './clauseText.ts';
import { parseReliableClause } from './parseReliableClause.ts';

const MAX_NAME_TOKEN_COUNT = 9;
const SERIES_COMMA = /^[^,]*, (?!such as|including|which|also)/;
const JOINING_WORDS = createWordSet("- and or of for in on with to between during 's ’s");
const ARTICLES = createWordSet('a an the');
const RELATIVE_WORDS = createWordSet('due majority much few next previous last larger smaller above');
const GERUND = /^(?!according|depending|including|regarding)\w{3,}ing$/;
const POSSESSIVE_NAME = /^\p{L}+['’]s /u;
const PREPOSITIONS = createWordSet('of for in on with to between during');

/** Returns the subject of `sentence` when it names a topic of its own, as "hand hygiene" does and "the nurse" does not. */
export function findTopicSubject(sentence: string): string | undefined {
  const clause = parseReliableClause(sentence);
  if (!clause || SERIES_COMMA.test(clause.subject) || hasAgentSubject(clause)) return undefined;
  const tokens = takeWhile(clause.subjectTokens, (token) => token.text !== ',');
  return isTopicName(tokens) ? readPhrase(sentence, tokens) : undefined;
}

/** Returns "regular audits" for "Perform regular audits in each ward": what an instruction is about. */
export function findInstructionObject(sentence: string): string | undefined {
  const clause = parseReliableClause(sentence);
  if (clause?.subject !== '' || clause.opener !== '') return undefined;
  const { predicateTokens } = clause;
  const tokens = takeWhile(
    predicateTokens,
    (token, index) => !PREPOSITIONS.has(token.text) && isNameToken(token, index, predicateTokens),
  );
  const next = predicateTokens[tokens.length];
  // Without a phrase after the object, the reply would add only its verb to the question.
  const isQualified = PREPOSITIONS.has(next?.text ?? '') && next?.text !== 'of';
  const hasSecondVerb = tokens.some(({ pos }) => pos === 'CCONJ');
  return isQualified && !hasSecondVerb && isTopicName(tokens) ? readPhrase(sentence, tokens) : undefined;
}

function readPhrase(sentence: string, tokens: Token[]): string {
  const phrase = removeParentheticals(sentence.slice(tokens[0]?.start, tokens.at(-1)?.end));
  return POSSESSIVE_NAME.test(phrase) ? phrase : decapitalizeSentence(phrase);
}

function isTopicName(tokens: Token[]): boolean {
  const words = tokens.filter(({ text }) => !ARTICLES.has(text.toLowerCase()));
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last || tokens.length > MAX_NAME_TOKEN_COUNT || !NOUN_TAGS.has(last.pos)) return false;
  const isGenericWord =
    first === last && (isCommonWord(first.lemma) || isPluralNoun(first.text) || isAcronym(first.text));
  return !isGenericWord && !JOINING_WORDS.has(first.text) && tokens.every(isNameToken);
}

function isNameToken({ pos, lemma, text }: Token, index: number, tokens: readonly Token[]): boolean {
  const word = text.toLowerCase();
  if (VAGUE_WORDS.has(lemma) || VAGUE_WORDS.has(word) || RELATIVE_WORDS.has(word)) return false;
  const isLeadingGerund = index === 0 && GERUND.test(word);
  const isFunctionWord = JOINING_WORDS.has(word) || ARTICLES.has(word);
  return (
    NOUN_TAGS.has(pos) ||
    pos === 'ADJ' ||
    isFunctionWord ||
    isLeadingGerund ||
    tokens[index - 1]?.text === '-'
  );
}
