import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createInMemoryRouteServices } from '../../scripts/routeFiles';
import { getReferencePath, shouldSkipReferenceTests } from '../referenceData';

describe.skipIf(shouldSkipReferenceTests)('files from real apps and devices', () => {
  const REASONS = {
    'malformed-xml': ['damaged', 'unknownFormat'],
    'fewer-than-2-points': ['tooFewPoints', 'waypointsOnly'],
  };
  const expectedResults = shouldSkipReferenceTests
    ? {}
    : JSON.parse(readFileSync(getReferencePath('route-files', 'expected.json'), 'utf8'));

  it.each(Object.entries(expectedResults))(
    '%s gives its expected result',
    async (fileName, expected) => {
      const { routes, routeImport } = await createInMemoryRouteServices();
      const result = await routeImport.importUri(getReferencePath('route-files', fileName));
      if (expected.outcome === 'reject') {
        expect(REASONS[expected.rejectReason]).toContain(result.rejection.cause);
        return;
      }
      const route = routes.getRouteDetail(result.routeId);
      expect(route).toMatchObject({
        geometryKind: expected.geometry,
        pointCount: expected.pointCount,
        skippedPointCount: expected.skippedPointCount,
        distanceM: expect.closeTo(expected.distanceM, 1),
      });
      expect(expected.names.length > 0 ? expected.names : [path.parse(fileName).name]).toContain(
        route.name,
      );
    },
  );
});
