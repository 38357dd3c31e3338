import { Platform } from 'react-native';

// Stands in for react-native-nitro-modules, so that the car library's own JavaScript runs. It
// follows the library's Swift and Kotlin as read, and has never been compared with a car.

interface HostTemplate {
  kind: 'map' | 'list' | 'grid' | 'search' | 'message';
  config: any;
}

const listeners = new Map<string, (...args: any[]) => void>();
const templates = new Map<string, HostTemplate>();

function addListener(name: string, listener: (...args: any[]) => void) {
  listeners.set(name, listener);
  return () => listeners.delete(name);
}

function createHostState() {
  return {
    isConnected: false,
    stack: [] as HostTemplate[],
    /** The name of every native call, in order. */
    calls: [] as string[],
    selector: null,
    alert: null,
    maneuvers: null,
    steps: null,
    isNavigating: false,
  };
}

export const carHost = {
  ...createHostState(),
  getTop() {
    return this.stack.at(-1)!;
  },
  emitEvent(name: string, ...args: unknown[]) {
    listeners.get(name)?.(...args);
  },
  connect() {
    Object.assign(carHost, createHostState(), { isConnected: true });
    this.emitEvent('didConnect');
  },
  disconnect() {
    const [map] = this.stack;
    this.isConnected = false;
    if (Platform.OS === 'android' && this.isNavigating) map.config.onStopNavigation();
    this.emitEvent('didDisconnect');
  },
  /** The library starts a session and closes the selector before it tells the app. */
  startSelectedTrip(tripId: string) {
    const { onTripStarted } = this.selector;
    this.selector = null;
    this.isNavigating = true;
    onTripStarted(tripId, tripId);
  },
};

const createTemplate = (kind: HostTemplate['kind']) => (config) =>
  templates.set(config.id, { kind, config });
const updateConfig = (key: string) => async (id, value) =>
  void (templates.get(id)!.config[key] = value);

function popTemplates(keptCount: number) {
  carHost.stack = carHost.stack.slice(0, keptCount);
  carHost.getTop().config.onDidAppear?.();
}

const nativeMethods = {
  addListener,
  addListenerRenderState: (_, listener) => addListener('renderState', listener),
  addListenerVoiceInput: (listener) => addListener('voiceInput', listener),
  addSafeAreaInsetsListener: (_, listener) => addListener('insets', listener),
  addWindowInformationListener: (_, listener) => addListener('window', listener),
  isConnected: () => carHost.isConnected,

  createMapTemplate: createTemplate('map'),
  createListTemplate: createTemplate('list'),
  createGridTemplate: createTemplate('grid'),
  createSearchTemplate: createTemplate('search'),
  createMessageTemplate: createTemplate('message'),
  setTemplateHeaderActions: updateConfig('headerActions'),
  setTemplateMapButtons: updateConfig('mapButtons'),
  updateListTemplateSections: updateConfig('sections'),
  updateSearchResults: updateConfig('results'),

  setRootTemplate: async (id) => void (carHost.stack = [templates.get(id)!]),
  pushTemplate: async (id) => void carHost.stack.push(templates.get(id)!),
  popTemplate: async () => popTemplates(-1),
  popToRootTemplate: async () => popTemplates(1),
  popToTemplate: async (id) => popTemplates(carHost.stack.indexOf(templates.get(id)!) + 1),

  showTripSelector(_, trips, selectedTripId, __, onTripSelected, onTripStarted, onBackPressed) {
    carHost.selector = { trips, selectedTripId, onTripSelected, onTripStarted, onBackPressed };
    return { setSelectedTrip: (id) => (carHost.selector.selectedTripId = id) };
  },
  hideTripSelector: () => (carHost.selector = null),
  startNavigation() {
    if (carHost.isNavigating) throw new Error('startNavigation was called during a session');
    carHost.isNavigating = true;
  },
  stopNavigation: () => (carHost.isNavigating = false),
  updateManeuvers: (_, maneuvers) => (carHost.maneuvers = maneuvers),
  updateTravelEstimates: (_, steps) => (carHost.steps = steps),
  showNavigationAlert: (_, alert) => (carHost.alert = alert),
  dismissNavigationAlert: () => (carHost.alert = null),
};

const hybridObject = Object.fromEntries(
  Object.entries<(...args: any[]) => unknown>(nativeMethods).map(([name, method]) => [
    name,
    (...args) => {
      carHost.calls.push(name);
      return method(...args);
    },
  ]),
);

export const NitroModules = {
  createHybridObject: (name: string) =>
    name === 'Cluster' || name === 'CarPlayDashboard'
      ? { addListener: () => () => {} }
      : hybridObject,
};
