import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useWindowLayout } from './useWindowLayout';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
};

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message. An error or a success is the result of an action, so it is also announced. */
export function Banner({ tone, message, title, icon, action }: BannerProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const { isNarrow, hasLargeText } = useWindowLayout();
  const isStacked = hasLargeText || (isNarrow && title !== undefined);
  const isResult = tone === 'error' || tone === 'success';
  useAnnouncement(isResult ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <Card color={background} style={[styles.banner, !isStacked && styles.inlineBanner]}>
      <View
        accessible
        role={isResult ? 'alert' : undefined}
        style={[styles.content, !isStacked && styles.inlineContent, title === undefined && styles.centered]}
      >
        <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={foreground} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={title === undefined ? foreground : 'text'}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, isStacked && styles.stackedAction]}>
          <Text variant="label" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, paddingVertical: 14 },
  inlineBanner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flexDirection: 'row', gap: spacing.md },
  inlineContent: { flex: 1 },
  centered: { alignItems: 'center' },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
  // The negative margin gives a 44-point target without making the banner taller.
  action: { padding: spacing.md, margin: -spacing.md },
  stackedAction: { alignSelf: 'flex-end' },
});
