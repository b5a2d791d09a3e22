import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import type { SessionState } from '@/services/session/Session';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}
