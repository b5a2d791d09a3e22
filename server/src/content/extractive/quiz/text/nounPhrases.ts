import type { Token } from '../../language/tagTokens.ts';
import { createWordSet, NOUN_TAGS } from '../../language/vocabulary.ts';
import { cacheByText } from './cacheByText.ts';
import { tagCorrectedTokens } from './tagCorrectedTokens.ts';

export interface Span {
  start: number;
  end: number;
}

export interface NounPhrase extends Span {
  /** Without its article: "loop diuretics". */
  text: string;
  /** The last noun. */
  head: Token;
}

const PHRASE_WORD = /^\p{L}[\p{L}\d-]*$/u;
const WORD_CHARACTER = /[\p{L}\d]/u;
const PARTICIPLE = /(?:ing|ed)$/;
const ATTACHED_TEXT = /^(?:[\p{L}/'’+&-]|\.\w| \d)/u;
const ATTACHED_PREFIX = /(?:[\p{L}/&-]|\d ?|['’]s )$/u;
/** Modifiers that describe or count a thing without naming a kind of it. */
const DESCRIPTIVE_WORDS = createWordSet(`
  acceptable accurate actual additional adequate applicable appropriate associated available bad best better certain
  clear complete comprehensive considerable consistent corresponding current designated desired detailed different
  easy effective efficient enough entire essential excellent existing few fewer following further given good great
  greater important intended interesting key least less likely main many more most much multiple necessary new next numerous other
  overall own particular possible potential previous proper reasonable recent related relevant required respective
  resulting same selected several significant similar simple single specific such sufficient suitable timely typical
  useful usual various whole term one correct organizational primary proposed responsible safe
`);

/** Nouns so general that two phrases ending in one need not be the same kind of thing. */
const VAGUE_NOUNS = createWordSet(`
  ability activity amount approach area aspect basis case change concept condition consideration detail effect effort
  element example fact factor form idea information issue kind level lot manner matter need number one option part
  people period place point problem purpose range reason result role set situation term thing time type use value
  variety way work year facility individual organization person
`);

export const findNounPhrases = cacheByText((sentence): NounPhrase[] => {
  const tokens = tagCorrectedTokens(sentence);
  const runs: Token[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    const isInPhrase =
      isCompoundPart(token, sentence) || isNounOrModifier(token) || isAttributiveParticiple(tokens, index);
    if (isInPhrase) runs.at(-1)?.push(token);
    else runs.push([]);
  }
  return runs.flatMap((run) => createNounPhrase(run, sentence) ?? []);
});

export function isNoun({ pos }: Token): boolean {
  return NOUN_TAGS.has(pos);
}

export function isVagueNoun(lemma: string): boolean {
  return VAGUE_NOUNS.has(lemma);
}

export function isDescriptiveWord(word: string): boolean {
  return DESCRIPTIVE_WORDS.has(word.toLowerCase());
}

function createNounPhrase(run: Token[], sentence: string): NounPhrase | undefined {
  const [first, head] = [run.find(({ text }) => text !== 'term'), run.findLast(isNoun)];
  if (!first || !head || head.text.length === 1 || head.start < first.start) return undefined;
  const isPartOfLongerName =
    ATTACHED_TEXT.test(sentence.slice(head.end)) || ATTACHED_PREFIX.test(sentence.slice(0, first.start));
  if (isPartOfLongerName) return undefined;
  return { text: sentence.slice(first.start, head.end), start: first.start, end: head.end, head };
}

function isNounOrModifier(token: Token): boolean {
  if (!PHRASE_WORD.test(token.text)) return false;
  return isNoun(token) || (token.pos === 'ADJ' && !isDescriptiveWord(token.text));
}

/** True for each of the three tokens of "long-acting". */
export function isCompoundPart({ text, start, end }: Token, sentence: string): boolean {
  const neighbors = [sentence.charAt(start - 1), sentence.charAt(end)];
  if (text === '-') return neighbors.every((neighbor) => WORD_CHARACTER.test(neighbor));
  return PHRASE_WORD.test(text) && neighbors.includes('-');
}

/** True for "authorizing" in "the authorizing official". */
function isAttributiveParticiple(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || !next || previous?.pos !== 'DET' || isDescriptiveWord(token.text)) return false;
  return token.pos === 'VERB' && PARTICIPLE.test(token.text) && isNounOrModifier(next);
}
