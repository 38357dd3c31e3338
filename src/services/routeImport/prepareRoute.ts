import { strings } from '../../i18n';
import { MAX_DISPLAY_POINT_COUNT, type RouteListItem } from '../../types/route';
import { getBounds } from '../../utils/geo';
import { countPoints, simplifySegmentsInSteps } from '../../utils/simplifyLine';
import type { RouteContent } from '../routes/createRouteRepository';
import { normalizeRouteName } from '../routes/routeName';
import { encodeSegments } from '../routes/segmentCodec';
import { measureRoute } from './measureRoute';
import { parseRouteFile } from './parseRouteFile';

const OUTLINE_CORNER_COUNT = 150;
const MAX_OUTLINE_POINT_COUNT = 1000;

export interface PreparedRoute {
  route: Omit<RouteListItem, 'id' | 'importedAt'>;
  content: RouteContent;
}

/** Turns a file into the values to store, in short steps. See `parseRouteFile`. */
export function* prepareRoute(
  bytes: Uint8Array,
  fileName: string,
): Generator<number | void, PreparedRoute> {
  const { segments, embeddedName, skippedPointCount, ...kind } = yield* parseRouteFile(bytes);
  const { elevationProfile, ...measurements } = yield* measureRoute(segments);
  const displaySegments = yield* simplifySegmentsInSteps(segments, MAX_DISPLAY_POINT_COUNT);
  // Each segment needs its two ends, and an activity has a segment for every lap.
  const outlinePointCount = Math.min(
    MAX_OUTLINE_POINT_COUNT,
    OUTLINE_CORNER_COUNT + 2 * segments.length,
  );
  const outline = yield* simplifySegmentsInSteps(displaySegments, outlinePointCount);
  const fileBaseName = fileName.replace(/(.)\.(?:gpx|tcx)(?:\.(?:xml|txt))?$/i, '$1');
  return {
    route: {
      ...kind,
      ...measurements,
      name: embeddedName || normalizeRouteName(fileBaseName) || strings.routes.unnamed,
      pointCount: countPoints(segments),
      bounds: getBounds(displaySegments.flat()),
      outline: outline.map((segment) => segment.map(({ lat, lon }) => ({ lat, lon }))),
    },
    content: {
      embeddedName,
      skippedPointCount,
      elevationProfile,
      displayPoints: yield* encodeSegments(displaySegments),
      points: yield* encodeSegments(segments),
    },
  };
}
