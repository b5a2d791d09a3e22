import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeScope } from '@/theme/ThemeScope';

import { Card } from './Card';
import { CourseArtwork } from './CourseArtwork';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps extends Omit<StateMessageProps, 'illustration'> {
  /** Colours the artwork only. */
  paletteIndex?: number;
}

export function EmptyState({ paletteIndex, ...messageProps }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const illustration = (
    <ThemeScope paletteIndex={paletteIndex}>
      <Card color="primaryContainer" style={isShortWindow ? styles.compactTile : styles.tile}>
        <CourseArtwork width={isShortWindow ? 96 : 164} />
      </Card>
    </ThemeScope>
  );

  return <StateMessage illustration={illustration} {...messageProps} />;
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 28, paddingVertical: 40 },
  compactTile: { paddingVertical: 10 },
});
