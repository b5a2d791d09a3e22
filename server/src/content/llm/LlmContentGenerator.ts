import { createThreadPool } from '../../threads/createThreadPool.ts';
import { PassageIndexCache } from '../retrieval/PassageIndexCache.ts';
import type {
  Answer,
  AnswerRequest,
  ContentGenerator,
  CourseOutline,
  LessonContent,
  LessonRequest,
  OutlineRequest,
} from '../types.ts';
import { ChatClient, type ChatOptions } from './ChatClient.ts';
import type { CourseDraft } from './draftCourse.ts';
import { writeAnswer } from './writeAnswer.ts';
import { writeLesson } from './writeLesson.ts';
import { writeOutline } from './writeOutline.ts';

const COURSE_TIMEOUT_MS = 180_000;
const ANSWER_TIMEOUT_MS = 30_000;

/** Generates content with a language model behind an OpenAI-compatible chat endpoint. */
export class LlmContentGenerator implements ContentGenerator {
  private readonly courseClient: ChatClient;
  // Answers have their own client, so that a question never queues behind minutes of lesson writing.
  private readonly answerClient: ChatClient;
  private readonly indexCache = new PassageIndexCache();
  private readonly draftPool = createThreadPool<OutlineRequest, CourseDraft>(
    new URL('./draftCourse', import.meta.url),
    { name: 'draftCourse', maxThreads: 1 },
  );

  constructor(options: ChatOptions) {
    this.courseClient = new ChatClient({ timeoutMs: COURSE_TIMEOUT_MS, ...options });
    this.answerClient = new ChatClient({ timeoutMs: ANSWER_TIMEOUT_MS, ...options });
  }

  async generateOutline(request: OutlineRequest): Promise<CourseOutline> {
    return writeOutline(this.courseClient, request, await this.draftPool.run(request));
  }

  generateLesson(request: LessonRequest): Promise<LessonContent> {
    return writeLesson(this.courseClient, request);
  }

  async answerQuestion(request: AnswerRequest): Promise<Answer> {
    return writeAnswer(this.answerClient, await this.indexCache.getIndex(request), request);
  }

  async close(): Promise<void> {
    this.courseClient.close();
    this.answerClient.close();
    await this.draftPool.destroy();
  }
}
