import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { projectNextDays, type StudyPlan } from '@/domain/plan';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatCount } from '@/utils/format';
import { formatDate, formatWeekday, formatWeekdayDate } from '@/utils/formatDate';

import { TodayRing } from './TodayRing';

/** The columns after today's. With an exam date, the last of them is the exam. */
const FUTURE_COLUMN_COUNT = 4;
const MAX_CIRCLE_SIZE = 56;
const CIRCLE_SHARE_OF_WINDOW_WIDTH = 0.145;
const MAX_LABEL_FONT_SCALE = 1.2;

/** Today's progress, the targets of the next days and the exam, in one row. */
export function PlanDays({ plan }: { plan: StudyPlan }): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(
    MAX_CIRCLE_SIZE,
    Math.round(useWindowDimensions().width * CIRCLE_SHARE_OF_WINDOW_WIDTH),
  );
  const circleStyle = [styles.circle, { width: size, height: size }];
  const now = new Date();
  const { exam } = plan;
  const days = projectNextDays(plan, exam ? FUTURE_COLUMN_COUNT - 1 : FUTURE_COLUMN_COUNT, now);

  return (
    <Row style={styles.row}>
      <DayColumn caption="Today">
        <TodayRing plan={plan} size={size} />
      </DayColumn>
      {days.map(({ date, target }) => (
        <DayColumn
          key={date.toDateString()}
          caption={formatWeekday(date)}
          label={`${formatWeekdayDate(date, now)}: ${formatCount(target, 'lesson')}`}
        >
          <View style={[circleStyle, { borderWidth: size / 10, borderColor: colors.border }]}>
            <Text variant="label" allowFontScaling={false}>
              {target}
            </Text>
          </View>
        </DayColumn>
      ))}
      {exam && (
        <DayColumn
          caption={exam.daysUntilExam > FUTURE_COLUMN_COUNT ? formatDate(exam.date, now) : 'Exam'}
          label={`${formatWeekdayDate(exam.date, now)}: exam`}
        >
          <View style={[circleStyle, { backgroundColor: colors.primary }]}>
            <Icon name="flag-checkered" size={22} color="onPrimary" />
          </View>
        </DayColumn>
      )}
    </Row>
  );
}

interface DayColumnProps {
  caption: string;
  /** What a screen reader says instead of the column's content. */
  label?: string;
  children: ReactNode;
}

function DayColumn({ caption, label, children }: DayColumnProps): ReactElement {
  const hasLabel = label !== undefined;

  return (
    <View accessible={hasLabel} role={hasLabel ? 'img' : undefined} aria-label={label} style={styles.column}>
      {children}
      <Text variant="caption" color="textSecondary" centered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 0, marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
