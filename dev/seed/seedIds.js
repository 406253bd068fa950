import { hash } from 'node:crypto';

const SEED_ID_PREFIX = '5eed5eed-5eed-4eed-8eed-';

/** Derives a UUID from `keys`, so that a later run can address a seeded row without a lookup. */
export function getSeedId(...keys) {
  return SEED_ID_PREFIX + hash('sha256', keys.join(':')).slice(0, 12);
}

/** Distinguishes seeded rows from those that a developer created. `id` may be null. */
export function isSeedId(id) {
  return Boolean(id?.startsWith(SEED_ID_PREFIX));
}
