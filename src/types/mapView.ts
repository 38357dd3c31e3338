import type { FeatureCollection, LineString } from 'geojson';
import type { ReactElement } from 'react';

import type { LatLon } from './geo';
import type { MapPadding } from './map';

/** An expression of the Mapbox style specification, which MapLibre shares. */
export type MapExpression = [string, ...unknown[]];

export interface CameraMove {
  center: LatLon;
  zoom: number;
  headingDeg: number;
  pitchDeg: number;
  padding: MapPadding;
  /** 0 jumps. */
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface LineSource {
  id: string;
  /** Needed for a `gradient`. It distorts dashes. */
  hasLineMetrics: boolean;
  /** One feature per segment. */
  shape: FeatureCollection<LineString, { lineId: string; segmentIndex: number }>;
}

export interface LineLayer {
  id: string;
  sourceId: string;
  filter?: MapExpression;
  color: string | MapExpression;
  /** Overrides `color`. */
  gradient?: MapExpression;
  width: MapExpression;
  opacity?: number;
  dashArray?: number[];
}

export interface MapMarker extends LatLon {
  id: string;
  /** The point of `content` that sits on the position. */
  anchor: 'center' | 'bottom';
  /** A raised marker is drawn above the others. */
  isRaised: boolean;
  isPressable: boolean;
  /** Moves smoothly to each new position. */
  isGliding: boolean;
  content: ReactElement;
}

/**
 * What `AppMap` asks a map library to draw. A source, a layer or a camera move is replaced only
 * when it changes.
 */
export interface MapViewProps {
  isDark: boolean;
  /** Null until there is something to show. */
  cameraMove: CameraMove | null;
  /** The ids and order of `sources` and `layers` never change. */
  sources: LineSource[];
  /** From bottom to top, in the order of their sources. */
  layers: LineLayer[];
  markers: MapMarker[];
  isInteractive: boolean;
  /** Distance of the attribution from the bottom left corner. */
  attributionOffset: { left: number; bottom: number };
  /** Receives the `lineId` of the topmost feature near the press. */
  onLinePress?: (lineId: string) => void;
  onLongPress?: (position: LatLon) => void;
  /** Called for each frame of a pan or zoom gesture. */
  onGestureMove: () => void;
  onGestureEnd: (center: LatLon) => void;
}
