import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { screenContentStyle } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { CourseSummary } from '@/data/types';
import { useServices } from '@/services/ServicesContext';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { CourseTile } from './CourseTile';

const COLUMN_GAP = spacing.md;

interface CourseGridProps {
  courses: CourseSummary[];
  emptyState: ReactElement;
  /** The cards above the grid, which scroll with it. */
  children: ReactNode;
}

export function CourseGrid({ courses, emptyState, children }: CourseGridProps): ReactElement {
  const { queryClient, studySync } = useServices();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { hasLargeText } = useWindowLayout();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const columnCount = hasLargeText ? 1 : 2;
  const tileWidth = (width - 2 * SCREEN_MARGIN - (columnCount - 1) * COLUMN_GAP) / columnCount;

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([queryClient.invalidateQueries(), studySync.syncRecords()]);
    setIsRefreshing(false);
  }

  return (
    <FlatList
      // A mounted FlatList cannot change numColumns.
      key={columnCount}
      data={courses}
      numColumns={columnCount}
      renderItem={({ item }) => <CourseTile course={item} width={tileWidth} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {courses.length > 0 && <SectionHeading title="Your courses" />}
        </View>
      }
      ListEmptyComponent={emptyState}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshData}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      columnWrapperStyle={columnCount > 1 && styles.row}
      contentContainerStyle={screenContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { gap: COLUMN_GAP },
});
