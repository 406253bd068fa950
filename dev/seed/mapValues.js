/** Resolves to an object with the keys of `object` and the results of `mapValue(value, key)`. */
export async function mapValuesConcurrently(object, mapValue) {
  const entries = Object.entries(object).map(async ([key, value]) => [
    key,
    await mapValue(value, key),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
