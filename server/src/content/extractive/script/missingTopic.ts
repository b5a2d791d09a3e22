import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { QUANTITY } from '../language/vocabulary.ts';
import { countWords, removeParentheticals } from '../language/words.ts';
import { askAboutFact } from '../questions/askAboutFact.ts';
import { changesQuantity } from './changesQuantity.ts';
import { describeTopic, isShortPhrase, formatTopic } from './describeTopic.ts';
import { calculateOverlap, getFactKeywords, listKeywords } from './keywords.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { readHeading, type Topic } from './readHeading.ts';

const MAX_RESTRICTION_WORD_COUNT = 16;
/** A statement with this share of its heading's words says what it is about. */
const MIN_TOPIC_OVERLAP = 0.5;
/** Outside its section it needs more: "the cloud" does not say "hybrid cloud". */
const MIN_STANDALONE_OVERLAP = 0.6;
const DETAILED_KEYWORD_COUNT = 11;
const RESTRICTION =
  /\b(?:pa?ediatric|adult|geriatric|pregnan(?=t|cy)|child(?!birth)|infant|(?:category|class|type|stage|level) (?:\d|[a-z]|[ivx]+)\b)/i;
const TOPIC_SEPARATOR = /,? and |, | versus | vs\.? /i;

/** Names the heading of `fact` before `text`, so that a rule heard outside its section does not sound universal. */
export function addTopic(text: string, fact: Fact, phraseBook: PhraseBook): string {
  const topic = findMissingTopic(text, fact);
  if (!topic) return text;
  const phrase = formatTopic(topic, phraseBook);
  if (changesQuantity(phrase, fact.headingPath.join('; '))) return text;
  const statement = phraseBook.usage.matchFirstWord(decapitalizeSentence(text), fact);
  return text.includes(': ') ? `Under ${phrase}, ${statement}` : `On ${phrase}: ${statement}`;
}

/** Returns the topic that a listener needs in order to understand `text` outside the section of `fact`. */
export function findMissingTopic(text: string, fact: Fact): Topic | undefined {
  const restriction = findOmittedRestriction(text, fact);
  if (restriction)
    return readHeading(restriction) ?? { name: removeParentheticals(restriction), form: 'title' };
  const topic = describeTopic(fact.headingPath);
  if (!topic || standsAlone(fact) || namesTopic(text, topic, MIN_STANDALONE_OVERLAP)) return undefined;
  return topic.owner !== undefined || isShortPhrase(topic) ? topic : undefined;
}

export function namesTopic(text: string, { name, owner }: Topic, minOverlap = MIN_TOPIC_OVERLAP): boolean {
  const subject = owner ?? name;
  // "Class B" is not named by a text about class C.
  if (RESTRICTION.test(subject)) return mentionsTopic(text, subject);
  const keywords = listKeywords(text);
  return [subject, ...subject.split(TOPIC_SEPARATOR)].some(
    (part) => calculateOverlap(listKeywords(part), keywords) >= minOverlap,
  );
}

/** True when `fact` has a quantity that holds for one group only, and `heardText` does not name that group. */
export function lacksRestriction(fact: Fact, heardText: string): boolean {
  return QUANTITY.test(fact.text) && findOmittedRestriction(`${heardText} ${fact.text}`, fact) !== undefined;
}

/** Returns a heading that limits its section to one group, such as "Pediatric use", when `text` does not say so. */
export function findOmittedRestriction(text: string, { headingPath }: Fact): string | undefined {
  return headingPath.findLast((heading) => {
    const restriction = RESTRICTION.exec(heading)?.[0].toLowerCase();
    const isShort = countWords(removeParentheticals(heading)) <= MAX_RESTRICTION_WORD_COUNT;
    return restriction !== undefined && isShort && !text.toLowerCase().includes(restriction);
  });
}

/** A definition holds under any heading, and an exam question or a detailed statement says what it is about. */
function standsAlone(fact: Fact): boolean {
  if (fact.kind === 'keyedQuestion' || askAboutFact(fact)[0]?.technique === 'definition') return true;
  const isStatement = ['statement', 'cause', 'contrast', 'example'].includes(fact.kind);
  return isStatement && getFactKeywords(fact).size >= DETAILED_KEYWORD_COUNT;
}
