/** Returns the groups as arrays, in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** Replaces items that have the same id in place, and appends the others. */
export function mergeById(items, newItems) {
  const entries = [...items, ...newItems].map(item => [item.id, item]);
  return [...new Map(entries).values()];
}

export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}
