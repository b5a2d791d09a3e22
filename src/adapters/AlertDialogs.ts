import { Alert } from 'react-native';

import type { Confirmation, DialogMessage, Dialogs } from '@/dependencies/Dialogs';

export class AlertDialogs implements Dialogs {
  showConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  }: Confirmation): Promise<boolean> {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  }

  showMessage({ title, message }: DialogMessage): void {
    Alert.alert(title, message);
  }
}
