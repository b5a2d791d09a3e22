import type { Piscina } from 'piscina';
import { MaterialError } from '../../extraction/MaterialError.ts';
import { createThreadPool, startThreads } from '../../threads/createThreadPool.ts';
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
// Terminates a thread that hangs, which would otherwise be lost to the pool.
const TASK_TIMEOUT_MS = 120_000;

/** Builds lessons from the source's own statements, without a language model. */
export class ExtractiveContentGenerator implements ContentGenerator {
  // Outlines and lessons share their threads, so a first lesson finds the tagger loaded and its text tagged.
  private readonly pool: Piscina = createThreadPool(new URL('./threadTasks', import.meta.url), {
    maxThreads: THREAD_COUNT,
  });
  private readonly answerer = new ExtractiveAnswerer();

  async generateOutline(request: OutlineRequest): Promise<CourseOutline> {
    const outline = await this.runTask<CourseOutline | null>('createOutline', request);
    if (outline) return outline;
    const blockCount = request.document.blocks.length;
    throw new MaterialError('nothingToTeach', `${blockCount} blocks hold too few facts for one quiz`);
  }

  generateLesson(request: LessonRequest): Promise<LessonContent> {
    return this.runTask('createLesson', request);
  }

  answerQuestion(request: AnswerRequest): Promise<Answer> {
    return this.answerer.answerQuestion(request);
  }

  async warmUp(): Promise<void> {
    await startThreads(this.pool, 1);
    await this.pool.run(null, { name: 'warmUpThread' });
  }

  close(): Promise<void> {
    return this.pool.close();
  }

  private runTask<Result>(name: 'createOutline' | 'createLesson', request: object): Promise<Result> {
    return this.pool.run(request, { name, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
  }
}
