import type { RoutePoint } from '../../types/route';
import type { XmlAttributes } from './createFragmentParser';
import {
  appendPoint,
  hasValidPosition,
  parseElevation,
  parseNumber,
  type RouteDocument,
  type DocumentLine,
  startLine,
} from './routeDocument';
import type { XmlVisitor } from './visitXml';

function parsePoint({ lat, lon }: XmlAttributes): RoutePoint {
  return { lat: parseNumber(lat), lon: parseNumber(lon), ele: null };
}

/** Fills `document` from the elements of a GPX 1.0 or 1.1 file. */
export function createGpxVisitor(document: RouteDocument): XmlVisitor {
  let line: DocumentLine | null = null;
  let point: RoutePoint | null = null;

  function openTopLevelElement(name: string, attributes: XmlAttributes): void {
    line = null;
    if (name === 'trk') line = startLine(document.tracks);
    if (name === 'rte') line = startLine(document.routes);
    if (name === 'wpt' && hasValidPosition(parsePoint(attributes))) document.waypointCount += 1;
  }

  function readName(path: string[], text: string): void {
    // GPX 1.0 has the file's name directly under the root.
    if (path.length === 2) document.name = text;
    if (path.length !== 3) return;
    if (line) line.name = text;
    else if (path[1] === 'metadata') document.name = text;
  }

  return {
    elementNames: ['gpx', 'trk', 'trkseg', 'trkpt', 'rte', 'rtept', 'rpt', 'name', 'ele'],

    openElement(path, attributes) {
      const name = path[path.length - 1];
      if (path.length === 2) return openTopLevelElement(name, attributes);
      if (!line) return;

      const isTrack = path[1] === 'trk';
      if (name === 'trkseg') {
        line.segments.push([]);
      } else if (name === (isTrack ? 'trkpt' : 'rtept')) {
        point = parsePoint(attributes);
        appendPoint(line, point);
      } else if (name === 'rpt' && path[2] === 'rtept') {
        // Garmin lists the road geometry that follows a route point in its extensions.
        appendPoint(line, parsePoint(attributes));
      }
    },

    closeElement(path, text) {
      const name = path[path.length - 1];
      if (name === 'name') readName(path, text);
      if (name !== 'ele' || !point) return;
      const parentName = path[path.length - 2];
      if (parentName === 'trkpt' || parentName === 'rtept') point.ele = parseElevation(text);
    },
  };
}
