import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = new URL('../../mobile/', import.meta.url);
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo CLI in the phone app's directory, without the network. Resolves to its stdout. */
export async function runExpo(cliArguments, variables = {}) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...cliArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
  });
  return stdout;
}
