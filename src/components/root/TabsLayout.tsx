import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useDueCards } from '@/hooks/useReviewCards';
import { spacing } from '@/theme/tokens';
import { fontFamilies, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function createTabOptions(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={focusedIcon} size={26} color="primary" />
      ) : (
        <Icon name={icon} size={26} color="textSecondary" />
      ),
  };
}

function createReviewTabOptions(dueCount: number): BottomTabNavigationOptions {
  const options = createTabOptions('Review', 'cards-outline', 'cards');
  if (dueCount === 0) {
    return options;
  }
  return {
    ...options,
    tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
    tabBarAccessibilityLabel: `Review, ${dueCount} due`,
  };
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <MiniPlayer style={styles.miniPlayer} />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dueCount = useDueCards().length;

  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, as the system's own tab bars do.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.primary, color: colors.onPrimary }],
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Home', 'home-variant-outline', 'home-variant')} />
      <Tabs.Screen name="review" options={createReviewTabOptions(dueCount)} />
      <Tabs.Screen
        name="plan"
        options={createTabOptions('Plan', 'calendar-check-outline', 'calendar-check')}
      />
      <Tabs.Screen
        name="account"
        options={createTabOptions('Account', 'account-circle-outline', 'account-circle')}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  miniPlayer: { marginHorizontal: spacing.sm, marginVertical: 6 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 11 },
  label: { ...typography.footnote, fontFamily: fontFamilies.semiBold },
});
