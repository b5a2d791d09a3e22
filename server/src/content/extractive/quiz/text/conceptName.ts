import { maxBy } from 'es-toolkit';
import { tagTokens } from '../../language/tagTokens.ts';
import { capitalizeSentence, countWords, trimPunctuation } from '../../language/words.ts';
import { isEverydayWord, isPerson } from '../lexicon/nounKinds.ts';
import { findNounPhrases, isNoun, type Span } from './nounPhrases.ts';
import { isInParentheses } from './positions.ts';
import { calculateCoverage, listStems } from './stems.ts';
import { findNamedSubject } from './subjects.ts';

const MAX_NAME_WORD_COUNT = 7;
const UNIT_DIVISOR = /^(?:\/\p{L}+)+/u;
const FRACTION = /\b(?:one|two|three)-(?:third|quarter)s? /;
const PREPOSITION_LINK = /^ (?:of|for|in|on|to) (?:an? |the )?$/;
const SUBJECT_OR_COMPLEMENT_BEFORE = /(?:^|\b(?:of|for|after|in|on) )(?:an? |the )?$/i;
/** The words between a measure and its value: "pulse is below 60", "dose of 5". */
const MEASURE_LINK =
  /^(?! at | up )(?:[ :,<>≤≥~]|\([^)]*\)|\b(?:is|are|was|be|must|should|of|at|least|about|below|above|under|between|less|more|greater|than|falls|exceeds?|up|to|not|no)\b)*$/;

/** Names `text` by its longest noun phrase: "Starting dose of heparin". */
export function nameLongestPhrase(text: string): string {
  return formatName(maxBy(listPhraseNames(text), countWords) ?? text);
}

/** Names what `sentence` is about and the `aspect` of it that is asked: "Digoxin: apical pulse". */
export function nameAspect(sentence: string, aspect: string): string {
  const text = sentence.replace(FRACTION, '');
  const names = [findNamedSubject(text)?.name ?? [], ...listPhraseNames(text)].flat();
  const subject = formatName(names.find((name) => !isEverydayWord(name)) ?? names[0] ?? sentence);
  if (calculateCoverage(listStems(aspect), listStems(subject)) === 1) return subject;
  if (calculateCoverage(listStems(subject), listStems(aspect)) === 1) return capitalizeSentence(aspect);
  // Two aspects of one subject are two concepts, so a long name loses words of its subject.
  const subjects = [subject, ...findNounPhrases(subject).map((phrase) => formatName(phrase.text))];
  const name = subjects
    .map((shortSubject) => `${shortSubject}: ${aspect}`)
    .find((candidate) => countWords(candidate) <= MAX_NAME_WORD_COUNT);
  return name ?? capitalizeSentence(aspect);
}

/** Names the role at `span` and what it acts on: "Site foreman: work permit". */
export function nameDuty(sentence: string, { start, end }: Span): string {
  const role = capitalizeSentence(sentence.slice(start, end));
  const phrases = findNounPhrases(sentence).filter(({ text }) => !isEverydayWord(text) && !isPerson(text));
  const object = phrases.find((phrase) => phrase.start >= end) ?? phrases[0];
  return object ? `${role}: ${object.text}` : role;
}

/** Returns the noun phrase that the amount at `span` is the value of, or else the amount with its unit. */
export function findMeasure(sentence: string, span: Span): string {
  const phrase = findNounPhrases(sentence).findLast(
    (candidate) => candidate.end <= span.start && !isInParentheses(sentence, candidate),
  );
  const isLinked = phrase && MEASURE_LINK.test(sentence.slice(phrase.end, span.start));
  if (isLinked && !SUBJECT_OR_COMPLEMENT_BEFORE.test(sentence.slice(0, phrase.start))) return phrase.text;
  const unit = tagTokens(sentence).find(({ end }) => end > span.end);
  if (!unit || !isNoun(unit)) return sentence.slice(span.start, span.end);
  return sentence.slice(span.start, unit.end) + (UNIT_DIVISOR.exec(sentence.slice(unit.end))?.[0] ?? '');
}

/** Returns the noun phrase that `span` is part of, or else the text of `span`. */
export function findEnclosingPhrase(sentence: string, { start, end }: Span): string {
  const phrase = findNounPhrases(sentence).find(
    (candidate) => candidate.start <= start && end <= candidate.end,
  );
  return phrase?.text ?? sentence.slice(start, end);
}

/** Returns each noun phrase with its complement, where the two make a short name. */
function listPhraseNames(text: string): string[] {
  const phrases = findNounPhrases(text).filter((phrase) => !isInParentheses(text, phrase));
  return phrases.map((phrase, index) => {
    const next = phrases[index + 1];
    if (!next || !PREPOSITION_LINK.test(text.slice(phrase.end, next.start))) return phrase.text;
    const linkedName = text.slice(phrase.start, next.end);
    return countWords(linkedName) < MAX_NAME_WORD_COUNT ? linkedName : phrase.text;
  });
}

function formatName(text: string): string {
  return capitalizeSentence(trimPunctuation(text.split(' ').slice(0, MAX_NAME_WORD_COUNT).join(' ')));
}
