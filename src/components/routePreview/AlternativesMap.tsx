import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { DirectionsRoute } from '../../types/directions';
import type { MapCamera, MapLine, MapPin } from '../../types/map';
import type { Place } from '../../types/place';
import { findLabelPoint } from '../../utils/findLabelPoint';
import { joinQuantity } from '../../utils/formatter';
import { getBounds } from '../../utils/geo';
import { AppMap } from '../map/AppMap';
import { PANEL_OVERLAP } from '../ui';

const MARGIN = 48;
const DESTINATION_ZOOM = 14;

interface AlternativesMapProps {
  destination: Place;
  routes: DirectionsRoute[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Each route's line and label have its index as their id. */
export function AlternativesMap({
  destination,
  routes,
  selectedIndex,
  onSelect,
}: AlternativesMapProps): ReactElement {
  const formatter = useFormatter();
  const { top, left } = useSafeAreaInsets();
  const bottom = useIsLandscape() ? 0 : PANEL_OVERLAP;

  const camera = useMemo((): MapCamera => {
    const padding = {
      top: top + MARGIN,
      right: MARGIN,
      bottom: bottom + MARGIN,
      left: left + MARGIN,
    };
    if (routes.length === 0)
      return { kind: 'center', center: destination, zoom: DESTINATION_ZOOM, padding };
    return {
      kind: 'bounds',
      bounds: getBounds(routes.flatMap((route) => route.geometry)),
      padding,
    };
  }, [destination, routes, top, bottom, left]);

  const lines = useMemo(
    () =>
      routes.map(({ geometry }, index): MapLine => ({
        id: String(index),
        role: index === selectedIndex ? 'route' : 'alternative',
        segments: [geometry],
      })),
    [routes, selectedIndex],
  );

  const pins = useMemo((): MapPin[] => {
    const geometries = routes.map((route) => route.geometry);
    const labels = routes.map(({ geometry, durationS }, index): MapPin => ({
      ...findLabelPoint(
        geometry,
        geometries.filter((other) => other !== geometry),
      ),
      id: String(index),
      kind: 'label',
      text: joinQuantity(formatter.formatTravelTime(durationS)),
      isSelected: index === selectedIndex,
    }));
    const starts = geometries
      .slice(0, 1)
      .map(([point]): MapPin => ({ ...point, id: 'start', kind: 'start' }));
    return [...starts, { ...destination, id: 'destination', kind: 'destination' }, ...labels];
  }, [destination, formatter, routes, selectedIndex]);

  function selectById(id: string): void {
    if (Number(id) in routes) onSelect(Number(id));
  }

  return (
    <AppMap
      camera={camera}
      lines={lines}
      pins={pins}
      attributionInset={{ bottom, left }}
      onLinePress={selectById}
      onPinPress={selectById}
    />
  );
}
