import { setTimeout } from 'node:timers/promises';
import type {
  Answer,
  ContentGenerator,
  CourseOutline,
  LessonContent,
  LessonRequest,
} from '../../src/content/types.ts';
import { createSampleLessonContent, SAMPLE_LESSON_OUTLINE, SAMPLE_TEXT } from './sampleLesson.ts';

export interface LessonBehavior {
  /** The duration of the audio. By default it equals the estimate. */
  durationSec?: number;
  /** The number of attempts that fail before one succeeds. */
  failureCount?: number;
  /** How long each attempt takes. */
  delayMs?: number;
}

/** Returns the sample lesson whatever the source is. */
export class StubContentGenerator implements ContentGenerator {
  private readonly behaviorsByLessonId = new Map<string, LessonBehavior>();
  private readonly delayController = new AbortController();

  setLessonBehavior(lessonId: string, behavior: LessonBehavior): void {
    this.behaviorsByLessonId.set(lessonId, { ...behavior });
  }

  findLessonBehavior({ lesson }: LessonRequest): LessonBehavior | undefined {
    // The server passes the stored lesson as its outline, so it has an id.
    return 'id' in lesson ? this.behaviorsByLessonId.get(String(lesson.id)) : undefined;
  }

  async generateOutline(): Promise<CourseOutline> {
    return { title: 'Cardiac Pharmacology', lessons: [SAMPLE_LESSON_OUTLINE], skippedPages: [] };
  }

  async generateLesson(request: LessonRequest): Promise<LessonContent> {
    const behavior = this.findLessonBehavior(request) ?? {};
    if (behavior.delayMs)
      await setTimeout(behavior.delayMs, undefined, { signal: this.delayController.signal });
    if (behavior.failureCount) {
      behavior.failureCount -= 1;
      throw new Error(`Scripted failure of lessonIndex ${request.lessonIndex}`);
    }
    return createSampleLessonContent(behavior.durationSec ?? request.lesson.estMinutes * 60);
  }

  async answerQuestion(): Promise<Answer> {
    return { text: SAMPLE_TEXT, citations: [{ blockIndex: 0, pageNumber: null, quote: SAMPLE_TEXT }] };
  }

  async close(): Promise<void> {
    this.delayController.abort();
  }
}
