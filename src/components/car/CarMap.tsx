import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../theme';
import { fontFiles } from '../../theme/fontFiles';
import type { CarDisplay, CarStatus } from '../../types/carDisplay';
import type { MapPadding } from '../../types/map';
import { Pill } from '../drive/Pill';
import { AppMap } from '../map/AppMap';
import { useCarMapContent } from './useCarMapContent';

const PILL_PROPS = {
  recording: { icon: 'ellipse', iconColor: 'recordingOnVideo' },
  warning: { icon: 'warning', color: 'warningOnVideo' },
  neutral: { icon: 'videocam-off' },
} as const satisfies Record<CarStatus['kind'], object>;

interface CarMapProps {
  carDisplay: CarDisplay;
  /** The edges that the car's own panels and buttons cover. Must keep its identity. */
  insets: MapPadding;
  height: number;
}

function CarStatuses({ carDisplay, insets }: Omit<CarMapProps, 'height'>): ReactElement {
  const statuses = useStore(carDisplay.store, (state) => state?.statuses);
  return (
    <View role="status" style={[styles.statuses, insets]}>
      {statuses?.map(({ kind, text }, index) => (
        <Pill key={index} {...PILL_PROPS[kind]}>
          {text}
        </Pill>
      ))}
    </View>
  );
}

/** What the app draws beneath the car's templates. Touches go to the car, never to this view. */
export function CarMap({ carDisplay, insets, height }: CarMapProps): ReactElement | null {
  // The car can start the app with no phone screen to load the fonts.
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  const content = useCarMapContent(carDisplay, insets, height);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <>
      <AppMap {...content} isInteractive={false} attributionInset={insets} />
      <CarStatuses carDisplay={carDisplay} insets={insets} />
    </>
  );
}

const styles = StyleSheet.create({
  statuses: {
    position: 'absolute',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: spacing.sm,
    pointerEvents: 'none',
  },
});
