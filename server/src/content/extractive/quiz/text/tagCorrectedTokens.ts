import { parseClause } from '../../language/parseClause.ts';
import { tagTokens, type Token } from '../../language/tagTokens.ts';
import { isPluralNoun, NOUN_TAGS } from '../../language/vocabulary.ts';
import { listSenses } from '../lexicon/wordNet.ts';

/** Matches three words whose middle one is a verb. */
const VERB_CONTEXT = /^(?:may|can|must|should|will) |^(?:that|which|who) \w+s | (?:an?|the|its|their|how)$/;

/** The tagger reads many verbs as nouns or adjectives, such as "signs" in "the sponsor signs the charter". */
export function tagCorrectedTokens(sentence: string): Token[] {
  const tokens = tagTokens(sentence);
  const mainVerb =
    parseClause(sentence)?.verb ?? (sentence.endsWith('.') ? tokens.find(isVerbBetweenNouns) : undefined);
  return tokens.map((token, index) => {
    const context = [tokens[index - 1]?.text, token.text, tokens[index + 1]?.text].join(' ');
    const isVerb = token.start === mainVerb?.start || VERB_CONTEXT.test(context);
    return isVerb && (NOUN_TAGS.has(token.pos) || token.pos === 'ADJ') ? { ...token, pos: 'VERB' } : token;
  });
}

/** True for "forms" in "condensation forms clouds": it can be a verb, and it agrees with the noun before it. */
function isVerbBetweenNouns(token: Token, index: number, tokens: readonly Token[]): boolean {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (!previous || !next || !NOUN_TAGS.has(previous.pos) || !NOUN_TAGS.has(next.pos)) return false;
  return (
    isPluralNoun(previous.text) !== token.text.endsWith('s') &&
    listSenses(token.lemma).some(({ isVerb }) => isVerb)
  );
}
