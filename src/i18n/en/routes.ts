const RELATIVE_DAY = /^(Today|Yesterday)$/;

export const routes = {
  title: 'Routes',
  import: 'Import',
  unnamed: 'Imported route',
  empty: {
    title: 'No routes yet — import a GPX or TCX file.',
    detail: 'Pick one from your files, or open one in another app and choose Wayreel.',
    action: 'Choose a file',
  },
  summary: (distance: string, pointCount: string): string => `${distance} · ${pointCount} points`,
  importing: 'Importing route',
  percent: (percent: number): string => `${percent}%`,
  cancelImport: 'Cancel import',
  imported: 'Route imported',
  duplicate: 'You already imported this route',
  chooseAnotherFile: 'Choose another file',
  detail: {
    origin: (format: string, day: string): string =>
      `${format} · imported ${day.replace(RELATIVE_DAY, (word) => word.toLowerCase())}`,
    distance: 'Distance',
    climb: 'Climb',
    points: 'Points',
    skippedPoints: (count: number, formattedCount: string): string =>
      count === 1
        ? '1 point without a valid position was skipped.'
        : `${formattedCount} points without a valid position were skipped.`,
    elevationProfile: (start: string, highest: string, end: string): string =>
      `Elevation profile: starts at ${start}, highest point ${highest}, ends at ${end}`,
    highestPoint: (elevation: string): string => `Highest ${elevation}`,
    noElevation: 'This file has no elevation data',
    reverse: 'Ride in reverse',
    follow: 'Follow',
  },
  join: {
    title: (distance: string): string => `You're ${distance} from this route`,
    detail: 'Where do you want to join it?',
    start: (distance: string): string => `At the start · ${distance}`,
    nearest: (distance: string): string => `Nearest point · ${distance}`,
  },
  rename: {
    title: 'Rename route',
    label: 'Name',
    blank: 'Enter a name.',
    failed: "Couldn't save the name. Free some space on this phone and try again.",
  },
  deletion: {
    action: 'Delete route',
    title: 'Delete this route?',
    detail: (name: string): string =>
      `“${name}” will be removed from Wayreel. Your recordings and the original file stay.`,
    done: 'Route deleted',
    failed: "Couldn't delete this route. Try again.",
  },
  missing: {
    header: 'Route',
    title: 'This route is no longer here',
    detail: 'It may have been deleted. Import its file again to get it back.',
    action: 'Show my routes',
  },
  rejection: {
    readFailed: "Couldn't read this file",
    saveFailed: "Couldn't save this route",
    causes: {
      tooLarge: 'It is too large: the limit is 20 MB.',
      empty: 'It is empty. Download or export it again.',
      unknownFormat: 'It is not a GPX or TCX file.',
      damaged: (lineNumber: number): string =>
        `It is damaged at line ${lineNumber}. Download or export it again.`,
      nestedTooDeeply: 'It is nested too deeply to be a GPX or TCX file.',
      declaresEntities: 'It defines its own XML entities, which are not safe to open.',
      tooFewPoints: 'It has too few points: a route needs at least 2 with a position.',
      waypointsOnly: 'It has waypoints only. Export it again as a track or route.',
      unreadable: 'It could not be opened. Save it to this phone and try again.',
      saveFailed: 'Free some space on this phone and try again.',
    },
  },
};
