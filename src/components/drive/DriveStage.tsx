import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DriveLayout } from '../../hooks/useDriveScreen';
import { spacing } from '../../theme';
import { PANEL_OVERLAP } from '../ui';
import { DriveCamera } from './DriveCamera';
import { DriveMap } from './DriveMap';
import { LandscapeHud, PortraitHud, SIDE_COLUMN_WIDTH } from './DriveHud';
import { LiveOverlay } from './LiveOverlay';

/** With this share of the height padded at the top, the marker sits three quarters down. */
const MARKER_TOP_PADDING_FRACTION = 0.54;
const ATTRIBUTION_HEIGHT = 24;

/** The large map or camera picture, with everything that floats over it. */
export function DriveStage({ layout }: { layout: DriveLayout }): ReactElement {
  const { isLandscape, isMapPrimary } = layout;
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const coveredBottom = isLandscape ? 0 : PANEL_OVERLAP;
  const mapPadding = useMemo(
    () => ({
      top: height * MARKER_TOP_PADDING_FRACTION,
      right: 0,
      bottom: coveredBottom,
      left: isLandscape ? SIDE_COLUMN_WIDTH : 0,
    }),
    [height, coveredBottom, isLandscape],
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
        {isLandscape ? <LandscapeHud layout={layout} /> : <PortraitHud layout={layout} />}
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
