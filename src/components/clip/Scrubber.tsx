import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';

import { useTheme } from '../../contexts/ThemeContext';
import type { PlaybackController } from '../../hooks/playbackController';
import { strings } from '../../i18n';
import { radius, spacing } from '../../theme';
import type { TripEvent } from '../../types/footage';
import type { TimedSample } from '../../utils/clipFigures';
import { joinDetails } from '../../utils/footageText';
import { formatTimer } from '../../utils/formatter';
import { Text } from '../ui';
import { CHART_HEIGHT, createSpeedChart, getFraction } from './speedChart';

const ACCESSIBILITY_STEP_S = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const EVENT_MARK_RADIUS = 6;

interface ChartProps {
  samples: TimedSample[];
  events: TripEvent[];
  durationS: number;
}

interface ScrubberProps extends ChartProps {
  playback: PlaybackController;
}

function findNearestEvent(events: TripEvent[], positionS: number): TripEvent | undefined {
  const getDistanceS = (event: TripEvent): number => Math.abs(event.offsetS - positionS);
  return [...events].sort((a, b) => getDistanceS(a) - getDistanceS(b))[0];
}

/** The speed chart with event marks. Tapping or dragging it seeks. */
export function Scrubber({ playback, samples, events, durationS }: ScrubberProps): ReactElement {
  const { colors } = useTheme();
  const positionS = useStore(playback.store, (state) => state.positionS);
  const [width, setWidth] = useState(0);
  const gesture = useMemo(() => {
    const seekToX = ({ x }: { x: number }): void => playback.seekTo((x / width) * durationS);
    return Gesture.Pan()
      .withTestId('scrubber')
      .enabled(width > 0)
      .minDistance(0)
      .runOnJS(true)
      .onBegin((event) => {
        playback.beginScrub();
        seekToX(event);
      })
      .onUpdate(seekToX)
      .onFinalize(() => playback.endScrub());
  }, [playback, width, durationS]);
  const position = formatTimer(positionS);
  const duration = formatTimer(Math.round(durationS));
  const event = findNearestEvent(events, positionS);

  return (
    <View style={styles.scrubber}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS derives no adjustable trait from `role="slider"`.
          accessibilityRole="adjustable"
          aria-label={strings.clip.scrubber}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationS)}
          aria-valuenow={Math.floor(positionS)}
          aria-valuetext={strings.clip.scrubberValue(position, duration)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            playback.seekBy((actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_S)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          <Chart samples={samples} events={events} durationS={durationS} width={width} />
          <View
            style={[
              styles.playhead,
              { left: getFraction(positionS, durationS) * width, backgroundColor: colors.text },
            ]}
          />
        </View>
      </GestureDetector>
      <View style={styles.labels}>
        <Text variant="detail" color="textSubtle" isTabular>
          {position}
        </Text>
        {event && (
          <Text variant="captionStrong" color="warning" numberOfLines={1} style={styles.event}>
            {joinDetails(strings.trip.eventKinds[event.kind], formatTimer(event.offsetS))}
          </Text>
        )}
        <Text variant="detail" color="textSubtle" isTabular>
          {duration}
        </Text>
      </View>
    </View>
  );
}

const Chart = memo(function Chart({
  samples,
  events,
  durationS,
  width,
}: ChartProps & { width: number }): ReactElement {
  const { colors } = useTheme();
  const { linePath, areaPath, getPoint } = createSpeedChart(samples, durationS, width);
  return (
    <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
      <Rect width={width} height={CHART_HEIGHT} rx={6} fill={colors.primary} opacity={0.08} />
      <Path d={areaPath} fill={colors.primary} opacity={0.22} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.routeLine}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {events.map((event) => {
        const { x, y } = getPoint(event.offsetS);
        return (
          <Circle
            key={event.id}
            testID="event-mark"
            cx={Math.min(Math.max(x, EVENT_MARK_RADIUS), width - EVENT_MARK_RADIUS)}
            cy={y}
            r={EVENT_MARK_RADIUS}
            fill={colors.warning}
            stroke={colors.background}
            strokeWidth={2}
          />
        );
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({
  scrubber: { gap: spacing.xs },
  chart: { height: CHART_HEIGHT },
  playhead: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    width: 4,
    marginLeft: -2,
    borderRadius: radius.round,
  },
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  event: { flexShrink: 1 },
});
