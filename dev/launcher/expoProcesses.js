import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const MOBILE_DIRECTORY_URL = new URL('../../mobile/', import.meta.url);
const PREVIEW_DIRECTORY_URL = new URL('../preview/', import.meta.url);

function terminateProcessGroup(groupId) {
  try {
    process.kill(-groupId, 'SIGTERM');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

function spawnExpo(projectUrl, { args, stdio, apiPort, variables }) {
  const cliPath = createRequire(projectUrl).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cliPath, 'start', ...args], {
    cwd: projectUrl,
    stdio,
    // A process group of its own lets `stop` reach Expo's children, such as the DevTools download.
    detached: true,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: apiPort, ...variables },
  });
  const exitCodePromise = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);
  // Covers an uncaught exception, which skips `stop`.
  process.once('exit', () => child.kill());

  return {
    child,
    waitForExit: () => exitCodePromise,

    async stop() {
      terminateProcessGroup(child.pid);
      await exitCodePromise;
    },
  };
}

/** Starts Metro for Expo Go. Expo shows its QR code and key commands only if it inherits the terminal. */
export function startPhoneBundler({ apiPort, metroPort }) {
  return spawnExpo(MOBILE_DIRECTORY_URL, {
    args: ['--go', '--port', metroPort],
    stdio: 'inherit',
    apiPort,
    // With expo-dev-client installed, the QR code otherwise opens a page that asks which app to use.
    variables: { EXPO_NO_REDIRECT_PAGE: '1' },
  });
}

export function startPreviewBundler({ apiPort, previewPort }) {
  const bundler = spawnExpo(PREVIEW_DIRECTORY_URL, {
    args: ['--localhost', '--port', previewPort],
    stdio: ['ignore', 'pipe', 'pipe'],
    apiPort,
    variables: { EXPO_OFFLINE: '1' },
  });
  for (const input of [bundler.child.stdout, bundler.child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      if (line.trim()) console.log(`[preview] ${line}`);
    });
  }
  return bundler;
}
