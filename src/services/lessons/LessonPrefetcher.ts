import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { selectActiveCards } from '@/domain/reviewCards';

import type { Connectivity } from '../connectivity/Connectivity';
import type { UserService } from '../session/UserService';
import type { StudyStore } from '../study/StudyStore';
import type { CourseCatalog } from './CourseCatalog';
import type { LessonContentStore } from './LessonContentStore';

interface LessonPrefetcherOptions {
  catalog: CourseCatalog;
  connectivity: Connectivity;
  errorReporter: ErrorReporter;
  lessonContent: LessonContentStore;
  study: StudyStore;
}

/**
 * Stores the content of each lesson that has a card or is completed. Source passages, waiting quizzes and practice
 * tests then work offline, also for a lesson that was studied on another device.
 */
export class LessonPrefetcher implements UserService {
  private storedLessonIds = new Set<string>();
  private isStarted = false;
  private isFetching = false;

  constructor(private readonly options: LessonPrefetcherOptions) {
    const { catalog, connectivity, study } = options;
    catalog.addChangeListener(() => this.fetchMissingLessons());
    connectivity.addReconnectListener(() => this.fetchMissingLessons());
    study.reviewCards.store.subscribe(() => this.fetchMissingLessons());
    study.completionStore.subscribe(() => this.fetchMissingLessons());
  }

  async start(): Promise<void> {
    this.storedLessonIds = new Set(await this.options.lessonContent.listStoredLessonIds());
    this.isStarted = true;
    void this.fetchMissingLessons();
  }

  stop(): void {
    this.isStarted = false;
  }

  clearUserData(): void {
    this.storedLessonIds.clear();
  }

  /** Sends one request at a time. After a failure, the next change or reconnection continues. */
  private async fetchMissingLessons(): Promise<void> {
    if (this.isFetching) {
      return;
    }
    this.isFetching = true;
    try {
      let lessonId = this.findNextLessonId();
      while (lessonId !== undefined) {
        await this.options.lessonContent.storeLesson(lessonId);
        this.storedLessonIds.add(lessonId);
        lessonId = this.findNextLessonId();
      }
    } catch (error) {
      reportUnexpectedError(this.options.errorReporter, error);
    }
    this.isFetching = false;
  }

  private findNextLessonId(): string | undefined {
    const { catalog, connectivity, study } = this.options;
    if (!this.isStarted || connectivity.isOffline()) {
      return undefined;
    }
    const readyLessonIds = new Set(catalog.getReadyLessons().map(({ lesson }) => lesson.id));
    const cardLessonIds = selectActiveCards(study.reviewCards.getRecords()).map(({ lessonId }) => lessonId);
    const completedLessonIds = study.completionStore.getState().completionTimes.keys();
    return [...cardLessonIds, ...completedLessonIds].find(
      (lessonId) => readyLessonIds.has(lessonId) && !this.storedLessonIds.has(lessonId),
    );
  }
}
