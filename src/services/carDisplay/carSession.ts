import type { CarMenuName } from '../../types/carDisplay';
import type { DriveRefusal, DriveRequest, RecordingOverrides } from '../../types/drive';
import type { LatLon } from '../../types/geo';
import type { SearchQuery, SearchResult } from '../../types/search';
import type { Services } from '../../types/services';
import { type Formatter, getFormatter } from '../../utils/formatter';
import type { JoinChoice } from '../routes/getJoinChoice';

export interface SearchScreen {
  /** `search` has a text field. `results` lists the places of a fixed query. */
  kind: 'search' | 'results';
  query: SearchQuery;
  /** Null until the position is known and the search has started. */
  center: LatLon | null;
  result: SearchResult | null;
}

export interface RefusalScreen {
  kind: 'refusal';
  refusal: DriveRefusal;
  request: DriveRequest;
  overrides: RecordingOverrides;
}

export type CarScreen =
  | { kind: CarMenuName }
  | { kind: 'startupFailure'; status: 'databaseUnreadable' | 'databaseNewer' }
  | SearchScreen
  | RefusalScreen
  | { kind: 'route'; routeId: string }
  | { kind: 'join'; routeId: string; shouldRecord: boolean; choice: JoinChoice };

/** What only the car knows. Everything else is read from the stores shared with the phone. */
export interface CarSession {
  /** Above the map, bottom first. */
  screens: CarScreen[];
  /** The start that the drive service has not answered yet. */
  pendingRequest: DriveRequest | null;
  dismissedAlertIds: string[];
  zoomOffset: number;
}

export const INITIAL_SESSION: CarSession = {
  screens: [],
  pendingRequest: null,
  dismissedAlertIds: [],
  zoomOffset: 0,
};

export function isSearchScreen(screen: CarScreen): screen is SearchScreen {
  return screen.kind === 'search' || screen.kind === 'results';
}

export function getCarFormatter({ locale, settings }: Services): Formatter {
  return getFormatter(locale, settings.store.getState().units);
}
