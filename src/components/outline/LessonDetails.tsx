import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BulletItem } from '@/components/ui/BulletItem';
import { Divider } from '@/components/ui/Divider';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { Lesson } from '@/data/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import { spacing } from '@/theme/tokens';

import { formatPageRange } from './formatPages';

export function LessonDetails({ lesson }: { lesson: Lesson }): ReactElement {
  const isOffline = useIsOffline();
  const pageRange = formatPageRange(lesson.firstPageNumber, lesson.lastPageNumber);
  const isEmpty = pageRange === null && lesson.takeaways.length === 0 && lesson.examples.length === 0;

  return (
    <>
      <Divider />
      <BulletSection title="Takeaways" items={lesson.takeaways} />
      <BulletSection title="Examples" items={lesson.examples} />
      {pageRange !== null && (
        <Text variant="caption" color="textSecondary">
          From {pageRange}
        </Text>
      )}
      {isEmpty && (
        <Text variant="caption" color="textSecondary">
          {isOffline
            ? 'Takeaways and examples show when you’re back online.'
            : 'No more details for this lesson.'}
        </Text>
      )}
    </>
  );
}

function BulletSection({ title, items }: { title: string; items: string[] }): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {items.map((item, index) => (
        <BulletItem key={index} text={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
