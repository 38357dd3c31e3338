// Usage: npm run regions:bundle [-- --require]
import { parseArgs } from 'node:util';

import { buildLocalRegions } from './regionBuilder/buildLocalRegions';
import { runCommand } from './runCommand';

const MISSING_EXTRACT_MESSAGE = `A phone build needs map data, and regions/ has no extract.
  1. Download the .osm.pbf file of your area, for example from https://download.geofabrik.de
  2. Put it in regions/ and run this command again.`;

runCommand(async () => {
  const { values } = parseArgs({ options: { require: { type: 'boolean' } } });
  const regions = await buildLocalRegions(console.error);
  if (regions.length === 0 && values.require) throw new Error(MISSING_EXTRACT_MESSAGE);
  console.error(`Regions in the phone bundle: ${regions.length}`);
});
