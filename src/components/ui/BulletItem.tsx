import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

export function BulletItem({ text }: { text: string }): ReactElement {
  return (
    <Row style={styles.item}>
      <View aria-hidden>
        <Text variant="bodyStrong" color="primary">
          •
        </Text>
      </View>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
