import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { QueryFallbackScreen } from '@/components/query/QueryFallbackScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, screenContentStyle } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCourses } from '@/data/courses';
import { useDownloadedByteCount, useDownloadLessonIds } from '@/hooks/useDownloads';
import { formatBytes } from '@/utils/format';
import { navigateHome } from '@/utils/navigation';

import { CourseDownloadsCard } from './CourseDownloadsCard';
import { useRemoveDownloads } from './useRemoveDownloads';

export function DownloadsScreen(): ReactElement {
  const { data: courses, error, refetch } = useCourses();
  const lessonIds = useDownloadLessonIds();
  const byteCount = useDownloadedByteCount();
  const { confirmRemoval } = useRemoveDownloads();
  const header = <ScreenHeader title="Downloads" />;

  if (courses === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        skeleton={
          <SkeletonList label="Loading your downloads" headerHeight={120} rowCount={3} rowHeight={80} />
        }
        errorTitle="Couldn’t load your downloads"
        error={error}
        onRetry={refetch}
      />
    );
  }

  if (lessonIds.size === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="No downloads yet"
          message="Download a lesson or a whole course to listen where there’s no signal."
          action={{ label: 'Go to your courses', onPress: navigateHome }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <MiniPlayer />
      <Button
        variant="outlined"
        label="Remove all downloads"
        onPress={() =>
          confirmRemoval({ title: 'Remove all downloads?', lessonIds: [...lessonIds], byteCount })
        }
      />
    </>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <FlatList
        data={courses.filter(({ lessons }) => lessons.some(({ id }) => lessonIds.has(id)))}
        ListHeaderComponent={<StorageCard byteCount={byteCount} />}
        renderItem={({ item }) => <CourseDownloadsCard course={item} />}
        contentContainerStyle={screenContentStyle}
      />
    </Screen>
  );
}

function StorageCard({ byteCount }: { byteCount: number }): ReactElement {
  return (
    <Card accessible>
      <View>
        <Text variant="overline" color="textSecondary">
          On this phone
        </Text>
        <Text variant="title">{formatBytes(byteCount)}</Text>
        <Text color="textSecondary">Audio, transcripts and quizzes that work with no signal.</Text>
      </View>
    </Card>
  );
}
