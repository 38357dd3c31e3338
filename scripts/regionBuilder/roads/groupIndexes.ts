/** Compressed rows: group `key` is `members[offsets[key]]` up to `members[offsets[key + 1]]`. */
export interface IndexGroups {
  offsets: Int32Array;
  members: Int32Array;
}

/** Groups the indexes below `indexCount` by key, in ascending order within each group. */
export function groupIndexes(
  indexCount: number,
  keyCount: number,
  getKey: (index: number) => number,
): IndexGroups {
  const offsets = new Int32Array(keyCount + 1);
  for (let index = 0; index < indexCount; index += 1) offsets[getKey(index)] += 1;
  for (let key = 1; key <= keyCount; key += 1) offsets[key] += offsets[key - 1];
  const members = new Int32Array(indexCount);
  for (let index = indexCount - 1; index >= 0; index -= 1) {
    members[--offsets[getKey(index)]] = index;
  }
  return { offsets, members };
}

export function listGroup({ offsets, members }: IndexGroups, key: number): number[] {
  const group: number[] = [];
  for (let offset = offsets[key]; offset < offsets[key + 1]; offset += 1) {
    group.push(members[offset]);
  }
  return group;
}
