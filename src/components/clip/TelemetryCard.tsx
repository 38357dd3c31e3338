import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackController } from '../../hooks/playbackController';
import { getClipTrace } from '../../hooks/useClipTelemetry';
import { useFormatter } from '../../hooks/useFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { Clip } from '../../types/footage';
import type { MapContent } from '../../types/map';
import { getClipFigures, type TimedSample } from '../../utils/clipFigures';
import { joinQuantity } from '../../utils/formatter';
import { getBounds } from '../../utils/geo';
import { AppMap } from '../map/AppMap';
import { Card, EmptyState, QuantityText, type Stat, Text } from '../ui';

const MAP_PADDING = { top: 20, right: 28, bottom: 24, left: 28 };

interface TelemetryCardProps {
  clip: Clip;
  samples: TimedSample[];
  store: PlaybackController['store'];
  /** Puts smaller figures above the map, where they are in view without scrolling. */
  isCompact: boolean;
}

function getTraceContent(samples: TimedSample[]): MapContent | null {
  if (samples.length === 0) return null;
  const segments = getClipTrace(samples);
  return {
    camera: { kind: 'bounds', bounds: getBounds(segments.flat()), padding: MAP_PADDING },
    lines: [{ id: 'trace', role: 'route', segments }],
  };
}

/** The map marker and the figures of the frame on screen. */
export function TelemetryCard({
  clip,
  samples,
  store,
  isCompact,
}: TelemetryCardProps): ReactElement {
  const { units } = useFormatter();
  const trace = useMemo(() => getTraceContent(samples), [samples]);
  const positionS = useStore(store, (state) => state.positionS);
  const { sample, speed, heading, time } = getClipFigures(clip, samples, positionS, units);
  return (
    <Card padding="none" style={[styles.card, isCompact && styles.compactCard]}>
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
      <View style={[styles.figures, isCompact && styles.compactFigures]}>
        <Figure label={strings.clip.speed} quantity={speed} isCompact={isCompact} />
        <Figure label={strings.clip.heading} quantity={heading} isCompact={isCompact} />
        <Figure label={strings.clip.time} quantity={time} isCompact={isCompact} />
      </View>
    </Card>
  );
}

/** Has a fixed width, so that the row holds still while the values change. */
function Figure({ label, quantity, isCompact }: Stat & { isCompact: boolean }): ReactElement {
  return (
    <View accessible aria-label={`${label} ${joinQuantity(quantity)}`} style={styles.figure}>
      <QuantityText
        quantity={quantity}
        variant={isCompact ? 'headline' : 'title'}
        unitVariant={isCompact ? 'caption' : 'label'}
      />
      {!isCompact && (
        <Text variant="caption" color="textSubtle">
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { flexDirection: 'column-reverse' },
  map: { flexGrow: 1, justifyContent: 'center', minHeight: 84 },
  figures: { flexDirection: 'row', paddingLeft: spacing.lg, paddingVertical: spacing.md },
  compactFigures: { paddingVertical: spacing.sm },
  figure: { flex: 1 },
});
