import type { QuizQuestion } from '@/data/types';

import type { CourseLesson } from './courseLessons';

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2];

/** Identifies the audio of a lesson or, with questionId, the spoken clip of one of its questions. */
export interface AudioKey {
  lessonId: string;
  questionId?: string;
}

export type ClipKind = 'dueCard' | 'lessonQuestion' | 'olderConcept';

export interface QueueItem extends CourseLesson {
  /** The id of the question or, without one, of the lesson. It is unique within a queue. */
  id: string;
  kind: 'lesson' | 'replay' | ClipKind;
  durationSec: number;
  /** Set for a clip. */
  question?: QuizQuestion;
}

export interface QueueState {
  mode: 'lesson' | 'session';
  items: QueueItem[];
  currentIndex: number;
  /** The items that were played to their end. */
  finishedItemIds: string[];
  status: 'buffering' | 'playing' | 'paused' | 'ended';
  /** Why playback paused by itself. */
  failure: 'offline' | 'unplayable' | null;
}

export const EMPTY_QUEUE: QueueState = {
  mode: 'lesson',
  items: [],
  currentIndex: 0,
  finishedItemIds: [],
  status: 'paused',
  failure: null,
};

export function createLessonItem({ course, lesson }: CourseLesson): QueueItem {
  return { id: lesson.id, kind: 'lesson', course, lesson, durationSec: lesson.durationSec ?? 0 };
}

export function createClipItem(
  { course, lesson }: CourseLesson,
  question: QuizQuestion,
  kind: ClipKind,
): QueueItem {
  return { id: question.id, kind, course, lesson, question, durationSec: question.clipDurationSec ?? 0 };
}

export function getClipKey({ id, lessonId }: QuizQuestion): AudioKey {
  return { lessonId, questionId: id };
}

export function getAudioKey({ lesson, question }: QueueItem): AudioKey {
  return question ? getClipKey(question) : { lessonId: lesson.id };
}

/** A clip is not titled with its concept, whose name can give the answer away. */
export function getItemTitle({ lesson, question }: QueueItem): string {
  return question ? `Question: ${lesson.title}` : lesson.title;
}

export function getCurrentItem({ items, currentIndex }: QueueState): QueueItem | undefined {
  return items[currentIndex];
}

export function getUpcomingItems({ items, currentIndex }: QueueState): QueueItem[] {
  return items.slice(currentIndex + 1);
}

/** True while audio plays or is about to. */
export function isQueueActive({ status }: QueueState): boolean {
  return status === 'playing' || status === 'buffering';
}
