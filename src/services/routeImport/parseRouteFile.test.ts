import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createNorthboundPoints,
  formatGpx,
  formatTrack,
  readFixture,
} from '../../../test/fixtures/routes/routeFiles';
import { runToCompletion } from '../../utils/runToCompletion';
import { parseRouteFile } from './parseRouteFile';
import { RouteFileError } from './routeFileError';

const TRACK = readFixture('track.gpx');

/** Returns the route or the rejection. Any other error fails the test. */
function parse(content, chunkSize?) {
  try {
    return runToCompletion(parseRouteFile(Buffer.from(content), chunkSize));
  } catch (error) {
    if (error instanceof RouteFileError) return error.rejection;
    throw error;
  }
}

function getLatitudes({ segments }) {
  return segments.map((segment) => segment.map((point) => point.lat));
}

describe('GPX', () => {
  it('uses the track, with its break, and not the route of the same file', () => {
    const route = parse(TRACK);
    expect(route).toMatchObject({ source: 'gpx', geometryKind: 'track' });
    expect(getLatitudes(route)).toEqual([
      [47, 47.01, 47.02],
      [47.1, 47.11],
    ]);
  });

  it("reads a point's own elevation and not one in its extensions", () => {
    expect(parse(TRACK).segments[0].map((point) => point.ele)).toEqual([1000, 1120.5, 1080]);
  });

  it('keeps several tracks in order as separate segments', () => {
    const file = formatGpx(formatTrack('B', createNorthboundPoints(2, 48)), formatTrack('A'));
    expect(getLatitudes(parse(file))).toEqual([
      [48, 48.001],
      [47, 47.001],
    ]);
  });

  it('puts Garmin road points after their route point', () => {
    const route = parse(readFixture('garmin-route.gpx'));
    expect(route.geometryKind).toBe('route');
    expect(getLatitudes(route)).toEqual([[43, 43.01, 43.02, 43.03]]);
  });

  it('uses the route when the track has one point', () => {
    const track = formatTrack('Stub', createNorthboundPoints(1));
    const file = readFixture('garmin-route.gpx').replace('<rte>', `${track}<rte>`);
    expect(parse(file)).toMatchObject({ geometryKind: 'route', embeddedName: 'Coast road' });
  });

  it.each([
    'lat="47"',
    'lat="" lon="11"',
    'lat="north" lon="11"',
    'lat="90.1" lon="11"',
    'lat="47" lon="-180.1"',
    'lat="0.0" lon="0.0"',
  ])('skips and counts a point with %s', (attributes) => {
    const route = parse(
      formatGpx(formatTrack('A').replace('<trkseg>', `$&<trkpt ${attributes}/>`)),
    );
    expect(route.skippedPointCount).toBe(1);
    expect(getLatitudes(route)).toEqual([[47, 47.001]]);
  });

  it('keeps points on the equator and the prime meridian', () => {
    const points = [
      { lat: 0, lon: 1, ele: null },
      { lat: 1, lon: 0, ele: null },
    ];
    expect(parse(formatGpx(formatTrack('A', points))).segments).toEqual([points]);
  });

  it.each(['', 'unknown', '-32768', '1e25'])('reads the elevation "%s" as missing', (text) => {
    expect(parse(TRACK.replace('>1000<', `>${text}<`)).segments[0][0].ele).toBeNull();
  });
});

describe('TCX', () => {
  it('reads the track points of a course, and not its lap or course points', () => {
    expect(parse(readFixture('course.tcx'))).toEqual({
      source: 'tcx',
      geometryKind: 'track',
      embeddedName: 'Cape loop',
      skippedPointCount: 1,
      segments: [
        [
          { lat: -33.91, lon: 18.4, ele: 150 },
          { lat: -33.92, lon: 18.4, ele: 250 },
          { lat: -33.93, lon: 18.4, ele: 350 },
        ],
      ],
    });
  });

  it('reads each track of an activity as a segment', () => {
    expect(getLatitudes(parse(readFixture('activity.tcx')))).toEqual([
      [-33.91, -33.92],
      [-33.95, -33.96],
    ]);
  });

  it('does not name an activity after its device', () => {
    expect(parse(readFixture('activity.tcx')).embeddedName).toBe('');
  });
});

