import { randomUUID } from 'node:crypto';
import { generateEmail } from '@ridebell/dev/fixtures/index.js';
import { readEmailedCode } from '../../support/emails.js';
import {
  chooseFile,
  enterText,
  expectText,
  getControl,
  openTab,
  pressControls,
} from '../support/actions.js';
import { test } from '../support/previewTest.js';

const ROSTER = [
  'Student Name,Pickup Address,Pickup Lat,Pickup Lng,Dropoff Address,Dropoff Lat,Dropoff Lng',
  'Maya Chen,14 Alder St,42.295,-71.15,19 Kennard Rd,42.3302,-71.1241',
].join('\n');

async function signUp(page, displayName, email = generateEmail(displayName)) {
  await pressControls(page, ['Create account']);
  await enterText(page, 'Your name', displayName);
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', randomUUID());
  await pressControls(page, ['Sign up']);
}

test('a new organization reaches its first alert through the screens alone', async ({
  server,
  openApp,
}) => {
  const adminPage = await openApp();
  const driverPage = await openApp();
  const guardianPage = await openApp();

  await test.step('the admin creates the organization and a vehicle', async () => {
    await signUp(adminPage, 'Dana Wells');
    await pressControls(adminPage, ['Organization']);
    await enterText(adminPage, 'Organization name', 'Maple School Bus');
    await pressControls(adminPage, ['Type', 'School bus', 'Create organization', 'Add a vehicle']);
    await enterText(adminPage, 'Name', 'Bus 4');
    await enterText(adminPage, 'Capacity', '20');
    await pressControls(adminPage, ['Save']);
  });

  await test.step('the admin imports the riders', async () => {
    await pressControls(adminPage, ['Import riders from a file']);
    await chooseFile(adminPage, 'Choose a file', ROSTER);
    await pressControls(adminPage, ['Preview', 'Import']);
    await expectText(adminPage, '1 rider imported');
    await pressControls(adminPage, ['Done']);
  });

  await test.step('a driver joins by invitation', async () => {
    const email = generateEmail('Sam Ortiz');
    await openTab(adminPage, 'Settings');
    await pressControls(adminPage, ['Staff', 'Invite staff']);
    await enterText(adminPage, 'Email', email);
    await pressControls(adminPage, ['Driver', 'Send invitation']);
    await expectText(adminPage, 'Invited');
    await pressControls(adminPage, ['Back']);
    await signUp(driverPage, 'Sam Ortiz', email);
    await pressControls(driverPage, ['I have a staff invitation']);
    await enterText(driverPage, 'Invitation code', await readEmailedCode(server, email));
    await pressControls(driverPage, ['Join']);
    await expectText(driverPage, 'No trips scheduled today');
  });

  await test.step('a guardian links to a rider', async () => {
    const inviteCode = await getControl(adminPage, /^[A-Z2-9]{8}$/).textContent();
    await signUp(guardianPage, 'Grace Chen');
    await pressControls(guardianPage, ['Guardian/Rider']);
    await enterText(guardianPage, 'Invite code', inviteCode);
    await enterText(guardianPage, "Rider's name", 'Maya Chen');
    await pressControls(guardianPage, ['Send request']);
    await openTab(adminPage, 'Alerts');
    await pressControls(adminPage, [
      'New link request',
      'Maya Chen',
      'Approve',
      'Approve 1 request',
    ]);
    await expectText(guardianPage, 'No upcoming trips');
    await pressControls(adminPage, ['Back']);
  });

  await test.step('the admin builds a manifest', async () => {
    await openTab(adminPage, 'Manifests');
    await pressControls(adminPage, [
      'New manifest',
      'Add riders',
      'Maya Chen',
      'Add 1 rider',
      'Use these times',
    ]);
    await pressControls(adminPage, ['Driver', 'Sam Ortiz', 'Vehicle', 'Bus 4', 'Save']);
    await expectText(guardianPage, 'Scheduled');
  });

  await test.step("the driver's check-in alerts the guardian", async () => {
    await openTab(guardianPage, 'Alerts');
    await pressControls(driverPage, ['Start', 'Continue', 'Check-in']);
    await expectText(guardianPage, 'Maya is on board');
  });
});
