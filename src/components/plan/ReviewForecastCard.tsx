import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { forecastReviews } from '@/domain/reviewCards';
import { useNow } from '@/hooks/useNow';
import { useReviewCards } from '@/hooks/useReviewCards';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatCount } from '@/utils/format';
import { formatRelativeDay, formatWeekday } from '@/utils/formatDate';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 72;
/** Seven labels share the card's width. */
const MAX_LABEL_FONT_SCALE = 1.15;

/** A bar chart of the reviews due on each of the next seven days. Hidden until there is a card. */
export function ReviewForecastCard(): ReactElement | null {
  const { colors } = useTheme();
  const cards = useReviewCards();
  const now = useNow();

  if (cards.length === 0) {
    return null;
  }

  const forecast = forecastReviews(cards, now);
  const maxDueCount = Math.max(1, ...forecast.map(({ dueCount }) => dueCount));
  return (
    <Card>
      <SectionHeading title="Reviews in the next 7 days" />
      <Row style={styles.chart}>
        {forecast.map(({ date, dueCount }, dayIndex) => (
          <View
            key={dayIndex}
            accessible
            role="img"
            aria-label={`${formatCount(dueCount, 'review')} ${formatRelativeDay(date, now)}`}
            style={styles.column}
          >
            <Text
              variant="footnoteStrong"
              color={dueCount > 0 ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {dueCount}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * dueCount) / maxDueCount),
                  backgroundColor: dueCount > 0 ? colors.primary : colors.border,
                },
              ]}
            />
            <Text
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {dayIndex === 0 ? 'Today' : formatWeekday(date)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end', gap: 0, marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '62%', borderRadius: 6 },
});
