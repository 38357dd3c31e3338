import { buildRegion } from '../../scripts/regionBuilder/buildRegion';
import { loadRegionBytes } from '../../scripts/regionBuilder/loadRegion';
import type { OsmElement } from '../../scripts/regionBuilder/osm';
import type { OpenRegion } from '../../src/types/region';

const ELEMENT_TYPES = ['node', 'way', 'relation'] as const;

interface TestRegionOptions {
  name?: string;
  dataDate?: string | null;
}

/** Runs the real builder over hand-made `elements`, given in any order. */
export function buildTestRegionBytes(
  elements: OsmElement[],
  { name = 'Test Region', dataDate = '2026-04-01' }: TestRegionOptions = {},
): Promise<Uint8Array> {
  const batches = ELEMENT_TYPES.map((type) => elements.filter((element) => element.type === type));
  return buildRegion({ name, dataDate, readElements: () => batches }, () => {});
}

export async function buildTestRegion(
  elements: OsmElement[],
  options: TestRegionOptions = {},
): Promise<OpenRegion> {
  return loadRegionBytes(options.name ?? 'test', await buildTestRegionBytes(elements, options));
}
