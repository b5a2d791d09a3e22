import { tagTokens } from '../../language/tagTokens.ts';
import { countWords } from '../../language/words.ts';
import { cacheByText } from './cacheByText.ts';
import { findNounPhrases, type NounPhrase } from './nounPhrases.ts';
import { isIntroducedByName } from './positions.ts';
import { findNamedSubject } from './subjects.ts';

const NAME_UP_TO_PUNCTUATION = /^[\p{L} -]+(?=["”.,;])/u;
const COMPLEMENT = /^ (?:of|in|for) /;
const MAX_NAME_WORD_COUNT = 5;
const PASSIVE_BEFORE = /\b(?:\w+ed|made|done|set|out) by (?:an? |the )?$/;

/** Returns the noun phrases of `sentence`, keeping a name such as "statute of frauds" whole. */
export const findTermPhrases = cacheByText((sentence): NounPhrase[] =>
  findNounPhrases(sentence)
    .map((phrase) => includeComplement(sentence, phrase))
    .filter((phrase, index, phrases) => phrase.start >= (phrases[index - 1]?.end ?? 0)),
);

/** True for the subject of `sentence`, and for the phrase after "by" in a passive. */
export function isAgent(sentence: string, phrase: NounPhrase): boolean {
  return (
    findNamedSubject(sentence)?.name === phrase.text || PASSIVE_BEFORE.test(sentence.slice(0, phrase.start))
  );
}

/** True when `sentence` introduces `phrase` by name, or says what it is. */
export function isDefined(sentence: string, phrase: NounPhrase): boolean {
  const subject = findNamedSubject(sentence);
  return isIntroducedByName(sentence, phrase) || (subject?.name === phrase.text && subject.isCharacterized);
}

/** False when words that belong to `phrase` lie outside it, as in "a very ____" and "a pair of ____". */
export function isWholePhrase(sentence: string, { start, end }: NounPhrase): boolean {
  const previousToken = tagTokens(sentence).findLast((token) => token.end <= start);
  if (['ADJ', 'ADV'].includes(previousToken?.pos ?? '')) return false;
  return previousToken?.text !== 'of' && !sentence.startsWith(' of ', end);
}

function includeComplement(sentence: string, phrase: NounPhrase): NounPhrase {
  if (!COMPLEMENT.test(sentence.slice(phrase.end))) return phrase;
  const rest = sentence.slice(phrase.start);
  const name = isIntroducedByName(sentence, phrase)
    ? NAME_UP_TO_PUNCTUATION.exec(rest)?.[0]
    : findNamedSubject(sentence)?.name;
  if (!name || !rest.startsWith(name) || countWords(name) > MAX_NAME_WORD_COUNT) return phrase;
  return { ...phrase, text: name, end: phrase.start + name.length };
}
