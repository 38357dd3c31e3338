import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '../../contexts/ServicesContext';
import { ColorSchemeContext } from '../../contexts/ThemeContext';
import { ViewsContext } from '../../contexts/ViewsContext';
import { useChosenColorScheme } from '../../hooks/useChosenColorScheme';
import type { Services } from '../../types/services';
import type { PlatformViews } from '../../types/views';

export interface AppProvidersProps {
  services: Services;
  views: PlatformViews;
  children: ReactNode;
}

export function AppProviders({ services, views, children }: AppProvidersProps): ReactElement {
  const scheme = useChosenColorScheme(services.settings);
  return (
    <ServicesContext value={services}>
      <ViewsContext value={views}>
        <ColorSchemeContext value={scheme}>
          <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
        </ColorSchemeContext>
      </ViewsContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
