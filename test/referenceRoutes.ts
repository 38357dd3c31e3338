import { readFileSync } from 'node:fs';

import { getMedian } from '../bench/measure';
import type { Directions, DirectionsRoute } from '../src/types/directions';
import type { LatLon } from '../src/types/geo';
import type { OpenRegion } from '../src/types/region';
import { getReferencePath } from './referenceData';

/** A random pair with the result of the Valhalla routing engine. */
export interface ReferenceRoute {
  origin: LatLon;
  destination: LatLon;
  distanceM: number;
  durationS: number;
  hasToll: boolean;
  maneuverCount: number;
  routeCount: number;
}

/** Errors are relative to the reference, and the other figures are fractions. */
export interface RouteAgreement {
  routedFraction: number;
  medianDistanceError: number;
  p90DistanceError: number;
  medianDurationError: number;
  tollAgreement: number;
  /** Pairs with an alternative, relative to the reference's number of them. */
  alternativeRatio: number;
  stepCountError: number;
}

export const MIN_AGREEMENT = { routedFraction: 0.98, tollAgreement: 0.85, alternativeRatio: 0.8 };
export const MAX_ERRORS = {
  medianDistanceError: 0.04,
  p90DistanceError: 0.2,
  medianDurationError: 0.2,
  stepCountError: 0.3,
};

export function readReferenceRoutes(extractName: string): ReferenceRoute[] {
  return JSON.parse(
    readFileSync(getReferencePath('regions', `${extractName}.routes.json`), 'utf8'),
  );
}

export function countEdges({ database }: OpenRegion): number {
  const sql = "SELECT json ->> 'edgeCount' AS edgeCount FROM metadata";
  return database.selectRows<{ edgeCount: number }>(sql)[0].edgeCount;
}

function getRelativeError(actual: number, expected: number): number {
  return Math.abs(actual / expected - 1);
}

export async function measureRouteAgreement(
  directions: Directions,
  references: ReferenceRoute[],
): Promise<RouteAgreement> {
  const results: { expected: ReferenceRoute; best: DirectionsRoute; routeCount: number }[] = [];
  for (const expected of references) {
    const routes = await directions.getRoutes([expected.origin, expected.destination]);
    if (routes.length > 0) results.push({ expected, best: routes[0], routeCount: routes.length });
  }
  const distanceErrors = results
    .map(({ best, expected }) => getRelativeError(best.distanceM, expected.distanceM))
    .sort((first, second) => first - second);
  const tollMatches = results.filter(
    ({ best, expected }) => best.tollSegments > 0 === expected.hasToll,
  );
  const countAlternatives = (items: { routeCount: number }[]): number =>
    items.filter(({ routeCount }) => routeCount > 1).length;
  return {
    routedFraction: results.length / references.length,
    medianDistanceError: getMedian(distanceErrors),
    p90DistanceError: distanceErrors[Math.floor(distanceErrors.length * 0.9)],
    medianDurationError: getMedian(
      results.map(({ best, expected }) =>
        getRelativeError(best.typicalDurationS, expected.durationS),
      ),
    ),
    tollAgreement: tollMatches.length / results.length,
    alternativeRatio: countAlternatives(results) / countAlternatives(references),
    stepCountError: getRelativeError(
      getMedian(results.map(({ best }) => best.steps.length)),
      getMedian(references.map(({ maneuverCount }) => maneuverCount)),
    ),
  };
}
