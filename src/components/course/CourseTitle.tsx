import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

const MAX_LARGE_TITLE_LENGTH = 36;

interface CourseTitleProps {
  title: string;
  centered?: boolean;
}

export function CourseTitle({ title, centered }: CourseTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'subtitle'}
      centered={centered}
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch' },
});
