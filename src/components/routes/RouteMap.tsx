import { type ReactElement, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing, touchSize } from '../../theme';
import type { Bounds, LatLon } from '../../types/geo';
import type { MapCamera, MapLine, MapPin } from '../../types/map';
import { AppMap } from '../map/AppMap';
import { PANEL_OVERLAP } from '../ui';

export function RouteMap({
  segments,
  bounds,
}: {
  segments: LatLon[][];
  bounds: Bounds;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsLandscape() ? insets.bottom : PANEL_OVERLAP;
  const camera = useMemo<MapCamera>(() => {
    const padding = {
      top: insets.top + touchSize.standard + spacing.xxl,
      right: spacing.xxl,
      bottom: bottomInset + spacing.xxl,
      left: insets.left + spacing.xxl,
    };
    return { kind: 'bounds', bounds, padding };
  }, [bottomInset, bounds, insets.left, insets.top]);

  const content = useMemo(() => {
    const points = segments.flat();
    const lines: MapLine[] = [{ id: 'route', role: 'route', segments }];
    const pins: MapPin[] = [
      { ...points[0], id: 'start', kind: 'start' },
      { ...points[points.length - 1], id: 'end', kind: 'destination' },
    ];
    return { lines, pins };
  }, [segments]);

  return (
    <AppMap
      camera={camera}
      attributionInset={{ bottom: bottomInset, left: insets.left }}
      {...content}
    />
  );
}
