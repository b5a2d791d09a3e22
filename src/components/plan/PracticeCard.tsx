import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { usePracticeLessonIds } from '@/hooks/useStudyProgress';
import { useFinalReviewCards } from '@/hooks/useStudyPlan';
import { formatCount } from '@/utils/format';

import { DueReviewsRow } from './DueReviewsRow';

export function PracticeCard(): ReactElement {
  const finalReviewCount = useFinalReviewCards().length;
  const lessonCount = usePracticeLessonIds().length;

  return (
    <Card list>
      <DueReviewsRow />
      {finalReviewCount > 0 && (
        <ListRow
          icon="flag-checkered"
          iconColor="primary"
          title="Final review"
          subtitle={`${formatCount(finalReviewCount, 'card')} to see before your exam`}
          onPress={() => router.push('/final-review')}
        />
      )}
      <ListRow
        icon="clipboard-check-outline"
        iconColor={lessonCount > 0 ? 'primary' : 'textSecondary'}
        title="Practice test"
        subtitle={
          lessonCount > 0
            ? `Questions from ${formatCount(lessonCount, 'finished lesson')}`
            : 'Ready after your first lesson'
        }
        onPress={() => router.push('/practice-test')}
      />
    </Card>
  );
}
