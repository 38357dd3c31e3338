import type { SampleRegion, TrackPoint } from '../sampleRegion/createSampleRegion';

function formatGpx(name: string, points: TrackPoint[]): string {
  const trackPoints = points.map(
    ({ lat, lon, elevationM }) =>
      `<trkpt lat="${lat}" lon="${lon}"><ele>${elevationM}</ele></trkpt>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wayreel preview" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>${name}</name><trkseg>
${trackPoints.join('\n')}
</trkseg></trk>
</gpx>
`;
}

function formatTcx(name: string, points: TrackPoint[]): string {
  const trackPoints = points.map(
    ({ lat, lon, elevationM }, index) =>
      `<Trackpoint><Time>${new Date(Date.UTC(2026, 0, 1, 9, 0, 2 * index)).toISOString()}</Time>` +
      `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>` +
      `<AltitudeMeters>${elevationM}</AltitudeMeters></Trackpoint>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Courses><Course><Name>${name}</Name><Track>
${trackPoints.join('\n')}
</Track></Course></Courses>
</TrainingCenterDatabase>
`;
}

export function createSampleRouteFiles(sample: SampleRegion): { fileName: string; text: string }[] {
  return [
    { fileName: 'raven-pass.gpx', text: formatGpx('Raven Pass', sample.passTrack) },
    { fileName: 'coast-loop.tcx', text: formatTcx('Coast loop', sample.coastTrack) },
  ];
}
