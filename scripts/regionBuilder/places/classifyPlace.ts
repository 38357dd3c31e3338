import type { Place, PlaceCategory } from '../../../src/types/place';
import type { OsmTags } from '../osm';

export interface PlaceKind {
  category: Place['category'];
  /** Ranking divides the distance by this, so a city is found from far away and a bench is not. */
  prominence: number;
  /** Generic words that also find the place, such as "petrol". */
  keywords: string;
}

export const DEFAULT_PROMINENCE = 1;
export const STREET_PROMINENCE = 1.5;

const CATEGORY_BY_TAG: Record<string, PlaceCategory | undefined> = {
  'amenity=charging_station': 'evCharging',
  'amenity=fuel': 'fuel',
  'amenity=parking': 'parking',
  'amenity=motorcycle_parking': 'parking',
  'amenity=restaurant': 'food',
  'amenity=cafe': 'food',
  'amenity=fast_food': 'food',
  'amenity=food_court': 'food',
  'amenity=pub': 'food',
  'amenity=biergarten': 'food',
  'highway=rest_area': 'restArea',
  'highway=services': 'restArea',
  'tourism=picnic_site': 'restArea',
};

const KEYWORDS_BY_CATEGORY: Record<PlaceCategory, string> = {
  evCharging: 'ev charging charger',
  fuel: 'fuel petrol gas station',
  parking: 'parking car park',
  food: 'food',
  restArea: 'rest area',
};

/** Words that users type for a type of place, besides the value of its tag. */
const KEYWORDS_BY_TAG: Record<string, string | undefined> = {
  'aeroway=aerodrome': 'airport',
  'aeroway=terminal': 'airport',
  'amenity=pharmacy': 'chemist drugstore',
  'railway=halt': 'train railway station',
  'railway=station': 'train railway',
  'tourism=camp_site': 'campsite campground camping',
};

const PROMINENCE_BY_TAG: Record<string, number | undefined> = {
  'place=city': 200,
  'place=town': 40,
  'place=borough': 15,
  'place=village': 15,
  'place=suburb': 15,
  'place=quarter': 5,
  'place=hamlet': 5,
  'place=neighbourhood': 5,
  'aeroway=aerodrome': 15,
  'aeroway=terminal': 5,
  'amenity=ferry_terminal': 5,
  'amenity=hospital': 5,
  'amenity=university': 5,
  'leisure=stadium': 5,
  'mountain_pass=yes': 5,
  'railway=station': 5,
  'shop=mall': 5,
  'tourism=attraction': 5,
  'tourism=museum': 5,
  'tourism=theme_park': 5,
  'tourism=zoo': 5,
};
const COMMERCIAL_AIRPORT_PROMINENCE = 40;

const TOWN_TYPES = /^(city|town|borough|village|suburb|quarter|hamlet|neighbourhood)$/;

/** For each key, the values that are no destination: street furniture and linear features. */
const DESTINATION_KEYS: [key: string, excludedValues?: RegExp][] = [
  ['amenity', /^(atm|bench|bicycle_parking|parking_space|post_box|shelter|telephone|waste_.*)$/],
  ['shop', /^vacant$/],
  ['tourism', /^(artwork|information)$/],
  ['leisure', /^(picnic_table|pitch|track)$/],
  ['historic', /^(boundary_stone|memorial|milestone|railway|road|roman_road)$/],
  ['healthcare'],
  ['office'],
  ['craft'],
  ['mountain_pass'],
  ['building'],
];

/** For each key, the only values that are destinations. */
const DESTINATION_VALUES: [key: string, includedValues: RegExp][] = [
  ['aeroway', /^(aerodrome|terminal)$/],
  ['railway', /^(station|halt)$/],
  ['natural', /^(beach|cave_entrance|peak|saddle|volcano|water|wood)$/],
  ['landuse', /^(cemetery|commercial|industrial|recreation_ground|retail|winter_sports)$/],
  ['man_made', /^(lighthouse|observatory|pier|tower|windmill)$/],
  ['place', /^(farm|island|isolated_dwelling|locality|square)$/],
  ['boundary', /^national_park$/],
  ['waterway', /^waterfall$/],
];

const PRIVATE_ACCESS = /^(private|no|permit|residents|employees|staff)$/;

/** The tags that say what the element is, as "key=value". */
function getTypeTags(tags: OsmTags): string[] {
  const typeKeys = [
    ...DESTINATION_KEYS.filter(([key, excluded]) => tags[key] && !excluded?.test(tags[key])),
    ...DESTINATION_VALUES.filter(([key, included]) => included.test(tags[key] ?? '')),
  ];
  return typeKeys.map(([key]) => `${key}=${tags[key]}`);
}

/** Null also for a facility that a passing driver cannot use. */
function getCategory(tags: OsmTags): PlaceCategory | null {
  const category =
    (tags.amenity && CATEGORY_BY_TAG[`amenity=${tags.amenity}`]) ||
    (tags.highway && CATEGORY_BY_TAG[`highway=${tags.highway}`]) ||
    (tags.tourism && CATEGORY_BY_TAG[`tourism=${tags.tourism}`]);
  if (!category || PRIVATE_ACCESS.test(tags.access ?? '') || tags.disused === 'yes') return null;
  return tags.motorcar === 'no' && tags.motorcycle !== 'yes' ? null : category;
}

/** The user's name for the place: its name, else its brand, else its operator. */
export function getPlaceName(tags: OsmTags): string | null {
  const name = [tags.name, tags.brand, tags.operator].find((value) => value?.trim());
  return name?.trim() ?? null;
}

/** Null when the element is not a place. */
export function classifyPlace(tags: OsmTags): PlaceKind | null {
  const category = getCategory(tags);
  if (category) {
    const keywords = `${KEYWORDS_BY_CATEGORY[category]} ${tags.amenity ?? ''} ${tags.cuisine ?? ''}`;
    return { category, prominence: DEFAULT_PROMINENCE, keywords };
  }
  if (!tags.name?.trim() && !(tags.shop && tags.brand?.trim())) return null;
  if (TOWN_TYPES.test(tags.place ?? '')) {
    const prominence = PROMINENCE_BY_TAG[`place=${tags.place}`] ?? DEFAULT_PROMINENCE;
    return { category: 'town', prominence, keywords: '' };
  }

  const typeTags = getTypeTags(tags);
  if (typeTags.length === 0) return null;
  const prominences = typeTags.map((tag) => PROMINENCE_BY_TAG[tag] ?? DEFAULT_PROMINENCE);
  if (tags.aeroway === 'aerodrome' && tags.iata) prominences.push(COMMERCIAL_AIRPORT_PROMINENCE);
  const keywords = [tags.amenity, tags.shop, tags.tourism, tags.leisure, tags.railway];
  keywords.push(...typeTags.map((tag) => KEYWORDS_BY_TAG[tag]));
  return { category: null, prominence: Math.max(...prominences), keywords: keywords.join(' ') };
}

const STREET_TYPES =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|pedestrian|track|road)$/;

/** The name, else the ref. Null for a way that is not a street or has neither. */
export function getStreetName(tags: OsmTags): string | null {
  if (!STREET_TYPES.test(tags.highway ?? '')) return null;
  return tags.name?.trim() || tags.ref?.split(';')[0].trim() || null;
}
