import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Adapters } from '../types/adapters';
import type { ScreenLock } from '../types/device';

const TAG = 'drive';

/**
 * On Android the flag belongs to the activity's window. A drive started from the car may have no
 * activity, and a recreated activity has lost the flag, so it is set whenever the app appears.
 */
export function createScreenLock({
  device,
  reportError,
}: Pick<Adapters, 'device' | 'reportError'>): ScreenLock {
  let shouldKeepAwake = false;

  async function applySetting(): Promise<void> {
    if (!device.getState().isForeground) return;
    // The library skips an activation while it considers the tag active.
    await deactivateKeepAwake(TAG);
    if (shouldKeepAwake) await activateKeepAwakeAsync(TAG);
  }

  device.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground) applySetting().catch(reportError);
  });

  return {
    setKeepAwake(isEnabled) {
      shouldKeepAwake = isEnabled;
      return applySetting();
    },
  };
}
