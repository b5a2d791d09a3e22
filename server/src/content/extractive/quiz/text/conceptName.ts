import { capitalizeSentence, countWords } from '../../language/words.ts';
import { findNounPhrases, type Span } from './nounPhrases.ts';
import { isInParentheses } from './positions.ts';

const MAX_NAME_WORD_COUNT = 6;
const PREPOSITION_LINK = /^ (?:of|for|in|on|to) (?:an? |the )?$/;

/** Names what `sentence` is about by its first noun phrase outside `blank`: "Starting dose of heparin". */
export function nameSubject(sentence: string, blank?: Span): string {
  const phrases = findNounPhrases(sentence).filter(
    (phrase) => !isInParentheses(sentence, phrase) && !(blank && isAdjacent(phrase, blank)),
  );
  const [first, second] = phrases;
  if (!first) return sentence.split(' ').slice(0, MAX_NAME_WORD_COUNT).join(' ');
  if (!second) return capitalizeSentence(first.text);
  const link = sentence.slice(first.end, second.start);
  const isLinked = PREPOSITION_LINK.test(link);
  const name = `${first.text}${isLinked ? link : ' and '}${second.text}`;
  const needsSecond = (isLinked || countWords(first.text) === 1) && countWords(name) <= MAX_NAME_WORD_COUNT;
  return capitalizeSentence(needsSecond ? name : first.text);
}

function isAdjacent(phrase: Span, blank: Span): boolean {
  return phrase.start >= blank.start && phrase.start <= blank.end + 1;
}
