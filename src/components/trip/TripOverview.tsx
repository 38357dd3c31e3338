import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useFootageLinks } from '../../hooks/useFootageLinks';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { strings } from '../../i18n';
import { spacing } from '../../theme';
import type { LatLon } from '../../types/geo';
import type { TripDetail } from '../../types/library';
import {
  formatTripTimes,
  getTripStartMs,
  getTripStatus,
  getTripTitle,
  joinDetails,
  sumSizeBytes,
} from '../../utils/footageText';
import { joinQuantity } from '../../utils/formatter';
import { ClipStrip } from '../library/ClipStrip';
import { Badge, Banner, Card, SectionHeader, StatRow, Text } from '../ui';
import { TripMap } from './TripMap';

interface TripOverviewProps {
  detail: TripDetail;
  trace: LatLon[][];
  isSummary: boolean;
}

export function TripOverview({ detail, trace, isSummary }: TripOverviewProps): ReactElement {
  const { trip, clips, gaps } = detail;
  const formatter = useFormatter();
  const isLandscape = useIsLandscape();
  const recordedS = clips.reduce((sum, clip) => sum + clip.durationS, 0);
  const hasDistance = trace.length > 0 || trip.distanceM > 0;
  const stats = [
    {
      label: strings.trip.distance,
      quantity: hasDistance
        ? formatter.formatDistance(trip.distanceM)
        : { value: strings.common.noValue, unit: '' },
    },
    { label: strings.trip.recorded, quantity: formatter.formatDuration(recordedS) },
    { label: strings.trip.topSpeed, quantity: formatter.formatSpeed(trip.topSpeedMps) },
  ];
  const clipsTitle = joinDetails(
    strings.library.clipCount(clips.length),
    joinQuantity(formatter.formatSize(sumSizeBytes(clips))),
    strings.trip.gapCount(gaps.length),
  );
  return (
    <View style={styles.overview}>
      {isSummary && <SummaryHeading detail={detail} />}
      <StopNotice detail={detail} />
      {!isLandscape && <TripMap trace={trace} />}
      <Card>
        <StatRow stats={stats} />
      </Card>
      <View style={styles.clips}>
        <SectionHeader title={clipsTitle} />
        <View style={styles.fullWidth}>
          <ClipStrip clips={clips} />
        </View>
      </View>
    </View>
  );
}

/** "Today, 14:09 – 14:46". */
export function useTripDateLine(detail: TripDetail): string {
  const { clock } = useServices();
  const formatter = useFormatter();
  const day = formatter.formatDay(getTripStartMs(detail), clock.getWallTimeMs());
  return `${day}, ${formatTripTimes(detail, formatter)}`;
}

function SummaryHeading({ detail }: { detail: TripDetail }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.badges}>
        <Badge tone="success" icon="checkmark-circle" label={strings.trip.saved} />
        {detail.gaps.length > 0 && (
          <Badge
            tone="warning"
            icon="alert-circle"
            label={strings.trip.gapCount(detail.gaps.length)}
          />
        )}
      </View>
      <Text variant="figure" role="heading" numberOfLines={2} style={styles.title}>
        {getTripTitle(detail)}
      </Text>
      <Text color="textSubtle">{useTripDateLine(detail)}</Text>
    </View>
  );
}

function StopNotice({ detail }: { detail: TripDetail }): ReactElement | null {
  const { openLibrary } = useFootageLinks();
  const status = getTripStatus(detail.trip);
  if (status === null || status === 'recording') return null;
  if (status === 'interrupted') return <Banner icon="alert-circle" {...strings.trip.interrupted} />;
  return (
    <Banner
      icon="server"
      {...strings.recording.notices[status]}
      action={{ label: strings.library.open, onPress: openLibrary }}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  heading: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  title: { marginTop: spacing.sm, fontSize: 28, lineHeight: 34 },
  clips: { gap: spacing.sm, paddingTop: spacing.xs },
  fullWidth: { marginHorizontal: -spacing.lg },
});
