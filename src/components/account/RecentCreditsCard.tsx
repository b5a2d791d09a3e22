import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LedgerEntryRow } from '@/components/credit-history/LedgerEntryRow';
import { QueryErrorBanner } from '@/components/query/QueryErrorBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { NetworkError } from '@/data/errors';
import { useLedger } from '@/data/ledger';
import { spacing } from '@/theme/tokens';

const RECENT_ENTRY_COUNT = 3;

export function RecentCreditsCard(): ReactElement {
  return (
    <Card>
      <Row wrap spaceBetween>
        <SectionHeading title="Credit history" />
        <Button
          pill
          variant="text"
          label="See all"
          aria-label="See all credit history"
          onPress={() => router.push('/credit-history')}
          style={styles.link}
        />
      </Row>
      <RecentEntries />
    </Card>
  );
}

function RecentEntries(): ReactElement | ReactElement[] {
  const { data: entries, error, refetch } = useLedger();

  if (entries === undefined) {
    if (error instanceof NetworkError) {
      return <Text color="textSecondary">Your history shows when you’re back online.</Text>;
    }
    return error ? (
      <QueryErrorBanner error={error} onRetry={refetch} />
    ) : (
      <SkeletonList label="Loading your credit history" rowCount={RECENT_ENTRY_COUNT} rowHeight={23} />
    );
  }
  if (entries.length === 0) {
    return <Text color="textSecondary">Credits that you get or spend show here.</Text>;
  }
  return entries
    .filter(({ type }) => type !== 'settle')
    .slice(0, RECENT_ENTRY_COUNT)
    .map((entry) => <LedgerEntryRow key={entry.id} entry={entry} compact />);
}

const styles = StyleSheet.create({
  // The negative margins keep the 44-point target from enlarging the heading row.
  link: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
