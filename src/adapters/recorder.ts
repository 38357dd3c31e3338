import { AppRegistry, Platform } from 'react-native';

import { DashRecorder, KEEP_ALIVE_TASK_NAME } from '../../modules/dash-recorder';
import type { Recorder, RecorderEvent } from '../types/recorder';

const EVENT_TYPES: RecorderEvent['type'][] = [
  'recordingProgress',
  'clipFinished',
  'recordingInterrupted',
  'cameraAvailable',
  'recordingError',
  'notificationAction',
];

/** Android runs JS timers in the background only during a headless task. Native code ends it. */
export function registerKeepAliveTask(): void {
  AppRegistry.registerHeadlessTask(KEEP_ALIVE_TASK_NAME, () => () => new Promise(() => {}));
}

export function createRecorder(): Recorder {
  return {
    fileExtension: Platform.OS === 'ios' ? 'mov' : 'mp4',
    getCapabilities: () => DashRecorder.getCapabilities(),
    canStartRecording: () => DashRecorder.canStartRecording(),
    startClip: (options) => DashRecorder.startClip(options),
    stopRecording: () => DashRecorder.stopRecording(),
    setFrameRate: (fps) => DashRecorder.setFrameRate(fps),
    setAudioMuted: (isMuted) => DashRecorder.setAudioMuted(isMuted),
    setOverlayCues: (cues) => DashRecorder.setOverlayCues(cues),
    setStandby: (isEnabled) => DashRecorder.setStandby(isEnabled),
    probeClip: (filePath, thumbnailPath) => DashRecorder.probeClip(filePath, thumbnailPath),
    subscribe(listener) {
      const subscriptions = EVENT_TYPES.map((type) =>
        DashRecorder.addListener(type, (body) => listener({ ...body, type } as RecorderEvent)),
      );
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
