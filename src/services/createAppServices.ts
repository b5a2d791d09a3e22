import type { QueryClient } from '@tanstack/react-query';

import { accountQueryKey } from '@/data/account';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import { courseListQueryKey } from '@/data/courses';
import { invalidateCreditsOnJobProgress } from '@/data/jobs';
import { createQueryClient } from '@/data/queryClient';
import { QueryPersistence } from '@/data/QueryPersistence';
import type { AppDependencies } from '@/dependencies/AppDependencies';

import { Connectivity } from './connectivity/Connectivity';
import { createListeningServices, type ListeningServices } from './createListeningServices';
import { PurchaseService } from './purchases/PurchaseService';
import { ReminderScheduler } from './reminders/ReminderScheduler';
import { Session } from './session/Session';
import { PlanSettingsStore } from './study/PlanSettingsStore';
import { StudyStore } from './study/StudyStore';
import { StudySync } from './sync/StudySync';

/** The objects that outlive every screen. Components reach them with `useServices`. */
export interface AppServices extends ListeningServices {
  api: ApiClient;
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
  const connectivity = new Connectivity(dependencies);
  const session = new Session(dependencies);
  const api = createApiClient({ ...dependencies, connectivity, session });
  const queryClient = createQueryClient({ ...dependencies, connectivity });

  session.addUserService(
    new QueryPersistence({ ...dependencies, queryClient, queryKeys: [accountQueryKey, courseListQueryKey] }),
  );

  const purchases = new PurchaseService({ ...dependencies, api, connectivity, queryClient });
  session.addUserService(purchases);
  invalidateCreditsOnJobProgress(queryClient);

  const study = new StudyStore();
  const planSettings = new PlanSettingsStore({ ...dependencies, api, queryClient });
  const reminders = new ReminderScheduler(dependencies);
  const studySync = new StudySync({ ...dependencies, api, connectivity, planSettings, queryClient, study });
  session.addUserService(study);
  session.addUserService(planSettings);
  session.addUserService(reminders);
  session.addUserService(studySync);

  const listeningServices = createListeningServices({
    ...dependencies,
    api,
    connectivity,
    queryClient,
    session,
    study,
    studySync,
  });

  async function start(): Promise<void> {
    await connectivity.start().catch(dependencies.errorReporter.captureError);
    await session.restoreSession();
  }

  return {
    ...listeningServices,
    api,
    connectivity,
    planSettings,
    purchases,
    queryClient,
    reminders,
    session,
    study,
    studySync,
    start,
  };
}
