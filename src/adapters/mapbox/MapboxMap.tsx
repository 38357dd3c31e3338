import { type MapState, MapView, MarkerView } from '@rnmapbox/maps';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { LINE_HIT_RADIUS_PX } from '../../components/map/lineLayers';
import { toCoordinate, toLatLon } from '../../components/map/mercator';
import { useMarkerPosition } from '../../components/map/useMarkerPosition';
import type { MapMarker, MapViewProps } from '../../types/mapView';
import { MapboxCamera } from './MapboxCamera';
import { MapboxLines } from './MapboxLines';

const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const LOGO_WIDTH = 88;
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

type PressFeature = Parameters<NonNullable<ComponentProps<typeof MapView>['onPress']>>[0];

function MapboxMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <MarkerView
      coordinate={toCoordinate(useMarkerPosition(marker))}
      anchor={ANCHORS[marker.anchor]}
      isSelected={marker.isRaised}
      pointerEvents={marker.isPressable ? 'auto' : 'none'}
      allowOverlap
    >
      {marker.content}
    </MarkerView>
  );
}

type CornerOffset = MapViewProps['attributionOffset'];

/** iOS measures the position from the map's safe area, and Android from its edges. */
function getLogoPosition(offset: CornerOffset, safeAreaInsets: CornerOffset): CornerOffset {
  if (Platform.OS !== 'ios') return offset;
  return {
    left: Math.max(0, offset.left - safeAreaInsets.left),
    bottom: Math.max(0, offset.bottom - safeAreaInsets.bottom),
  };
}

export function MapboxMap(props: MapViewProps): ReactElement {
  const { cameraMove, layers, isInteractive, attributionOffset, onLinePress } = props;
  const mapRef = useRef<MapView>(null);
  const hasGestureMovedRef = useRef(false);
  const [safeAreaInsets, setSafeAreaInsets] = useState({ left: 0, bottom: 0 });
  const logoPosition = getLogoPosition(attributionOffset, safeAreaInsets);

  async function reportLinePress({ properties }: PressFeature): Promise<void> {
    if (!onLinePress) return;
    const { screenPointX: x, screenPointY: y } = properties;
    const radius = LINE_HIT_RADIUS_PX;
    const hits = await mapRef.current?.queryRenderedFeaturesInRect(
      [y - radius, x - radius, y + radius, x + radius],
      [],
      layers.map((layer) => layer.id),
    );
    const lineId: string | undefined = hits?.features[0]?.properties?.lineId;
    if (lineId !== undefined) onLinePress(lineId);
  }

  function reportGestureMove({ gestures }: MapState): void {
    if (!gestures.isGestureActive) return;
    hasGestureMovedRef.current = true;
    props.onGestureMove();
  }

  // On Android the idle event does not say whether a gesture preceded it.
  function reportGestureEnd({ properties }: MapState): void {
    if (!hasGestureMovedRef.current) return;
    hasGestureMovedRef.current = false;
    props.onGestureEnd(toLatLon(properties.center));
  }

  return (
    <SafeAreaListener onChange={({ insets }) => setSafeAreaInsets(insets)}>
      <MapView
        ref={mapRef}
        style={styles.map}
        styleURL={props.isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
        projection="mercator"
        // Android's SurfaceView ignores rounded corners and the stacking order of an inset.
        surfaceView={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={logoPosition}
        attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
        onPress={reportLinePress}
        onLongPress={({ geometry }) => props.onLongPress?.(toLatLon(geometry.coordinates))}
        onCameraChanged={reportGestureMove}
        onMapIdle={reportGestureEnd}
      >
        {cameraMove && <MapboxCamera move={cameraMove} />}
        <MapboxLines sources={props.sources} layers={layers} />
        {props.markers.map((marker) => (
          <MapboxMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </SafeAreaListener>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
