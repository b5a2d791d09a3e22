import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeScope } from '@/theme/ThemeScope';

import { Card } from './Card';
import { CourseArtwork } from './CourseArtwork';
import { StateMessage, type StateMessageProps } from './StateMessage';

interface EmptyStateProps extends Omit<StateMessageProps, 'illustration'> {
  /** Colours the artwork only. */
  paletteIndex?: number;
}

export function EmptyState({ paletteIndex, ...messageProps }: EmptyStateProps): ReactElement {
  const illustration = (
    <ThemeScope paletteIndex={paletteIndex}>
      <Card color="primaryContainer" style={styles.tile}>
        <CourseArtwork width={164} />
      </Card>
    </ThemeScope>
  );

  return <StateMessage illustration={illustration} {...messageProps} />;
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: 28, paddingVertical: 40 },
});
