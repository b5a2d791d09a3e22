import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';

export function useIsOffline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOffline);
}
