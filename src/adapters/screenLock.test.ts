import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { flushPromises } from '../../test/fakes/FakeClock';
import { createScreenLock } from './screenLock';

/** Behaves as the Android module of expo-keep-awake does. */
const os = vi.hoisted(() => ({ activity: null, isTagActive: false }));

vi.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    if (!os.isTagActive) os.activity.keepsScreenOn = true;
    os.isTagActive = true;
  },
  async deactivateKeepAwake() {
    os.activity.keepsScreenOn = false;
    os.isTagActive = false;
  },
}));

let device;
let screenLock;

async function setActivity(activity) {
  os.activity = activity;
  device.setState({ isForeground: activity !== null });
  await flushPromises();
}

beforeEach(() => {
  Object.assign(os, { activity: {}, isTagActive: false });
  device = createFakeDevice();
  screenLock = createScreenLock({ device, reportError: vi.fn() });
});

describe('the screen lock', () => {
  it('keeps the screen on until it is released', async () => {
    await screenLock.setKeepAwake(true);
    expect(os.activity.keepsScreenOn).toBe(true);
    await screenLock.setKeepAwake(false);
    expect(os.activity.keepsScreenOn).toBe(false);
  });

  it('applies a request made with no activity once one appears', async () => {
    await setActivity(null);
    await screenLock.setKeepAwake(true);
    await setActivity({});
    expect(os.activity.keepsScreenOn).toBe(true);
  });

  it('keeps the screen of a recreated activity on', async () => {
    await screenLock.setKeepAwake(true);
    await setActivity(null);
    await setActivity({});
    expect(os.activity.keepsScreenOn).toBe(true);
  });

  it('stays released when the request is withdrawn before it took effect', async () => {
    await Promise.all([screenLock.setKeepAwake(true), screenLock.setKeepAwake(false)]);
    expect(os.activity.keepsScreenOn).toBe(false);
  });
});
