import type { DriveRefusal } from '../../types/drive';

export const car = {
  phoneIsRecording: 'Phone is recording',
  storageFull: 'Storage full',
  search: 'Search',
  searchDetail: 'Places, streets and addresses',
  nearby: 'Nearby',
  nearbyDetail: 'Charging, fuel, parking and more',
  importedRoutes: 'Imported routes',
  followDetail: (distance: string): string =>
    `Follow this route for ${distance}. Start also records.`,
  resumeDrive: 'Continue your drive',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  routeNumber: (number: number): string => `Route ${number}`,
  trafficDelay: (duration: string): string => `+${duration} traffic`,
  moreRoutes: 'Routes',
  overview: 'Overview',
  arrival: 'Arrival',
  origin: 'Your position',
  searchPrompt: {
    title: 'Search for a place',
    detail: 'Type a place, street or address.',
  },
  noRecentsDetail: 'Your searches on the phone and in the car appear here.',
  noRoutes: {
    title: 'No routes yet',
    detail: 'Import a GPX or TCX file on your phone.',
  },
  noneNearbyDetail: (radius: string): string => `There is none within ${radius}.`,
  waitingForLocationDetail: 'This continues as soon as the phone has a GPS signal.',
  searchBusyDetail: 'Try again in 30 seconds.',
  outsideRegionsDetail: 'Add a region in Wayreel on your phone. Imported routes still work.',
  setupRequired: {
    title: 'Finish setting up on your phone',
    detail: "When you're parked, open Wayreel on your phone and allow the camera and location.",
  },
  startupFailureDetails: {
    databaseUnreadable:
      "Your videos are still on the phone. When you're parked, open Wayreel there.",
    databaseNewer: "When you're parked, install the latest version on your phone.",
  },
  /** Why the drive did not start, and what to do on the phone. */
  refusalDetails: {
    appNotVisible:
      'Recording can only start while Wayreel is on screen. Unlock your phone and open it.',
    cameraDenied: "Wayreel can't record without it. Allow the camera in your phone's settings.",
    deviceFull: 'Recording needs at least 1 GB free. Delete clips or free up space on your phone.',
    limitExceedsDevice:
      'The phone would fill up and stop recording. Lower the limit in Settings on your phone.',
    locationDenied: "Directions need your position. Allow location in your phone's settings.",
    recorderFailed: 'Close other apps that use the camera on your phone, then try again.',
    storageFull: 'Locked clips leave no room. Unlock or delete some in Library on your phone.',
  } satisfies Record<DriveRefusal['reason'], string>,
};
