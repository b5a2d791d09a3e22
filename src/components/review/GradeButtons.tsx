import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { ReviewCard } from '@/data/types';
import { calculateIntervalDays, GRADES, type Grade } from '@/domain/scheduling';
import { TONE_COLORS, type Tone } from '@/theme/colors';
import { BUTTON_HEIGHT, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatCount } from '@/utils/format';

const GRADE_STYLES: Record<Grade, { label: string; tone: Tone }> = {
  again: { label: 'Again', tone: 'error' },
  hard: { label: 'Hard', tone: 'warning' },
  good: { label: 'Good', tone: 'success' },
  easy: { label: 'Easy', tone: 'primary' },
};

interface GradeButtonsProps {
  card: ReviewCard;
  onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, onGrade }: GradeButtonsProps): ReactElement {
  const { colors } = useTheme();
  const hasTwoRows = useWindowLayout().hasLargeText;

  return (
    <Row wrap={hasTwoRows}>
      {GRADES.map((grade) => {
        const { label, tone } = GRADE_STYLES[grade];
        const { foreground, background } = TONE_COLORS[tone];
        const interval = formatCount(calculateIntervalDays(card, grade), 'day');
        return (
          <Touchable
            key={grade}
            aria-label={`${label}, ${interval}`}
            onPress={() => onGrade(grade)}
            style={[styles.button, hasTwoRows && styles.halfWidth, { backgroundColor: colors[background] }]}
          >
            <Text variant="row" color={foreground}>
              {label}
            </Text>
            <Text variant="caption" color={foreground} centered>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  halfWidth: { flexBasis: '40%' },
});
