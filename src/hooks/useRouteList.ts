import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { strings } from '../i18n';
import type { RouteListItem } from '../types/route';

interface RouteList {
  routes: RouteListItem[];
  isImporting: boolean;
  isRejected: boolean;
  importFile: () => void;
  openRoute: (routeId: string) => void;
}

/** Also announces a finished import, once the list is the visible screen. */
export function useRouteList(): RouteList {
  const { routes, routeImport } = useServices();
  const router = useRouter();
  const showToast = useShowToast();
  const result = useStore(routeImport.store, (state) => state.result);
  const openRoute = useCallback(
    (routeId: string) => router.navigate(`/route/${routeId}`),
    [router],
  );

  useFocusEffect(
    useCallback(() => {
      if (!result || result.outcome === 'rejected') return;
      routeImport.dismissResult();
      if (result.outcome === 'cancelled') return;
      showToast(strings.routes[result.outcome]);
      if (result.outcome === 'duplicate') openRoute(result.routeId);
    }, [openRoute, result, routeImport, showToast]),
  );

  return {
    routes: useStore(routes.store, (state) => state.routes),
    isImporting: useStore(routeImport.store, (state) => state.progress !== null),
    isRejected: result?.outcome === 'rejected',
    importFile: () => void routeImport.importPickedFile(),
    openRoute,
  };
}
