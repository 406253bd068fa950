import {
  addDriverRecord,
  addManifest,
  createProvider,
  createTripScenario,
  getInstantFromNow,
  listAlerts,
  registerPushToken,
  SCHOOL_PLACE,
  sendEvent,
} from '@ridebell/dev/fixtures/index.js';
import { addDays, getLocalTime } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import { enterText, expectText, pressControl } from '../support/actions.js';
import { listRowTexts, openManifestDetail, postPosition } from '../support/dispatchApp.js';
import { fetchManifest } from '../support/driverApp.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function openScenario(options) {
  const scenario = await createTripScenario(server, options);
  return { ...scenario, app: await openManifestDetail(scenario) };
}

function checkInFirstRider({ driver, manifest, pickup }, fields) {
  return sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id, ...fields });
}

async function chooseMenuAction(label) {
  await pressControl('More actions');
  await pressControl(label);
}

async function sendAnnouncement(message) {
  await pressControl('Announce');
  await enterText('Message', message);
  await pressControl('Send');
}

async function openScheduleManifest() {
  const { provider, admin, manifest } = await createTripScenario(server, { kind: 'group' });
  const schedule = await admin.api.post(`${provider.path}/schedules`, {
    ...manifest,
    id: undefined,
    name: 'Daily shuttle',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: manifest.date,
    endDate: addDays(manifest.date, 2),
    stops: [{ type: 'pickup', place: SCHOOL_PLACE, localTime: '15:00' }],
  });
  await openManifestDetail({ provider, manifest: schedule });
}

test("a driver's check-in appears at its stop with the recorded time", async () => {
  const scenario = await openScenario({ isStarted: true });
  const at = getInstantFromNow(server, 0);

  await checkInFirstRider(scenario, { at });

  const time = getLocalTime(at, server.timeZone);
  await expectText(`Arrived ${time} · Check-in ${time}`);
  await expectText('On board');
});

test('a position gives each open place an ETA', async () => {
  const scenario = await openScenario({ isStarted: true });

  await postPosition(scenario);

  expect(await screen.findAllByText(/^ETA \d\d:\d\d$/)).toHaveLength(3);
});

test("a rider's other manifest at the same time is a warning", async () => {
  const scenario = await createTripScenario(server);
  const { provider, manifest } = scenario;
  const stops = manifest.stops.map(({ id, ...stop }) => stop);
  const draft = await addManifest(provider, { name: 'Route 5', status: 'draft', stops });

  await openManifestDetail({ provider, manifest: draft });

  await expectText(/^Maya Chen is also on Route 4 AM/);
});

test('the event log gives the reason for a rejected event', async () => {
  const { driver, manifest, dropoff } = await openScenario({ isStarted: true });
  await pressControl('Event log');
  await expectText('Sam Ortiz · Driver');

  await sendEvent(driver, manifest, { kind: 'check_out', stopId: dropoff.id });

  await expectText('Rejected');
  await expectText('Maya Chen has not been checked in.');
});

test('the event log keeps an undone event below its undo', async () => {
  const scenario = await openScenario({ isStarted: true });
  const { id } = await checkInFirstRider(scenario);
  await sendEvent(scenario.driver, scenario.manifest, { kind: 'undo_event', targetEventId: id });

  await pressControl('Event log');

  await expectText('Undone');
  expect(listRowTexts(/Check-in · Maya Chen$/)).toEqual([
    'Undo of Check-in · Maya Chen',
    'Check-in · Maya Chen',
  ]);
});

test('Alerts sent shows that a push was sent and the alert was read', async () => {
  const scenario = await openScenario({ isStarted: true });
  const { guardian } = scenario;
  await registerPushToken(guardian);
  await checkInFirstRider(scenario);
  await server.listPushes(guardian);
  const [alert] = await listAlerts(guardian, 'check_in');
  await guardian.api.post(`/me/notifications/${alert.id}/read`);

  await pressControl('Alerts sent');

  await expectText('Push sent · For Maya Chen');
  expect(listRowTexts(/^(Read \d|Not read)/)).toEqual([
    expect.stringMatching(/^Read/),
    'Not read',
    'Not read',
  ]);
});

