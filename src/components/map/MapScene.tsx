import { type ComponentType, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import type { MapContent, MapPin } from '../../types/map';
import type { MapMarker, MapViewProps } from '../../types/mapView';
import type { ViewSize } from './cameraMove';
import { PinMarker } from './PinMarker';
import { PositionMarker } from './PositionMarker';
import { useMapCamera } from './useMapCamera';
import { useMapLines } from './useMapLines';

interface MapSceneProps extends MapContent {
  MapView: ComponentType<MapViewProps>;
  viewSize: ViewSize | null;
}

function createPinMarker(pin: MapPin, onPinPress: MapContent['onPinPress']): MapMarker {
  const onPress = pin.kind === 'start' || pin.kind === 'destination' ? undefined : onPinPress;
  return {
    id: `pin-${pin.id}`,
    lat: pin.lat,
    lon: pin.lon,
    anchor: pin.kind === 'label' ? 'bottom' : 'center',
    isRaised: pin.isSelected === true,
    isPressable: onPress !== undefined,
    isGliding: false,
    content: <PinMarker pin={pin} onPress={onPress} />,
  };
}

/** The value before the latest change. */
function usePreviousValue(value: number): number {
  const [values, setValues] = useState({ current: value, previous: value });
  if (!Object.is(value, values.current)) setValues({ current: value, previous: values.current });
  return values.previous;
}

/** Turns `MapContent` into what a map library draws. */
export function MapScene({
  MapView,
  viewSize,
  camera,
  lines = [],
  travelledFraction = 0,
  pins = [],
  position = null,
  positionMarker = 'dot',
  isPositionGliding = true,
  isInteractive = true,
  attributionInset = {},
  onPinPress,
  onLinePress,
  onLongPress,
  onUserMove,
}: MapSceneProps): ReactElement {
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { cameraMove, isFollowing, pauseFollowing } = useMapCamera(
    { camera, position, viewSize },
    isMotionReduced,
  );

  // A gliding camera is up to one fix behind, and the line must not dim ahead of the marker.
  const previousFraction = usePreviousValue(travelledFraction);
  const mapLines = useMapLines(
    lines,
    isFollowing ? Math.min(previousFraction, travelledFraction) : travelledFraction,
  );

  const cameraHeadingDeg = cameraMove?.headingDeg ?? 0;
  const positionContent = (
    <PositionMarker
      shape={positionMarker}
      rotationDeg={(position?.headingDeg ?? cameraHeadingDeg) - cameraHeadingDeg}
      pitchDeg={cameraMove?.pitchDeg ?? 0}
    />
  );
  const markers = pins.map((pin) => createPinMarker(pin, onPinPress));
  if (position && !isFollowing) {
    markers.push({
      id: 'position',
      lat: position.lat,
      lon: position.lon,
      anchor: 'center',
      isRaised: true,
      isPressable: false,
      isGliding: isPositionGliding && !isMotionReduced,
      content: positionContent,
    });
  }

  return (
    <>
      <MapView
        {...mapLines}
        isDark={scheme === 'dark'}
        cameraMove={cameraMove}
        markers={markers}
        isInteractive={isInteractive}
        attributionOffset={{
          left: (attributionInset.left ?? 0) + spacing.sm,
          bottom: (attributionInset.bottom ?? 0) + spacing.xs,
        }}
        onLinePress={onLinePress}
        onLongPress={onLongPress}
        onGestureMove={pauseFollowing}
        onGestureEnd={(center) => onUserMove?.(center)}
      />
      {/* While following, the marker is fixed on screen and the library animates the map under it. */}
      {position && isFollowing && (
        <View style={[styles.followArea, cameraMove?.padding]}>{positionContent}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  followArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
