import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackController } from '../../hooks/playbackController';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { Clip } from '../../types/footage';
import type { MapContent } from '../../types/map';
import { getClipFigures, type TimedSample } from '../../utils/clipFigures';
import { getBounds } from '../../utils/geo';
import { AppMap } from '../map/AppMap';
import { Card, EmptyState, StatRow } from '../ui';

const MAP_PADDING = { top: 24, right: 28, bottom: 28, left: 28 };

interface TelemetryCardProps {
  clip: Clip;
  samples: TimedSample[];
  store: PlaybackController['store'];
}

function getTraceContent(samples: TimedSample[]): MapContent | null {
  if (samples.length === 0) return null;
  return {
    camera: { kind: 'bounds', bounds: getBounds(samples), padding: MAP_PADDING },
    lines: [{ id: 'trace', role: 'route', segments: [samples] }],
  };
}

/** The map marker and the figures of the frame on screen. */
export function TelemetryCard({ clip, samples, store }: TelemetryCardProps): ReactElement {
  const { units } = useFormatter();
  const trace = useMemo(() => getTraceContent(samples), [samples]);
  const positionS = useStore(store, (state) => state.positionS);
  const { sample, speed, heading, time } = getClipFigures(clip, samples, positionS, units);
  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.map}>
        {trace ? (
          <AppMap
            {...trace}
            position={sample}
            positionMarker="dot"
            isPositionGliding={false}
            isInteractive={false}
          />
        ) : (
          <EmptyState isCompact icon="location-outline" {...strings.clip.noTelemetry} />
        )}
      </View>
      <View style={styles.figures}>
        <StatRow
          stats={[
            { label: strings.clip.speed, quantity: speed },
            { label: strings.clip.heading, quantity: heading },
            { label: strings.clip.time, quantity: time },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, justifyContent: 'center', minHeight: 120 },
  figures: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
