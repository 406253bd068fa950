import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getLocalTime, toInstant } from '@ridebell/domain';

// Jest has no `import.meta` and Playwright no `require`, so the entry is found by its package name.
const ENTRY_ARGUMENTS = [
  '--input-type=module',
  '--eval',
  "import '@ridebell/e2e/support/serverEntry.js'",
];

/** The app reads the real clock, so organizations get a zone in which no test trip crosses midnight. */
function findMorningTimeZone() {
  const now = toInstant(Date.now());
  return Intl.supportedValuesOf('timeZone').find((timeZone) =>
    getLocalTime(now, timeZone).startsWith('07:'),
  );
}

/** Starts the real server in a child process with its own database. The result is the fixtures' `server`. */
export async function startServerProcess(config = {}) {
  const child = spawn(process.execPath, ENTRY_ARGUMENTS, {
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const pendingCommands = [];
  let clockOffsetMs = 0;

  child.on('message', ({ id, result, errorMessage }) => {
    if (errorMessage) pendingCommands[id].reject(new Error(errorMessage));
    else pendingCommands[id].resolve(result);
  });

  function runCommand(name, ...commandArguments) {
    return new Promise((resolve, reject) => {
      child.send({ id: pendingCommands.length, name, commandArguments });
      pendingCommands.push({ resolve, reject });
    });
  }

  return {
    apiUrl: await runCommand('startServer', config),
    timeZone: findMorningTimeZone(),
    clock: {
      now: () => toInstant(Date.now() + clockOffsetMs),
      setInstant(instant) {
        clockOffsetMs = Date.parse(instant) - Date.now();
        return runCommand('setClockOffset', clockOffsetMs);
      },
    },
    listEmails: (address) => runCommand('listEmails', address),
    listPushes: (account) => runCommand('listPushes', account.user.id),
    listPushRegistrations: (account) => runCommand('listPushRegistrations', account.user.id),
    setMailerFailing: (isFailing) => runCommand('setMailerFailing', isFailing),
    setSubscriptionState: (provider, state) =>
      runCommand('setSubscriptionState', provider.organization.id, state),
    restartServer: () => runCommand('restartServer'),

    async stopServer() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
