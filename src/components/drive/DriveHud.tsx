import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DriveLayout } from '../../hooks/useDriveScreen';
import { radius, spacing } from '../../theme';
import { useSurfaceStyles } from '../ui';
import { CameraInset, MapInset } from './DriveInsets';
import { DriveToolbar } from './DriveToolbar';
import { ManeuverBanner } from './ManeuverBanner';
import { RecordingPill } from './RecordingPill';
import { RouteEstimate } from './RouteEstimate';
import { Speedometer } from './Speedometer';
import { CapturePills, StoragePill } from './StatusPills';

export const SIDE_COLUMN_WIDTH = 310;

interface HudProps {
  layout: DriveLayout;
  notice: ReactNode;
}

/** The camera inset or the REC pill, with the pills that qualify it. */
function RecordingStatus({ layout }: { layout: DriveLayout }): ReactElement | null {
  const { hasOpenTrip, isCompact, isLandscape, isMapPrimary, swapViews } = layout;
  if (!hasOpenTrip) return null;
  return (
    <View style={[styles.group, isLandscape && !isMapPrimary ? styles.statusRow : styles.status]}>
      {isMapPrimary ? <CameraInset isCompact={isCompact} onPress={swapViews} /> : <RecordingPill />}
      <CapturePills showsQuality={!isMapPrimary} />
      {isLandscape && <StoragePill />}
    </View>
  );
}

export function PortraitHud({ layout, notice }: HudProps): ReactElement {
  const { isCompact, isGuiding, isMapPrimary, swapViews } = layout;
  return (
    <>
      <View style={styles.group}>
        {isGuiding && <ManeuverBanner isCompact={isCompact} />}
        <View style={[styles.group, styles.row]}>
          <DriveToolbar isGuiding={isGuiding} isVertical={!isCompact} />
          <RecordingStatus layout={layout} />
        </View>
      </View>
      <View style={[styles.group, styles.bottom]}>
        <View style={[styles.group, styles.row, styles.alignedEnd]}>
          <Speedometer />
          {!isMapPrimary && <MapInset isCompact={isCompact} onPress={swapViews} />}
        </View>
        {notice}
      </View>
    </>
  );
}

export function LandscapeHud({ layout, notice }: HudProps): ReactElement {
  const { floating } = useSurfaceStyles();
  const { isGuiding, isMapPrimary, swapViews } = layout;
  return (
    <View style={[styles.group, styles.columns]}>
      <View style={[styles.group, styles.sideColumn]}>
        {isGuiding ? (
          <ManeuverBanner isCompact={false} />
        ) : (
          <DriveToolbar isGuiding={false} isVertical={false} />
        )}
        <View style={[styles.group, styles.bottom]}>
          <View style={[styles.group, styles.row, styles.alignedEnd]}>
            <Speedometer />
            {isGuiding && <DriveToolbar isGuiding isVertical={false} />}
          </View>
          {isGuiding && (
            <View style={[styles.estimate, floating]}>
              <RouteEstimate />
            </View>
          )}
        </View>
      </View>
      <View style={[styles.group, styles.mainColumn]}>
        <RecordingStatus layout={layout} />
        <View style={[styles.group, styles.bottom, styles.alignedEnd]}>
          {!isMapPrimary && <MapInset isCompact={false} onPress={swapViews} />}
        </View>
        <View style={[styles.group, styles.bottom]}>{notice}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  alignedEnd: { alignItems: 'flex-end' },
  bottom: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  status: { flexShrink: 1, alignItems: 'flex-end' },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  columns: { flex: 1, flexDirection: 'row' },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
  mainColumn: { flex: 1 },
  estimate: { padding: spacing.sm, paddingLeft: spacing.lg, borderRadius: radius.card + 4 },
});
