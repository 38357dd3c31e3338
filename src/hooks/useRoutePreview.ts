import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import type { RoutePreviewState } from '../types/routePreview';
import { useStartDrive } from './useStartDrive';

interface RoutePreviewModel extends RoutePreviewState {
  isStarting: boolean;
  selectRoute(index: number): void;
  startSelectedRoute(shouldRecord: boolean): void;
}

/** The shared preview. Leaving the screen closes it, and closing it elsewhere leaves the screen. */
export function useRoutePreview(): RoutePreviewModel {
  const { routePreview } = useServices();
  const { startDrive, isStarting } = useStartDrive();
  const router = useRouter();
  const state = useStore(routePreview.store);
  const { destination, routes, selectedIndex } = state;

  useEffect(() => routePreview.closePreview, [routePreview]);
  useFocusEffect(
    useCallback(() => {
      if (!destination) router.dismissTo('/');
    }, [destination, router]),
  );

  return {
    ...state,
    isStarting,
    selectRoute: routePreview.selectRoute,
    startSelectedRoute(shouldRecord) {
      if (!destination) return;
      startDrive({
        target: { kind: 'destination', destination, route: routes[selectedIndex] },
        shouldRecord,
      });
    },
  };
}
