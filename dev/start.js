import { readDatabaseUrl } from '@ridebell/server/src/config.js';
import { startPhoneBundler, startPreviewBundler } from './launcher/expoProcesses.js';
import { readAvailablePort } from './launcher/ports.js';
import { printSummary } from './launcher/printSummary.js';
import { startDevServer } from './server.js';
import { getDevDatabaseUrl } from './support/databases.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function readSettings() {
  return {
    // This call also loads `.env`, so it comes before the ports.
    databaseUrl: readDatabaseUrl({ DATABASE_URL: getDevDatabaseUrl() }),
    apiPort: await readAvailablePort('PORT'),
    metroPort: await readAvailablePort('METRO_PORT'),
    previewPort: await readAvailablePort('PREVIEW_PORT'),
  };
}

function waitForStopSignal() {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
  });
}

async function runDevEnvironment() {
  const settings = await readSettings();
  // The handlers are installed first, so that a signal can't leave the database half seeded.
  const stopSignalPromise = waitForStopSignal();
  const server = await startDevServer(settings);
  printSummary(settings);
  const bundlers = [startPreviewBundler(settings), startPhoneBundler(settings)];

  // In a terminal, the phone's Expo process reads Ctrl+C as a key and exits. No signal arrives here.
  process.exitCode = await Promise.race([
    stopSignalPromise,
    ...bundlers.map((bundler) => bundler.waitForExit()),
  ]);
  await Promise.all([server, ...bundlers].map((service) => service.stop()));
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
