import type { StoreApi } from 'zustand/vanilla';

import type { CarAction } from '../../types/carDisplay';
import type { DriveRequest, RecordingOverrides } from '../../types/drive';
import type { Place } from '../../types/place';
import type { SearchQuery } from '../../types/search';
import type { Services } from '../../types/services';
import { getJoinChoice } from '../routes/getJoinChoice';
import { type CarScreen, type CarSession, isSearchScreen, type SearchScreen } from './carSession';

const MIN_ZOOM_OFFSET = -6;
const MAX_ZOOM_OFFSET = 2;

/** Turns the car's actions into the commands that the phone uses. */
export class CarCommands {
  constructor(
    private readonly services: Services,
    private readonly session: StoreApi<CarSession>,
  ) {}

  performAction(action: CarAction): void | Promise<void> {
    const { guidance, recording, routePreview, search, settings, startup } = this.services;
    switch (action.type) {
      case 'goBack':
        return this.goBack();
      case 'openMenu':
        return this.openScreen({ kind: action.name });
      case 'openSearch':
        return this.openSearch('search', { kind: 'text', query: '' });
      case 'changeSearchText':
        return this.changeSearchText(action.text);
      case 'submitSearchText':
        search.addRecentSearch({ kind: 'text', query: action.text.trim() });
        return this.changeSearchText(action.text);
      case 'showResults':
        search.addRecentSearch(action.query);
        return this.openSearch('results', action.query);
      case 'retrySearch':
        return this.repeatSearch();
      case 'choosePlace':
        return this.choosePlace(action.place);
      case 'retryPreview':
        return routePreview.retryPreview();
      case 'selectAlternative':
        return routePreview.selectRoute(action.index);
      case 'startSelectedAlternative':
        return this.startSelectedAlternative(action.shouldRecord);
      case 'chooseRoute':
        return this.openScreen({ kind: 'route', routeId: action.routeId });
      case 'followRoute':
        return this.followRoute(action);
      case 'resumeDrive':
        return this.startDrive({ target: 'resume', shouldRecord: true });
      case 'startRecording':
        return this.startDrive({ target: null, shouldRecord: true });
      case 'retryStart':
        return this.retryStart(action.shouldRecord, action.overrides);
      case 'stopRecording':
        return recording.stopRecording();
      case 'lockClip':
        return recording.lockRecentFootage();
      case 'endRoute':
        return guidance.stopGuidance();
      case 'toggleVoice':
        return settings.updateSettings({ voiceOn: !settings.store.getState().voiceOn });
      case 'zoomIn':
        return this.changeZoom(1);
      case 'zoomOut':
        return this.changeZoom(-1);
      case 'dismissAlert':
        return this.session.setState(({ dismissedAlertIds }) => ({
          dismissedAlertIds: [...dismissedAlertIds, action.id],
        }));
      case 'retryStartup':
        return startup.store.getState().status === 'starting' ? undefined : startup.startApp();
    }
  }

  /** Runs a search that was opened before the position was known. */
  async runWaitingSearch(): Promise<void> {
    if (this.getSearchScreen()?.center === null) await this.repeatSearch();
  }

  private getTopScreen(): CarScreen | undefined {
    return this.session.getState().screens.at(-1);
  }

  private getSearchScreen(): SearchScreen | null {
    const screen = this.getTopScreen();
    return screen && isSearchScreen(screen) ? screen : null;
  }

  /** A screen of the same kind is replaced, so that a double tap opens only one. */
  private openScreen(screen: CarScreen, replacedKind = screen.kind): void {
    const { screens } = this.session.getState();
    const index = screens.findIndex(({ kind }) => kind === screen.kind || kind === replacedKind);
    this.session.setState({
      screens: [...(index < 0 ? screens : screens.slice(0, index)), screen],
    });
  }

  private goBack(): void {
    const { screens } = this.session.getState();
    if (screens.length > 0) this.session.setState({ screens: screens.slice(0, -1) });
    else this.services.routePreview.closePreview();
  }

  /** Searches at once: a typing delay would need a timer, which stops on a locked iPhone. */
  private async openSearch(kind: SearchScreen['kind'], query: SearchQuery): Promise<void> {
    const center = this.services.location.store.getState().fix;
    const screen = { kind, query, center, result: null };
    this.openScreen(screen);
    if (!center || query.query === '') return;

    const result = await this.services.search.runSearch(query, center);
    // After a newer search or Back, `screen` is no longer in the stack and the result is dropped.
    this.session.setState(({ screens }) => ({
      screens: screens.map((other) => (other === screen ? { ...screen, result } : other)),
    }));
  }

  private async changeSearchText(text: string): Promise<void> {
    if (this.getTopScreen()?.kind !== 'search') return;
    await this.openSearch('search', { kind: 'text', query: text.trim() });
  }

  private async repeatSearch(): Promise<void> {
    const screen = this.getSearchScreen();
    if (screen) await this.openSearch(screen.kind, screen.query);
  }

  private choosePlace(place: Place): void {
    const screen = this.getSearchScreen();
    if (screen) this.services.search.addRecentSearch(screen.query);
    this.services.routePreview.openPreview(place);
  }

  private changeZoom(step: number): void {
    this.session.setState(({ zoomOffset }) => ({
      zoomOffset: Math.min(MAX_ZOOM_OFFSET, Math.max(MIN_ZOOM_OFFSET, zoomOffset + step)),
    }));
  }

  private async startSelectedAlternative(shouldRecord: boolean): Promise<void> {
    const { destination, routes, selectedIndex } = this.services.routePreview.store.getState();
    const route = routes.at(selectedIndex);
    if (!destination || !route) return;
    await this.startDrive({ target: { kind: 'destination', destination, route }, shouldRecord });
  }

  private async followRoute(action: Extract<CarAction, { type: 'followRoute' }>): Promise<void> {
    const { location, routes } = this.services;
    const { routeId, shouldRecord } = action;
    const route = routes.getRoute(routeId);
    if (!route) return this.goBack();

    const choice = action.joinAt ?? getJoinChoice(route.segments, location.store.getState().fix);
    if (typeof choice !== 'string') {
      return this.openScreen({ kind: 'join', routeId, shouldRecord, choice }, 'route');
    }
    const target = { kind: 'track', route, isReversed: false, joinAt: choice } as const;
    await this.startDrive({ target, shouldRecord });
  }

  private async retryStart(shouldRecord: boolean, overrides?: RecordingOverrides): Promise<void> {
    const screen = this.getTopScreen();
    if (screen?.kind !== 'refusal') return;
    await this.startDrive({ target: screen.request.target, shouldRecord }, overrides);
  }

  private async startDrive(
    request: DriveRequest,
    overrides: RecordingOverrides = {},
  ): Promise<void> {
    this.session.setState({ screens: [], pendingRequest: request });
    const refusal = await this.services.drive.startDrive(request, overrides);
    // A newer start or a disconnection has taken over.
    if (this.session.getState().pendingRequest !== request) return;
    this.session.setState(({ screens }) => ({
      pendingRequest: null,
      screens: refusal ? [{ kind: 'refusal', refusal, request, overrides }] : screens,
    }));
  }
}
