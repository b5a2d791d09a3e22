import { useRestoreSubscription } from '@/data/entitlements';
import { getErrorMessage } from '@/data/errorMessages';
import { useDependencies } from '@/dependencies/DependenciesContext';
import type { DialogMessage } from '@/dependencies/Dialogs';
import type { RestoreStatus } from '@/services/purchases/PurchaseService';

const RESULT_MESSAGES: Record<RestoreStatus, DialogMessage> = {
  restored: { title: 'Pro is active', message: 'Your subscription has been restored.' },
  notFound: { title: 'Nothing to restore', message: 'This store account has no active Rehear subscription.' },
};

interface RestorePurchases {
  restorePurchases: () => void;
  isRestoring: boolean;
}

/** Restores the subscription and reports the result in a dialog. */
export function useRestorePurchases(onRestored?: () => void): RestorePurchases {
  const { dialogs } = useDependencies();
  const restoreSubscription = useRestoreSubscription();

  function restorePurchases(): void {
    restoreSubscription.mutate(undefined, {
      onSuccess: (status) => {
        dialogs.showMessage(RESULT_MESSAGES[status]);
        if (status === 'restored') {
          onRestored?.();
        }
      },
      onError: (error) =>
        dialogs.showMessage({ title: 'Couldn’t restore your purchases', message: getErrorMessage(error) }),
    });
  }

  return { restorePurchases, isRestoring: restoreSubscription.isPending };
}
