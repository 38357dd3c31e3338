import type { ComponentType } from 'react';

import type { MapViewProps } from './mapView';
import type { Camera } from './settings';

/** Phone-only views, handed in by the entry point. Each fills its parent. */
export interface PlatformViews {
  /** Null when the build has no map token. */
  MapView: ComponentType<MapViewProps> | null;
  /** The recorder's live picture, without the overlay. */
  CameraPreview: ComponentType;
  /** For aiming the mount. Never mounted during a drive. */
  Viewfinder: ComponentType<{ camera: Camera }>;
}
