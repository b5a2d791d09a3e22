import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Moves children that do not fit to the next line. */
  wrap?: boolean;
  /** Pushes the first and last child to opposite ends. */
  spaceBetween?: boolean;
}

export function Row({ gap = 'sm', wrap, spaceBetween, style, ...viewProps }: RowProps): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        wrap && styles.wrap,
        spaceBetween && styles.spaceBetween,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
