import { screen } from 'expo-router/testing-library';

import { createAppWithTrips, getLocalTime } from './footageScreens';
import { pressControl } from './interactions';
import { renderApp, runAndRender } from './renderApp';
import type { PermissionName, PermissionStatus } from '../../src/types/permissions';
import { BYTES_PER_GB } from '../../src/utils/units';

const TWO_GB_TRIPS = [3, 5, 7, 9].map((day) => ({
  startedAt: getLocalTime(day, 12),
  clips: [{ sizeBytes: 2 * BYTES_PER_GB }],
}));

async function openSettings(...trips: typeof TWO_GB_TRIPS) {
  const app = await createAppWithTrips(...trips);
  const { permissions, settings } = app.services;
  const router = await renderApp(app, '/settings');
  const setPermission = (name: PermissionName, status: PermissionStatus) => {
    app.adapters.permissionGateway.statuses[name] = status;
    return runAndRender(permissions.refreshPermissions);
  };
  return { ...app, router, setPermission, getSettings: settings.store.getState };
}

describe('options', () => {
  test('stores every option', async () => {
    const { getSettings } = await openSettings();
    const choices = [/^40 GB/, '720p', '60', '5 min', 'Front', 'Motorcycle', 'mph', 'Light'];
    const switches = ['Speed and GPS on video', 'Record sound', 'Voice guidance'];
    for (const label of [...choices, ...switches]) await pressControl(label);
    expect(getSettings()).toMatchObject({
      storageLimitGB: 40,
      resolution: '720p',
      fps: 60,
      clipLengthMin: 5,
      defaultCamera: 'front',
      impactSensitivity: 'motorcycle',
      units: 'mph',
      theme: 'light',
      overlayOn: false,
      audioOn: true,
      voiceOn: false,
    });
  });

  test('disables an unsupported resolution and selects the one that is recorded', async () => {
    await openSettings();
    await pressControl('Front');
    expect(screen.getByLabelText('4K')).toBeDisabled();
    expect(screen.getByLabelText('1080p')).toBeChecked();
    expect(screen.getByText("The front camera can't record in 4K.")).toBeOnTheScreen();
  });

  test('disables an unsupported frame rate', async () => {
    await openSettings();
    await pressControl('Front');
    expect(screen.getByLabelText('60')).toBeDisabled();
    expect(screen.getByText("The front camera can't record 1080p at 60 fps.")).toBeOnTheScreen();
  });

  test('requests the microphone when sound is turned on', async () => {
    const { adapters, setPermission } = await openSettings();
    await setPermission('microphone', 'undetermined');
    await pressControl('Record sound');
    expect(adapters.permissionGateway.requestedNames).toEqual(['microphone']);
    expect(screen.getByLabelText('Record sound')).toBeChecked();
  });

  test('leaves sound off when the microphone is denied', async () => {
    const { getSettings, setPermission } = await openSettings();
    await setPermission('microphone', 'blocked');
    await pressControl('Record sound');
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    expect(getSettings().audioOn).toBe(false);
  });

  test('grants a permission that onboarding skipped', async () => {
    const { setPermission } = await openSettings();
    await setPermission('notifications', 'undetermined');
    await pressControl('Allow Notifications');
    expect(screen.getByLabelText('Notifications allowed')).toBeOnTheScreen();
  });

  test('shows a failed save until a retry succeeds', async () => {
    const { adapters } = await openSettings();
    jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressControl('mph');
    expect(screen.getByText("Couldn't save your settings")).toBeOnTheScreen();
    await pressControl('Retry');
    expect(screen.queryByText("Couldn't save your settings")).toBeNull();
  });
});

describe('storage limit', () => {
  test('shows the driving time that each limit holds', async () => {
    await openSettings();
    expect(screen.getByLabelText('5 GB, about 30 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('60 GB, about 6 h')).toBeOnTheScreen();
  });

  test('names the number and dates of the clips that a lower limit removes', async () => {
    await openSettings(...TWO_GB_TRIPS);
    await pressControl(/^5 GB/);
    const expectedText = /2 clips \(4 GB\) recorded from 3 Jan 2027 to 5 Jan 2027/;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('changes nothing when lowering is cancelled', async () => {
    const { getSettings, services } = await openSettings(...TWO_GB_TRIPS);
    await pressControl(/^5 GB/);
    await pressControl('Cancel');
    expect(getSettings().storageLimitGB).toBe(20);
    expect(services.storage.store.getState().usedBytes).toBe(8 * BYTES_PER_GB);
  });

  test('prunes when lowering is confirmed', async () => {
    const { services } = await openSettings(...TWO_GB_TRIPS);
    await pressControl(/^5 GB/);
    await pressControl('Remove 2 clips');
    expect(services.storage.store.getState().usedBytes).toBe(4 * BYTES_PER_GB);
  });

  test('offers the largest limit that the phone can hold', async () => {
    const { adapters, getSettings } = await openSettings();
    adapters.files.setFreeBytes(14 * BYTES_PER_GB);
    await pressControl(/^60 GB/);
    await pressControl('Use 10 GB');
    expect(getSettings().storageLimitGB).toBe(10);
    expect(screen.queryByText(/doesn.t fit/)).toBeNull();
  });

  test('asks to confirm a limit that could not be read', async () => {
    const { getSettings, services } = await openSettings();
    await runAndRender(() => services.settings.updateSettings({ isLimitConfirmed: false }));
    expect(screen.getByText('Confirm your storage limit')).toBeOnTheScreen();
    await pressControl('Use 20 GB');
    expect(getSettings().isLimitConfirmed).toBe(true);
  });
});

describe('pages', () => {
  test.each([
    ['Map regions', '/regions'],
    ['Aim your camera', '/viewfinder'],
  ])('%s opens %s', async (label, expectedPath) => {
    const { router } = await openSettings();
    await pressControl(label);
    expect(router.getPathname()).toBe(expectedPath);
  });

  test.each([
    ['About', 'Version 1.0.0'],
    ['Privacy', 'Your drives stay on this phone'],
    ['Licences', 'OpenStreetMap'],
  ])('%s shows "%s"', async (label, expectedText) => {
    await openSettings();
    await pressControl(label);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Licences expands a package to its licence text', async () => {
    await renderApp(await createAppWithTrips(), '/licences');
    await pressControl('@babel/core');
    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
