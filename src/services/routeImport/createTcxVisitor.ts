import type { RoutePoint } from '../../types/route';
import {
  appendPoint,
  parseElevation,
  parseNumber,
  type RouteDocument,
  type DocumentLine,
  startLine,
} from './routeDocument';
import type { XmlVisitor } from './visitXml';

/** A multisport session keeps the laps between its activities in `Transition` elements. */
const LINE_ELEMENTS = ['Course', 'Activity', 'Transition', 'Run'];
const CONTENT_ELEMENTS = [
  'TrainingCenterDatabase',
  'Name',
  'CoursePoint',
  'Track',
  'Trackpoint',
  'LatitudeDegrees',
  'LongitudeDegrees',
  'AltitudeMeters',
];

/** Fills `document` from the elements of a TCX file. Each `Track` is one segment. */
export function createTcxVisitor(document: RouteDocument): XmlVisitor {
  let line: DocumentLine | null = null;
  /** Set only inside a `Trackpoint`: laps and course points have positions too. */
  let point: RoutePoint | null = null;

  return {
    elementNames: [...LINE_ELEMENTS, ...CONTENT_ELEMENTS],

    openElement(path) {
      const name = path[path.length - 1];
      if (name === 'Trackpoint') point = { lat: NaN, lon: NaN, ele: null };
      else if (point) return;
      else if (name === 'Track') line?.segments.push([]);
      else if (name === 'CoursePoint') document.waypointCount += 1;
      else if (LINE_ELEMENTS.includes(name)) line = startLine(document.tracks);
    },

    closeElement(path, text) {
      if (!line) return;
      const name = path[path.length - 1];
      if (!point) {
        if (name === 'Name' && path[path.length - 2] === 'Course') line.name = text;
      } else if (name === 'LatitudeDegrees') {
        point.lat = parseNumber(text);
      } else if (name === 'LongitudeDegrees') {
        point.lon = parseNumber(text);
      } else if (name === 'AltitudeMeters') {
        point.ele = parseElevation(text);
      } else if (name === 'Trackpoint') {
        appendPoint(line, point);
        point = null;
      }
    },
  };
}
