import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Estimate } from '@/data/types';
import { formatCount } from '@/utils/format';

interface EstimateActionsProps {
  estimate: Estimate | undefined;
  disabled: boolean;
  loading: boolean;
  onConfirm: (confirmedCredits: number) => void;
  onSelectionChange: (lessonIds: string[]) => void;
}

export function EstimateActions({
  estimate,
  disabled,
  loading,
  onConfirm,
  onSelectionChange,
}: EstimateActionsProps): ReactElement {
  if (estimate === undefined) {
    return <Button label="Confirm" disabled />;
  }

  const { estimatedCredits, availableCredits, affordableLessonIds } = estimate;
  if (estimatedCredits <= availableCredits) {
    return (
      <Button
        label={`Confirm ${formatCount(estimatedCredits, 'credit')}`}
        disabled={disabled}
        loading={loading}
        onPress={() => onConfirm(estimatedCredits)}
      />
    );
  }
  return (
    <>
      <Button label="Get more credits" disabled={disabled} onPress={() => router.push('/credit-pack')} />
      {affordableLessonIds.length > 0 && (
        <Button
          variant="text"
          label="As many as my balance covers"
          disabled={disabled}
          onPress={() => onSelectionChange(affordableLessonIds)}
        />
      )}
    </>
  );
}
