import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Banner } from './Banner';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationProps {
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  loading?: boolean;
  errorMessage?: string;
}

/** The content of a Sheet that asks before a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  loading,
  errorMessage,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      <View style={styles.actions}>
        <Button variant="destructive" label={confirmLabel} loading={loading} onPress={() => onConfirm()} />
        <Button variant="muted" label={cancelLabel} onPress={() => onCancel()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.sm },
});
