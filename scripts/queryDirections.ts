// Usage: npm run -s directions:query -- REGION PAIRS.json
import { z } from 'zod';

import { createRegionDirections } from '../src/services/directions/createRegionDirections';
import type { Directions, DirectionsRoute } from '../src/types/directions';
import { ProviderError } from '../src/types/providerError';
import { systemClock } from '../src/utils/systemClock';
import { loadRegionArgument, readJsonArgument } from './commandInput';
import { createRegionLookup } from './regionBuilder/loadRegion';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run -s directions:query -- REGION PAIRS.json';

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const pairSchema = z.object({ origin: positionSchema, destination: positionSchema });
type Pair = z.infer<typeof pairSchema>;

async function queryRoutes(directions: Directions, pair: Pair): Promise<DirectionsRoute[]> {
  try {
    return await directions.getRoutes([pair.origin, pair.destination]);
  } catch (error) {
    if (error instanceof ProviderError && error.code === 'outsideRegions') return [];
    throw error;
  }
}

function summarizeRoute(route: DirectionsRoute): object {
  return {
    distanceM: Math.round(route.distanceM),
    // Without the traffic estimate, so that the output does not depend on the time of day.
    durationS: Math.round(route.typicalDurationS),
    tollSegments: route.tollSegments,
    steps: route.steps.map(({ type, modifier, name, distanceM }) => ({
      type,
      modifier,
      name,
      distanceM: Math.round(distanceM),
    })),
    geometry: route.geometry,
  };
}

runCommand(async () => {
  const [regionPath, pairsPath, ...otherArguments] = process.argv.slice(2);
  if (!pairsPath || otherArguments.length > 0) throw new Error(USAGE);

  const pairs = await readJsonArgument(pairsPath, z.array(pairSchema));
  const regions = createRegionLookup(await loadRegionArgument(regionPath));
  const directions = createRegionDirections({ regions, clock: systemClock });
  const results: object[] = [];
  for (const pair of pairs) {
    results.push({ routes: (await queryRoutes(directions, pair)).map(summarizeRoute) });
  }
  console.log(JSON.stringify(results));
});
