import { Camera, type CameraStop } from '@rnmapbox/maps';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { toCoordinate } from '../../components/map/mercator';
import type { CameraMove } from '../../types/mapView';

function toCameraStop(move: CameraMove): CameraStop {
  const animationMode = move.easing === 'linear' ? 'linearTo' : 'easeTo';
  return {
    centerCoordinate: toCoordinate(move.center),
    zoomLevel: move.zoom,
    heading: move.headingDeg,
    pitch: move.pitchDeg,
    padding: {
      paddingTop: move.padding.top,
      paddingRight: move.padding.right,
      paddingBottom: move.padding.bottom,
      paddingLeft: move.padding.left,
    },
    animationDuration: move.durationMs,
    animationMode: move.durationMs === 0 ? 'none' : animationMode,
  };
}

export function MapboxCamera({ move }: { move: CameraMove }): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => toCameraStop({ ...move, durationMs: 0 }));

  // Unlike props, a command also takes a panned map back to an unchanged target.
  useEffect(() => {
    cameraRef.current?.setCamera(toCameraStop(move));
  }, [move]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}
