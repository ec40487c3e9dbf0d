import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, playHaptic } from '../../../src/components/ui';
import { SIZES, SPACING, TYPOGRAPHY } from '../../../src/constants/theme';
import { useTheme } from '../../../src/hooks/use-theme';

const TABS = [
  { name: 'home', title: 'Home', icon: 'wallet' },
  { name: 'agreements', title: 'Agreements', icon: 'shield-checkmark' },
  { name: 'activity', title: 'Activity', icon: 'time' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: () => playHaptic('light') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.tab,
        tabBarStyle: { height: SIZES.tabBar + insets.bottom, paddingTop: SPACING.xxs },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size="large"
                color={focused ? 'text' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
