import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Common/Icon';
import { COLORS, SPACING } from '@/constants/designTokens';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { routeName: 'index', titleKey: 'tabs.library', icon: 'view-grid-outline' },
  { routeName: 'matches', titleKey: 'tabs.matches', icon: 'sword-cross' },
  { routeName: 'roster', titleKey: 'tabs.roster', icon: 'robot-outline' },
  { routeName: 'settings', titleKey: 'tabs.settings', icon: 'cog-outline' },
] as const satisfies { routeName: string; titleKey: string; icon: IconName }[];

export function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.primary,
        tabBarInactiveTintColor: COLORS.textMuted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? COLORS.primary : COLORS.textMuted} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '600' },
});
