import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';
import { StoredValue } from '@/storage/StoredValue';

import type { CourseCatalog } from '../lessons/CourseCatalog';
import type { UserService } from '../session/UserService';
import type { DownloadService, LessonDownloads } from './DownloadService';

interface DownloadResumerOptions {
  catalog: CourseCatalog;
  downloads: DownloadService;
  errorReporter: ErrorReporter;
}

function getUnfinishedLessonIds(downloads: LessonDownloads): string[] {
  return [...downloads].filter(([, { status }]) => status !== 'downloaded').map(([lessonId]) => lessonId);
}

/** Stores which downloads are queued, running or failed, and starts them again at the next launch. */
export class DownloadResumer implements UserService {
  private readonly storedLessonIds = new StoredValue('unfinishedDownloads', z.array(z.string()));
  private lessonIds: string[] = [];
  private unsubscribe: (() => void) | undefined;

  constructor(private readonly options: DownloadResumerOptions) {}

  async start(): Promise<void> {
    const { catalog, downloads } = this.options;
    this.lessonIds = (await this.storedLessonIds.readValue()) ?? [];
    for (const { lesson } of catalog.getReadyLessons()) {
      if (this.lessonIds.includes(lesson.id)) {
        downloads.downloadLesson(lesson);
      }
    }
    this.unsubscribe = downloads.store.subscribe((state) =>
      this.saveLessonIds(getUnfinishedLessonIds(state.downloads)),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  clearUserData(): Promise<void> {
    return this.storedLessonIds.removeValue();
  }

  /** A progress event changes no id, and writes nothing. */
  private saveLessonIds(lessonIds: string[]): void {
    if (!shallow(lessonIds, this.lessonIds)) {
      this.lessonIds = lessonIds;
      this.storedLessonIds.writeValue(lessonIds).catch(this.options.errorReporter.captureError);
    }
  }
}
