import type { Route } from '../../types/route';
import { countPoints } from '../../utils/simplifyLine';
import { normalizeRouteName } from '../routes/routeName';
import { createGpxVisitor } from './createGpxVisitor';
import { createTcxVisitor } from './createTcxVisitor';
import type { RouteDocument, DocumentLine } from './routeDocument';
import { RouteFileError } from './routeFileError';
import { skipProlog } from './skipProlog';
import { TextStream } from './TextStream';
import { visitXml } from './visitXml';

/** Bytes decoded, or characters parsed, in one step. */
const DEFAULT_CHUNK_SIZE = 16 * 1024;
const MIN_POINT_COUNT = 2;

const FORMATS = [
  { source: 'gpx', rootName: 'gpx', createVisitor: createGpxVisitor },
  { source: 'tcx', rootName: 'TrainingCenterDatabase', createVisitor: createTcxVisitor },
] as const;

export interface ParsedRoute extends Pick<Route, 'source' | 'geometryKind' | 'segments'> {
  /** Empty when the file holds no name. */
  embeddedName: string;
  skippedPointCount: number;
}

function getSegments(lines: DocumentLine[]): Route['segments'] {
  return lines.flatMap((line) => line.segments).filter((segment) => segment.length > 0);
}

function selectName(document: RouteDocument, lines: DocumentLine[]): string {
  const names = lines.map((line) => line.name);
  const candidates = names.length === 1 ? [names[0], document.name] : [document.name, names[0]];
  return candidates.map(normalizeRouteName).find((name) => name !== '') ?? '';
}

/** Uses the tracks or, when they have too few points, the routes. Never joins both. */
function selectGeometry(document: RouteDocument): Omit<ParsedRoute, 'source'> {
  const hasTrack = countPoints(getSegments(document.tracks)) >= MIN_POINT_COUNT;
  const lines = hasTrack ? document.tracks : document.routes;
  const segments = getSegments(lines);
  if (countPoints(segments) < MIN_POINT_COUNT) {
    const hasLinePoints = getSegments([...document.tracks, ...document.routes]).length > 0;
    const hasOnlyWaypoints = document.waypointCount > 0 && !hasLinePoints;
    throw new RouteFileError({ cause: hasOnlyWaypoints ? 'waypointsOnly' : 'tooFewPoints' });
  }
  return {
    geometryKind: hasTrack ? 'track' : 'route',
    segments,
    embeddedName: selectName(document, lines),
    skippedPointCount: lines.reduce((count, line) => count + line.skippedPointCount, 0),
  };
}

/**
 * Reads a GPX or TCX file in short steps, some of which yield the fraction read.
 * Throws `RouteFileError` when the file holds no usable route.
 */
export function* parseRouteFile(
  bytes: Uint8Array,
  chunkSize = DEFAULT_CHUNK_SIZE,
): Generator<number | void, ParsedRoute> {
  const stream = new TextStream(bytes, chunkSize);
  const rootName = yield* skipProlog(stream);
  const format = FORMATS.find((candidate) => candidate.rootName === rootName);
  if (!format) throw new RouteFileError({ cause: 'unknownFormat' });

  const document: RouteDocument = { name: '', tracks: [], routes: [], waypointCount: 0 };
  yield* visitXml(stream, format.createVisitor(document));
  return { source: format.source, ...selectGeometry(document) };
}
