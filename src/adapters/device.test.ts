import { addEventListener, configure } from '@react-native-community/netinfo';
import { getPowerStateAsync } from 'expo-battery';
import { describe, expect, it, vi } from 'vitest';

import { FakeClock, flushPromises } from '../../test/fakes/FakeClock';
import { createDeviceStore } from './device';

const nativeListeners = vi.hoisted(() => ({}));

vi.mock('react-native', () => ({ AppState: { currentState: 'active' } }));
vi.mock('@react-native-community/netinfo', () => ({
  addEventListener: vi.fn(),
  configure: vi.fn(),
}));
vi.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  addBatteryStateListener: vi.fn(),
  getPowerStateAsync: vi.fn(),
}));
vi.mock('../../modules/dash-recorder', () => ({
  DashRecorder: {
    addListener: (name, listener) => (nativeListeners[name] = listener),
    startDeviceMonitor: async () =>
      nativeListeners.thermalStateChanged({ thermalState: 'serious' }),
  },
}));

async function createDevice(powerState = { batteryLevel: 0.5, batteryState: 1 }) {
  vi.mocked(getPowerStateAsync).mockResolvedValue(powerState);
  const clock = new FakeClock();
  const device = createDeviceStore({ clock, reportError: vi.fn() });
  await flushPromises();
  return { device, clock };
}

describe('the device store', () => {
  it('has the thermal state of a phone that is already hot at launch', async () => {
    const { device } = await createDevice();
    expect(device.getState().thermalState).toBe('serious');
  });

  it("follows the visibility of the phone's screen", async () => {
    const { device } = await createDevice();
    nativeListeners.visibilityChanged({ isVisible: false });
    expect(device.getState().isForeground).toBe(false);
  });

  it('publishes only the rolls that change the orientation', async () => {
    const { device } = await createDevice();
    const orientations = [];
    device.subscribe((state) => orientations.push(state.orientation));
    for (const rollDeg of [345, 315, 285, 270]) nativeListeners.rollChanged({ rollDeg });
    expect(orientations).toEqual(['landscapeLeft']);
  });

  it('has no battery level when the phone reports -1', async () => {
    const { device } = await createDevice({ batteryLevel: -1, batteryState: 0 });
    expect(device.getState().batteryLevel).toBeNull();
  });

  it.each([
    [1, false],
    [2, true],
    [3, true],
    [4, false],
  ])('reads battery state %i as isCharging %s', async (batteryState, expected) => {
    const { device } = await createDevice({ batteryLevel: 0.5, batteryState });
    expect(device.getState().isCharging).toBe(expected);
  });

  it('notices a falling battery level without an event', async () => {
    const { device, clock } = await createDevice();
    vi.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel: 0.05, batteryState: 1 });
    await clock.advanceTime(30_000);
    expect(device.getState().batteryLevel).toBe(0.05);
  });

  it.each([
    [false, false],
    [true, true],
    [null, true],
  ])('reads isConnected %s as isOnline %s', async (isConnected, expected) => {
    const { device } = await createDevice();
    vi.mocked(addEventListener).mock.lastCall[0]({ isConnected });
    expect(device.getState().isOnline).toBe(expected);
  });

  it('contacts no server to test the connection', async () => {
    await createDevice();
    expect(vi.mocked(configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
