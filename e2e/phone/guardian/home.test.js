import {
  addGuardian,
  addRider,
  createProvider,
  createTripScenario,
  requestLink,
  sendEvent,
  sendEvents,
} from '@ridebell/dev/fixtures/index.js';
import { formatTime } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import { expectNoText, expectText, findControl, pressControl } from '../support/actions.js';
import {
  addLaterManifest,
  addSecondProviderRider,
  launchConnectedApp,
  launchGuardianScenario,
  postPosition,
} from '../support/guardianApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test("a rider's card shows the place and time of the next pickup", async () => {
  const { provider, pickup } = await launchGuardianScenario(server);

  await expectText('Pickup today at 14 Alder St');
  await expectText(formatTime(pickup.scheduledAt, provider.organization));
});

test('a position adds the ETA beside the scheduled time', async () => {
  const scenario = await launchGuardianScenario(server, { isStarted: true });
  const scheduledTime = formatTime(scenario.pickup.scheduledAt, scenario.provider.organization);

  await postPosition(scenario);

  await expectText('5 min away');
  await expectText(`Scheduled ${scheduledTime}`);
});

test('a check-in advances the progress and becomes the latest event', async () => {
  const { provider, driver, manifest, pickup } = await launchGuardianScenario(server, {
    isStarted: true,
  });
  const at = server.clock.now();

  await sendEvent(driver, manifest, { kind: 'check_in', stopId: pickup.id, at });

  await findControl('Step 3 of 4: On board');
  await expectText('Arrives at Lincoln Elementary');
  await expectText(`Got on at ${formatTime(at, provider.organization)} · 14 Alder St`);
});

test('after the last trip, the card keeps the drop-off and says that no trip is upcoming', async () => {
  const { driver, manifest, pickup, dropoff } = await launchGuardianScenario(server, {
    isStarted: true,
  });

  await sendEvents(driver, manifest, [
    { kind: 'check_in', stopId: pickup.id },
    { kind: 'check_out', stopId: dropoff.id },
  ]);

  await expectText('No upcoming trips');
  await expectText(/^Dropped off at \d\d:\d\d · Lincoln Elementary$/);
});

test("a group trip shows its status and the driver's note, and can't be cancelled", async () => {
  const { driver, manifest } = await launchGuardianScenario(server, {
    kind: 'group',
    isStarted: true,
  });

  await sendEvent(driver, manifest, {
    kind: 'group_status',
    groupStatus: 'delayed',
    note: 'Roadworks',
  });

  await expectText('Delayed');
  await expectText('Running late · Roadworks');
  expect(screen.queryByText('Not riding')).toBeNull();
});

test("a cancelled trip is shown with dispatch's note above the next one", async () => {
  const scenario = await launchGuardianScenario(server);
  await addLaterManifest(scenario, 1);

  await sendEvent(scenario.admin, scenario.manifest, { kind: 'cancel_manifest', note: 'Snow day' });

  await expectText(/^The trip today at \d\d:\d\d is cancelled$/);
  await expectText('Snow day');
  await expectText('Pickup tomorrow at 14 Alder St');
});

test('a trip that is past its pickup time says that it has not started', async () => {
  await launchGuardianScenario(server, { leadMinutes: -5 });

  await expectText("The driver hasn't started this trip yet");
});

test("each card uses its provider's time zone and time format", async () => {
  const { guardian, provider, pickup } = await launchGuardianScenario(server);
  const organization = { timeZone: 'Asia/Katmandu', timeFormat: '12h' };

  const { manifest } = await addSecondProviderRider(guardian, organization);

  await expectText(formatTime(manifest.firstStopAt, organization));
  await expectText(formatTime(pickup.scheduledAt, provider.organization));
  await expectText(/^Times are in Kath?mandu time$/);
});

test("an ended subscription affects only that provider's rider", async () => {
  const { guardian, provider } = await launchGuardianScenario(server);
  await addSecondProviderRider(guardian);

  await server.setSubscriptionState(provider, 'ended');

  expect(await screen.findAllByText('Service unavailable from provider')).toHaveLength(1);
  await expectNoText(/Bus 4/);
  await expectText('Harbor Charters · Van 1');
});

test('a pending link request is listed beside the linked riders', async () => {
  const { guardian } = await createTripScenario(server);
  const otherProvider = await createProvider(server, { name: 'Harbor Charters' });
  await requestLink(otherProvider, { account: guardian, riderName: 'Leo Chen' });

  await launchApp(server, { account: guardian });

  await expectText('Maya Chen');
  await expectText(/Leo Chen/);
  await expectText(/Harbor Charters/);
});

test('deleting the only rider shows the empty state', async () => {
  const provider = await createProvider(server);
  const rider = await addRider(provider);
  await launchConnectedApp(server, { account: await addGuardian(provider, [rider]) });

  await provider.admin.api.delete(`${provider.path}/riders/${rider.id}`);

  await expectText('No linked riders; ask your provider to approve');
});

test('a rider with their own account is addressed in the second person', async () => {
  const { provider, riders } = await createTripScenario(server, { isStarted: true });
  const account = await addGuardian(provider, [riders[1]], { role: 'rider' });
  await launchApp(server, { account });
  await expectText('Your trips');

  await pressControl('Track Bus 4');

  await expectText('Your pickup');
});
