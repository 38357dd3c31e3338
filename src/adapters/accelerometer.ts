import { Accelerometer as AccelerometerSensor } from 'expo-sensors';

import type { Accelerometer } from '../types/device';

const SAMPLE_INTERVAL_MS = 20;

export const accelerometer: Accelerometer = {
  subscribe(listener) {
    AccelerometerSensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = AccelerometerSensor.addListener(listener);
    return () => subscription.remove();
  },
};
