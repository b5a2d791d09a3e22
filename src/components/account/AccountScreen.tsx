import type { ReactElement } from 'react';

import { QueryErrorBanner } from '@/components/query/QueryErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAccount } from '@/data/account';

import { AccountActions } from './AccountActions';
import { AccountLinks } from './AccountLinks';
import { BalanceCard } from './BalanceCard';
import { RecentCreditsCard } from './RecentCreditsCard';

/** Only the balance needs the account, so downloads and sign-out stay reachable when it fails to load. */
export function AccountScreen(): ReactElement {
  const { data: account, error, isPending, isLoadingError, refetch } = useAccount();

  return (
    <Screen header={<TabHeader title="Account" />}>
      {isPending && <SkeletonList label="Loading your balance" rowCount={1} rowHeight={150} />}
      {isLoadingError && <QueryErrorBanner error={error} onRetry={refetch} />}
      {account && (
        <>
          <BalanceCard account={account} />
          <RecentCreditsCard />
        </>
      )}
      <AccountLinks entitlement={account?.entitlement} />
      <AccountActions account={account} />
    </Screen>
  );
}
