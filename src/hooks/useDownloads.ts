import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LessonSummary } from '@/data/types';
import type { LessonDownload } from '@/services/downloads/DownloadService';
import type { DownloadFailure } from '@/services/downloads/transferFile';
import { useServices } from '@/services/ServicesContext';

interface DownloadSummary {
  downloadedCount: number;
  /** Queued or downloading. */
  pendingCount: number;
  byteCount: number;
  failure: DownloadFailure | undefined;
}

function summarizeDownloads(downloads: LessonDownload[]): DownloadSummary {
  const completeDownloads = downloads.filter((download) => download.status === 'downloaded');
  const failedDownloads = downloads.filter((download) => download.status === 'failed');
  return {
    downloadedCount: completeDownloads.length,
    pendingCount: downloads.length - completeDownloads.length - failedDownloads.length,
    byteCount: completeDownloads.reduce((sum, { byteCount }) => sum + byteCount, 0),
    failure: failedDownloads[0]?.failure,
  };
}

export function useLessonDownload(lessonId: string): LessonDownload | undefined {
  return useStore(useServices().downloads.store, ({ downloads }) => downloads.get(lessonId));
}

export function useIsLessonDownloaded(lessonId: string): boolean {
  return useStore(
    useServices().downloads.store,
    ({ downloads }) => downloads.get(lessonId)?.status === 'downloaded',
  );
}

export function useDownloadSummary(lessons: LessonSummary[]): DownloadSummary {
  return useStore(
    useServices().downloads.store,
    useShallow(({ downloads }) => summarizeDownloads(lessons.flatMap(({ id }) => downloads.get(id) ?? []))),
  );
}

export function useDownloadedByteCount(): number {
  return useStore(
    useServices().downloads.store,
    ({ downloads }) => summarizeDownloads([...downloads.values()]).byteCount,
  );
}

/** The lessons that are downloaded, on their way, or waiting for a retry. */
export function useDownloadLessonIds(): ReadonlySet<string> {
  return useStore(
    useServices().downloads.store,
    useShallow(({ downloads }) => new Set(downloads.keys())),
  );
}
