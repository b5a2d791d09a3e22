import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const INERT_PROPS = { 'aria-hidden': true, inert: true };

/** Shows a checkbox or switch that takes neither touches nor focus, because its whole row is the control. */
export function InertView({ children }: { children: ReactNode }): ReactElement {
  return (
    <View {...INERT_PROPS} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
