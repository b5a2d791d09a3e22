import { stemmer } from 'stemmer';
import { isAspectTitle } from '../../partition/titleText.ts';
import { isSpeakable } from '../facts/findRejectionReason.ts';
import type { Fact } from '../facts/types.ts';
import { parseClause } from '../language/parseClause.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { capitalizeSentence, countWords } from '../language/words.ts';

const MAX_TOPIC_WORD_COUNT = 14;
const CONTENT_WORD = /\p{L}{4,}|\p{Lu}{2,}|\b\p{Lu}\b|\d+/gu;
const IDENTIFIER = /^(?:\d+|\p{L})$/u;
const MIN_MENTIONED_SHARE = 0.5;
const QUESTION_OPENING = /^(?:what|why|how|when|where|who|which)\b|\?$/i;

/** Names the innermost heading, with its parent when it is an aspect: "Digoxin, side effects". */
export function describeTopic(headingPath: string[]): string | undefined {
  const [heading, parent] = headingPath.filter(isSpeakableHeading).toReversed();
  if (heading === undefined || parent === undefined || !isAspectTitle(heading)) return heading;
  return isNounPhrase(parent) ? `${heading} for ${decapitalizeSentence(parent)}` : heading;
}

export function isSpeakableHeading(heading: string): boolean {
  return countWords(heading) <= MAX_TOPIC_WORD_COUNT && isSpeakable(heading.replace(/\?$/, ''));
}

export function isNounPhrase(heading: string): boolean {
  return !QUESTION_OPENING.test(heading) && !parseClause(heading)?.predicate;
}

/** Prefixes `text` with the heading of `fact`, so that a rule for one case does not sound universal. */
export function addTopic(text: string, fact: Fact): string {
  const topic = describeTopic(fact.headingPath);
  if (topic === undefined || !isNounPhrase(topic) || mentionsTopic(text, topic)) return text;
  return capitalizeSentence(`On ${decapitalizeSentence(topic)}: ${decapitalizeSentence(text)}`);
}

export function mentionsTopic(text: string, topic: string): boolean {
  const textStems = new Set(listStems(text));
  const topicStems = listStems(topic);
  const missingStems = topicStems.filter((stem) => !textStems.has(stem));
  if (missingStems.some((stem) => IDENTIFIER.test(stem))) return false;
  return missingStems.length < topicStems.length * MIN_MENTIONED_SHARE;
}

function listStems(text: string): string[] {
  return (text.match(CONTENT_WORD) ?? []).map((word) => stemmer(word));
}
