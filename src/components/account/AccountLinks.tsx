import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRestorePurchases } from '@/components/purchases/useRestorePurchases';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Entitlement } from '@/data/types';
import { getActivePlan, PLAN_LABELS } from '@/domain/products';
import { useDownloadedByteCount } from '@/hooks/useDownloads';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatBytes } from '@/utils/format';

export function AccountLinks({ entitlement }: { entitlement: Entitlement | undefined }): ReactElement {
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const isOffline = useIsOffline();
  const downloadedByteCount = useDownloadedByteCount();
  const activePlan = entitlement && getActivePlan(entitlement);

  return (
    <Card list>
      <ListRow
        icon="tray-arrow-down"
        title="Downloads"
        value={downloadedByteCount === 0 ? 'None' : formatBytes(downloadedByteCount)}
        onPress={() => router.push('/downloads')}
      />
      {activePlan && (
        <ListRow
          icon="swap-horizontal"
          title="Change plan"
          value={PLAN_LABELS[activePlan].name}
          onPress={() => router.push('/paywall')}
        />
      )}
      <ListRow
        icon="restore"
        title="Restore purchases"
        disabled={isOffline}
        loading={isRestoring}
        onPress={restorePurchases}
      />
      <ListRow icon="information-outline" title="About and notices" onPress={() => router.push('/about')} />
    </Card>
  );
}
