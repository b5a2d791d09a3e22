import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export interface StateMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The centred layout that EmptyState and ErrorState share. */
export function StateMessage({ illustration, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" centered>
          {title}
        </Text>
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: spacing.lg },
  texts: { gap: spacing.sm, maxWidth: 310 },
  action: { width: 300 },
});
