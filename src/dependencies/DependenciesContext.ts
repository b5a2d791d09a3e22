import { createContext, useContext } from 'react';

import type { AppDependencies } from './AppDependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies must be called inside AppProviders');
  }
  return dependencies;
}
