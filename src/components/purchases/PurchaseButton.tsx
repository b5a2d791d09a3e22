import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { usePurchaseProduct } from '@/data/entitlements';
import { getErrorMessage } from '@/data/errorMessages';
import type { ProductId } from '@/domain/products';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { PurchaseStatus } from '@/services/purchases/PurchaseService';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

interface PurchaseButtonProps {
  productId: ProductId;
  label: string;
  disabled?: boolean;
}

function closeScreenIfCompleted(status: PurchaseStatus): void {
  if (status === 'completed') {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility('Purchase complete');
    navigateBack();
  }
}

export function PurchaseButton({ productId, label, disabled }: PurchaseButtonProps): ReactElement {
  const purchase = usePurchaseProduct();
  const isOffline = useIsOffline();

  // The buy button is withdrawn, so that the learner does not pay a second time.
  if (purchase.data === 'pending') {
    return (
      <>
        <Banner
          tone="success"
          title="Your purchase is saved"
          message="We couldn’t add it to your account yet. We’ll try again when you reconnect or next open Rehear."
        />
        <Button label="Done" onPress={navigateBack} />
      </>
    );
  }
  return (
    <>
      {purchase.isError && <Banner tone="error" message={getErrorMessage(purchase.error)} />}
      <Button
        label={label}
        disabled={disabled || isOffline}
        loading={purchase.isPending}
        onPress={() => purchase.mutate(productId, { onSuccess: closeScreenIfCompleted })}
      />
    </>
  );
}
