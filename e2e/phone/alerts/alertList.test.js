import { createProvider, createTripScenario, listAlerts } from '@ridebell/dev/fixtures/index.js';
import { addMinutes, toInstant } from '@ridebell/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectText,
  findControl,
  listVisibleTexts,
  openTab,
  pressControl,
} from '../support/actions.js';
import { launchConnectedApp, launchGuardianScenario } from '../support/guardianApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

function sendAnnouncement({ admin, manifest }, message) {
  return admin.api.post(`/manifests/${manifest.id}/announcements`, { message });
}

/** Returns a scenario whose guardian has Alerts open and no unread alert. */
async function openReadAlerts() {
  const scenario = await createTripScenario(server);
  await scenario.guardian.api.post('/me/notifications/read');
  const app = await launchConnectedApp(server, { account: scenario.guardian });
  await openTab('Alerts');
  await expectText('Link approved');
  return { ...scenario, app };
}

async function countUnreadAlerts(account) {
  return (await listAlerts(account)).filter((alert) => !alert.readAt).length;
}

test('a user without alerts sees the empty state', async () => {
  const { admin } = await createProvider(server);
  await launchApp(server, { account: admin });

  await openTab('Alerts');

  await expectText('No alerts yet');
});

test('alerts are grouped by day, newest first', async () => {
  await server.clock.setInstant(addMinutes(server.clock.now(), -24 * 60));
  const scenario = await createTripScenario(server, { leadMinutes: 25 * 60 });
  await server.clock.setInstant(toInstant(Date.now()));
  await sendAnnouncement(scenario, 'Bring a coat');
  await launchApp(server, { account: scenario.guardian });

  await openTab('Alerts');

  await expectText('Link approved');
  const expectedTexts = ['Today', 'Bring a coat', 'Yesterday', 'Link approved'];
  expect(listVisibleTexts().filter((text) => expectedTexts.includes(text))).toEqual(expectedTexts);
});

test('an alert from the socket is listed as unread without a request', async () => {
  const scenario = await openReadAlerts();
  const listAlertsSpy = jest.spyOn(scenario.app.services.api.alerts, 'listAlerts');

  await sendAnnouncement(scenario, 'Bring a coat');

  await findControl(/^Unread: .*Bring a coat$/);
  expect(listAlertsSpy).not.toHaveBeenCalled();
});

test('the badge counts an alert that arrives while another tab is open', async () => {
  const scenario = await launchGuardianScenario(server);
  const unreadCount = await countUnreadAlerts(scenario.guardian);

  await sendAnnouncement(scenario, 'Bring a coat');

  expect(await findControl(`Alerts tab, ${unreadCount + 1} unread`)).toBeOnTheScreen();
});

test('tapping an alert marks only that alert as read', async () => {
  const scenario = await openReadAlerts();
  await sendAnnouncement(scenario, 'Bring a coat');
  await sendAnnouncement(scenario, 'Bring a lunch');
  await findControl('Alerts tab, 2 unread');

  await pressControl(/Bring a coat$/);

  await pressControl('Back');
  await findControl('Alerts tab, 1 unread');
  expect(screen.getByLabelText(/^Unread: /)).toHaveAccessibleName(/Bring a lunch$/);
  expect(await countUnreadAlerts(scenario.guardian)).toBe(1);
});

test('"Mark all read" clears the badge', async () => {
  const { guardian } = await launchGuardianScenario(server);
  await openTab('Alerts');

  await pressControl('Mark all read');

  await findControl('Alerts tab');
  expect(await countUnreadAlerts(guardian)).toBe(0);
});

test('an alert that was sent while the phone was offline is listed after reconnecting', async () => {
  const scenario = await openReadAlerts();
  scenario.app.setOnline(false);
  await sendAnnouncement(scenario, 'Bring a coat');

  scenario.app.setOnline(true);

  await expectText('Bring a coat');
});

test('reaching the end of the list loads older alerts', async () => {
  const { guardian } = await createTripScenario(server);
  await Promise.all(Array.from({ length: 30 }, () => guardian.api.post('/me/notifications/test')));
  await launchConnectedApp(server, { account: guardian });
  await openTab('Alerts');

  fireEvent(await screen.findByTestId('alert-list'), 'endReached');

  await expectText('Link approved');
});
