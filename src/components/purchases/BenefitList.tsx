import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

export function BenefitList({ benefits }: { benefits: readonly string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <Row key={benefit} gap="md" style={styles.benefit}>
          <Icon name="check-circle" size={22} color="success" />
          <Text style={styles.text}>{benefit}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  benefit: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
