import { useState, type ReactElement } from 'react';

import { BenefitList } from '@/components/purchases/BenefitList';
import { QueryErrorBanner } from '@/components/query/QueryErrorBanner';
import { BrandHero } from '@/components/ui/BrandHero';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useAccount } from '@/data/account';
import { useProducts } from '@/data/entitlements';
import { calculateRolloverCap, getActivePlan, type ProPlan } from '@/domain/products';

import { PaywallActions } from './PaywallActions';
import { PlanChangeNotice } from './PlanChangeNotice';
import { PlanPicker } from './PlanPicker';

const BENEFITS = [
  'Every lesson, with quizzes and reviews',
  'Unlimited Ask AI, within fair use',
  '1 credit is about 1 minute of audio',
];

export function PaywallScreen(): ReactElement {
  const { data: account } = useAccount();
  const productsQuery = useProducts();
  const { isShort } = useWindowLayout();
  const [selectedPlan, setSelectedPlan] = useState<ProPlan>('monthly');
  const products = productsQuery.data;
  const activePlan = account ? getActivePlan(account.entitlement) : null;

  const footer = (
    <>
      {account && <PlanChangeNotice account={account} selectedPlan={selectedPlan} />}
      <PaywallActions products={products} selectedPlan={selectedPlan} activePlan={activePlan} />
    </>
  );

  return (
    <Screen header={<ScreenHeader leading="close" />} footer={footer}>
      <BrandHero title="Rehear Pro" subtitle="Hear the whole course before exam day" />
      {!isShort && <BenefitList benefits={BENEFITS} />}
      {productsQuery.isPending && <SkeletonList label="Loading plans" rowCount={3} rowHeight={68} />}
      {productsQuery.isLoadingError && (
        <QueryErrorBanner error={productsQuery.error} onRetry={productsQuery.refetch} />
      )}
      {products && (
        <>
          <PlanPicker
            products={products}
            selectedPlan={selectedPlan}
            activePlan={activePlan}
            onSelect={setSelectedPlan}
          />
          <Text variant="footnote" color="textSecondary" centered>
            Unused credits roll over, up to {calculateRolloverCap(selectedPlan)}.
          </Text>
        </>
      )}
      {/* In a short window the plans come first, so that all three show above the button. */}
      {isShort && <BenefitList benefits={BENEFITS} />}
    </Screen>
  );
}
