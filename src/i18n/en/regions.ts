export const regions = {
  title: 'Regions',
  introduction: 'Search and directions work inside these areas, with or without a connection.',
  onThisPhone: (size: string): string => `On this phone · ${size}`,
  dataDate: (date: string): string => `Data from ${date}`,
  unknownDataDate: 'Date unknown',
  currentRegion: 'You are here',
  bundled: 'Included in the app',
  credit: 'Map data © OpenStreetMap contributors (ODbL)',
  import: 'Import a region',
  importing: 'Importing…',
  imported: (name: string): string => `${name} added`,
  empty: {
    title: 'No regions yet',
    detail: 'Add your area to search and get directions. Recording works without one.',
  },
  instructions: {
    title: 'How to get a region',
    steps: [
      {
        title: 'Download your area',
        detail: 'On a computer, get its .osm.pbf file from download.geofabrik.de.',
      },
      {
        title: 'Build the region',
        detail: 'In the Wayreel project, run:',
        command: 'npm run region:build -- area.osm.pbf area.region',
      },
      { title: 'Import it', detail: 'Send area.region to this phone and pick it here.' },
    ],
  },
  unusable: {
    title: 'Unusable region',
    bundled: "Couldn't be set up. Free up some space and reopen the app.",
    foreign: 'This is not a region file.',
    damaged: 'Its file is damaged. Remove it and import it again.',
    older: 'Made for an older version of Wayreel. Remove it and build it again.',
    newer: 'Made for a newer version of Wayreel. Update the app to use it.',
  },
  removal: {
    label: (name: string): string => `Remove ${name}`,
    title: (name: string): string => `Remove ${name}?`,
    unusableTitle: 'Remove this file?',
    detail: (size: string): string =>
      `This frees ${size}. Search and directions stop working there. Your drives and routes stay.`,
    unusableDetail: (size: string): string => `This frees ${size}. Your drives and routes stay.`,
    confirm: 'Remove',
    done: 'Region removed',
    failed: "Couldn't remove the region. Try again.",
  },
  refusals: {
    foreign: {
      title: 'Not a region file',
      detail: 'Pick a file made by the region builder. Its name usually ends in .region.',
    },
    extract: {
      title: 'This map needs building first',
      detail:
        'This is an OpenStreetMap download. Build it into a region on a computer, then import that.',
    },
    damaged: {
      title: 'This region is damaged',
      detail: 'The file is incomplete or corrupted. Send it to this phone again.',
    },
    older: {
      title: 'This region is out of date',
      detail:
        'It was made for an older version of Wayreel. Build it again and import the new file.',
    },
    newer: {
      title: 'Update Wayreel to use this region',
      detail: 'It was made for a newer version of the app.',
    },
    duplicate: {
      title: 'You already have this region',
      detail: 'The same area with the same map data is on this phone.',
    },
    noSpace: {
      title: 'Not enough space',
      detail:
        'This region would leave under 1 GB free, which stops recording. Free up some space first.',
    },
    copyFailed: {
      title: "Couldn't copy this file",
      detail: 'Check that it has finished downloading to this phone, then try again.',
    },
  },
};
