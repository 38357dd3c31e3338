import { strings } from '../../i18n';
import {
  type CarButton,
  type CarDisplayState,
  type CarHeaderButton,
  type CarMapTemplate,
  type CarStatus,
  type CarTemplate,
  MAX_CAR_ROW_COUNT,
} from '../../types/carDisplay';
import type { Place } from '../../types/place';
import type { Services } from '../../types/services';
import type { StartupStatus } from '../../types/startup';
import { describeGuidance } from '../../utils/describeGuidance';
import { type CarSession, getCarFormatter, isSearchScreen } from './carSession';
import {
  describeRecordingButtons,
  describeRecordingStatuses,
  listRecordingAlerts,
} from './describeRecording';
import { describeRefusalReason } from './describeRefusal';
import { describeScreen, RETRY_STARTUP_BUTTON } from './describeScreen';
import {
  describeNavigation,
  describePendingPreview,
  describeStartingNavigation,
  describeTripPreview,
} from './describeTrip';

const SEARCH_BUTTON: CarHeaderButton = {
  label: strings.car.search,
  isLabelVisible: false,
  icon: 'search',
  action: { type: 'openSearch' },
};

const ZOOM_BUTTONS: CarButton[] = [
  { label: strings.car.zoomIn, icon: 'add', action: { type: 'zoomIn' } },
  { label: strings.car.zoomOut, icon: 'remove', action: { type: 'zoomOut' } },
];

function describeLeadingButtons({ guidance }: Services): CarHeaderButton[] {
  const { status } = guidance.store.getState();
  const menuButton: CarHeaderButton = {
    label: strings.plan.whereTo,
    isLabelVisible: status === 'idle',
    icon: 'list',
    action: { type: 'openMenu', name: 'menu' },
  };
  if (status === 'idle') return [SEARCH_BUTTON, menuButton];
  const label = status === 'arrived' ? strings.common.done : strings.drive.endRoute;
  return [{ label, isLabelVisible: true, icon: 'close', action: { type: 'endRoute' } }, menuButton];
}

function describeMapButtons({ settings }: Services, panel: CarMapTemplate['panel']): CarButton[] {
  if (!panel) return ZOOM_BUTTONS;
  if (panel.kind === 'preview') {
    // The car's trip preview has room for one start button only.
    const action = { type: 'startSelectedAlternative', shouldRecord: false } as const;
    return [{ label: strings.drive.navigateOnly, icon: 'videocam-off', action }];
  }
  const { voiceOn } = settings.store.getState();
  const voiceButton: CarButton = {
    label: voiceOn ? strings.drive.muteVoice : strings.drive.unmuteVoice,
    icon: voiceOn ? 'volume-high' : 'volume-mute',
    action: { type: 'toggleVoice' },
  };
  return [voiceButton, ...ZOOM_BUTTONS];
}

function describeMap(services: Services, session: CarSession, isCovered: boolean): CarMapTemplate {
  const { pendingRequest, dismissedAlertIds } = session;
  const recording = services.recording.store.getState();
  const startingPanel = pendingRequest && describeStartingNavigation(services, pendingRequest);
  const previewPanel = isCovered ? null : describeTripPreview(services);
  const panel = startingPanel ?? previewPanel ?? describeNavigation(services);
  // Cars show an alert only over the plain map or guidance, so until then it waits.
  const alerts = isCovered || panel?.kind === 'preview' ? [] : listRecordingAlerts(recording);
  return {
    leadingButtons: describeLeadingButtons(services),
    trailingButtons: describeRecordingButtons(recording),
    mapButtons: describeMapButtons(services, panel),
    panel,
    alert: alerts.find(({ id }) => !dismissedAlertIds.includes(id)) ?? null,
  };
}

function describeLocationWarning(services: Services): string | null {
  if (services.permissions.store.getState().location !== 'granted') {
    return describeRefusalReason(services, 'locationDenied').title;
  }
  return describeGuidance(services.guidance.store.getState(), getCarFormatter(services)).warning;
}

function describeStatuses(services: Services): CarStatus[] {
  const statuses = describeRecordingStatuses(services.recording.store.getState());
  const warning = describeLocationWarning(services);
  return warning ? [...statuses, { kind: 'warning', text: warning }] : statuses;
}

function describeTemplates(services: Services, { screens }: CarSession): CarTemplate[] {
  const templates =
    screens.length > 0
      ? screens.map((screen) => describeScreen(services, screen))
      : [describePendingPreview(services)];
  return templates.filter((template) => template !== null);
}

function listResultPlaces({ screens }: CarSession): Place[] {
  const topScreen = screens.at(-1);
  const result = topScreen && isSearchScreen(topScreen) ? topScreen.result : null;
  return result?.status === 'found' ? result.places.slice(0, MAX_CAR_ROW_COUNT) : [];
}

function describeStartup(
  status: Exclude<StartupStatus, 'ready'>,
): Pick<CarDisplayState, 'map' | 'statuses'> {
  const isStarting = status === 'starting';
  return {
    map: {
      leadingButtons: [],
      trailingButtons: isStarting ? [] : [{ ...RETRY_STARTUP_BUTTON, isLabelVisible: true }],
      mapButtons: ZOOM_BUTTONS,
      panel: null,
      alert: null,
    },
    statuses: [
      isStarting
        ? { kind: 'neutral', text: strings.app.starting }
        : { kind: 'warning', text: strings.app[status].title },
    ],
  };
}

export function describeDisplay(services: Services, session: CarSession): CarDisplayState {
  const { status } = services.startup.store.getState();
  const templates = describeTemplates(services, session);
  const shared = { templates, places: listResultPlaces(session), zoomOffset: session.zoomOffset };
  if (status !== 'ready') return { ...shared, ...describeStartup(status) };
  return {
    ...shared,
    map: describeMap(services, session, templates.length > 0),
    statuses: describeStatuses(services),
  };
}
