import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useIsDriveActive } from '../../hooks/useIsDriveActive';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';
import { DriveBar } from './DriveBar';

const TABS: { name: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'index', label: strings.app.tabs.map, icon: 'map-outline', selectedIcon: 'map' },
  {
    name: 'routes',
    label: strings.app.tabs.routes,
    icon: 'trail-sign-outline',
    selectedIcon: 'trail-sign',
  },
  { name: 'library', label: strings.app.tabs.library, icon: 'film-outline', selectedIcon: 'film' },
  {
    name: 'settings',
    label: strings.app.tabs.settings,
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const isDriveActive = useIsDriveActive();
  const isLandscape = useIsLandscape();
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outline,
    paddingBottom: Math.max(insets.bottom - spacing.sm, 0),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View>
      {isDriveActive && <DriveBar />}
      <View role="tablist" style={[styles.bar, barStyle]}>
        {TABS.map(({ name, label, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index].name === name;
          const color = isSelected ? 'primaryText' : 'textSubtle';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isLandscape ? styles.inlineTab : styles.stackedTab]}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stackedTab: { gap: 2, paddingVertical: spacing.sm },
  inlineTab: { flexDirection: 'row', gap: spacing.sm },
});
