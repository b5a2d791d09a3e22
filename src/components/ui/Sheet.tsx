import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '@/theme/ThemeScope';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * A bottom sheet. The scrim, a downward drag and Android Back all call onClose.
 * iOS presents one Modal at a time, so a flow of several steps swaps the content of one Sheet.
 */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={panelProps.title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={panelProps.onClose}
            style={[styles.scrim, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
          />
          <ThemeScope filled={false}>
            <SheetPanel {...panelProps} />
          </ThemeScope>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flexGrow: 1 },
});
