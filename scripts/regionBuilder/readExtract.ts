import { createReadStream } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';

import type { OsmElement } from './osm';

export async function* readExtract(extractPath: string): AsyncIterable<OsmElement[]> {
  for await (const batch of createReadStream(extractPath).pipe(new OSMTransform())) {
    // The file's header arrives as a batch whose only item has no type.
    if (batch[0]?.type) yield batch;
  }
}
