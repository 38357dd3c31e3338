import type { InterruptionReason } from '../../types/recorder';
import type { RecordingNoticeKind, StartRefusal } from '../../types/recording';
import type { OverLimitReason } from '../../types/storage';
import type { Message } from '../message';

const STORAGE_FULL_TITLE = 'Storage full: unlock or delete clips';
const DEVICE_FULL_TITLE = 'Phone storage is almost full';
const INTERRUPTED_TITLE = 'Recording interrupted';
const LOCK_DETAIL = 'The 30 seconds before and 15 seconds after are kept.';

export const recording = {
  notices: {
    clipLocked: { title: 'Clip locked', detail: LOCK_DETAIL },
    impactLocked: { title: 'Impact detected, clip locked', detail: LOCK_DETAIL },
    hardBrakingLocked: { title: 'Hard braking, clip locked', detail: LOCK_DETAIL },
    eventMarkedOnly: {
      title: 'Event marked, clip not locked',
      detail:
        'Your storage limit has little room left for locked clips. Tap Lock to keep this one.',
    },
    lockFailed: {
      title: "Couldn't lock the clip",
      detail: 'Tap Lock again, or lock it in Library after the drive.',
    },
    nothingToLock: {
      title: 'No video in the last 30 seconds',
      detail: 'To keep an earlier clip, lock it in Library.',
    },
    batteryLow: {
      title: 'Battery low',
      detail: 'Your video so far is saved. Plug in the phone to keep recording.',
    },
    microphoneDenied: {
      title: 'Microphone access is off',
      detail: 'Allow it in phone settings to record sound. Video keeps recording.',
    },
    cameraUnavailable: {
      title: "Couldn't switch camera",
      detail: 'The other camera is not available right now.',
    },
    storageFull: {
      title: STORAGE_FULL_TITLE,
      detail: 'Recording stopped because locked clips fill your limit. The last clip is saved.',
    },
    deviceFull: {
      title: DEVICE_FULL_TITLE,
      detail: 'Recording stopped with less than 1 GB free. The last clip is saved.',
    },
  } satisfies Record<RecordingNoticeKind, Message>,

  storageStopPending: {
    title: STORAGE_FULL_TITLE,
    detail: 'Recording stops at the end of this clip unless you make room.',
  } satisfies Message,

  interruptions: {
    background: {
      title: INTERRUPTED_TITLE,
      detail: 'The camera stops while Wayreel is off screen. Open Wayreel to resume.',
    },
    cameraInUse: {
      title: INTERRUPTED_TITLE,
      detail: 'Another app is using the camera. Recording resumes when it is free.',
    },
    systemPressure: {
      title: INTERRUPTED_TITLE,
      detail: 'The phone is too hot to use the camera. Recording resumes when it cools.',
    },
    lowDiskSpace: {
      title: INTERRUPTED_TITLE,
      detail: 'The phone has less than 1 GB free. Free up space to record again.',
    },
    unknown: {
      title: INTERRUPTED_TITLE,
      detail: 'The camera stopped. Wayreel keeps trying to resume.',
    },
  } satisfies Record<InterruptionReason, Message>,

  refusals: {
    cameraDenied: {
      title: 'Camera access is off',
      detail: 'Wayreel needs the camera to record your drive. Allow it in phone settings.',
    },
    appNotVisible: {
      title: 'Open Wayreel on your phone',
      detail: 'The phone only lets recording start while Wayreel is on screen.',
    },
    storageFull: {
      title: STORAGE_FULL_TITLE,
      detail: 'Locked clips leave no room for a new one. Nothing has been deleted.',
    },
    deviceFull: {
      title: DEVICE_FULL_TITLE,
      detail: 'Recording needs at least 1 GB free. Delete clips or free up space on the phone.',
    },
    limitExceedsDevice: {
      title: "Your storage limit doesn't fit on this phone",
      detail: 'The phone would fill up and stop recording before old clips are replaced.',
    },
    recorderFailed: {
      title: "Couldn't start recording",
      detail: 'Close other apps that use the camera, then try again.',
    },
  } satisfies Record<StartRefusal['reason'], Message>,

  overLimit: {
    limitUnconfirmed: 'Over the limit. Nothing is removed until you confirm a storage limit.',
    lockedClips: STORAGE_FULL_TITLE,
    pruningDeferred: 'Over the limit for now. The oldest unlocked clips go as you record.',
  } satisfies Record<OverLimitReason, string>,

  spoken: {
    interrupted: 'Recording interrupted.',
    resumed: 'Recording resumed.',
    storageStopPending: 'Storage full. Recording stops at the end of this clip.',
    storageFull: 'Storage full. Recording has stopped.',
    deviceFull: 'Phone storage is almost full. Recording has stopped.',
    batteryLow: 'Battery low. Plug in the phone to keep recording.',
    impactLocked: 'Impact detected. Clip locked.',
    hardBrakingLocked: 'Hard braking. Clip locked.',
    eventMarkedOnly: 'Event marked, but the clip is not locked.',
    lockFailed: "Couldn't lock the clip.",
    nothingToLock: 'No recent video to lock.',
  },
};
