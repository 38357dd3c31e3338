/** Compares two descriptions, which are plain data with their keys in a fixed order. */
export function isSameData<Data>(first: Data, second: Data): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
