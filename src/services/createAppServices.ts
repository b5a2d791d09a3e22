import type { QueryClient } from '@tanstack/react-query';

import { accountQueryKey } from '@/data/account';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import { courseListQueryKey } from '@/data/courses';
import { invalidateCreditsOnJobProgress } from '@/data/jobs';
import { PersistedQuery } from '@/data/PersistedQuery';
import { createQueryClient } from '@/data/queryClient';
import type { AppDependencies } from '@/dependencies/AppDependencies';
import { accountSchema } from '@/storage/accountSchema';
import { courseListSchema } from '@/storage/courseListSchema';

import { Connectivity } from './connectivity/Connectivity';
import { createListeningServices, type ListeningServices } from './createListeningServices';
import { CourseCatalog } from './lessons/CourseCatalog';
import { PurchaseService } from './purchases/PurchaseService';
import { ReminderScheduler } from './reminders/ReminderScheduler';
import { Session } from './session/Session';
import { PdfCacheCleaner } from './source/PdfCacheCleaner';
import { PlanSettingsStore } from './study/PlanSettingsStore';
import { StudyStore } from './study/StudyStore';
import { StudySync } from './sync/StudySync';

/** The objects that outlive every screen. Components reach them with `useServices`. */
export interface AppServices extends ListeningServices {
  api: ApiClient;
  catalog: CourseCatalog;
  connectivity: Connectivity;
  planSettings: PlanSettingsStore;
  purchases: PurchaseService;
  queryClient: QueryClient;
  reminders: ReminderScheduler;
  session: Session;
  study: StudyStore;
  studySync: StudySync;
  /** Reads the network state and restores the stored session, which starts its user services. */
  start(): Promise<void>;
}

export function createAppServices(dependencies: AppDependencies): AppServices {
  const { captureError } = dependencies.errorReporter;
  const connectivity = new Connectivity(dependencies);
  const session = new Session(dependencies);
  const api = createApiClient({ ...dependencies, connectivity, session });
  const queryClient = createQueryClient({ ...dependencies, connectivity });
  const catalog = new CourseCatalog({ api, queryClient });
  const options = { ...dependencies, api, catalog, connectivity, queryClient };

  session.addUserService({ clearUserData: () => queryClient.clear() });
  session.addUserService(
    new PersistedQuery({ ...options, queryKey: accountQueryKey, schema: accountSchema }),
  );
  session.addUserService(
    new PersistedQuery({ ...options, queryKey: courseListQueryKey, schema: courseListSchema }),
  );
  session.addUserService(new PdfCacheCleaner(options));

  const purchases = new PurchaseService(options);
  session.addUserService(purchases);
  invalidateCreditsOnJobProgress(queryClient);

  const study = new StudyStore();
  const planSettings = new PlanSettingsStore(options);
  const reminders = new ReminderScheduler(options);
  const studySync = new StudySync({ ...options, planSettings, study });
  session.addUserService(study);
  session.addUserService(planSettings);
  session.addUserService(reminders);
  session.addUserService(studySync);
  // Absence from the list is not enough: sync can deliver a new course's records before the list is refetched.
  catalog.addDeletionListener((lessonIds) => study.removeLessonRecords(lessonIds).catch(captureError));

  const listeningServices = createListeningServices({ ...options, session, study, studySync });

  async function startServices(): Promise<void> {
    await connectivity.start().catch(captureError);
    await session.restoreSession();
  }

  return {
    ...listeningServices,
    api,
    catalog,
    connectivity,
    planSettings,
    purchases,
    queryClient,
    reminders,
    session,
    study,
    studySync,
    start: startServices,
  };
}
