import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useDueCards } from '@/hooks/useReviewCards';

import { NothingDue } from './NothingDue';
import { ReviewQueueScreen } from './ReviewQueueScreen';

export function ReviewScreen(): ReactElement {
  const dueCards = useDueCards();
  const now = useNow();

  return (
    <ReviewQueueScreen
      // The tab stays mounted for days, and each day starts a new queue.
      key={now.toDateString()}
      cards={dueCards}
      emptyState={<NothingDue />}
      renderHeader={({ position, undoButton }) => (
        <TabHeader
          title="Review"
          trailing={
            <Row gap="xs">
              {undoButton}
              <Text color="textSecondary">{position}</Text>
            </Row>
          }
        />
      )}
    />
  );
}