describe('name', () => {
  const metadata = '<metadata><name>Tour</name></metadata>';

  it.each([
    ['the only track', [metadata, formatTrack('Day 1')], 'Day 1'],
    ['the metadata when the only track has none', [metadata, formatTrack(' ')], 'Tour'],
    ['the metadata with several tracks', [metadata, formatTrack('1'), formatTrack('2')], 'Tour'],
    ['the root in GPX 1.0', ['<name>Tour</name>', formatTrack('1'), formatTrack('2')], 'Tour'],
    ['the first of several tracks', [formatTrack('Day 1'), formatTrack('Day 2')], 'Day 1'],
  ])('comes from %s', (_, elements, expectedName) => {
    expect(parse(formatGpx(...elements)).embeddedName).toBe(expectedName);
  });

  it.each([
    ['0042', '0042'],
    ['true', 'true'],
    ['&#220;ber &#x5CE0; &lt;3 &#x1F3CD;', 'Über 峠 <3 🏍'],
    ['&amp;amp;', '&amp;'],
    ['Hills <![CDATA[& <b>dales</b> &amp;]]> tour', 'Hills & <b>dales</b> &amp; tour'],
    ['\n  Two\n  lines\n', 'Two lines'],
  ])('reads %j as %j', (text, expectedName) => {
    expect(parse(formatGpx(formatTrack(text))).embeddedName).toBe(expectedName);
  });
});

