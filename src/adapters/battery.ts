import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Adapters } from '../types/adapters';
import type { DeviceState } from '../types/device';

/** Android sends level events only at its own "low" and "okay" thresholds, so the level is polled. */
const POLL_INTERVAL_MS = 30_000;

type BatteryStatus = Pick<DeviceState, 'batteryLevel' | 'isCharging'>;

export function watchBattery(
  { clock, reportError }: Pick<Adapters, 'clock' | 'reportError'>,
  listener: (status: BatteryStatus) => void,
): void {
  async function reportStatus(): Promise<void> {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    listener({
      batteryLevel: batteryLevel < 0 ? null : batteryLevel,
      isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    });
  }

  function pollStatus(): void {
    reportStatus().catch(reportError);
    clock.startTimer(pollStatus, POLL_INTERVAL_MS);
  }

  addBatteryStateListener(() => reportStatus().catch(reportError));
  pollStatus();
}
