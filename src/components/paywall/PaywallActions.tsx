import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PurchaseButton } from '@/components/purchases/PurchaseButton';
import { useRestorePurchases } from '@/components/purchases/useRestorePurchases';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { PLAN_LABELS, type Products, type ProPlan } from '@/domain/products';
import { useIsOffline } from '@/hooks/useIsOffline';
import { navigateBack } from '@/utils/navigation';

interface PaywallActionsProps {
  products: Products | undefined;
  selectedPlan: ProPlan;
  activePlan: ProPlan | null;
}

function getPurchaseLabel(products: Products, selectedPlan: ProPlan, activePlan: ProPlan | null): string {
  if (selectedPlan === activePlan) {
    return 'Your current plan';
  }
  const verb = activePlan === null ? 'Subscribe' : 'Switch';
  return `${verb} for ${products[selectedPlan].formattedPrice} a ${PLAN_LABELS[selectedPlan].billingPeriod}`;
}

export function PaywallActions({ products, selectedPlan, activePlan }: PaywallActionsProps): ReactElement {
  const { restorePurchases, isRestoring } = useRestorePurchases(navigateBack);
  const isOffline = useIsOffline();

  return (
    <>
      {products && (
        <PurchaseButton
          productId={selectedPlan}
          label={getPurchaseLabel(products, selectedPlan, activePlan)}
          disabled={selectedPlan === activePlan || isRestoring}
        />
      )}
      <View>
        <Button
          variant="text"
          label="Restore purchases"
          disabled={isOffline}
          loading={isRestoring}
          onPress={restorePurchases}
        />
        <Text variant="footnote" color="textSecondary" centered>
          Renews until you cancel in your store account.
        </Text>
      </View>
    </>
  );
}
