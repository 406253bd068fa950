import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { systemClock } from '@ridebell/server/src/adapters/systemClock.js';

const PRODUCTION_ENTRY_URL = new URL('../../server/index.js', import.meta.url);
// The same as in the `start` script of package.json.
const NODE_ARGUMENTS = ['--heap-growing-percent=50', '--max-semi-space-size=32'];
const LISTENING_MESSAGE = 'Server is listening';
const ERROR_LOG_PATTERN = /^\{"level":[56]0/;

/** Resolves to the port that `child` logs when it listens, and forwards its error logs. */
function readListeningPort(child) {
  return new Promise((resolve, reject) => {
    child.once('exit', (code) => reject(new Error(`Server exited with code ${code} at startup`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes(LISTENING_MESSAGE)) resolve(JSON.parse(line).port);
      if (ERROR_LOG_PATTERN.test(line)) console.error(line);
    });
  });
}

/**
 * Runs `node server/index.js`, as `npm start` does, on a free loopback port. `environment` adds
 * variables, and `entryUrl` names another server to run. The result has the `apiUrl` and `clock`
 * that the fixtures of dev/ need.
 */
export async function startServerProcess(
  databaseUrl,
  { environment, entryUrl = PRODUCTION_ENTRY_URL } = {},
) {
  let child;
  let exit;
  let port = 0;

  async function spawnChild() {
    child = spawn(process.execPath, [...NODE_ARGUMENTS, fileURLToPath(entryUrl)], {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: port,
        // The server requires an SMTP address. A caller that sends email passes its own.
        SMTP_URL: 'smtp://127.0.0.1:1',
        MAIL_FROM: 'alerts@example.com',
        ...environment,
      },
    });
    const killChild = child.kill.bind(child, 'SIGKILL');
    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    exit = once(child, 'exit');
    port = await readListeningPort(child);
  }

  /** Resolves to the exit code, which is null if `signal` ended the process. */
  async function stopChild(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  await spawnChild();
  return {
    apiUrl: `http://127.0.0.1:${port}`,
    clock: systemClock,
    getPid: () => child.pid,
    /** Starts the server again on the same port, after `close` or `kill`. */
    start: spawnChild,
    close: () => stopChild('SIGTERM'),
    kill: () => stopChild('SIGKILL'),
  };
}
