import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BenefitList } from '@/components/purchases/BenefitList';
import { PurchaseButton } from '@/components/purchases/PurchaseButton';
import { QueryErrorBanner } from '@/components/query/QueryErrorBanner';
import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { BrandHero } from '@/components/ui/BrandHero';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { useAccount } from '@/data/account';
import { useProducts } from '@/data/entitlements';
import { CREDITS_PER_PACK } from '@/domain/products';
import { BUTTON_HEIGHT } from '@/theme/tokens';
import { formatCount } from '@/utils/format';

const BENEFITS = [
  'One payment, no expiry date',
  'Used after your Pro credits',
  'Spend them while Pro is active',
];

export function CreditPackScreen(): ReactElement {
  const { data: account, error, refetch } = useAccount();
  const header = <ScreenHeader leading="close" />;

  if (account === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        skeleton={
          <SkeletonList label="Loading your balance" headerHeight={150} rowCount={2} rowHeight={110} />
        }
        errorTitle="Couldn’t load your balance"
        error={error}
        onRetry={refetch}
      />
    );
  }
  if (!account.entitlement.active) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Credit packs come with Pro"
          message="Subscribe first. You can then top up whenever you run short."
          action={{ label: 'See Pro plans', onPress: () => router.replace('/paywall') }}
        />
      </Screen>
    );
  }

  const { availableCredits } = account.balance;
  return (
    <Screen header={header} footer={<PackPurchaseAction />}>
      <BrandHero
        title={`${CREDITS_PER_PACK} extra credits`}
        subtitle={`About ${CREDITS_PER_PACK} more minutes of lessons`}
      />
      <BenefitList benefits={BENEFITS} />
      <Card>
        <SummaryRow label="Your balance" value={formatCount(availableCredits, 'credit')} />
        <SummaryRow
          label="Credit pack"
          value={`+ ${formatCount(CREDITS_PER_PACK, 'credit')}`}
          color="success"
        />
        <Divider />
        <SummaryRow
          total
          label="Balance afterwards"
          value={formatCount(availableCredits + CREDITS_PER_PACK, 'credit')}
        />
      </Card>
    </Screen>
  );
}

function PackPurchaseAction(): ReactElement {
  const { data: products, error, refetch } = useProducts();

  if (products) {
    return (
      <PurchaseButton
        productId="pack"
        label={`Buy ${CREDITS_PER_PACK} credits for ${products.pack.formattedPrice}`}
      />
    );
  }
  if (error) {
    return <QueryErrorBanner error={error} onRetry={refetch} />;
  }
  return <SkeletonList label="Loading the price" rowCount={1} rowHeight={BUTTON_HEIGHT} />;
}
