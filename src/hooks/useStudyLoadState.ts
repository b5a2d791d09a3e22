import { useStore } from 'zustand';

import { useAccount } from '@/data/account';
import { useCourses } from '@/data/courses';
import { useServices } from '@/services/ServicesContext';

interface StudyLoadState {
  isLoaded: boolean;
  /** Why `isLoaded` is still false, or null while the requests are in flight. */
  error: unknown;
  retryLoad: () => void;
}

/** Whether this device has received the account, the course list and the study records at least once. */
export function useStudyLoadState(): StudyLoadState {
  const { studySync } = useServices();
  const account = useAccount();
  const courses = useCourses();
  const hasSynced = useStore(studySync.store, (state) => state.hasSynced);
  const syncError = useStore(studySync.store, (state) => (state.hasSynced ? null : state.error));

  return {
    isLoaded: hasSynced && account.data !== undefined && courses.data !== undefined,
    error: syncError ?? account.error ?? courses.error,
    retryLoad: () => void Promise.all([account.refetch(), courses.refetch(), studySync.syncRecords()]),
  };
}
