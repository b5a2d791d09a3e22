import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { QueryErrorBanner } from '@/components/query/QueryErrorBanner';
import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, screenContentStyle } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useLedger } from '@/data/ledger';
import { spacing } from '@/theme/tokens';

import { LedgerEntryRow } from './LedgerEntryRow';

const SKELETON_ROW_HEIGHT = 66;

export function CreditHistoryScreen(): ReactElement {
  const ledger = useLedger();
  const header = <ScreenHeader title="Credit history" />;

  function loadNextPage(): void {
    // After an error only "Try again" loads the page; otherwise the banner's layout would trigger this again.
    if (ledger.hasNextPage && !ledger.isFetchingNextPage && !ledger.isFetchNextPageError) {
      void ledger.fetchNextPage();
    }
  }

  if (ledger.data === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        skeleton={
          <SkeletonList label="Loading your credit history" rowCount={6} rowHeight={SKELETON_ROW_HEIGHT} />
        }
        errorTitle="Couldn’t load your history"
        error={ledger.error}
        onRetry={ledger.refetch}
      />
    );
  }
  if (ledger.data.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="No credits yet"
          message="Every credit that you get or spend will be listed here."
          action={{ label: 'See Pro plans', onPress: () => router.push('/paywall') }}
        />
      </Screen>
    );
  }
  return (
    <Screen scrollable={false} header={header}>
      <FlatList
        tabIndex={0}
        data={ledger.data}
        contentContainerStyle={[screenContentStyle, styles.list]}
        onEndReached={loadNextPage}
        renderItem={({ item: entry }) => (
          <Card style={styles.entry}>
            <LedgerEntryRow entry={entry} />
          </Card>
        )}
        ListFooterComponent={
          <>
            {ledger.isFetchingNextPage && (
              <SkeletonList label="Loading earlier entries" rowCount={1} rowHeight={SKELETON_ROW_HEIGHT} />
            )}
            {ledger.isFetchNextPageError && !ledger.isFetchingNextPage && (
              <QueryErrorBanner error={ledger.error} onRetry={ledger.fetchNextPage} />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  entry: { paddingVertical: spacing.md },
});
