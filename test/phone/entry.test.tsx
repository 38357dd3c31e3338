import { registerRootComponent } from 'expo';
import { act, render, screen } from 'expo-router/testing-library';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { strings } from '../../src/i18n';
import { flushPromises } from '../fakes/FakeClock';
import { carHost } from './fakeCarHost';
import { loadSqlite } from './fakeExpoSqlite';

const mockGetPermission = async () => ({ status: 'undetermined', granted: false });

// jest-expo replaces the native side of Expo's modules. These are the native libraries that it
// lacks, or whose stubs return nothing.
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const dashRecorder = {
    addListener: () => ({ remove() {} }),
    getCapabilities: async () => ({ rear: { '1080p': [30] } }),
    setStandby: async () => {},
    startDeviceMonitor: async () => {},
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      name === 'DashRecorder' ? dashRecorder : expo.requireNativeModule(name),
  };
});
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: mockGetPermission,
    getMicrophonePermissionsAsync: mockGetPermission,
  },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: mockGetPermission,
  getBackgroundPermissionsAsync: mockGetPermission,
}));
jest.mock('expo-media-library', () => ({ getPermissionsAsync: mockGetPermission }));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: mockGetPermission,
  setNotificationHandler() {},
}));
jest.mock('expo-sensors', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('react-native-nitro-modules', () => jest.requireActual('./fakeCarHost'));
jest.mock('expo-sqlite', () => jest.requireActual('./fakeExpoSqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const warn = jest.spyOn(console, 'warn');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

beforeAll(async () => {
  await loadSqlite();
  jest.useFakeTimers();
  jest.requireActual('../../index');
});

describe(`the phone entry on ${Platform.OS}`, () => {
  it('starts without an error and shows onboarding', async () => {
    const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
    render(<Root />);
    await act(flushPromises);
    expect(screen.getByText(strings.onboarding.welcome.detail)).toBeOnTheScreen();
    expect(warn.mock.calls).toEqual([]);
  });

  it('shows the map when a car connects', async () => {
    carHost.connect();
    await act(flushPromises);
    expect(carHost.stack.map(({ kind }) => kind)).toEqual(['map']);
  });

  it('defines the location task while the bundle loads', () => {
    expect(isTaskDefined('wayreel-location')).toBe(true);
  });

  it('registers the keep-alive task while the bundle loads', () => {
    expect(registerHeadlessTask).toHaveBeenCalledWith('DashRecorderKeepAlive', expect.anything());
  });
});
