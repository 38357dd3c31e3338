import type { StartOptions, StartRefusal } from '../../types/recording';
import { getExpectedBytes } from './clipFormat';
import type { RecordingContext } from './recordingContext';

/** Null when recording may start. Prunes nothing, so that a refusal costs no footage. */
export function findStartRefusal(
  { clipStorage, conditions, permissions, recorder }: RecordingContext,
  { allowsSingleClip, allowsOversizedLimit }: StartOptions,
): StartRefusal | null {
  if (permissions.store.getState().camera !== 'granted') return { reason: 'cameraDenied' };
  if (!recorder.canStartRecording()) return { reason: 'appNotVisible' };
  const format = conditions.selectFormat();
  if (!format) return { reason: 'recorderFailed' };
  if (clipStorage.isDeviceFull()) return { reason: 'deviceFull' };
  if (clipStorage.isFull(getExpectedBytes(format))) {
    return allowsSingleClip ? null : { reason: 'storageFull' };
  }
  const { doesLimitFit, largestFittingLimitGB } = clipStorage.getDeviceFit();
  if (doesLimitFit || allowsOversizedLimit) return null;
  return { reason: 'limitExceedsDevice', largestFittingLimitGB };
}
