import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function InlineError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Row accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  message: { flex: 1 },
});
