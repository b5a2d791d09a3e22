import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { LessonSummary } from '@/data/types';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

const MARKER_WIDTH = 24;

interface LessonListItemProps {
  lesson: LessonSummary;
  detail: string;
  badge: ReactNode;
  /** The controls at the end of the row, or below it when the text is large. */
  trailing: ReactNode;
  /** A control below the title. */
  footer?: ReactNode;
  completed?: boolean;
  onPress?: () => void;
}

/** The layout that ReadyLessonListItem and PendingLessonListItem share. */
export function LessonListItem({
  lesson,
  detail,
  badge,
  trailing,
  footer,
  completed,
  onPress,
}: LessonListItemProps): ReactElement {
  const { hasLargeText } = useWindowLayout();

  const content = (
    <>
      {completed ? (
        <View role="img" aria-label="Finished">
          <Icon name="check-bold" size={MARKER_WIDTH} color="success" />
        </View>
      ) : (
        <Text variant="label" color="textSecondary" centered style={styles.number}>
          {lesson.index + 1}
        </Text>
      )}
      <View style={styles.titles}>
        <Text variant="row">{lesson.title}</Text>
        <Row wrap style={styles.details}>
          <Text variant="caption" color="textSecondary" tabular>
            {detail}
          </Text>
          {badge}
        </Row>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      <Row>
        {onPress ? (
          <Touchable accessibilityHint="Plays the lesson" onPress={onPress} style={styles.content}>
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {!hasLargeText && trailing}
      </Row>
      {hasLargeText && (
        <Row wrap gap="lg" style={styles.footer}>
          {trailing}
        </Row>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SCREEN_MARGIN, paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  number: { minWidth: MARKER_WIDTH },
  titles: { flex: 1, gap: 2 },
  details: { rowGap: 2 },
  footer: { paddingLeft: MARKER_WIDTH + spacing.md, paddingBottom: spacing.md },
});
