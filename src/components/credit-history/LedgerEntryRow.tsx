import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { LedgerEntry } from '@/data/types';
import type { Tone } from '@/theme/colors';
import { formatNumber, joinDetails } from '@/utils/format';
import { formatDate } from '@/utils/formatDate';

const ENTRY_ICONS: Record<LedgerEntry['type'], { icon: IconName; tone: Tone }> = {
  grant: { icon: 'calendar-star', tone: 'success' },
  purchase: { icon: 'plus', tone: 'success' },
  reserve: { icon: 'timer-sand', tone: 'primary' },
  settle: { icon: 'headphones', tone: 'neutral' },
  release: { icon: 'arrow-u-left-top', tone: 'success' },
  expireRollover: { icon: 'calendar-remove-outline', tone: 'warning' },
};

function getEntryTitle({ type, courseTitle }: LedgerEntry): string {
  const course = courseTitle ?? 'a deleted course';
  const titles: Record<LedgerEntry['type'], string> = {
    grant: 'Pro credits',
    purchase: 'Credit pack',
    reserve: `Reserved for ${course}`,
    settle: `Audio made for ${course}`,
    release: 'Unused credits returned',
    expireRollover: 'Expired over the rollover limit',
  };
  return titles[type];
}

interface LedgerEntryRowProps {
  entry: LedgerEntry;
  /** Shows the title on one line, without the icon and the date. */
  compact?: boolean;
}

/** A settle entry shows no amount: its reserve entry has already deducted those credits. */
export function LedgerEntryRow({ entry, compact }: LedgerEntryRowProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const isSettlement = entry.type === 'settle';
  const isIncrease = entry.amount > 0;
  const magnitude = formatNumber(Math.abs(entry.amount));

  return (
    <Row accessible gap="md">
      {!compact && !hasLargeText && <IconTile {...ENTRY_ICONS[entry.type]} size={40} />}
      <View style={styles.description}>
        <Text numberOfLines={compact && !hasLargeText ? 1 : undefined}>{getEntryTitle(entry)}</Text>
        {!compact && (
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatDate(new Date(entry.createdAt), new Date()),
              isSettlement && `Used ${magnitude} of the reserved credits`,
            ])}
          </Text>
        )}
      </View>
      {!isSettlement && (
        <Text variant="bodyStrong" color={isIncrease ? 'success' : 'text'}>
          {isIncrease ? `+${magnitude}` : `−${magnitude}`}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
});
