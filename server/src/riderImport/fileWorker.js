import { parentPort, workerData } from 'node:worker_threads';
import { HttpError } from '../http/errors.js';
import { readRiderFile } from './readRiderFile.js';

try {
  parentPort.postMessage({ file: await readRiderFile(workerData) });
} catch (error) {
  if (!(error instanceof HttpError)) throw error;
  // An error loses its class between threads.
  const { status, code, message } = error;
  parentPort.postMessage({ refusal: { status, code, message } });
}
