import { tagTokens } from '../../language/tagTokens.ts';
import { capitalizeSentence, countWords, trimPunctuation } from '../../language/words.ts';
import { findNounPhrases, isNoun, isVagueNoun, type NounPhrase, type Span } from './nounPhrases.ts';
import { isInParentheses } from './positions.ts';
import { calculateCoverage, listStems } from './stems.ts';
import { findNamedSubject } from './subjects.ts';

const MAX_NAME_WORD_COUNT = 7;
const PREPOSITION_LINK = /^ (?:of|for|in|on|to) (?:an? |the )?$/;
/** The words between a measure and its value: "pulse is below 60", "dose of 5". */
const MEASURE_LINK =
  /^(?:[ :,<>≤≥~]|\([^)]*\)|\b(?:is|are|was|be|must|should|of|at|least|about|below|above|under|over|between|less|more|greater|than|falls|exceeds?|up|to|not|no)\b)*$/;

/** Names `text` by its first noun phrase and that phrase's complement: "Starting dose of heparin". */
export function nameLeadingPhrase(text: string): string {
  const phrases = findNounPhrases(text).filter((phrase) => !isInParentheses(text, phrase));
  const [first, second] = phrases.slice(Math.max(0, phrases.findIndex(isSpecific)));
  if (!first)
    return capitalizeSentence(trimPunctuation(text.split(' ').slice(0, MAX_NAME_WORD_COUNT).join(' ')));
  const isLinked = second && PREPOSITION_LINK.test(text.slice(first.end, second.start));
  const linkedName = text.slice(first.start, isLinked ? second.end : first.end);
  return capitalizeSentence(countWords(linkedName) <= MAX_NAME_WORD_COUNT ? linkedName : first.text);
}

/** Names what `sentence` is about and the `aspect` of it that is asked: "Digoxin: apical pulse". */
export function nameAspect(sentence: string, aspect: string | undefined): string {
  const subject = capitalizeSentence(findNamedSubject(sentence)?.name ?? nameLeadingPhrase(sentence));
  if (!aspect || calculateCoverage(listStems(aspect), listStems(subject)) === 1) return subject;
  const name = `${subject}: ${aspect}`;
  return countWords(name) <= MAX_NAME_WORD_COUNT ? name : capitalizeSentence(aspect);
}

/** Returns the noun phrase that the amount at `span` is the value of, or else the amount with its unit. */
export function findMeasure(sentence: string, span: Span): string {
  const phrase = findNounPhrases(sentence).findLast(
    (candidate) => candidate.end <= span.start && !isInParentheses(sentence, candidate),
  );
  if (phrase && phrase.start > 0 && MEASURE_LINK.test(sentence.slice(phrase.end, span.start)))
    return phrase.text;
  const unit = tagTokens(sentence).find(({ end }) => end > span.end);
  return sentence.slice(span.start, unit && isNoun(unit) ? unit.end : span.end);
}

/** Returns the noun phrase that `span` is part of, or else the text of `span`. */
export function findEnclosingPhrase(sentence: string, { start, end }: Span): string {
  const phrase = findNounPhrases(sentence).find(
    (candidate) => candidate.start <= start && end <= candidate.end,
  );
  return phrase?.text ?? sentence.slice(start, end);
}

function isSpecific({ text, head }: NounPhrase): boolean {
  return text.includes(' ') || !isVagueNoun(head.lemma);
}
