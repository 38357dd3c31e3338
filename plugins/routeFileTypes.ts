import type { ExpoConfig } from 'expo/config';

type IntentFilters = NonNullable<ExpoConfig['android']>['intentFilters'];

const ROUTE_FILE_TYPES = [
  {
    name: 'GPX route',
    identifier: 'com.topografix.gpx',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
  },
  {
    name: 'TCX route',
    identifier: 'com.garmin.tcx',
    extension: 'tcx',
    mimeType: 'application/vnd.garmin.tcx+xml',
  },
];

/** Android knows neither extension, so most apps send these files under a generic type. */
const GENERIC_MIME_TYPES = ['application/octet-stream', 'application/xml', 'text/xml'];

/** Lets other apps open a route in Wayreel on iOS, which hands over a copy of the file. */
export const ROUTE_FILE_INFO_PLIST = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: ROUTE_FILE_TYPES.map(({ name, identifier }) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  })),
  UTImportedTypeDeclarations: ROUTE_FILE_TYPES.map(({ name, identifier, extension, mimeType }) => ({
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: ['public.xml'],
    UTTypeTagSpecification: {
      'public.filename-extension': [extension],
      'public.mime-type': [mimeType],
    },
  })),
};

/** Lets other apps open a route in Wayreel on Android. */
export const ROUTE_FILE_INTENT_FILTERS: IntentFilters = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [...ROUTE_FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map(
      (mimeType) => ({ scheme: 'content', mimeType }),
    ),
  },
];
