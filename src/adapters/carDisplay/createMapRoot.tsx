import { type RootComponentInitialProps, useSafeAreaInsets } from '@iternio/react-native-auto-play';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';

import { AppProviders } from '../../components/app/AppProviders';
import { CarMap } from '../../components/car/CarMap';
import { ColorSchemeContext } from '../../contexts/ThemeContext';
import type { ColorScheme } from '../../theme';
import type { CarDisplay } from '../../types/carDisplay';
import type { Services } from '../../types/services';
import type { ReadableStore } from '../../types/store';
import type { PlatformViews } from '../../types/views';

export interface CarDependencies {
  carDisplay: CarDisplay;
  services: Services;
  views: PlatformViews;
}

/** The React root on the car's screen. It follows the car's day and night mode, not the phone's. */
export function createMapRoot(
  { carDisplay, services, views }: CarDependencies,
  changedSchemeStore: ReadableStore<ColorScheme | null>,
): ComponentType<RootComponentInitialProps> {
  return function MapRoot({ colorScheme: initialScheme, window }) {
    const changedScheme = useStore(changedSchemeStore);
    const insets = useSafeAreaInsets();
    return (
      <AppProviders services={services} views={views}>
        <ColorSchemeContext value={changedScheme ?? initialScheme}>
          <CarMap carDisplay={carDisplay} insets={insets} height={window.height} />
        </ColorSchemeContext>
      </AppProviders>
    );
  };
}