test('Alerts sent names the riders with no linked user', async () => {
  await openScenario();

  await pressControl('Alerts sent');

  await expectText('No one is alerted about Jonah Reyes.');
});

test('an announcement reaches the guardian', async () => {
  const { guardian } = await openScenario();

  await sendAnnouncement('The bridge is closed.');

  await expectText('Sent to 2 people');
  expect(await listAlerts(guardian, 'announcement')).toMatchObject([
    { body: 'The bridge is closed.' },
  ]);
});

test('an announcement retried after a lost response is sent once', async () => {
  const { app, guardian } = await openScenario();
  app.dropNextResponse(/^POST \S+\/announcements/);
  await sendAnnouncement('The bridge is closed.');

  await pressControl('Retry');

  await expectText('Sent to 2 people');
  expect(await listAlerts(guardian, 'announcement')).toHaveLength(1);
});

test('a substitute driver takes over a manifest in progress', async () => {
  const scenario = await openScenario({ isStarted: true });
  const substitute = await addDriverRecord(scenario.provider, { name: 'Kim Diaz' });
  await pressControl('Driver');

  await pressControl('Kim Diaz');

  await expectText('Kim Diaz is now on this trip');
  expect(await fetchManifest(scenario)).toMatchObject({ driverId: substitute.id });
});

test('Edit disappears at Start', async () => {
  const { driver, manifest } = await openScenario();

  await sendEvent(driver, manifest, { kind: 'start_manifest' });

  await expectText('In progress');
  expect(screen.queryByLabelText('Edit')).toBeNull();
});

test.each([
  ['This date', 'Edit manifest'],
  ['From this date onward', 'Edit schedule'],
])('editing the manifest of a schedule with "%s" opens %s', async (scope, expectedTitle) => {
  await openScheduleManifest();
  await pressControl('Edit');

  await pressControl(scope);

  await expectText(expectedTitle);
});

test('the confirmation of a cancellation names the riders on board', async () => {
  const scenario = await openScenario({ isStarted: true });
  await checkInFirstRider(scenario);

  await chooseMenuAction('Cancel manifest');

  await expectText(/^Maya Chen must still be dropped off/);
});

test('a cancellation sends its note to the guardian', async () => {
  const { guardian } = await openScenario();
  await chooseMenuAction('Cancel manifest');
  await enterText('Note for the alert (optional)', 'The roads are icy');

  await pressControl('Cancel 1 trip');

  await expectText('Manifest cancelled');
  const [alert] = await listAlerts(guardian, 'cancel_manifest');
  expect(alert.body).toContain('The roads are icy');
});

test('deleting an empty draft returns to a Board without it', async () => {
  const provider = await createProvider(server);
  await openManifestDetail({
    provider,
    manifest: await addManifest(provider, { status: 'draft' }),
  });
  await chooseMenuAction('Delete draft');
  await expectText('Delete Route 4 AM?');

  await pressControl('Delete draft');

  await expectText('No trips scheduled today');
});

test('the rider list of a group draft opens without a vehicle', async () => {
  const provider = await createProvider(server);
  const manifest = await addManifest(provider, { kind: 'group', status: 'draft' });
  await openManifestDetail({ provider, manifest });

  await chooseMenuAction('Rider list');

  await expectText('This group has no rider list');
});

test('Print hands the stops to the printer', async () => {
  const { app } = await openScenario();

  await pressControl('Print');

  expect(app.adapters.files.printedHtml).toEqual([expect.stringContaining('14 Alder St')]);
});

test('Share as PDF names the file after the manifest and its date', async () => {
  const { app } = await openScenario();

  await chooseMenuAction('Share as PDF');

  expect(app.adapters.files.sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^Route 4 AM, \w+ \d+ \w+ \d{4}\.pdf$/) },
  ]);
});

test('a printer failure is shown', async () => {
  const { app } = await openScenario();
  app.adapters.files.printHtml = () => Promise.reject(new Error('No print service'));

  await pressControl('Print');

  await expectText("Couldn't print. Try Share as PDF.");
});
