import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDriveActive } from '../../hooks/useIsDriveActive';
import { spacing } from '../../theme';
import { DriveBar } from './DriveBar';

/** Puts the drive bar under a screen, and takes over that screen's bottom inset while it shows. */
export function DriveBarLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isDriveActive = useIsDriveActive();
  const screenInsets = useMemo(
    () => (isDriveActive ? { ...insets, bottom: spacing.sm } : insets),
    [insets, isDriveActive],
  );
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
      {isDriveActive && <DriveBar bottomInset={insets.bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
