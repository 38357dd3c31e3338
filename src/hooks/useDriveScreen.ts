import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { useIsDriveActive } from './useIsDriveActive';

/** Below this height in portrait, Drive drops its optional parts. */
const COMPACT_HEIGHT = 720;

export interface DriveLayout {
  isGuiding: boolean;
  /** A trip is open, whether or not frames are being written right now. */
  hasOpenTrip: boolean;
  isMapPrimary: boolean;
  isLandscape: boolean;
  isCompact: boolean;
  swapViews(): void;
}

/** Holds only what changes the layout: each part of Drive subscribes to its own figures. */
export function useDriveScreen(): DriveLayout {
  const { drive, guidance, recording } = useServices();
  const router = useRouter();
  const { width, height } = useWindowDimensions();
  const isActive = useIsDriveActive();
  const isGuiding = useStore(guidance.store, (state) => state.status !== 'idle');
  const hasOpenTrip = useStore(recording.store, (state) => state.status !== 'idle');
  // A swap holds until guidance starts or ends, which each bring their own default.
  const [swappedWhileGuiding, setSwappedWhileGuiding] = useState<boolean | null>(null);
  const isSwapped = swappedWhileGuiding === isGuiding;

  useFocusEffect(
    useCallback(() => {
      if (isActive) return;
      const { tripId } = drive.store.getState();
      if (tripId) router.replace(`/trip/${tripId}?summary=1`);
      else router.dismissTo('/');
    }, [drive, isActive, router]),
  );

  return {
    isGuiding,
    hasOpenTrip,
    isMapPrimary: !hasOpenTrip || isGuiding !== isSwapped,
    isLandscape: width > height,
    isCompact: width <= height && height < COMPACT_HEIGHT,
    swapViews: () => setSwappedWhileGuiding(isSwapped ? null : isGuiding),
  };
}
