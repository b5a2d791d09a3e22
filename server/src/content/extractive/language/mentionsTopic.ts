import { stemmer } from 'stemmer';
import { removeParentheticals } from './words.ts';

const CONTENT_WORD = /\p{L}{4,}|\p{Lu}{2,}|\b[B-Z]\b|\d+/gu;
const IDENTIFIER = /^(?:\d+|\p{L})$/u;
const MIN_MENTIONED_SHARE = 0.6;

/** True when `text` has most of the words of `topic`, and all of its numbers and letters ("Class B"). */
export function mentionsTopic(text: string, topic: string): boolean {
  const textStems = new Set(listStems(text));
  const topicStems = listStems(removeParentheticals(topic));
  if (topicStems.some((stem) => IDENTIFIER.test(stem) && !textStems.has(stem))) return false;
  const mentionedCount = topicStems.filter((stem) => textStems.has(stem)).length;
  return mentionedCount > 0 && mentionedCount >= topicStems.length * MIN_MENTIONED_SHARE;
}

function listStems(text: string): string[] {
  return (text.match(CONTENT_WORD) ?? []).map((word) => stemmer(word));
}
