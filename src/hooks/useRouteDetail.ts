import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { strings } from '../i18n';
import { reverseRouteDetail } from '../services/routes/reverseRouteDetail';
import type { RouteDetail } from '../types/route';
import { useGoBack } from './useGoBack';

export interface RouteDetailModel {
  /** In the chosen direction. */
  route: RouteDetail;
  isReversed: boolean;
  setIsReversed: (isReversed: boolean) => void;
  /** Returns the error to show beside the field, or null when the name was saved. */
  renameRoute: (name: string) => string | null;
  deleteRoute: () => void;
}

/** Null for an unknown id. A deleted route stays shown while its screen slides away. */
export function useRouteDetail(routeId: string): RouteDetailModel | null {
  const { routes, reportError } = useServices();
  const showToast = useShowToast();
  const goBack = useGoBack();
  const [isReversed, setIsReversed] = useState(false);
  const storedRoute = useMemo(() => routes.getRouteDetail(routeId), [routeId, routes]);
  const directedRoute = useMemo(
    () => (storedRoute && isReversed ? reverseRouteDetail(storedRoute) : storedRoute),
    [isReversed, storedRoute],
  );
  const name = useStore(
    routes.store,
    (state) => state.routes.find(({ id }) => id === routeId)?.name,
  );
  if (!directedRoute) return null;

  return {
    route: { ...directedRoute, name: name ?? directedRoute.name },
    isReversed,
    setIsReversed,

    renameRoute(newName) {
      if (!newName.trim()) return strings.routes.rename.blank;
      try {
        routes.renameRoute(routeId, newName);
        return null;
      } catch (error) {
        reportError(error);
        return strings.routes.rename.failed;
      }
    },

    deleteRoute() {
      try {
        routes.deleteRoute(routeId);
        showToast(strings.routes.deletion.done);
        goBack();
      } catch (error) {
        reportError(error);
        showToast(strings.routes.deletion.failed, 'warning');
      }
    },
  };
}
