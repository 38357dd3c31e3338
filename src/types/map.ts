import type { Bounds, LatLon } from './geo';
import type { Place } from './place';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map moves whenever it is given a new camera object, so callers memoize it. */
export type MapCamera =
  | { kind: 'center'; center: LatLon; zoom: number; padding?: MapPadding }
  | { kind: 'bounds'; bounds: Bounds; padding: MapPadding }
  /**
   * Glides with the `position` prop, heading up. `padding` places the marker in the view.
   * A gesture pauses it for a few seconds.
   */
  | { kind: 'follow'; zoom: number; pitchDeg: number; padding?: MapPadding };

export interface MapLine {
  id: string;
  /** A `connector` leads back to the route. */
  role: 'route' | 'alternative' | 'connector';
  segments: LatLon[][];
}

export type MapPin = LatLon & { id: string; isSelected?: boolean } & (
    | { kind: 'place'; category: Place['category']; name: string }
    | { kind: 'start' | 'destination' }
    /** A bubble such as "29 min" beside a route. */
    | { kind: 'label'; text: string }
  );

export interface MapPosition extends LatLon {
  headingDeg: number | null;
}

export interface MapContent {
  camera: MapCamera;
  lines?: MapLine[];
  /** Dims this share of the `route` line, from 0 to 1, without resending the line. */
  travelledFraction?: number;
  pins?: MapPin[];
  /** The marker glides from one position to the next. */
  position?: MapPosition | null;
  positionMarker?: 'dot' | 'arrow';
  /** False for a marker that must keep up with a scrubber. True by default. */
  isPositionGliding?: boolean;
  /** False for a thumbnail map that ignores gestures. True by default. */
  isInteractive?: boolean;
  /** Keeps the attribution, in the bottom left corner, clear of sheets and panels. */
  attributionInset?: Partial<MapPadding>;
  onPinPress?: (pinId: string) => void;
  onLinePress?: (lineId: string) => void;
  onLongPress?: (position: LatLon) => void;
  /** The user finished panning or zooming. */
  onUserMove?: (center: LatLon) => void;
}
