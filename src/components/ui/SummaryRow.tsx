import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';

import { Row } from './Row';
import { Text } from './Text';

interface SummaryRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** Emphasizes the label, for the last line of a calculation. */
  total?: boolean;
}

export function SummaryRow({ label, value, color, total }: SummaryRowProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} wrap spaceBetween>
      <Text variant={total ? 'row' : 'body'}>{label}</Text>
      <Text variant={total ? 'row' : 'bodyStrong'} color={color}>
        {value}
      </Text>
    </Row>
  );
}
