import type { Maneuver } from './directions';
import type { RecordingOverrides } from './drive';
import type { LatLon, RoundedDistance } from './geo';
import type { IconName } from './icon';
import type { Place } from './place';
import type { SearchQuery } from './search';
import type { ReadableStore } from './store';

/** CarPlay's limit while the car moves. Android Auto shows fewer. */
export const MAX_CAR_ROW_COUNT = 12;

export type CarMenuName = 'menu' | 'categories' | 'recents' | 'routes';

/** What the driver can do. Plain data, so that two descriptions can be compared. */
export type CarAction =
  | { type: 'goBack' | 'openSearch' | 'retrySearch' | 'retryPreview' | 'retryStartup' }
  | { type: 'startRecording' | 'stopRecording' | 'lockClip' | 'resumeDrive' | 'endRoute' }
  | { type: 'zoomIn' | 'zoomOut' | 'toggleVoice' }
  | { type: 'openMenu'; name: CarMenuName }
  | { type: 'changeSearchText' | 'submitSearchText'; text: string }
  | { type: 'showResults'; query: SearchQuery }
  | { type: 'choosePlace'; place: Place }
  | { type: 'selectAlternative'; index: number }
  | { type: 'startSelectedAlternative'; shouldRecord: boolean }
  | { type: 'chooseRoute'; routeId: string }
  | { type: 'followRoute'; routeId: string; shouldRecord: boolean; joinAt?: 'start' | 'nearest' }
  /** Repeats the refused start. */
  | { type: 'retryStart'; shouldRecord: boolean; overrides?: RecordingOverrides }
  | { type: 'dismissAlert'; id: string };

export interface CarButton {
  label: string;
  icon: IconName;
  action: CarAction;
}

export interface CarHeaderButton extends CarButton {
  /** False shows the icon alone. */
  isLabelVisible: boolean;
}

export interface CarRow extends CarButton {
  detail: string | null;
}

export interface CarMessage {
  icon: IconName;
  title: string;
  detail: string;
}

export interface CarListContent {
  isLoading: boolean;
  /** Says why there is nothing to choose. It comes before the rows. */
  placeholder: CarMessage | null;
  rows: CarRow[];
}

/** A template above the map. One with the same `id` is updated, and any other replaces it. */
export type CarTemplate = { id: string; title: string } & (
  | ({ kind: 'list' | 'search' } & CarListContent)
  | { kind: 'grid'; buttons: CarButton[] }
  | ({ kind: 'message'; buttons: [CarButton] | [CarButton, CarButton] } & CarMessage)
);

export interface CarEstimate {
  distance: RoundedDistance;
  /** In whole minutes, so that it changes only when the display would. */
  durationS: number;
}

export interface CarDestination extends LatLon {
  name: string;
}

export interface CarAlternative {
  title: string;
  /** Tolls and traffic delay. */
  detail: string;
  estimate: CarEstimate;
}

export interface CarTripPreview {
  kind: 'preview';
  origin: LatLon;
  destination: CarDestination;
  alternatives: CarAlternative[];
  selectedIndex: number;
}

export interface CarStep {
  maneuver: Maneuver;
  instruction: string;
}

export type CarGuidanceCard =
  | { kind: 'maneuver'; distance: RoundedDistance; step: CarStep; followingStep: CarStep | null }
  | ({ kind: 'message' } & CarMessage);

export interface CarNavigation {
  kind: 'navigation';
  destination: CarDestination;
  estimate: CarEstimate;
  card: CarGuidanceCard;
}

export interface CarAlert extends CarMessage {
  id: string;
  durationMs: number;
}

export interface CarMapTemplate {
  /** At most two on each side. */
  leadingButtons: CarHeaderButton[];
  trailingButtons: CarHeaderButton[];
  /** At most four, shown as icons. */
  mapButtons: CarButton[];
  panel: CarTripPreview | CarNavigation | null;
  alert: CarAlert | null;
}

export interface CarStatus {
  kind: 'recording' | 'warning' | 'neutral';
  text: string;
}

export interface CarDisplayState {
  map: CarMapTemplate;
  /** Bottom first. Only the last can be a message. */
  templates: CarTemplate[];
  /** The rest is drawn on the map by the app. */
  statuses: CarStatus[];
  places: Place[];
  zoomOffset: number;
}

export interface CarDisplay {
  /** Null while no car is connected. */
  store: ReadableStore<CarDisplayState | null>;
  setConnected(isConnected: boolean): void;
  performAction(action: CarAction): void;
}
