function countClips(count: number): string {
  return count === 1 ? '1 clip' : `${count} clips`;
}

export const library = {
  title: 'Library',
  filter: 'Show',
  filters: { all: 'All trips', locked: 'Locked' },
  empty: {
    title: 'No drives recorded yet.',
    detail: 'Mount your phone and press Record. Your clips stay on this phone.',
    action: 'Record a drive',
  },
  noLockedClips: {
    title: 'No locked clips',
    detail: 'Lock a clip and it is never removed to make room for new video.',
    action: 'Show all trips',
  },
  open: 'Open Library',
  clipCount: countClips,
  clipAt: (time: string): string => `Clip at ${time}`,
  moreEvents: (count: number): string => (count === 1 ? '1 more event' : `${count} more events`),
  live: 'REC',
  recordingNow: 'Recording now',
  saving: 'Saving',
  locked: 'Locked',
  cabin: 'Cabin',
  recovery: { recovered: 'Recovered', unreadable: 'Damaged' },

  select: 'Select',
  selectedCount: (count: number): string => `${count} selected`,
  selectTrip: (title: string): string => `Select all clips of ${title}`,

  lock: 'Lock',
  unlock: 'Unlock',
  didLock: (count: number): string => `${countClips(count)} locked`,
  didUnlock: (count: number): string => `${countClips(count)} unlocked`,
  didDelete: (count: number): string => `${countClips(count)} deleted`,
  deleteTitle: (count: number): string =>
    count === 1 ? 'Delete this clip?' : `Delete ${count} clips?`,
  deleteDetail: (size: string): string =>
    `${size} of video and its GPS data will be removed from this phone. This can't be undone.`,
  includesLocked: (lockedCount: number, count: number): string =>
    count === 1 ? 'This clip is locked' : `Includes ${lockedCount} locked`,
  failures: {
    lock: "Couldn't lock. Try again.",
    unlock: "Couldn't unlock. Try again.",
    delete: "Couldn't delete. Try again.",
    share: "Couldn't share this clip. Try again.",
    save: "Couldn't save to Photos. Check your free space and try again.",
    export: "Couldn't export the track. Try again.",
  },
};
