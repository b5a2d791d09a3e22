import type { ApiClient } from '@/data/apiClient';
import { fetchLessonDetail } from '@/data/lessons';
import type { LessonDetail } from '@/data/types';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { lessonDetailSchema } from '@/storage/lessonDetailSchema';
import { parseJson } from '@/utils/parseJson';

import type { Connectivity } from '../connectivity/Connectivity';
import type { UserService } from '../session/UserService';
import type { CourseCatalog } from './CourseCatalog';

const CONTENT_DIRECTORY = 'lessons';
const FILE_EXTENSION = '.json';

interface LessonContentStoreOptions extends Pick<AppDependencies, 'errorReporter' | 'fileStore'> {
  api: ApiClient;
  catalog: CourseCatalog;
  connectivity: Connectivity;
}

function getContentPath(lessonId: string): string {
  return `${CONTENT_DIRECTORY}/${lessonId}${FILE_EXTENSION}`;
}

/** Keeps each lesson's transcript, questions and passages as a file, because AsyncStorage is too small for them. */
export class LessonContentStore implements UserService {
  private isStarted = false;

  constructor(private readonly options: LessonContentStoreOptions) {
    options.catalog.addChangeListener((lessonIds) =>
      this.deleteOtherLessons(lessonIds).catch(options.errorReporter.captureError),
    );
  }

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
  }

  clearUserData(): Promise<void> {
    return this.options.fileStore.deleteDirectory(CONTENT_DIRECTORY);
  }

  /** The text of a ready lesson never changes, so a stored lesson is returned without a request. */
  async getLesson(lessonId: string): Promise<LessonDetail> {
    return (await this.readLesson(lessonId)) ?? this.fetchLesson(lessonId);
  }

  /** Like getLesson, but online it refetches a lesson that was stored before the server had made its clips. */
  async getLessonWithClips(lessonId: string): Promise<LessonDetail> {
    const lesson = await this.readLesson(lessonId);
    const hasEveryClip = lesson?.questions.every(({ clipByteCount }) => clipByteCount !== null);
    return lesson && (hasEveryClip || this.options.connectivity.isOffline())
      ? lesson
      : this.fetchLesson(lessonId);
  }

  /** Rejects unless the lesson is on disk afterwards. */
  async storeLesson(lessonId: string): Promise<void> {
    if ((await this.readLesson(lessonId)) === undefined) {
      await this.writeLesson(await fetchLessonDetail(this.options.api, lessonId));
    }
  }

  /** Never makes a request. Resolves to undefined when the lesson is not stored or its file is damaged. */
  async readLesson(lessonId: string): Promise<LessonDetail | undefined> {
    const json = await this.options.fileStore.readText(getContentPath(lessonId));
    return json === null ? undefined : parseJson(json, lessonDetailSchema);
  }

  async listStoredLessonIds(): Promise<string[]> {
    const files = await this.options.fileStore.listFiles(CONTENT_DIRECTORY);
    return files.map(({ name }) => name.replace(FILE_EXTENSION, ''));
  }

  private async fetchLesson(lessonId: string): Promise<LessonDetail> {
    const lesson = await fetchLessonDetail(this.options.api, lessonId);
    // A full disk must not hide a lesson that has arrived.
    await this.writeLesson(lesson).catch(this.options.errorReporter.captureError);
    return lesson;
  }

  private async writeLesson(lesson: LessonDetail): Promise<void> {
    // A response can arrive after sign-out.
    if (this.isStarted && lesson.state === 'ready') {
      await this.options.fileStore.writeText(getContentPath(lesson.id), JSON.stringify(lesson));
    }
  }

  private async deleteOtherLessons(lessonIds: ReadonlySet<string>): Promise<void> {
    for (const lessonId of await this.listStoredLessonIds()) {
      if (!lessonIds.has(lessonId)) {
        await this.options.fileStore.deleteFile(getContentPath(lessonId));
      }
    }
  }
}
