import { isAspectTitle } from '../../partition/titleText.ts';
import { countWords } from '../language/words.ts';
import type { PhraseBook } from './PhraseBook.ts';
import { readHeading, type Topic } from './readHeading.ts';

const MAX_SCOPE_WORD_COUNT = 6;
const ASPECT_WITH_FOR =
  /(?:antidote|cautions?|considerations|definitions?|exceptions?|indications|interventions?|monitoring|recommendations|requirements|risk factors|steps|teaching|treatment|warnings?)$/i;
const TASK = /^How to /;

/** Reads the innermost heading that names a subject, with its parent when it is an aspect such as "Side effects". */
export function describeTopic(headingPath: string[]): Topic | undefined {
  const [topic, parent] = headingPath.flatMap((heading) => readHeading(heading) ?? []).toReversed();
  if (!topic || !parent || !isAspectTitle(topic.name) || !isShortPhrase(parent)) return topic;
  return { ...topic, owner: parent.name };
}

/** Formats a topic for the middle of a sentence: "the side effects of digoxin". */
export function formatTopic({ name, owner }: Topic, { usage }: PhraseBook): string {
  if (owner === undefined) return usage.formatPhrase(name);
  return `the ${name.toLowerCase()} ${ASPECT_WITH_FOR.test(name) ? 'for' : 'of'} ${usage.formatPhrase(owner)}`;
}

export function isShortPhrase({ name, form }: Topic): boolean {
  return (
    form === 'phrase' && countWords(name) <= MAX_SCOPE_WORD_COUNT && !isAspectTitle(name) && !TASK.test(name)
  );
}
