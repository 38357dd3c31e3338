import { defineTask } from 'expo-task-manager';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { createLocationSource, defineLocationTask } from './location';

/** Refuses and delivers as the Android module of expo-location does. */
const os = vi.hoisted(() => ({
  isVisible: true,
  isLocationOn: true,
  settingsDialogCount: 0,
  hasBackgroundPermission: false,
  taskOptions: null,
  watchers: new Set(),
}));

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },
  hasServicesEnabledAsync: async () => os.isLocationOn,
  hasStartedLocationUpdatesAsync: async () => os.taskOptions !== null,
  async startLocationUpdatesAsync(_name, options) {
    const isAllowed = options.foregroundService ? os.isVisible : os.hasBackgroundPermission;
    if (!isAllowed) throw new Error('Not authorized');
    os.taskOptions = options;
  },
  async stopLocationUpdatesAsync() {
    os.taskOptions = null;
  },
  async watchPositionAsync(options, watcher) {
    if (!os.isLocationOn && options.mayShowUserSettingsDialog !== false) os.settingsDialogCount++;
    os.watchers.add(watcher);
    return { remove: () => os.watchers.delete(watcher) };
  },
}));

defineLocationTask();
const runTask = vi.mocked(defineTask).mock.calls[0][1];

function deliverLocation() {
  const coords = { latitude: 42.5, longitude: 1.5, accuracy: 5, speed: 17, heading: 42 };
  const location = { coords, timestamp: 1000 };
  if (os.isVisible) os.watchers.forEach((watcher) => watcher(location));
  if (os.taskOptions) void runTask({ data: { locations: [location] } });
}

function createSource() {
  const device = createFakeDevice();
  device.setState({ isForeground: os.isVisible });
  const source = createLocationSource({ device, reportError: vi.fn() });
  const fixes = [];
  source.subscribe((fix) => fixes.push(fix));
  return { source, fixes, device };
}

beforeEach(() => {
  Object.assign(os, { isVisible: true, hasBackgroundPermission: false, taskOptions: null });
  Object.assign(os, { isLocationOn: true, settingsDialogCount: 0 });
  os.watchers.clear();
});

describe('the location source', () => {
  it('tracks in the background with only the foreground permission', async () => {
    const { source, fixes } = createSource();
    await source.setTrackingMode('background');
    os.isVisible = false;
    deliverLocation();
    expect(fixes).toMatchObject([{ lat: 42.5, speedMps: 17 }]);
  });

  it('starts from the background with the background permission', async () => {
    Object.assign(os, { isVisible: false, hasBackgroundPermission: true });
    const { source, fixes } = createSource();
    await source.setTrackingMode('background');
    deliverLocation();
    expect(fixes).toHaveLength(1);
  });

  it('adds the foreground service to a task once the app is visible', async () => {
    Object.assign(os, { isVisible: false, hasBackgroundPermission: true });
    const { source, device } = createSource();
    await source.setTrackingMode('background');
    os.isVisible = true;
    device.setState({ isForeground: true });
    expect(os.taskOptions.foregroundService).toBeDefined();
  });

  it('does not restart a stopped task when the app becomes visible', async () => {
    Object.assign(os, { isVisible: false, hasBackgroundPermission: true });
    const { source, device } = createSource();
    await source.setTrackingMode('background');
    await source.setTrackingMode('off');
    os.isVisible = true;
    device.setState({ isForeground: true });
    expect(os.taskOptions).toBeNull();
  });

  it('rejects background tracking while location is off, so that it is retried', async () => {
    os.isLocationOn = false;
    const { source } = createSource();
    await expect(source.setTrackingMode('background')).rejects.toThrow('services are off');
  });

  it('offers to turn on location only once', async () => {
    os.isLocationOn = false;
    const { source } = createSource();
    await source.setTrackingMode('foreground');
    await source.setTrackingMode('off');
    await source.setTrackingMode('foreground');
    expect(os.settingsDialogCount).toBe(1);
  });

  it('reports a refused task and still delivers once the app is visible', async () => {
    os.isVisible = false;
    const { source, fixes } = createSource();
    await expect(source.setTrackingMode('background')).rejects.toThrow('Not authorized');
    os.isVisible = true;
    deliverLocation();
    expect(fixes).toHaveLength(1);
  });

  it.each([
    ['foreground', 'background'],
    ['background', 'foreground'],
  ] as const)('delivers each fix once after changing from %s to %s', async (first, second) => {
    const { source, fixes } = createSource();
    await source.setTrackingMode(first);
    await source.setTrackingMode(second);
    deliverLocation();
    expect(fixes).toHaveLength(1);
  });

  it.each(['foreground', 'background'] as const)('turns GPS off after %s', async (mode) => {
    const { source, fixes } = createSource();
    await source.setTrackingMode(mode);
    await source.setTrackingMode('off');
    deliverLocation();
    expect(fixes).toEqual([]);
  });

  it('keeps iOS from pausing updates at a red light', async () => {
    await createSource().source.setTrackingMode('background');
    expect(os.taskOptions.pausesUpdatesAutomatically).toBe(false);
  });

  it('stops the task that a killed process left running', async () => {
    os.taskOptions = {};
    createSource();
    await vi.waitFor(() => expect(os.taskOptions).toBeNull());
  });

  it('ignores a task run that carries only an error', async () => {
    const { fixes } = createSource();
    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
    expect(fixes).toEqual([]);
  });
});
