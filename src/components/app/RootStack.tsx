import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import { useDriveNavigation } from '../../hooks/useDriveNavigation';
import { useRecordingToasts } from '../../hooks/useRecordingToasts';
import { StartDriveProvider } from '../drive/StartDriveProvider';
import { DriveBarLayout } from './DriveBarLayout';

/** The tabs draw the drive bar above their tab bar, and Drive needs none. */
const SCREENS_WITHOUT_DRIVE_BAR = ['(tabs)', 'drive'];

export function RootStack(): ReactElement {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useDriveNavigation();
  useRecordingToasts();
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StartDriveProvider>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) =>
            SCREENS_WITHOUT_DRIVE_BAR.includes(route.name) ? (
              children
            ) : (
              <DriveBarLayout>{children}</DriveBarLayout>
            )
          }
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="drive" options={{ animation: 'fade', gestureEnabled: false }} />
        </Stack>
      </StartDriveProvider>
    </ThemeProvider>
  );
}
