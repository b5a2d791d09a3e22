import type { SourceBlock } from '../../../../extraction/types.ts';
import { isAspectTitle, isGenericTitle } from '../../../partition/titleText.ts';
import type { Fact } from '../../facts/types.ts';
import { mentionsTopic } from '../../language/mentionsTopic.ts';
import { decapitalizeSentence } from '../../language/tagTokens.ts';
import { capitalizeSentence, countWords, removeParentheticals } from '../../language/words.ts';
import { hasSupportedQuantities } from '../guards/grounding.ts';
import { rankBy } from '../rankBy.ts';
import { findNamedSubject } from './subjects.ts';

const MAX_TOPIC_WORD_COUNT = 9;
const MAX_LIMITING_WORD_COUNT = 16;
/** A run of digits or symbols counts as one word, however long it is. */
const MAX_TOPIC_LENGTH = 150;
const NON_TOPIC_HEADING =
  /\b(?:glossary|terms|definitions|vocabulary|acronyms|fundamentals|information|notes)$|^(?:other|option) |[?=]/i;
/** Without such a heading, a dose for children would read as the dose for everyone. */
const LIMITING_HEADING =
  /\b(?:pa?ediatric|children|infants?|adults?|geriatric|elderly|pregnan\w+|(?:category|class|type) [\dA-GIV]+)\b/i;
/** "Giving Insulin" and "Signs and Treatment" describe a section, whereas "Insulin" names what it is about. */
const SECTION_TITLE =
  /^\w+ing |^(?:The|How|Why|When) |[:–] |(?: \S+){4}| (?:and|for|of|in|to|an?|the|with|before|after|-) /i;
const SHORT_LABEL = /^(\p{L}+(?: \p{L}+)?): /u;
const LEVEL_LABEL = /^(?:Normal|Low|High)$/;
const TOPIC_SEPARATOR = /,? and |, (?=\p{Lu})|(?<=^\w+ing) /u;

/** Returns the headings that could give `fact` its scope: one that limits it first, then from the innermost out. */
export function listTopics(fact: Fact, blocks: SourceBlock[]): string[] {
  if (fact.kind === 'keyedQuestion') return [];
  const headings = fact.headingPath
    .map(removeParentheticals)
    .filter(
      (heading) => isTopicHeading(heading) && hasSupportedQuantities(heading, fact.blockIndexes, blocks),
    );
  const topics = headings.flatMap((heading, index) => {
    const parent = headings[index - 1];
    if (!isAspectTitle(heading)) return heading;
    return parent ? `${parent}, ${heading.toLowerCase()}` : [];
  });
  return rankBy(topics.reverse(), (topic) => Number(LIMITING_HEADING.test(topic)));
}

export function isScopeHeading(heading: string): boolean {
  return LIMITING_HEADING.test(heading) || !SECTION_TITLE.test(heading);
}

/** Puts `topic` before `text`, unless `text` names it already. */
export function prependTopic(text: string, topic: string | undefined): string {
  if (!topic || [topic, ...topic.split(TOPIC_SEPARATOR)].some((part) => mentionsTopic(text, part)))
    return text;
  const label = SHORT_LABEL.exec(text)?.[1] ?? '';
  if (isScopeHeading(topic) && isAspectTitle(label))
    return text.replace(label, () => `${label} for ${decapitalizeSentence(topic)}`);
  if (LEVEL_LABEL.test(label)) return text.replace(label, () => `${label} ${decapitalizeSentence(topic)}`);
  const separator = `${topic} ${text}`.includes(': ') ? '.' : ':';
  return `${capitalizeSentence(topic)}${separator} ${text}`;
}

/** A statement that names its own subject stands alone, unless `topic` limits it. */
export function prependNeededTopic(statement: string, topic = ''): string {
  const standsAlone = findNamedSubject(statement) !== undefined && !LIMITING_HEADING.test(topic);
  return standsAlone ? statement : prependTopic(statement, topic);
}

function isTopicHeading(heading: string): boolean {
  const maxWordCount = LIMITING_HEADING.test(heading) ? MAX_LIMITING_WORD_COUNT : MAX_TOPIC_WORD_COUNT;
  return (
    heading.length <= MAX_TOPIC_LENGTH &&
    countWords(heading) <= maxWordCount &&
    !isGenericTitle(heading) &&
    !NON_TOPIC_HEADING.test(heading)
  );
}
