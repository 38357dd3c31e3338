import type { PermissionName } from '../../types/permissions';

interface PermissionText {
  title: string;
  purpose: string;
  /** What the user goes without. */
  whenDenied: string;
}

export const onboarding = {
  welcome: {
    headline: 'Every turn guided.',
    headlineAccent: 'Every drive on video.',
    detail: 'No account and no cloud. Your recordings stay on this phone.',
  },
  continue: 'Continue',
  notNow: 'Not now',
  finish: 'Get started',

  permissions: {
    camera: {
      title: 'Camera',
      purpose: 'Records the road ahead',
      whenDenied: "Off: drives can't be recorded",
    },
    microphone: {
      title: 'Microphone',
      purpose: 'Optional: sound in your clips',
      whenDenied: 'Off: clips have no sound',
    },
    location: {
      title: 'Location',
      purpose: 'Precise location for directions',
      whenDenied: 'Off or approximate: no directions, and no speed on your video',
    },
    backgroundLocation: {
      title: 'Location “Always”',
      purpose: 'Directions and speed off screen, only while you drive',
      whenDenied: 'Off: directions and speed may pause off screen',
    },
    notifications: {
      title: 'Notifications',
      purpose: 'Tells you if recording stops',
      whenDenied: 'Off: no notice if recording stops',
    },
    photos: {
      title: 'Photos',
      purpose: 'Only to add clips you save',
      whenDenied: "Off: clips can't be saved to Photos",
    },
  } satisfies Record<PermissionName, PermissionText>,
  needsLocation: 'Allow Location first',
  allow: 'Allow',
  allowPermission: (title: string): string => `Allow ${title}`,
  allowed: (title: string): string => `${title} allowed`,
  settings: 'Settings',
  allowInSettings: (title: string): string => `Allow ${title} in phone settings`,

  background: {
    headline: 'When Wayreel is',
    headlineAccent: 'off screen',
    iphone: {
      title: 'iPhone stops recording',
      subtitle:
        "An iPhone can't record in the background, so keep Wayreel on screen. Directions continue.",
    },
    android: {
      title: 'Android keeps recording',
      subtitle: 'You can switch apps or turn the screen off.',
    },
  },

  cameraBlocker: {
    allow: 'Allow camera',
    skip: 'Continue without camera',
    viewClips: 'View my clips',
  },

  viewfinder: {
    title: 'Aim your camera',
    camera: 'Camera to aim',
    tips: {
      rear: 'Mount the phone, then tilt it until the horizon meets the line and your lane is in the middle.',
      front: 'Mount the phone, then turn it until the seats you want to record are in view.',
    },
    notRecording: 'Not recording',
    busy: {
      title: 'A drive is running',
      detail: 'The drive screen shows what the camera sees. End the drive to aim it here.',
    },
  },
};
