import { isAspectTitle } from '../../partition/titleText.ts';
import { isSpeakable } from '../facts/findRejectionReason.ts';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { isNounPhrase } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { countWords, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import type { PhraseBook } from './PhraseBook.ts';

const MAX_TOPIC_WORD_COUNT = 12;
const MAX_PARENT_WORD_COUNT = 5;
const RESTRICTION =
  /\b(?:p(?:a?e)diatric|adult|geriatric|pregnan|child|infant|(?:category|class|type|stage|level) (?:\d|[a-z]|[ivx]+)\b)/i;
const TOPIC_SEPARATOR = /,? and |, | versus /i;

/** Names the innermost heading, with its parent when it is an aspect: "Side effects for digoxin". */
export function describeTopic(headingPath: string[]): string | undefined {
  const [heading, parent] = headingPath.map(removeParentheticals).filter(isSpeakableHeading).toReversed();
  if (heading === undefined || parent === undefined || !isAspectTitle(heading)) return heading;
  return isNounPhrase(parent) && countWords(parent) <= MAX_PARENT_WORD_COUNT
    ? `The ${heading.toLowerCase()} for ${parent}`
    : heading;
}

export function isSpeakableHeading(heading: string): boolean {
  return (
    heading !== '' && countWords(heading) <= MAX_TOPIC_WORD_COUNT && isSpeakable(heading.replace(/\?$/, ''))
  );
}

/** The term that a fact defines, its label, or the subject of its table row. */
export function getFactName(fact: Fact): string | undefined {
  if (fact.kind === 'definition') return fact.term;
  if (fact.kind === 'tableRow') return fact.cells[0]?.value;
  return 'label' in fact ? fact.label : undefined;
}

/** Names the heading of `fact` before `text`, so that a rule heard outside its section does not sound universal. */
export function addTopic(text: string, fact: Fact, phraseBook: PhraseBook): string {
  const restriction = fact.headingPath.findLast((heading) => omitsRestriction(text, heading));
  const topic = describeTopic(restriction ? [restriction] : fact.headingPath);
  if (topic === undefined || topic.endsWith('?') || isAspectTitle(topic) || isUnconditional(fact))
    return text;
  const isMentioned = [topic, ...topic.split(TOPIC_SEPARATOR)].some((subject) =>
    mentionsTopic(text, subject),
  );
  if (isMentioned && !restriction) return text;
  const scope = isNounPhrase(topic) ? `On ${phraseBook.matchCase(topic)}` : `Under "${topic}"`;
  return `${scope}: ${decapitalizeSentence(text)}`;
}

/** True when `fact` has a quantity that holds for one group only, and `heardText` does not name that group. */
export function lacksRestriction(fact: Fact, heardText: string): boolean {
  return (
    QUANTITY.test(fact.text) &&
    fact.headingPath.some((heading) => omitsRestriction(`${heardText} ${fact.text}`, heading))
  );
}

/** True when `heading` limits its section to one group, such as "Pediatric use", and `text` does not say so. */
function omitsRestriction(text: string, heading: string): boolean {
  const restriction = RESTRICTION.exec(heading)?.[0].toLowerCase();
  return restriction !== undefined && !text.toLowerCase().includes(restriction);
}

/** A definition holds under any heading, and an exam question is written to stand alone. */
function isUnconditional(fact: Fact): boolean {
  return (
    fact.kind === 'keyedQuestion' || askAboutFact(fact).some(({ technique }) => technique === 'definition')
  );
}
