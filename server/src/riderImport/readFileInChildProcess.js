import { fork } from 'node:child_process';
import { on } from 'node:events';
import { HttpError } from '../http/errors.js';
import { createContentSizeError } from './fileErrors.js';

const READER_URL = new URL('./readerProcess.js', import.meta.url);
const READER_HEAP_MB = 512;
const READER_TIMEOUT_MS = 30_000;

let queueTail = Promise.resolve();

async function runReader(input) {
  const child = fork(READER_URL, {
    execArgv: [`--max-old-space-size=${READER_HEAP_MB}`],
    serialization: 'advanced',
    timeout: READER_TIMEOUT_MS,
  });
  child.send(input);
  const file = { rows: [], rowErrors: [] };
  for await (const [message] of on(child, 'message', { close: ['close'] })) {
    const { rows = [], rowErrors = [], summary, refusal } = message;
    if (refusal) throw new HttpError(refusal.status, refusal.code, refusal.message);
    if (summary) return { ...file, ...summary };
    file.rows.push(...rows);
    file.rowErrors.push(...rowErrors);
  }
  // Both the heap limit and the timeout end the process with a signal.
  if (child.signalCode) throw createContentSizeError();
  throw new Error(`The file reader exited with code ${child.exitCode} before it sent a result`);
}

/**
 * Runs `readRiderFile(input)` in a child process, so that parsing delays no other request. A worker
 * thread is not enough: one that runs out of memory on a crafted .xlsx can abort the whole server.
 * Readers run one at a time, which bounds the memory that simultaneous uploads take.
 */
export function readFileInChildProcess(input) {
  const result = queueTail.then(() => runReader(input));
  queueTail = Promise.allSettled([result]).then(() => undefined);
  return result;
}
