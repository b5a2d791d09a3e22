import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/theme/colors';
import { ThemeScope } from '@/theme/ThemeScope';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ScreenBannerContext } from './ScreenBannerContext';
import { useWindowLayout } from './useWindowLayout';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the body. */
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** False gives a plain body without margins, for a screen that has its own list. */
  scrollable?: boolean;
  /** The colour behind the status bar and the header. */
  headerColor?: ColorName;
  backgroundColor?: ColorName;
}

export function Screen({
  children,
  header,
  footer,
  scrollable = true,
  backgroundColor = 'background',
  headerColor = backgroundColor,
}: ScreenProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  const { hasLargeText } = useWindowLayout();
  // With large text a pinned footer would cover most of a small phone, so it scrolls with the body.
  const isFooterPinned = !scrollable || !hasLargeText;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors[backgroundColor], paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {/* The StatusBar that mounts last wins, and a screen can finish loading underneath the player. */}
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ backgroundColor: colors[headerColor], paddingTop: insets.top }}>
          <ThemeScope filled={false}>{banner}</ThemeScope>
          {header}
        </View>
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
            {!isFooterPinned && footer}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {isFooterPinned && footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.md },
});

/** The margins of a scrollable Screen, for the contentContainerStyle of a list. */
export const screenContentStyle = styles.content;
