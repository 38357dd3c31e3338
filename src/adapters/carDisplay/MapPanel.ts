import type { MapTemplate, TripPoint, TripSelectorCallback } from '@iternio/react-native-auto-play';

import { strings } from '../../i18n';
import type {
  CarButton,
  CarDestination,
  CarEstimate,
  CarMapTemplate,
  CarNavigation,
  CarTripPreview,
} from '../../types/carDisplay';
import { convertMapButtons, type PerformAction } from './convertButtons';
import { convertCard, convertEstimate } from './convertManeuvers';
import { isSameData } from './isSameData';

const NO_TRAVEL: CarEstimate = { distance: { value: 0, unit: 'meters' }, durationS: 0 };

const TRIP_SELECTOR_TEXTS = {
  startButtonTitle: strings.drive.start,
  additionalRoutesButtonTitle: strings.car.moreRoutes,
  overviewButtonTitle: strings.car.overview,
  travelEstimatesTitle: strings.car.arrival,
};

function createTripPoint({ lat, lon, name }: CarDestination, estimate: CarEstimate): TripPoint {
  return { latitude: lat, longitude: lon, name, travelEstimates: convertEstimate(estimate) };
}

function isSameTrip(first: CarTripPreview, second: CarTripPreview): boolean {
  return isSameData({ ...first, selectedIndex: 0 }, { ...second, selectedIndex: 0 });
}

/** The trip selector or the navigation session, as the car has it. The two never run together. */
export class MapPanel {
  private selector: { preview: CarTripPreview; handle: TripSelectorCallback } | null = null;
  /** `navigation` is null until something has been sent to the session. */
  private session: { navigation: CarNavigation | null } | null = null;

  constructor(
    private readonly template: MapTemplate,
    private readonly performAction: PerformAction,
  ) {}

  /** Runs before the template stack changes, since Android keeps the selector on that stack. */
  hideStalePanel({ panel }: CarMapTemplate): void {
    if (this.selector && !(panel?.kind === 'preview' && isSameTrip(panel, this.selector.preview))) {
      this.selector = null;
      this.template.hideTripSelector();
    }
    if (this.session && panel?.kind !== 'navigation') {
      this.session = null;
      this.template.stopNavigation();
    }
  }

  showPanel({ panel, mapButtons }: CarMapTemplate): void {
    if (panel?.kind === 'preview') this.showPreview(panel, mapButtons);
    if (panel?.kind === 'navigation') this.showNavigation(panel);
  }

  private showPreview(preview: CarTripPreview, mapButtons: CarButton[]): void {
    const selectedTripId = String(preview.selectedIndex);
    if (this.selector) {
      const hasSelectionChanged = this.selector.preview.selectedIndex !== preview.selectedIndex;
      this.selector.preview = preview;
      if (hasSelectionChanged) this.selector.handle.setSelectedTrip(selectedTripId);
      return;
    }
    const origin = createTripPoint({ ...preview.origin, name: strings.car.origin }, NO_TRAVEL);
    const handle = this.template.showTripSelector({
      // Each alternative is a trip, because the library neither reports nor sets a route choice.
      trips: preview.alternatives.map(({ title, detail, estimate }, index) => ({
        id: String(index),
        routeChoices: [
          {
            id: String(index),
            summaryVariants: [title],
            additionalInformationVariants: [title],
            selectionSummaryVariants: [detail],
            steps: [origin, createTripPoint(preview.destination, estimate)],
          },
        ],
      })),
      selectedTripId,
      textConfig: TRIP_SELECTOR_TEXTS,
      mapButtons: convertMapButtons(mapButtons, this.performAction),
      onTripSelected: (tripId) => this.handleTripSelected(Number(tripId)),
      onTripStarted: (tripId) => this.handleTripStarted(Number(tripId)),
      onBackPressed: () => {
        this.selector = null;
        this.performAction({ type: 'goBack' });
      },
    });
    this.selector = { preview, handle };
  }

  private handleTripSelected(index: number): void {
    if (this.selector) this.selector.preview = { ...this.selector.preview, selectedIndex: index };
    this.performAction({ type: 'selectAlternative', index });
  }

  /** The library has already closed the selector and started a session. */
  private handleTripStarted(index: number): void {
    this.selector = null;
    this.session = { navigation: null };
    this.handleTripSelected(index);
    this.performAction({ type: 'startSelectedAlternative', shouldRecord: true });
  }

  /** A new route or destination reuses the session: back-to-back starts break it on CarPlay. */
  private showNavigation(navigation: CarNavigation): void {
    const { card, destination, estimate } = navigation;
    const previous = this.session?.navigation;
    const steps = [createTripPoint(destination, estimate)];
    if (!this.session) {
      const names = [destination.name];
      this.template.startNavigation({
        id: 'drive',
        routeChoice: {
          id: 'drive',
          summaryVariants: names,
          additionalInformationVariants: names,
          selectionSummaryVariants: names,
          steps,
        },
      });
    }
    this.session = { navigation };
    if (!isSameData([destination, estimate], [previous?.destination, previous?.estimate])) {
      this.template.updateTravelEstimates(steps);
    }
    if (!isSameData(card, previous?.card)) this.template.updateManeuvers(convertCard(card));
  }
}
