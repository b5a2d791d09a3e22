import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from './Button';

/** A secondary action inside a card, such as "Page 14". */
export function Chip(props: Omit<ButtonProps, 'variant' | 'pill' | 'style'>): ReactElement {
  return <Button pill variant="muted" style={styles.chip} {...props} />;
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
});
