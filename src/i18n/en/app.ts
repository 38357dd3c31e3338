export const app = {
  tabs: { map: 'Map', routes: 'Routes', library: 'Library', settings: 'Settings' },
  starting: 'Checking your recordings',
  databaseUnreadable: {
    title: "Couldn't open your data",
    detail:
      'Your videos are still on this phone. If it is out of space, free some up and retry. Deleting the app would delete them.',
  },
  rebuild: {
    action: 'Rebuild Library',
    title: 'Rebuild Library from your videos?',
    detail:
      'Every video comes back as a locked clip. Trip details, GPS traces and imported routes stay in the damaged file, which is kept but no longer used.',
    confirm: 'Rebuild',
  },
  databaseNewer: {
    title: 'Update Wayreel to continue',
    detail:
      'Your recordings were saved by a newer version of Wayreel. Nothing has been changed. Install the latest version to open them.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    detail: "This screen couldn't be shown. Your recordings are safe.",
    recordingDetail: "This screen couldn't be shown, but Wayreel is still recording.",
  },
  unknownLink: {
    title: 'This link leads nowhere',
    detail: 'It may be incomplete, or meant for another version of Wayreel.',
    action: 'Open the map',
  },
};
