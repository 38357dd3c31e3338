import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './components/app/AppProviders';
import { fontFiles } from './theme/fontFiles';

const screens = require.context('../app');

export function App(props: Omit<AppProvidersProps, 'children'>): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  // The native splash screen stays up until the router mounts. A font error is no reason to stop.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders {...props}>
      <ExpoRoot context={screens} />
    </AppProviders>
  );
}
