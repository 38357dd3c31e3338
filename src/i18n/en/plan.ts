import type { ProviderErrorCode } from '../../types/providerError';
import type { Message } from '../message';

function countPlaces(count: number): string {
  return count === 1 ? '1 place' : `${count} places`;
}

const outsideRegions: Message = {
  title: 'No map data for this area',
  detail:
    'Add a region to search and get directions here. Recording and imported routes still work.',
};

export const plan = {
  whereTo: 'Where to?',
  searchLabel: 'Search places and addresses',
  clearSearch: 'Clear search',
  closeSearch: 'Close search',
  searchThisArea: 'Search this area',
  recenter: 'Show my position',
  locating: 'Finding your position',
  droppedPin: 'Dropped pin',
  dataCredit: 'Region data © OpenStreetMap contributors',
  addRegion: 'Add a region',
  outsideRegions,
  offline: {
    title: 'Search unavailable offline',
    savedOnly: 'Only places saved on this phone are shown',
  },
  allowLocation: 'Allow location',
  resume: {
    title: 'Continue your drive?',
    detail: (name: string): string => `${name}. Resume also starts recording.`,
    action: 'Resume',
  },
  recents: {
    title: 'Recent searches',
    clear: 'Clear',
    emptyTitle: 'No recent searches',
    emptyDetail: 'Type a place, street or address, or press and hold anywhere on the map.',
  },
  results: {
    searching: 'Searching…',
    count: countPlaces,
    countNearby: (count: number, radius: string): string =>
      `${countPlaces(count)} within ${radius}`,
    emptyTitle: 'No places found',
    emptyTextDetail: 'Check the spelling, or try fewer words.',
    emptyCategoryDetail: (radius: string): string =>
      `There is none within ${radius}. Move the map to search somewhere else.`,
    noPosition: {
      title: 'Where should we look?',
      detail: 'Your position is not known yet. Move the map to the area you want.',
    },
    failures: {
      outsideRegions,
      rateLimited: { title: 'Search is busy', detail: 'Wayreel tries again in 30 seconds.' },
      timeout: { title: "Couldn't search", detail: 'The search took too long.' },
      unexpected: {
        title: "Couldn't search",
        detail: 'Something went wrong while reading the map data.',
      },
      unreachable: {
        title: 'Search unavailable offline',
        detail: 'Recording and imported routes still work.',
      },
    } satisfies Record<ProviderErrorCode | 'unexpected', Message>,
  },
  preview: {
    trafficNote: 'Traffic is estimated from the time of day',
    loading: 'Finding routes…',
    via: (roadName: string): string => `via ${roadName}`,
    tolls: (count: number): string => (count === 1 ? '1 toll' : `${count} tolls`),
    noTolls: 'No tolls',
    delay: (duration: string): string => `+${duration}`,
    delayLabel: (duration: string): string => `${duration} estimated traffic delay`,
    chooseAnother: 'Choose another place',
    failed: {
      title: "Couldn't load route — retry",
      detail: 'Finding a route took too long or failed.',
    },
    unreachable: {
      title: 'Directions unavailable offline',
      detail: 'Recording and imported routes still work.',
    },
    noRoute: {
      title: 'No route found',
      detail: 'No road that a car may use leads there from here.',
    },
    rateLimited: (retryInS: number): Message => ({
      title: 'Directions are busy',
      detail: `Trying again in ${retryInS} s`,
    }),
  },
};
