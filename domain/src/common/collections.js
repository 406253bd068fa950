/** Returns a Map from key to items, in first-seen order. Hermes and Node 20 lack Map.groupBy. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Lists the distinct values other than null and undefined, in first-seen order. */
export function listDistinct(values) {
  return [...new Set(values)].filter((value) => value != null);
}

/** Returns a stable ascending copy. Keys are numbers, instants, dates or local times. */
export function sortBy(items, getKey) {
  return [...items].sort((firstItem, secondItem) => {
    const firstKey = getKey(firstItem);
    const secondKey = getKey(secondItem);
    if (firstKey === secondKey) return 0;
    return firstKey < secondKey ? -1 : 1;
  });
}
