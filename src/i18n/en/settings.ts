export const settings = {
  title: 'Settings',
  sections: {
    recording: 'Recording',
    impact: 'Impact detection',
    navigation: 'Navigation',
    permissions: 'Permissions',
    app: 'App',
  },
  saveFailed: {
    title: "Couldn't save your settings",
    detail: 'They apply for now, but will be lost when Wayreel closes.',
  },

  limit: 'Storage limit',
  limitSize: (limitGB: number): string => `${limitGB} GB`,
  limitOption: (size: string, duration: string): string => `${size}, about ${duration}`,
  capacity: (duration: string, resolution: string, fps: number): string =>
    `Holds about ${duration} of video at ${resolution}, ${fps} fps. The oldest unlocked clips are removed first.`,
  limitFailed: "Couldn't change the limit. Try again.",
  useLimit: (size: string): string => `Use ${size}`,
  noLimitFits: "Even the smallest limit doesn't fit. Free up space on your phone.",
  unconfirmedLimit: {
    title: 'Confirm your storage limit',
    detail: "Your saved limit couldn't be read. No clips are removed until you choose one.",
  },
  lowering: {
    title: (size: string): string => `Set the limit to ${size}?`,
    detail: (clips: string, size: string, dates: string): string =>
      `This removes ${clips} (${size}) recorded ${dates}. Locked clips are kept.`,
    onDate: (date: string): string => `on ${date}`,
    betweenDates: (first: string, last: string): string => `from ${first} to ${last}`,
    confirm: (clips: string): string => `Remove ${clips}`,
  },

  resolution: 'Resolution',
  frameRate: 'Frame rate',
  clipLength: 'Clip length',
  clipLengthOption: (minutes: number): string => `${minutes} min`,
  camera: 'Camera',
  cameras: { rear: 'Rear', front: 'Front' },
  unsupportedResolutions: (camera: string, resolutions: string[]): string =>
    `The ${camera.toLowerCase()} camera can't record in ${resolutions.join(' or ')}.`,
  unsupportedFrameRates: (camera: string, resolution: string, rates: number[]): string =>
    `The ${camera.toLowerCase()} camera can't record ${resolution} at ${rates.join(' or ')} fps.`,
  singleCamera: 'This phone has only one camera.',
  overlay: 'Speed and GPS on video',
  sound: 'Record sound',
  microphoneDenied: {
    title: 'Microphone access is off',
    detail: 'Allow the microphone to record sound with your video.',
  },
  appliesToNextClip: 'Changes apply from the next clip of your drive.',

  impactOptions: { off: 'Off', car: 'Car', motorcycle: 'Motorcycle' },
  impactDetails: {
    off: 'Clips are locked only when you tap Lock.',
    car: 'Locks the video around an impact or hard braking.',
    motorcycle: 'Locks the video around an impact or hard braking, and allows for more vibration.',
  },

  units: 'Units',
  voice: 'Voice guidance',
  voiceDetail: 'Recording alerts are always spoken',
  regions: 'Map regions',
  regionCount: (count: number): string => (count === 0 ? 'None' : String(count)),

  theme: 'Theme',
  themes: { system: 'System', dark: 'Dark', light: 'Light' },

  about: {
    title: 'About',
    version: (version: string): string => `Version ${version}`,
    tagline: 'A dash cam that navigates while it records.',
    features: {
      loop: {
        title: 'Records in a loop',
        subtitle: 'New video replaces the oldest. Locked clips stay until you delete them.',
      },
      guidance: {
        title: 'Guides you as it records',
        subtitle: "On the phone or your car's display, to a place or along a GPX or TCX route.",
      },
      local: {
        title: 'Keeps it on your phone',
        subtitle: 'No account, no cloud and no upload.',
      },
    },
    safety:
      'Set up your drive before you move off, and follow road signs over directions. Rules on recording video and sound differ from country to country.',
    mapCredit: 'Map data © OpenStreetMap contributors',
  },

  privacy: {
    title: 'Privacy',
    headline: 'Your drives stay on this phone',
    summary: 'Wayreel has no account, no ads and no analytics, and it uploads nothing.',
    topics: {
      stored: {
        title: 'What is stored',
        subtitle:
          'Your clips, their GPS tracks, imported routes, recent searches and settings. Clips, tracks and routes are left out of iCloud and Google backups.',
      },
      location: {
        title: 'Location',
        subtitle:
          'Used for the map, directions and the figures on your video. It is used in the background only during a drive or while a car is connected.',
      },
      network: {
        title: 'What leaves the phone',
        subtitle:
          'The map picture comes from Mapbox, which sees your IP address and the areas you view. Mapbox telemetry is turned off. Search and directions run on this phone.',
      },
      sharing: {
        title: 'When you share',
        subtitle:
          'A clip shows your speed and position if “Speed and GPS on video” was on, and a GPX track shows where you drove. Clips saved to Photos follow your Photos backup settings.',
      },
      deleting: {
        title: 'Deleting',
        subtitle:
          'Deleting a clip also deletes its GPS track. Removing Wayreel deletes everything it stored, locked clips included.',
      },
    },
  },

  licences: {
    title: 'Licences',
    credits: 'Data and fonts',
    software: 'Open-source software',
    openStreetMap: {
      title: 'OpenStreetMap',
      subtitle:
        'Roads and places © OpenStreetMap contributors, under the Open Database Licence: openstreetmap.org/copyright',
    },
    mapbox: {
      title: 'Mapbox',
      subtitle: 'Map display © Mapbox, under the Mapbox terms of service',
    },
    fonts: {
      title: 'Inter and Space Mono',
      subtitle:
        '© The Inter Project Authors and The Space Mono Project Authors, under the SIL Open Font Licence 1.1',
    },
    icons: { title: 'Ionicons', subtitle: '© Ionic, under the MIT Licence' },
  },
};
