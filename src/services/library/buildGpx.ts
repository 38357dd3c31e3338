import { XMLBuilder } from 'fast-xml-parser';

import { strings } from '../../i18n';
import type { TrackPoint } from './tripTrack';

/** About 1 cm. Fixed notation also keeps a value near 0 from becoming "1e-7", which GPX forbids. */
const COORDINATE_DECIMALS = 7;
/** XML 1.0 cannot represent these, not even as references. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

/** A GPX 1.1 document with one track. */
export function buildGpx(trackName: string, segments: TrackPoint[][]): string {
  const trkseg = segments.map((points) => ({
    trkpt: points.map(({ lat, lon, t }) => ({
      '@_lat': lat.toFixed(COORDINATE_DECIMALS),
      '@_lon': lon.toFixed(COORDINATE_DECIMALS),
      time: t,
    })),
  }));
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': strings.common.appName,
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      trk: { name: trackName.replace(FORBIDDEN_CHARACTERS, ''), trkseg },
    },
  });
}
