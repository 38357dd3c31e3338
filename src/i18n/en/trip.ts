export const trip = {
  title: 'Trip',
  toDestination: (name: string): string => `To ${name}`,
  unnamed: {
    morning: 'Morning drive',
    afternoon: 'Afternoon drive',
    evening: 'Evening drive',
    night: 'Night drive',
  },
  since: (time: string): string => `Since ${time}`,
  saved: 'Saved on this phone',
  distance: 'Distance',
  recorded: 'Recorded',
  topSpeed: 'Top speed',
  gapCount: (count: number): string => {
    if (count === 0) return 'No gaps';
    return count === 1 ? '1 gap' : `${count} gaps`;
  },
  statuses: {
    recording: 'Recording now',
    interrupted: 'Interrupted',
    storageFull: 'Stopped by storage',
    deviceFull: 'Stopped by storage',
  },
  interrupted: {
    title: 'Recording was interrupted',
    detail: 'Everything recorded before the camera stopped is saved.',
  },
  noLocation: {
    title: 'No location for this trip',
    detail: 'The video is saved, but without a track or speed.',
  },
  eventKinds: { manualLock: 'Locked by you', impact: 'Impact', hardBraking: 'Hard braking' },
  eventAt: (kind: string, time: string): string => `${kind} at ${time}`,
  eventClip: {
    locked: "Clip locked, so it won't be removed",
    unlocked: 'Not locked, so it may be removed',
    deleted: 'Its clip is no longer on this phone',
  },
  gapAt: (time: string): string => `Gap at ${time}`,
  gapDetail: (duration: string): string => `Nothing was recorded for ${duration}`,
  play: 'Play',
  lock: 'Lock trip',
  unlock: 'Unlock trip',
  export: 'Export track as GPX',
  delete: 'Delete trip',
  deleteTitle: 'Delete this trip?',
  noVideo: {
    title: 'No video from this drive',
    detail: 'It ended before the camera had started, or its clips were deleted.',
  },
  notFound: {
    title: "This trip isn't on your phone",
    detail: 'It has no clips, or they were deleted or replaced by newer video.',
  },
};
