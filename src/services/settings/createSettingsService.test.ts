import { describe, expect, test, vi } from 'vitest';

import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import { createSettingsService, SETTINGS_KEY } from './createSettingsService';

async function loadSettings(keyValueStore = new FakeKeyValueStore()) {
  const settings = createSettingsService({ keyValueStore, reportError: () => {} });
  await settings.loadSettings({ resolution: '1080p', units: 'mph' });
  return { ...settings, keyValueStore };
}

function loadStoredValue(storedValue: string) {
  const keyValueStore = new FakeKeyValueStore();
  keyValueStore.items.set(SETTINGS_KEY, storedValue);
  return loadSettings(keyValueStore);
}

test('a first launch has the default settings and those of the device', async () => {
  const { store } = await loadSettings();

  expect(store.getState()).toMatchObject({
    storageLimitGB: 20,
    isLimitConfirmed: true,
    resolution: '1080p',
    fps: 30,
    clipLengthMin: 3,
    units: 'mph',
    overlayOn: true,
    audioOn: false,
  });
});

test('a change survives a restart', async () => {
  const { updateSettings, keyValueStore } = await loadSettings();

  await updateSettings({ fps: 60 });

  expect((await loadSettings(keyValueStore)).store.getState().fps).toBe(60);
});

test('an invalid field takes its default and the other fields are kept', async () => {
  const { store } = await loadStoredValue('{"storageLimitGB":60,"isLimitConfirmed":true,"fps":45}');

  expect(store.getState()).toMatchObject({ storageLimitGB: 60, isLimitConfirmed: true, fps: 30 });
});

test('settings from a newer release keep the fields that this release knows', async () => {
  const { store } = await loadStoredValue(
    '{"version":2,"storageLimitGB":60,"isLimitConfirmed":true,"resolution":"8K","hdrOn":true}',
  );

  expect(store.getState()).toMatchObject({
    storageLimitGB: 60,
    isLimitConfirmed: true,
    resolution: '1080p',
  });
});

test('a change that cannot be stored stays in effect and is flagged', async () => {
  const { store, updateSettings, keyValueStore } = await loadSettings();
  vi.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await updateSettings({ fps: 60 });

  expect(store.getState()).toMatchObject({ fps: 60, hasSaveFailed: true });
});

describe('unreadable settings', () => {
  test.each(['{"storageLimitGB":6', '[]', '{"storageLimitGB":7,"isLimitConfirmed":true}'])(
    '%s leaves the limit unconfirmed',
    async (storedValue) => {
      expect((await loadStoredValue(storedValue)).store.getState().isLimitConfirmed).toBe(false);
    },
  );

  test('changing another setting does not confirm the limit, even after a restart', async () => {
    const { updateSettings, keyValueStore } = await loadStoredValue('damaged');

    await updateSettings({ theme: 'dark' });

    expect((await loadSettings(keyValueStore)).store.getState().isLimitConfirmed).toBe(false);
  });

  test('choosing a limit confirms it', async () => {
    const { store, updateSettings } = await loadStoredValue('damaged');

    await updateSettings({ storageLimitGB: 40 });

    expect(store.getState().isLimitConfirmed).toBe(true);
  });
});
