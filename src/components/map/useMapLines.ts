import { useMemo, useState } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { LatLon } from '../../types/geo';
import type { MapLine } from '../../types/map';
import type { LineSource, MapViewProps } from '../../types/mapView';
import { createRouteLayers, createStaticLayers } from './lineLayers';
import { getLineProgress, measureLine } from './lineProgress';
import { toCoordinate } from './mercator';

interface Segment {
  lineId: string;
  points: LatLon[];
}

/** The drawable segments with `role`. The array is stable while their point arrays are. */
function useSegments(lines: MapLine[], role: MapLine['role']): Segment[] {
  const segments = lines
    .filter((line) => line.role === role)
    .flatMap((line) => line.segments.map((points) => ({ lineId: line.id, points })))
    .filter(({ points }) => points.length >= 2);
  const [previous, setPrevious] = useState(segments);
  const isUnchanged =
    segments.length === previous.length &&
    segments.every(
      ({ lineId, points }, index) =>
        lineId === previous[index].lineId && points === previous[index].points,
    );
  if (!isUnchanged) setPrevious(segments);
  return previous;
}

function useLineSource(id: MapLine['role'], segments: Segment[]): LineSource {
  return useMemo(
    () => ({
      id,
      hasLineMetrics: id === 'route',
      shape: {
        type: 'FeatureCollection',
        features: segments.map(({ lineId, points }, segmentIndex) => ({
          type: 'Feature',
          properties: { lineId, segmentIndex },
          geometry: { type: 'LineString', coordinates: points.map(toCoordinate) },
        })),
      },
    }),
    [id, segments],
  );
}

/** One source per role, so that progress and a moving connector never resend the route. */
export function useMapLines(
  lines: MapLine[],
  travelledFraction: number,
): Pick<MapViewProps, 'sources' | 'layers'> {
  const { colors } = useTheme();
  const routeSegments = useSegments(lines, 'route');
  const sources = [
    useLineSource('alternative', useSegments(lines, 'alternative')),
    useLineSource('connector', useSegments(lines, 'connector')),
    useLineSource('route', routeSegments),
  ];

  const measures = useMemo(
    () => measureLine(routeSegments.map(({ points }) => points)),
    [routeSegments],
  );
  const staticLayers = useMemo(() => createStaticLayers(colors), [colors]);
  const layers = useMemo(
    () => [
      ...staticLayers,
      ...createRouteLayers(colors, getLineProgress(measures, travelledFraction)),
    ],
    [staticLayers, colors, measures, travelledFraction],
  );
  return { sources, layers };
}
