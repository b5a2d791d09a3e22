import type { AccessibilityProps } from 'react-native';

export function createProgressProps(label: string, percent: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}
