const MAX_CACHE_SIZE = 50_000;

/** Caches the results of a pure function of one argument. A full cache is emptied. */
export function memoizeFunction(calculateValue) {
  const cache = new Map();
  return (key) => {
    if (!cache.has(key)) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      cache.set(key, calculateValue(key));
    }
    return cache.get(key);
  };
}
