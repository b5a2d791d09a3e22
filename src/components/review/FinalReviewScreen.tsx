import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFinalReviewCards } from '@/hooks/useStudyPlan';
import { GREEN_PALETTE_INDEX } from '@/theme/palettes';
import { joinDetails } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

import { ReviewQueueScreen } from './ReviewQueueScreen';

export function FinalReviewScreen(): ReactElement {
  const cards = useFinalReviewCards();

  return (
    <ReviewQueueScreen
      cards={cards}
      renderHeader={({ position, undoButton }) => (
        <ScreenHeader leading="close" title={joinDetails(['Final review', position])} trailing={undoButton} />
      )}
      emptyState={
        <EmptyState
          paletteIndex={GREEN_PALETTE_INDEX}
          title="Final review done"
          message="No card is left that would only come back after your exam."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      }
    />
  );
}
