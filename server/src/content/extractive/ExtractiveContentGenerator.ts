import { MaterialError } from '../../extraction/MaterialError.ts';
import { createThreadPool } from '../../threads/createThreadPool.ts';
import type {
  Answer,
  AnswerRequest,
  ContentGenerator,
  CourseOutline,
  LessonContent,
  LessonRequest,
  OutlineRequest,
} from '../types.ts';
import { ExtractiveAnswerer } from './answers/ExtractiveAnswerer.ts';

const THREAD_COUNT = 2;

/** Builds lessons from the source's own statements, without a language model. */
export class ExtractiveContentGenerator implements ContentGenerator {
  // Separate pools keep a learner's outline from waiting behind another learner's lessons.
  private readonly outlinePool = createThreadPool<OutlineRequest, CourseOutline | null>(
    new URL('./createOutline', import.meta.url),
    { name: 'createOutline', maxThreads: THREAD_COUNT },
  );
  private readonly lessonPool = createThreadPool<LessonRequest, LessonContent>(
    new URL('./createLesson', import.meta.url),
    { name: 'createLesson', maxThreads: THREAD_COUNT },
  );
  private readonly answerer = new ExtractiveAnswerer();

  async generateOutline(request: OutlineRequest): Promise<CourseOutline> {
    const outline = await this.outlinePool.run(request);
    if (outline) return outline;
    const blockCount = request.document.blocks.length;
    throw new MaterialError('nothingToTeach', `${blockCount} blocks hold too few facts for one quiz`);
  }

  generateLesson(request: LessonRequest): Promise<LessonContent> {
    return this.lessonPool.run(request);
  }

  answerQuestion(request: AnswerRequest): Promise<Answer> {
    return this.answerer.answerQuestion(request);
  }

  async close(): Promise<void> {
    await Promise.all([this.outlinePool.close(), this.lessonPool.close()]);
  }
}
