import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { RoutePreviewState } from '../types/routePreview';
import { useStartDrive } from './useStartDrive';

interface RoutePreviewModel extends RoutePreviewState {
  selectRoute(index: number): void;
  startSelectedRoute(options: { shouldRecord: boolean }): void;
}

/** The shared preview. Leaving the screen closes it, and closing it elsewhere leaves the screen. */
export function useRoutePreview(): RoutePreviewModel {
  const { drive, routePreview } = useServices();
  const { startDrive } = useStartDrive();
  const router = useRouter();
  const state = useStore(routePreview.store);
  const { destination, routes, selectedIndex } = state;
  const [initialStartCount] = useState(drive.store.getState().startCount);

  useEffect(() => routePreview.closePreview, [routePreview]);
  useFocusEffect(
    useCallback(() => {
      // Starting a drive also closes the preview, and then Drive is already opening.
      const hasDriveStarted = drive.store.getState().startCount !== initialStartCount;
      if (!destination && !hasDriveStarted) router.dismissTo('/');
    }, [destination, drive, initialStartCount, router]),
  );

  return {
    ...state,
    selectRoute: routePreview.selectRoute,
    startSelectedRoute({ shouldRecord }) {
      if (!destination) return;
      startDrive({
        target: { kind: 'destination', destination, route: routes[selectedIndex] },
        shouldRecord,
      });
    },
  };
}
