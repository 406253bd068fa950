import { networkInterfaces } from 'node:os';
import { TEST_LOGINS } from '../seed/testLogins.js';

const LOGIN_DESCRIPTIONS = {
  admin: 'Admin of the school bus operator',
  dispatcher: 'Dispatcher of the school bus operator',
  driver: 'Driver with Route 9 AM to run; also a parent',
  guardian: 'Guardian of a rider on Route 4 AM, which the demo drive runs',
  route9Guardian: 'Guardian of the first rider on Route 9 AM',
  pendingGuardian: 'Guardian waiting for approval',
  rider: 'Rider of the patient transfer provider',
  transferAdmin: 'Admin of the patient transfer provider',
  charterAdmin: 'Admin of the charter company',
};

function listLanAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

export function printSummary({ apiPort, metroPort, previewPort }) {
  const hosts = ['localhost', ...listLanAddresses()];
  const formatUrls = (scheme, port) =>
    hosts.map((host) => `${scheme}://${host}:${port}`).join('  ');
  const loginLines = Object.entries(LOGIN_DESCRIPTIONS).map(
    ([key, description]) => `  ${TEST_LOGINS[key].email.padEnd(24)}${description}`,
  );
  console.log(`
Ridebell is running. Ctrl+C stops it.
  Browser preview  http://localhost:${previewPort}
  Expo Go          ${formatUrls('exp', metroPort)}
  API              ${formatUrls('http', apiPort)}

Test logins, all with the password ${TEST_LOGINS.admin.password}
${loginLines.join('\n')}

Emails and pushes are not sent: they are printed here.
`);
}
