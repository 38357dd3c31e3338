// Usage: npm run -s route:replay -- FILE FIXES.json
import * as z from 'zod';

import { replayFixes } from '../src/services/navigation/replayFixes';
import { describeRejection } from '../src/services/routeImport/describeRejection';
import type { Route } from '../src/types/route';
import { readJsonArgument } from './commandInput';
import { createInMemoryRouteServices } from './routeFiles';
import { runCommand } from './runCommand';

const DEFAULT_ACCURACY_M = 10;

/** Absent, null and the -1 that iOS reports all mean that there is no measurement. */
const measurementSchema = z
  .number()
  .nullish()
  .transform((value) => (typeof value === 'number' && value >= 0 ? value : null));

const fixesSchema = z.array(
  z.object({
    timestampMs: z.number(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    speedMps: measurementSchema,
    headingDeg: measurementSchema,
    accuracyM: measurementSchema.transform((value) => value ?? DEFAULT_ACCURACY_M),
  }),
);

async function readRoute(filePath: string): Promise<Route> {
  const { routes, routeImport } = await createInMemoryRouteServices();
  const result = await routeImport.importUri(filePath);
  if (result.outcome === 'rejected') {
    const { title, cause } = describeRejection(result.rejection);
    throw new Error(`${filePath}: ${title}. ${cause}`);
  }
  const route = 'routeId' in result ? routes.getRoute(result.routeId) : null;
  if (!route) throw new Error(`${filePath}: the import ended with outcome ${result.outcome}`);
  return route;
}

runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length !== 2) throw new Error('Usage: npm run -s route:replay -- FILE FIXES.json');
  const { segments } = await readRoute(filePaths[0]);
  const results = replayFixes(segments, await readJsonArgument(filePaths[1], fixesSchema));
  const rows = results.map(({ state, progressM }) => ({
    state,
    progressM: Number(progressM.toFixed(1)),
  }));
  console.log(JSON.stringify(rows));
});
