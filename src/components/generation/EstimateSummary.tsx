import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryErrorBanner } from '@/components/query/QueryErrorBanner';
import { Divider } from '@/components/ui/Divider';
import { SkeletonList } from '@/components/ui/Skeleton';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Text } from '@/components/ui/Text';
import type { Estimate } from '@/data/types';
import { formatCount, formatMinutes } from '@/utils/format';

interface EstimateSummaryProps {
  query: UseQueryResult<Estimate>;
  includesFreeLesson: boolean;
}

export function EstimateSummary({ query, includesFreeLesson }: EstimateSummaryProps): ReactElement {
  if (query.isError) {
    return <QueryErrorBanner error={query.error} onRetry={query.refetch} />;
  }
  if (query.isPending) {
    return <SkeletonList label="Loading the estimate" rowCount={5} rowHeight={28} />;
  }

  const { estimatedMinutes, estimatedCredits, availableCredits } = query.data;
  const remainingCredits = availableCredits - estimatedCredits;
  const price = formatCount(estimatedCredits, 'credit');
  return (
    <>
      {/* Rounded up as the price is, so that 30.2 minutes do not read as 30 beside 31 credits. */}
      <SummaryRow label="Estimated audio" value={formatMinutes(Math.ceil(estimatedMinutes))} />
      {includesFreeLesson && <SummaryRow label="First lesson" value="Free" color="success" />}
      <SummaryRow label="Your balance" value={formatCount(availableCredits, 'credit')} />
      <SummaryRow label="Reserved for this course" value={estimatedCredits > 0 ? `− ${price}` : price} />
      <Divider />
      {remainingCredits >= 0 ? (
        <SummaryRow total label="Balance afterwards" value={formatCount(remainingCredits, 'credit')} />
      ) : (
        <SummaryRow
          total
          label="You’re short by"
          value={formatCount(-remainingCredits, 'credit')}
          color="error"
        />
      )}
      <Text variant="caption" color="textSecondary">
        You pay only for the audio we make, never more than {price}. Retries are free.
      </Text>
    </>
  );
}
