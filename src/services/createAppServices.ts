import type { QueryClient } from '@tanstack/react-query';

import { accountQueryKey } from '@/data/account';
import { createApiClient, type ApiClient } from '@/data/apiClient';
import { courseListQueryKey } from '@/data/courses';
import { createQueryClient } from '@/data/queryClient';
import { QueryPersistence } from '@/data/QueryPersistence';
import type { AppDependencies } from '@/dependencies/AppDependencies';

import { Connectivity } from './connectivity/Connectivity';
import { Session } from './session/Session';

/** The objects that outlive every screen. Components reach them with `useServices`. */
export interface AppServices {
  api: ApiClient;
  connectivity: Connectivity;
  queryClient: QueryClient;
  session: Session;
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

  async function start(): Promise<void> {
    await connectivity.start().catch(dependencies.errorReporter.captureError);
    await session.restore();
  }

  return { api, connectivity, queryClient, session, start };
}
