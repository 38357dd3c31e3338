import { splitQuery } from '../../../src/services/places/searchWords';
import { getBounds, getDistanceM } from '../../../src/utils/geo';
import { DEFAULT_PROMINENCE, getPlaceName } from './classifyPlace';
import type { Geocoder } from './createGeocoder';
import { createSpatialIndex } from './createSpatialIndex';
import { getSearchNames, type PlaceRecord } from './placeRecord';
import type { PlaceFeature } from './readPlaceFeatures';

/** How far apart the node, the building and the grounds of one place can be. */
function getMergeRadiusM({ kind }: PlaceFeature): number {
  if (kind.category === 'town') return 2000;
  if (kind.prominence > DEFAULT_PROMINENCE) return 400;
  return kind.category === null ? 100 : 40;
}

/** A named building is the same place as the café in it, but a town is not its station. */
function canMerge(kept: PlaceFeature, other: PlaceFeature): boolean {
  if (kept.kind.category === other.kind.category) return true;
  return kept.kind.category !== 'town' && other.kind.category === null;
}

/** Keeps the most specific of the features that share a name and a position. */
function removeDuplicates(places: PlaceFeature[]): PlaceFeature[] {
  const entries = places
    .map((place) => ({
      place,
      nameKey: splitQuery(getPlaceName(place.tags) ?? '').join(' '),
      isDuplicate: false,
    }))
    .sort(
      ({ place: first }, { place: second }) =>
        second.kind.prominence - first.kind.prominence ||
        Number(second.kind.category !== null) - Number(first.kind.category !== null),
    );
  const findEntries = createSpatialIndex(entries, ({ place }) => getBounds([place]));
  const keptPlaces = new Set<PlaceFeature>();
  for (const { place, nameKey, isDuplicate } of entries) {
    if (isDuplicate) continue;
    keptPlaces.add(place);
    const radiusM = getMergeRadiusM(place);
    for (const other of findEntries(place, radiusM)) {
      other.isDuplicate ||=
        other.nameKey === nameKey &&
        canMerge(place, other.place) &&
        getDistanceM(place, other.place) <= radiusM;
    }
  }
  return [...keptPlaces];
}

function describeLocation(
  place: PlaceFeature,
  geocoder: Geocoder,
): Pick<PlaceRecord, 'address' | 'contextText'> {
  const { kind, tags } = place;
  if (kind.category === 'town') {
    const parentName = geocoder.findParentName(place);
    return { address: parentName, contextText: parentName ?? '' };
  }
  const locality = geocoder.findLocality(place);
  const street = tags['addr:street']
    ? [tags['addr:housenumber'], tags['addr:street']].join(' ').trim()
    : geocoder.findStreetName(place);
  return {
    address: [street, locality.name].filter(Boolean).join(', ') || null,
    contextText: [street, locality.contextText, tags['addr:city']].join(' '),
  };
}

/** The records of everything but streets. */
export function createDestinationRecords(
  places: PlaceFeature[],
  geocoder: Geocoder,
): PlaceRecord[] {
  return removeDuplicates(places).map((place) => {
    const { kind, tags, lat, lon } = place;
    const name = getPlaceName(tags);
    const searchNames = [name ?? '', ...getSearchNames(tags)];
    return {
      ...kind,
      ...describeLocation(place, geocoder),
      name,
      lat,
      lon,
      searchNames,
      houses: [],
    };
  });
}
