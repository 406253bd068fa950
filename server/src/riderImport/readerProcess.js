import { once } from 'node:events';
import { iterateBatches } from '../db/batches.js';
import { HttpError } from '../http/errors.js';
import { readRiderFile } from './readRiderFile.js';

// The entry of the child process that `readFileInChildProcess` starts.

const [input] = await once(process, 'message');
try {
  const { rows, rowErrors, ...summary } = await readRiderFile(input);
  // Decoding one large message would block the server.
  for await (const batch of iterateBatches(rows)) process.send({ rows: batch });
  for await (const batch of iterateBatches(rowErrors)) process.send({ rowErrors: batch });
  process.send({ summary });
} catch (error) {
  if (!(error instanceof HttpError)) throw error;
  // An error loses its class between processes.
  const { status, code, message } = error;
  process.send({ refusal: { status, code, message } });
}
