import { Accelerometer as AccelerometerSensor } from 'expo-sensors';

import { AndroidSupport } from '../../modules/dash-recorder/androidSupport';
import type { Acceleration, Accelerometer } from '../types/device';

const SAMPLE_INTERVAL_MS = 20;

function addListener(listener: (sample: Acceleration) => void): { remove(): void } {
  if (AndroidSupport) return AndroidSupport.addListener('accelerationChanged', listener);
  AccelerometerSensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return AccelerometerSensor.addListener(listener);
}

export const accelerometer: Accelerometer = {
  subscribe(listener) {
    const subscription = addListener(listener);
    return () => subscription.remove();
  },
};
