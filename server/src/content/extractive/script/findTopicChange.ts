import { isEqual } from 'es-toolkit';
import type { Fact } from '../facts/types.ts';
import { mentionsTopic } from '../language/mentionsTopic.ts';
import { describeTopic } from './describeTopic.ts';
import type { Topic } from './readHeading.ts';
import { getFactName, splitOffLabel } from './splitOffLabel.ts';

export interface TopicChange {
  /** 'resumed' is a return from a subsection to the section around it. */
  kind: 'first' | 'next' | 'resumed';
  topic: Topic;
  /** The enclosing heading, when the listener has not heard it yet. */
  parent?: Topic;
}

const DIRECTED_PHRASE = /^((?:\S+ ){1,3})(in|out|on|off|up|down|inbound|outbound)\b/i;

export function findFirstTopic({ kind, headingPath }: Fact, lessonTitle: string): TopicChange | undefined {
  const topic = describeTopic(headingPath);
  if (!topic || (kind === 'keyedQuestion' && topic.form === 'question')) return undefined;
  if (topic.form === 'title' && mentionsTopic(lessonTitle, topic.name)) return undefined;
  // The outermost heading is the document's title or the chapter that names the lesson.
  const parent = describeTopic(headingPath.slice(1, -1));
  return isNewParent(parent, topic) && !mentionsTopic(lessonTitle, parent.name)
    ? { kind: 'first', topic, parent }
    : { kind: 'first', topic };
}

/** Returns undefined when the listener needs no announcement between `previous` and `fact`. */
export function findTopicChange(fact: Fact, previous: Fact): TopicChange | undefined {
  if (isEqual(fact.headingPath, previous.headingPath)) return undefined;
  const topic = describeTopic(fact.headingPath);
  if (!topic || isAboutOpposite(fact, topic)) return undefined;
  const heardHeadings = [...previous.headingPath, getFactName(previous)];
  const isNew = (heading: string): boolean => !heardHeadings.includes(heading);
  const parent = describeTopic(fact.headingPath.slice(0, -1).filter(isNew));
  if (isNewParent(parent, topic)) return { kind: 'next', topic, parent };
  if (isEqual(topic, describeTopic(previous.headingPath))) return undefined;
  if (describeTopic(fact.headingPath.filter(isNew))) return { kind: 'next', topic };
  const namesSubject = getFactName(fact) !== undefined || splitOffLabel(fact) !== undefined;
  const hasLeftSubsection = !isEqual(fact.headingPath.slice(0, -1), previous.headingPath);
  return hasLeftSubsection && !namesSubject ? { kind: 'resumed', topic } : undefined;
}

function isNewParent(parent: Topic | undefined, { name, owner = '' }: Topic): parent is Topic {
  return parent !== undefined && !mentionsTopic(`${name} ${owner}`, parent.name);
}

/** Under "Calls out", the remark "Calls in are free" would sound like a claim about the heading. */
function isAboutOpposite({ text }: Fact, { name }: Topic): boolean {
  const [, subject, direction] = DIRECTED_PHRASE.exec(text.toLowerCase()) ?? [];
  const [, topicSubject, topicDirection] = DIRECTED_PHRASE.exec(name.toLowerCase()) ?? [];
  return subject !== undefined && subject === topicSubject && direction !== topicDirection;
}
