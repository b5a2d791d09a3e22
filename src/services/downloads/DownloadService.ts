import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { reportUnexpectedError } from '@/data/reportUnexpectedError';
import type { LessonSummary } from '@/data/types';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { getClipKey } from '@/domain/playbackQueue';
import { QUIZ_QUESTION_COUNT } from '@/domain/quiz';

import type { Connectivity } from '../connectivity/Connectivity';
import type { CourseCatalog } from '../lessons/CourseCatalog';
import type { LessonContentStore } from '../lessons/LessonContentStore';
import type { UserService } from '../session/UserService';
import type { AudioLibrary } from './AudioLibrary';
import { DownloadError, requireFreeSpace, type DownloadFailure } from './transferFile';

const MAX_CONCURRENT_DOWNLOADS = 3;
const COMPLETE_FILE_COUNT = 1 + QUIZ_QUESTION_COUNT;
const MIN_CLIP_CHECK_DELAY_MS = 5_000;
const MAX_CLIP_CHECK_DELAY_MS = 10 * 60_000;

export type LessonDownload =
  | { status: 'queued' }
  | { status: 'downloading'; progress: number }
  | { status: 'failed'; failure: DownloadFailure }
  | { status: 'downloaded'; byteCount: number };

/** By lesson id. A lesson that is absent is not downloaded. */
export type LessonDownloads = ReadonlyMap<string, LessonDownload>;

interface DownloadServiceOptions extends Pick<AppDependencies, 'errorReporter' | 'fileStore'> {
  audioLibrary: AudioLibrary;
  catalog: CourseCatalog;
  connectivity: Connectivity;
  lessonContent: LessonContentStore;
}

/** Downloads lessons with their text and clips, and frees them. */
export class DownloadService implements UserService {
  readonly store = createStore<{ downloads: LessonDownloads }>(() => ({ downloads: new Map() }));

  private readonly taskQueue = new PQueue({ concurrency: MAX_CONCURRENT_DOWNLOADS });
  /** By lesson id. A lesson has at most one task that is queued or running. */
  private readonly taskControllers = new Map<string, AbortController>();
  private clipCheckTimer: ReturnType<typeof setTimeout> | undefined;
  private removeReconnectListener: (() => void) | undefined;

  constructor(private readonly options: DownloadServiceOptions) {
    options.catalog.addChangeListener((lessonIds) => {
      const deletedIds = [...this.store.getState().downloads.keys()].filter((id) => !lessonIds.has(id));
      this.removeDownloads(deletedIds).catch(options.errorReporter.captureError);
    });
  }

  async start(): Promise<void> {
    const { audioLibrary, connectivity } = this.options;
    await audioLibrary.loadFiles();
    const downloads = new Map<string, LessonDownload>();
    for (const lessonId of audioLibrary.getLessonIds()) {
      if (audioLibrary.isDownloaded({ lessonId })) {
        downloads.set(lessonId, this.createDownloadedState(lessonId));
      } else {
        // Clips without their lesson remain when the app is killed during a removal.
        await audioLibrary.deleteLessonFiles(lessonId);
      }
    }
    this.store.setState({ downloads });
    this.removeReconnectListener = connectivity.addReconnectListener(() => this.scheduleClipCheck());
    this.scheduleClipCheck();
  }

  stop(): void {
    this.removeReconnectListener?.();
    clearTimeout(this.clipCheckTimer);
    [...this.taskControllers.keys()].forEach((lessonId) => this.abortTask(lessonId));
  }

  async clearUserData(): Promise<void> {
    this.store.setState({ downloads: new Map() });
    await this.options.audioLibrary.deleteAllFiles();
  }

  /** Does nothing when the lesson is downloaded or in progress. */
  downloadLesson(lesson: LessonSummary): void {
    if (
      this.taskControllers.has(lesson.id) ||
      this.options.audioLibrary.isDownloaded({ lessonId: lesson.id })
    ) {
      return;
    }
    this.setDownload(lesson.id, { status: 'queued' });
    void this.runTask(lesson.id, (signal) => this.transferLesson(lesson, signal));
  }

