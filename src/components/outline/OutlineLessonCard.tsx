import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonBadge } from '@/components/course/LessonBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Lesson } from '@/data/types';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { formatMinutes, joinDetails } from '@/utils/format';

import { LessonDetails } from './LessonDetails';

interface OutlineLessonCardProps {
  lesson: Lesson;
  /** Shown below the lesson. It conveys the lesson's state, so it replaces the badge. */
  action?: ReactElement;
}

export function OutlineLessonCard({ lesson, action }: OutlineLessonCardProps): ReactElement {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowLayout();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
          <Text variant="label" color="onPrimaryContainer" allowFontScaling={false}>
            {lesson.index + 1}
          </Text>
        </View>
        <View style={styles.titles}>
          <View style={!hasLargeText && styles.titleLine}>
            <Text variant="row" style={!hasLargeText && styles.lineText}>
              {lesson.title}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.minutes}>
              {formatMinutes(lesson.estMinutes)}
            </Text>
          </View>
          <Row gap="xs" style={styles.line}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={isExpanded ? undefined : 2}
              style={styles.lineText}
            >
              {joinDetails(lesson.topics)}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
          </Row>
          {!action && lesson.state !== 'outlined' && (
            <View style={styles.badge}>
              <LessonBadge status={lesson.state} />
            </View>
          )}
        </View>
      </Touchable>
      {isExpanded && <LessonDetails lesson={lesson} />}
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  number: { alignItems: 'center', minWidth: 28, padding: spacing.xs, borderRadius: radius.pill },
  titles: { flex: 1, gap: 2, paddingTop: 2 },
  badge: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  line: { alignItems: 'flex-start' },
  lineText: { flex: 1 },
  minutes: { paddingTop: 2 },
});
