import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { describeTopic, getFactName } from './describeTopic.ts';

export interface TopicChange {
  /** 'resumed' is a return from a subsection to the section around it. */
  kind: 'first' | 'next' | 'resumed';
  topic: string;
  /** The enclosing heading, when the listener has not heard it yet. */
  parent?: string;
}

export function findFirstTopic({ kind, headingPath }: Fact, lessonTitle: string): TopicChange | undefined {
  const topic = describeTopic(headingPath);
  // The outermost heading is the document's title or the chapter that names the lesson.
  const parent = describeTopic(headingPath.slice(1, -1));
  if (topic === undefined || (kind === 'keyedQuestion' && topic.endsWith('?'))) return undefined;
  const isParentNew = parent !== undefined && !mentionsTopic(`${lessonTitle} ${topic}`, parent);
  return isParentNew ? { kind: 'first', topic, parent } : { kind: 'first', topic };
}

/** Returns undefined when the listener needs no announcement between `previous` and `fact`. */
export function findTopicChange(fact: Fact, previous: Fact): TopicChange | undefined {
  const topic = describeTopic(fact.headingPath);
  if (topic === undefined) return undefined;
  const heardHeadings = [...previous.headingPath, getFactName(previous)];
  const isNew = (heading: string): boolean => !heardHeadings.includes(heading);
  const parent = describeTopic(fact.headingPath.slice(0, -1).filter(isNew));
  if (parent && !mentionsTopic(topic, parent)) return { kind: 'next', topic, parent };
  if (topic === describeTopic(previous.headingPath)) return undefined;
  if (fact.headingPath.some(isNew)) return { kind: 'next', topic };
  const hasLeftSubsection = fact.headingPath.length < previous.headingPath.length;
  return hasLeftSubsection && getFactName(fact) === undefined ? { kind: 'resumed', topic } : undefined;
}