  /** Cancels the downloads that are in progress and deletes the files of the others. */
  async removeDownloads(lessonIds: string[]): Promise<void> {
    for (const lessonId of lessonIds) {
      this.abortTask(lessonId);
      this.setDownload(lessonId, undefined);
    }
    await Promise.all(lessonIds.map((lessonId) => this.options.audioLibrary.deleteLessonFiles(lessonId)));
  }

  private async transferLesson(
    { id: lessonId, audioByteCount }: LessonSummary,
    signal: AbortSignal,
  ): Promise<void> {
    const expectedByteCount = audioByteCount ?? 0;
    const onProgress = (writtenByteCount: number): void =>
      this.setDownload(lessonId, { status: 'downloading', progress: writtenByteCount / expectedByteCount });

    onProgress(0);
    await requireFreeSpace(this.options.fileStore, expectedByteCount);
    // The text comes first, because the audio file is what marks a lesson as downloaded.
    await this.options.lessonContent.storeLesson(lessonId);
    await this.options.audioLibrary.downloadAudio({ lessonId }, { expectedByteCount, signal, onProgress });
    this.scheduleClipCheck();
    await this.transferClips(lessonId, signal);
  }

  private async transferClips(lessonId: string, signal: AbortSignal): Promise<void> {
    const { audioLibrary, lessonContent } = this.options;
    const { questions } = await lessonContent.getLessonWithClips(lessonId);
    for (const question of questions) {
      const key = getClipKey(question);
      if (question.clipByteCount !== null && !audioLibrary.isDownloaded(key)) {
        await audioLibrary.downloadAudio(key, { expectedByteCount: question.clipByteCount, signal });
      }
    }
  }

  /** The server makes clips after a lesson is ready, so missing ones are requested again with a growing delay. */
  private scheduleClipCheck(delayMs: number = MIN_CLIP_CHECK_DELAY_MS): void {
    clearTimeout(this.clipCheckTimer);
    if (this.getLessonIdsWithMissingClips().length === 0 || this.options.connectivity.isOffline()) {
      return;
    }
    this.clipCheckTimer = setTimeout(() => {
      for (const lessonId of this.getLessonIdsWithMissingClips()) {
        if (!this.taskControllers.has(lessonId)) {
          void this.runTask(lessonId, (signal) => this.transferClips(lessonId, signal));
        }
      }
      this.scheduleClipCheck(Math.min(2 * delayMs, MAX_CLIP_CHECK_DELAY_MS));
    }, delayMs);
  }

  private getLessonIdsWithMissingClips(): string[] {
    const { audioLibrary } = this.options;
    return audioLibrary.getLessonIds().filter((id) => audioLibrary.getFileCount(id) < COMPLETE_FILE_COUNT);
  }

  /** Afterwards the lesson is downloaded if its own audio is on disk, even when a clip failed. */
  private async runTask(lessonId: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.taskControllers.set(lessonId, controller);
    let failure: DownloadFailure = 'transferFailed';
    try {
      // The queue's own `signal` option calls throwIfAborted, which React Native's AbortSignal lacks.
      await this.taskQueue.add(async () => (signal.aborted ? undefined : task(signal)));
    } catch (error) {
      if (error instanceof DownloadError) {
        failure = error.failure;
      } else {
        reportUnexpectedError(this.options.errorReporter, error);
      }
    }
    if (!signal.aborted) {
      this.taskControllers.delete(lessonId);
      const isDownloaded = this.options.audioLibrary.isDownloaded({ lessonId });
      this.setDownload(
        lessonId,
        isDownloaded ? this.createDownloadedState(lessonId) : { status: 'failed', failure },
      );
    }
  }

  private abortTask(lessonId: string): void {
    this.taskControllers.get(lessonId)?.abort();
    this.taskControllers.delete(lessonId);
  }

  private createDownloadedState(lessonId: string): LessonDownload {
    return { status: 'downloaded', byteCount: this.options.audioLibrary.getByteCount(lessonId) };
  }

  private setDownload(lessonId: string, download: LessonDownload | undefined): void {
    const downloads = new Map(this.store.getState().downloads);
    if (download) {
      downloads.set(lessonId, download);
    } else {
      downloads.delete(lessonId);
    }
    this.store.setState({ downloads });
  }
}