describe('ordinary variations', () => {
  const declareEncoding = (encoding) => TRACK.replace('UTF-8', encoding);
  const utf16 = () => Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le');

  it.each([
    ['a UTF-8 byte order mark', `\uFEFF${TRACK}`],
    ['UTF-16 little endian', utf16()],
    ['UTF-16 big endian', utf16().swap16()],
    ['ISO-8859-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['UTF-8 declared as UTF-16', declareEncoding('UTF-16')],
    ['CRLF line ends', TRACK.replaceAll('\n', '\r\n')],
    ['CR line ends', TRACK.replaceAll('\n', '\r')],
    ['one line', TRACK.replaceAll('\n', '')],
    ['whitespace before the declaration', `\n \t${TRACK}`],
    ['no declaration', TRACK.replace(/<\?xml.*\?>/, '')],
    ['a document type', TRACK.replace('<gpx', '<!DOCTYPE gpx SYSTEM "gpx.dtd">\n<gpx')],
    ['a comment after the root', `${TRACK}<!-- exported -->\n`],
    ['a namespace prefix', TRACK.replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['single quotes', TRACK.replaceAll('"', "'")],
    ['padded coordinates', TRACK.replace(/lat="(.*?)"/g, 'lat = " +$1 "')],
    ['decimal commas', TRACK.replace(/(47|11|1120)\.(\d)/g, '$1,$2')],
  ])('reads a file with %s like a clean one', (_, content) => {
    expect(parse(content)).toEqual({ ...parse(TRACK), embeddedName: 'Größer & höher' });
  });
});

describe('damage', () => {
  it.each([
    ['a bare ampersand', TRACK.replace('&amp; höher', '& höher'), 14],
    ['a bare ampersand in an attribute', TRACK.replace('1&amp;b', '1&b'), 22],
    ['a bare ampersand in an unread element', TRACK.replace('<hr>140', '<hr>&'), 23],
    ['a mismatched end tag', TRACK.replace('1120.5</ele>', '1120.5</time>'), 19],
    ['an unquoted attribute', TRACK.replace('lat="0"', 'lat=0'), 25],
    ['an unclosed comment', TRACK.replace('-->', ''), 17],
    ['a cut inside a tag', TRACK.slice(0, TRACK.indexOf('lat="47.02"')), 26],
    ['a cut after a point', TRACK.slice(0, TRACK.indexOf('\n    </trkseg>')), 26],
    ['text after the root', `${TRACK}junk`, 34],
    ['a second root', `${TRACK}<gpx></gpx>`, 34],
    ['CR line ends', TRACK.replace('&amp; h', '& h').replaceAll('\n', '\r'), 14],
    ['lines before the declaration', `\n\n${TRACK.replace('&amp; h', '& h')}`, 16],
  ])('reports the line for %s', (_, content, lineNumber) => {
    expect(parse(content)).toEqual({ cause: 'damaged', lineNumber });
  });

  it.each(['\n', ' ', '<', '<!--', '<a ', '<![CDATA[', '"', '&'])(
    'finishes on 200,000 repetitions of %j',
    (text) => {
      expect(parse(`<gpx><trk>${text.repeat(200_000)}x`).cause).toBe('damaged');
    },
  );
});

describe('long text', () => {
  const photo = `<wpt><desc>${'QUJD&amp;\r\n'.repeat(20_000)}</desc></wpt>`;

  it('is read in many steps', () => {
    const steps = parseRouteFile(Buffer.from(formatGpx(photo, formatTrack('A'))));
    const parseStepCount = [...steps].filter((fraction) => fraction === undefined).length;
    expect(parseStepCount).toBeGreaterThan(10);
  });

  it.each([4999, 5000, 5001])('keeps entities and lines whole in chunks of %i', (chunkSize) => {
    expect(parse(formatGpx(photo, '&'), chunkSize)).toEqual({
      cause: 'damaged',
      lineNumber: 20_004,
    });
  });
});

describe('properties', () => {
  const options = { seed: 20_270_110, numRuns: 1500 };
  const fixtureNames = ['track.gpx', 'garmin-route.gpx', 'course.tcx', 'activity.tcx'];
  const fixture = fc.constantFrom(...fixtureNames.map(readFixture));
  const chunkSize = fc.integer({ min: 1, max: 400 });
  const insertedBytes = fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom(
        '<',
        '>',
        '&',
        '"',
        '\n',
        '<!--',
        '-->',
        '<![CDATA[',
        ']]>',
        '<?',
        '<a>',
        '<a/>',
        '</trkpt>',
        '<trkseg/>',
      )
      .map((text) => Buffer.from(text)),
  );
  const edit = fc.tuple(fc.noBias(fc.nat()), fc.oneof(fc.constant(0), fc.nat(60)), insertedBytes);
  const mutatedFile = fc
    .tuple(fixture, fc.array(edit, { minLength: 1, maxLength: 3 }))
    .map(([text, edits]) =>
      edits.reduce((bytes, [position, deletedCount, inserted]) => {
        const offset = position % bytes.length;
        return Buffer.concat([
          bytes.subarray(0, offset),
          inserted,
          bytes.subarray(offset + deletedCount),
        ]);
      }, Buffer.from(text)),
    );

  it.each([
    ['a valid file', fixture, 200],
    ['a mutated file', mutatedFile, options.numRuns],
  ])('gives %s the same result wherever chunks are cut', (_, file, numRuns) => {
    const property = fc.property(file, chunkSize, (content, size) => {
      expect(parse(content, size)).toEqual(parse(content));
    });
    fc.assert(property, { ...options, numRuns });
  });

  it('answers a mutated file with a cause or at least two valid points', () => {
    const property = fc.property(mutatedFile, (bytes) => {
      const result = parse(bytes);
      if ('cause' in result) return true;
      const points = result.segments.flat();
      return (
        points.length >= 2 && points.every((p) => Math.abs(p.lat) <= 90 && Math.abs(p.lon) <= 180)
      );
    });
    fc.assert(property, options);
  });

  it('rejects a file that is cut off at any byte', () => {
    const bytes = Buffer.from(TRACK.trimEnd());
    for (let length = 0; length < bytes.length; length += 1) {
      expect(parse(bytes.subarray(0, length))).toHaveProperty('cause');
    }
  });
});
