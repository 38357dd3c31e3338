import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '../../i18n';
import type { LatLon } from '../../types/geo';
import type { MapContent } from '../../types/map';
import { getBounds } from '../../utils/geo';
import { AppMap } from '../map/AppMap';
import { Card, EmptyState } from '../ui';

const MAP_PADDING = { top: 32, right: 32, bottom: 36, left: 32 };

function getMapContent(trace: LatLon[][]): MapContent | null {
  const points = trace.flat();
  if (points.length === 0) return null;
  return {
    camera: { kind: 'bounds', bounds: getBounds(points), padding: MAP_PADDING },
    lines: [{ id: 'trace', role: 'route', segments: trace }],
    pins: [
      { ...points[0], id: 'start', kind: 'start' },
      { ...points[points.length - 1], id: 'end', kind: 'destination' },
    ],
  };
}

export function TripMap({ trace }: { trace: LatLon[][] }): ReactElement {
  const content = useMemo(() => getMapContent(trace), [trace]);
  return (
    <Card padding="none" style={styles.card}>
      {content ? (
        <AppMap {...content} isInteractive={false} />
      ) : (
        <EmptyState isCompact icon="location-outline" {...strings.trip.noLocation} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 188, justifyContent: 'center' },
});
