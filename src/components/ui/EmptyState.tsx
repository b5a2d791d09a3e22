import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeScope } from '@/theme/ThemeScope';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { CourseArtwork } from './CourseArtwork';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useWindowLayout } from './useWindowLayout';

interface EmptyStateProps extends Omit<StateMessageProps, 'illustration'> {
  /** Colours the artwork only. */
  paletteIndex?: number;
}

export function EmptyState({ paletteIndex, ...messageProps }: EmptyStateProps): ReactElement {
  const { isShort } = useWindowLayout();
  const illustration = (
    <ThemeScope paletteIndex={paletteIndex}>
      <Card color="primaryContainer" style={isShort ? styles.compactTile : styles.tile}>
        <CourseArtwork width={isShort ? 96 : 164} />
      </Card>
    </ThemeScope>
  );

  return <StateMessage illustration={illustration} {...messageProps} />;
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 28, paddingVertical: 40 },
  compactTile: { paddingVertical: spacing.md },
});
