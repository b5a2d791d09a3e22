import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { fontFamilies, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const TAB_BAR_HEIGHT = 56;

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

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Home', 'home-variant-outline', 'home-variant')} />
      <Tabs.Screen name="review" options={createTabOptions('Review', 'cards-outline', 'cards')} />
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
  label: { ...typography.footnote, fontFamily: fontFamilies.semiBold },
});
