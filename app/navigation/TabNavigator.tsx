import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Text } from '@/components';
import { hasPermission, useSession } from '@/store';

import { TAB_SCREENS } from './screenTables';
import { TABS } from './tabs';
import type { TabParams } from './types';

const TAB_BAR_HEIGHT = 56;
const Tab = createBottomTabNavigator<TabParams>();

function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'primaryText' : 'muted'} />,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        weight={focused ? 'bold' : 'regular'}
        color={focused ? 'primaryText' : 'muted'}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { staff } = useSession();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const visibleTabs = TABS.filter(({ requires }) => !requires || hasPermission(staff, requires));

  return (
    <Tab.Navigator screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle: { height } }}>
      {visibleTabs.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name] as ComponentType}
          options={buildTabOptions(t(`account.tabs.${name}`), icon)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // Six English labels fit a 360-point screen only if they may use their item's padding.
  label: { fontSize: 11, maxWidth: '130%' },
});
