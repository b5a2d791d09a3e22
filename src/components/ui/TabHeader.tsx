import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactElement {
  return (
    <Row wrap spaceBetween style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    alignContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
});
