import type { Token } from '../../language/tagTokens.ts';
import { NOUN_TAGS } from '../../language/vocabulary.ts';
import { isDescriptiveWord } from '../../terms/genericWords.ts';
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
