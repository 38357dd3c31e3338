import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { maxContentWidth } from '../../theme';

interface ScreenProps {
  /** On a tab, the tab bar already keeps content clear of the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** The background and safe area of a screen. Its content is centered on wide displays. */
export function Screen({ isTab = false, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: isTab ? 0 : insets.bottom,
        },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: maxContentWidth },
});
