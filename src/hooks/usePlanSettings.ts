import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/data/account';
import { useServices } from '@/services/ServicesContext';
import type { PlanSettings } from '@/services/study/PlanSettingsStore';

import { useSaveErrorHandler } from './useSaveErrorHandler';

/** The account's settings with this device's unsent changes. Undefined until the account has loaded. */
export function usePlanSettings(): PlanSettings | undefined {
  const user = useAccount().data?.user;
  const { unsentUpdate } = useStore(useServices().planSettings.store);

  return useMemo(() => user && { ...user, ...unsentUpdate }, [user, unsentUpdate]);
}

export function useSavePlanSettings(): (update: Partial<PlanSettings>) => void {
  const { planSettings } = useServices();
  const handleSaveError = useSaveErrorHandler();

  return (update) => {
    planSettings.saveSettings(update).catch(handleSaveError);
  };
}
