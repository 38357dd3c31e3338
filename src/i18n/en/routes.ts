export const routes = {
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
