import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { HttpError } from '../http/errors.js';
import { createContentSizeError } from './fileErrors.js';

const WORKER_URL = new URL('./fileWorker.js', import.meta.url);
const WORKER_HEAP_MB = 512;
const WORKER_TIMEOUT_MS = 30_000;
const RESOURCE_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

let queueTail = Promise.resolve();

async function runWorker(workerData) {
  const worker = new Worker(WORKER_URL, {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [{ file, refusal }] = await once(worker, 'message', { signal });
    if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
    return file;
  } catch (error) {
    throw RESOURCE_ERROR_CODES.includes(error.code) ? createContentSizeError() : error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Runs `readRiderFile(input)` in a worker thread, so that parsing delays no other request. Workers
 * run one at a time, which bounds the memory that simultaneous uploads take.
 */
export function readFileInWorker(input) {
  const result = queueTail.then(() => runWorker(input));
  queueTail = Promise.allSettled([result]).then(() => undefined);
  return result;
}
