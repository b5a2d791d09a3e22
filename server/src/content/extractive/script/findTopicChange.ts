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

/** Returns undefined when the listener needs no announcement between `previous` and `fact`. */
export function findTopicChange(fact: Fact, previous: Fact | undefined): TopicChange | undefined {
  const topic = describeTopic(fact.headingPath);
  if (topic === undefined) return undefined;
  if (!previous) return { kind: 'first', topic };
  const heardHeadings = [...previous.headingPath, getFactName(previous)];
  const newHeadings = fact.headingPath.filter((heading) => !heardHeadings.includes(heading));
  if (newHeadings.length === 0) {
    const hasLeftSubsection = fact.headingPath.length < previous.headingPath.length;
    const isUnclear = getFactName(fact) === undefined && topic !== describeTopic(previous.headingPath);
    return hasLeftSubsection && isUnclear ? { kind: 'resumed', topic } : undefined;
  }
  const parent = describeTopic(newHeadings.filter((heading) => heading !== fact.headingPath.at(-1)));
  if (parent && !mentionsTopic(topic, parent)) return { kind: 'next', topic, parent };
  return topic === describeTopic(previous.headingPath) ? undefined : { kind: 'next', topic };
}
