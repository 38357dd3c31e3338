import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { DirectionsRoute } from '../../types/directions';
import type { MapCamera } from '../../types/map';
import type { Place } from '../../types/place';
import { AppMap } from '../map/AppMap';
import { getAlternativesCamera, getAlternativesLayers } from '../map/routeContent';
import { PANEL_OVERLAP } from '../ui';

const MARGIN = 48;

interface AlternativesMapProps {
  destination: Place;
  routes: DirectionsRoute[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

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
    return getAlternativesCamera(destination, routes, padding);
  }, [destination, routes, top, bottom, left]);

  const { lines, pins } = useMemo(
    () => getAlternativesLayers(destination, routes, selectedIndex, formatter),
    [destination, formatter, routes, selectedIndex],
  );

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
