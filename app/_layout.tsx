import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { RootStack } from '../src/components/app/RootStack';
import { StartupGate } from '../src/components/app/StartupGate';
import { ToastProvider } from '../src/components/ui';
import { useTheme } from '../src/contexts/ThemeContext';

export { UnexpectedErrorScreen as ErrorBoundary } from '../src/components/app/UnexpectedErrorScreen';

/** Keeps the tabs beneath a screen that a link opened. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const { scheme } = useTheme();
  return (
    <ToastProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <StartupGate>
        <RootStack />
      </StartupGate>
    </ToastProvider>
  );
}
