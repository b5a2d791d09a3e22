import type { CourseSummary } from '@/data/types';
import { useDependencies } from '@/dependencies/DependenciesContext';
import { useServices } from '@/services/ServicesContext';
import { formatBytes } from '@/utils/format';

interface RemovalRequest {
  title: string;
  lessonIds: string[];
  byteCount: number;
}

interface DownloadRemoval {
  cancelDownloads: (lessonIds: string[]) => void;
  confirmRemoval: (request: RemovalRequest) => Promise<void>;
  confirmCourseRemoval: (course: CourseSummary, byteCount: number) => Promise<void>;
}

export function useRemoveDownloads(): DownloadRemoval {
  const { downloads } = useServices();
  const { dialogs, errorReporter } = useDependencies();

  function removeDownloads(lessonIds: string[]): void {
    downloads.removeDownloads(lessonIds).catch(errorReporter.captureError);
  }

  function cancelDownloads(lessonIds: string[]): void {
    removeDownloads(
      lessonIds.filter((id) => downloads.store.getState().downloads.get(id)?.status !== 'downloaded'),
    );
  }

  async function confirmRemoval({ title, lessonIds, byteCount }: RemovalRequest): Promise<void> {
    const isConfirmed = await dialogs.showConfirmation({
      title,
      message: `This frees ${formatBytes(byteCount)}. You’ll need a connection to listen, and your progress stays.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeDownloads(lessonIds);
    }
  }

  function confirmCourseRemoval({ title, lessons }: CourseSummary, byteCount: number): Promise<void> {
    const lessonIds = lessons.map(({ id }) => id);
    return confirmRemoval({ title: `Remove the downloads of “${title}”?`, lessonIds, byteCount });
  }

  return { cancelDownloads, confirmRemoval, confirmCourseRemoval };
}
