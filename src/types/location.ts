import type { LocationFix } from './geo';
import type { ReadableStore, Unsubscribe } from './store';

/** `background` also delivers fixes while the app is visible. */
export type TrackingMode = 'off' | 'foreground' | 'background';

export interface LocationSource {
  setTrackingMode(mode: TrackingMode): Promise<void>;
  /** Fixes arrive at about 1 Hz, oldest first. */
  subscribe(listener: (fix: LocationFix) => void): Unsubscribe;
}

export interface LocationState {
  /** The latest measured fix, however old. Null before the first and without permission. */
  fix: LocationFix | null;
}

export interface LocationService {
  store: ReadableStore<LocationState>;
  /** Keeps fixes coming while the app is not visible, while at least one `client` requires it. */
  setBackgroundDemand(client: 'drive' | 'carDisplay', isRequired: boolean): void;
}
