import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { ReviewCard } from '@/data/types';
import { useStudyLoadState } from '@/hooks/useStudyLoadState';
import { BUTTON_HEIGHT, SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { Flashcard } from './Flashcard';
import { GradeButtons } from './GradeButtons';
import { useReviewQueue } from './useReviewQueue';

interface HeaderParts {
  /** "2 of 6". Undefined when no card is left. */
  position: string | undefined;
  undoButton: ReactNode;
}

interface ReviewQueueScreenProps {
  cards: ReviewCard[];
  renderHeader: (parts: HeaderParts) => ReactElement;
  emptyState: ReactElement;
}

/** Shows `cards` one at a time, for the Review tab and the final review. */
export function ReviewQueueScreen({ cards, renderHeader, emptyState }: ReviewQueueScreenProps): ReactElement {
  const { isLoaded, error, retryLoad } = useStudyLoadState();
  const queue = useReviewQueue(cards);
  const { card, isRevealed, reviewedCount, totalCount, undoChange } = queue;

  const header = renderHeader({
    position: card && `${reviewedCount + 1} of ${totalCount}`,
    undoButton: undoChange && (
      <IconButton icon="undo-variant" label="Undo" color="primary" onPress={undoChange} />
    ),
  });

  if (card === undefined && !isLoaded) {
    return (
      <QueryFallbackScreen
        header={header}
        skeleton={
          <SkeletonList
            label="Loading your cards"
            headerHeight={340}
            rowCount={1}
            rowHeight={BUTTON_HEIGHT}
          />
        }
        errorTitle="Couldn’t load your cards"
        error={error}
        onRetry={retryLoad}
      />
    );
  }
  if (card === undefined) {
    return <Screen header={header}>{emptyState}</Screen>;
  }

  const footer = isRevealed ? (
    <GradeButtons card={card} onGrade={(grade) => queue.gradeCard(card, grade)} />
  ) : (
    <Button label="Show answer" onPress={() => queue.revealCard(card)} />
  );
  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <View style={styles.body}>
        <ProgressBar label="Cards reviewed" progress={reviewedCount / totalCount} height={6} />
        <Flashcard
          key={card.conceptId}
          card={card}
          isRevealed={isRevealed}
          onRemove={() => queue.confirmRemoval(card)}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
