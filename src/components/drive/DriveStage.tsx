import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DriveLayout } from '../../hooks/useDriveScreen';
import { spacing } from '../../theme';
import { PANEL_OVERLAP } from '../ui';
import { DriveCamera } from './DriveCamera';
import { DriveMap } from './DriveMap';
import { LandscapeHud, PortraitHud, SIDE_COLUMN_WIDTH } from './DriveHud';
import { DriveNotice } from './DriveNotice';
import { LiveOverlay } from './LiveOverlay';

const MARKER_HEIGHT_FRACTION = 0.76;
const MARKER_CLEARANCE = 44;
const ATTRIBUTION_HEIGHT = 24;

/** The large map or camera picture, with everything that floats over it. */
export function DriveStage({ layout }: { layout: DriveLayout }): ReactElement {
  const { isLandscape, isMapPrimary } = layout;
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const coveredBottom = isLandscape ? 0 : PANEL_OVERLAP;
  const noticeTop = height - coveredBottom - ATTRIBUTION_HEIGHT - noticeHeight;
  const markerY = Math.min(height * MARKER_HEIGHT_FRACTION, noticeTop - MARKER_CLEARANCE);
  // The marker sits in the middle of the area that the padding leaves.
  const mapPadding = useMemo(
    () => ({
      top: Math.max(0, 2 * markerY - height),
      right: 0,
      bottom: 0,
      left: isLandscape ? SIDE_COLUMN_WIDTH : 0,
    }),
    [markerY, height, isLandscape],
  );
  const notice = (
    <View onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}>
      <DriveNotice isGuiding={layout.isGuiding} />
    </View>
  );
  const hudMargins = {
    marginTop: Math.max(insets.top, spacing.md),
    marginLeft: Math.max(insets.left, spacing.md),
    marginBottom: isMapPrimary ? coveredBottom + ATTRIBUTION_HEIGHT : spacing.md,
  };

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {isMapPrimary ? (
        <DriveMap
          padding={mapPadding}
          attributionInset={{ bottom: coveredBottom, left: insets.left }}
        />
      ) : (
        <DriveCamera />
      )}
      <View style={[styles.hud, hudMargins]}>
        {isLandscape ? (
          <LandscapeHud layout={layout} notice={notice} />
        ) : (
          <PortraitHud layout={layout} notice={notice} />
        )}
      </View>
      {!isMapPrimary && (
        <LiveOverlay
          layout={isLandscape ? 'oneLine' : 'twoLines'}
          style={{ paddingBottom: spacing.sm + (isLandscape ? insets.bottom / 2 : coveredBottom) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  hud: { flex: 1, marginRight: spacing.md, pointerEvents: 'box-none' },
});
