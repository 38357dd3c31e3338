import type { Camera, Resolution } from './settings';

export type StopReason = 'user' | 'storageFull' | 'deviceFull' | 'interrupted';

export interface Trip {
  id: string;
  startedAt: string;
  endedAt: string | null;
  routeId: string | null;
  /** The destination's name or, when `routeId` is set, the name of the followed route. */
  destinationName: string | null;
  distanceM: number;
  topSpeedMps: number | null;
  state: 'recording' | 'finished' | 'interrupted';
  stopReason: StopReason | null;
}

export interface Clip {
  id: string;
  tripId: string;
  /** Increases with every clip and defines "oldest", whatever the phone's clock says. */
  sequence: number;
  /** Relative to the document directory. */
  fileUri: string;
  thumbnailUri: string | null;
  startedAt: string;
  utcOffsetMin: number;
  durationS: number;
  sizeBytes: number;
  resolution: Resolution;
  camera: Camera;
  fpsChosen: number;
  fpsMinUsed: number;
  locked: boolean;
  state: 'recording' | 'saved' | 'deleted';
  /** How the clip came through a killed process or failed write; null when it ended normally. */
  recovery: 'recovered' | 'unreadable' | null;
}

export interface TelemetrySample {
  clipId: string;
  t: string;
  lat: number;
  lon: number;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number;
}

export interface TripEvent {
  id: string;
  tripId: string;
  kind: 'manualLock' | 'impact' | 'hardBraking';
  occurredAt: string;
  /** Null when the clip that held the moment has been deleted. */
  clipId: string | null;
  /** Position of the moment in that clip. */
  offsetS: number;
  /** False when the event was only marked, because locked clips left too little room. */
  didLock: boolean;
}

/** A period of a trip in which nothing was recorded. */
export interface TripGap {
  startedAt: string;
  durationS: number;
}
