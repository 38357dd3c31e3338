import type { Bounds, LatLon } from '../../types/geo';
import type { MapCamera, MapPadding, MapPosition } from '../../types/map';
import type { CameraMove } from '../../types/mapView';
import { getGlideDurationMs } from './glide';
import { projectPosition, unprojectPoint } from './mercator';

const TILE_SIZE_PX = 512;
const MAX_FIT_ZOOM = 16;
const MIN_FIT_SIZE_PX = 48;
const EASE_DURATION_MS = 250;
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface ViewSize {
  width: number;
  height: number;
}

export interface CameraInput {
  camera: MapCamera;
  position: MapPosition | null;
  /** Null before the first layout. */
  viewSize: ViewSize | null;
}

/** Scales down `padding` that would leave less than `MIN_FIT_SIZE_PX` of the view. */
function limitPadding({ top, right, bottom, left }: MapPadding, size: ViewSize): MapPadding {
  const getScale = (viewPx: number, paddingPx: number): number =>
    Math.min(1, Math.max(0, viewPx - MIN_FIT_SIZE_PX) / Math.max(1, paddingPx));
  const xScale = getScale(size.width, left + right);
  const yScale = getScale(size.height, top + bottom);
  return { top: top * yScale, right: right * xScale, bottom: bottom * yScale, left: left * xScale };
}

function fitBounds(
  bounds: Bounds,
  padding: MapPadding,
  size: ViewSize,
): { center: LatLon; zoom: number } {
  const northwest = projectPosition({ lat: bounds.north, lon: bounds.west });
  const southeast = projectPosition({ lat: bounds.south, lon: bounds.east });
  const worldSizePx = Math.min(
    (size.width - padding.left - padding.right) / (southeast.x - northwest.x),
    (size.height - padding.top - padding.bottom) / (southeast.y - northwest.y),
  );
  return {
    center: unprojectPoint({
      x: (northwest.x + southeast.x) / 2,
      y: (northwest.y + southeast.y) / 2,
    }),
    zoom: Math.max(0, Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePx / TILE_SIZE_PX))),
  };
}

/** Returns `previous` while the position or view size that the camera needs is unknown. */
export function getCameraMove(
  { camera, position, viewSize }: CameraInput,
  previous: CameraMove | null,
  isMotionReduced: boolean,
): CameraMove | null {
  const canAnimate = previous !== null && !isMotionReduced;
  const northUpMove = {
    headingDeg: 0,
    pitchDeg: 0,
    durationMs: canAnimate ? EASE_DURATION_MS : 0,
    easing: 'ease',
  } as const;

  switch (camera.kind) {
    case 'center': {
      const { center, zoom, padding = NO_PADDING } = camera;
      return { ...northUpMove, center, zoom, padding };
    }
    case 'bounds': {
      if (!viewSize) return previous;
      const padding = limitPadding(camera.padding, viewSize);
      return { ...northUpMove, ...fitBounds(camera.bounds, padding, viewSize), padding };
    }
    case 'follow': {
      if (!position) return previous;
      return {
        center: { lat: position.lat, lon: position.lon },
        zoom: camera.zoom,
        headingDeg: position.headingDeg ?? previous?.headingDeg ?? 0,
        pitchDeg: camera.pitchDeg,
        padding: camera.padding ?? NO_PADDING,
        durationMs: canAnimate ? getGlideDurationMs(previous.center, position) : 0,
        easing: 'linear',
      };
    }
  }
}
