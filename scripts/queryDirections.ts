// Usage: npm run -s directions:query -- REGION PAIRS.json
import { readFile } from 'node:fs/promises';
import { z } from 'zod';

import { createRegionDirections } from '../src/services/directions/createRegionDirections';
import type { Directions, DirectionsRoute } from '../src/types/directions';
import { ProviderError } from '../src/types/providerError';
import { systemClock } from '../src/utils/systemClock';
import { createRegionLookup, loadRegionFile } from './regionBuilder/loadRegion';
import { runCommand } from './runCommand';

const USAGE = 'Usage: npm run -s directions:query -- REGION PAIRS.json';

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const pairSchema = z.object({ origin: positionSchema, destination: positionSchema });
type Pair = z.infer<typeof pairSchema>;

async function readPairs(pairsPath: string): Promise<Pair[]> {
  // TextDecoder drops the byte order mark that some editors write.
  const text = new TextDecoder().decode(await readFile(pairsPath));
  const result = z.array(pairSchema).safeParse(JSON.parse(text));
  if (result.success) return result.data;
  throw new Error(`${pairsPath} is not a list of pairs:\n${z.prettifyError(result.error)}`);
}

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

  const pairs = await readPairs(pairsPath);
  const regions = createRegionLookup(await loadRegionFile(regionPath));
  const directions = createRegionDirections({ regions, clock: systemClock });
  const results: object[] = [];
  for (const pair of pairs) {
    results.push({ routes: (await queryRoutes(directions, pair)).map(summarizeRoute) });
  }
  console.log(JSON.stringify(results));
});
