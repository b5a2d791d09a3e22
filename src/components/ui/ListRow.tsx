import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowLayout } from './useWindowLayout';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  /** Shows a spinner instead of the chevron and ignores presses. */
  loading?: boolean;
  /** Set for a row that shows or hides the content below it. */
  expanded?: boolean;
  onPress?: () => void;
}

function getChevronName(expanded: boolean | undefined): IconName {
  if (expanded === undefined) {
    return 'chevron-right';
  }
  return expanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'textSecondary',
  trailing,
  destructive,
  disabled,
  loading,
  expanded,
  onPress,
}: ListRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const hasInlineValue = value !== undefined && !hasLargeText;

  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'error' : iconColor} />}
      <View style={[styles.titles, hasInlineValue && styles.titlesBesideValue]}>
        <Text variant="bodyStrong" color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {value !== undefined && hasLargeText && <Text color="textSecondary">{value}</Text>}
      </View>
      {hasInlineValue && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-busy={loading}
      aria-expanded={expanded}
      disabled={disabled || loading}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {loading && <Spinner />}
      {trailing === undefined && !loading && (
        <Icon name={getChevronName(expanded)} size={22} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  // The value gets the width that the title leaves, so it is the one that truncates.
  value: { flex: 1, textAlign: 'right' },
  titlesBesideValue: { flexGrow: 0 },
});
