const STEMS = `Alder Anchor Ash Beacon Bell Birch Bramble Bridge Brook Castle Cedar Chandler Chapel
  Cliff Clover Compass Cooper Coral Curlew Dove Elm Falcon Fern Ferry Fox Garden Gorse Granite Gull
  Hawthorn Hazel Heather Heron Holly Ivy Juniper Lantern Larch Linden Maple Mariner Market Meadow
  Mill Oak Orchard Otter Pilot Pine Plover Puffin Quarry Robin Rope Rowan Sail School Spring Station
  Tern Thistle Tide Weaver Well Willow Windmill Wren`.split(/\s+/);

/**
 * Returns a function that gives the next name of a stem and one of `suffixes`. No name repeats
 * before all are used, because the number of stems is prime.
 */
export function createNameSequence(suffixes: string[]): () => string {
  let index = 0;
  return () => {
    index++;
    return `${STEMS[(index * 29) % STEMS.length]} ${suffixes[index % suffixes.length]}`;
  };
}
