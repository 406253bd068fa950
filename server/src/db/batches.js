import { setImmediate } from 'node:timers/promises';

const DEFAULT_BATCH_SIZE = 500;

/** Yields `items` in batches, and lets the event loop serve other requests before each. */
export async function* iterateBatches(items, batchSize = DEFAULT_BATCH_SIZE) {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await setImmediate();
    yield items.slice(startIndex, startIndex + batchSize);
  }
}
