import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useDueCards } from '@/hooks/useReviewCards';
import { formatCount } from '@/utils/format';

export function DueReviewsRow(): ReactElement {
  const dueCount = useDueCards().length;

  return (
    <ListRow
      icon="cards-outline"
      iconColor={dueCount > 0 ? 'primary' : 'textSecondary'}
      title={dueCount > 0 ? `${formatCount(dueCount, 'review')} due` : 'No reviews due'}
      onPress={() => router.navigate('/review')}
    />
  );
}
