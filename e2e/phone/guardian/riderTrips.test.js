import { createTripScenario, sendEvent, sendEvents } from '@ridebell/dev/fixtures/index.js';
import { addDays, addMinutes, formatDate, formatDateRange, formatTime } from '@ridebell/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseDate, expectNoText, expectText, openTab, pressControl } from '../support/actions.js';
import {
  addLaterManifest,
  addSecondProviderRider,
  launchGuardianScenario,
} from '../support/guardianApp.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

async function listPickupStates({ admin, pickup }) {
  const { items } = await admin.api.get(`/riders/${pickup.riderId}/trips`);
  return items.map((trip) => trip.stops[0].state);
}

function addTodayAbsence(account, { pickup, manifest: { date } }) {
  return account.api.post(`/riders/${pickup.riderId}/absences`, { startDate: date, endDate: date });
}

async function cancelNextTrip() {
  await pressControl('Not riding');
  await pressControl('Only this trip');
}

describe('"Not riding" for one trip', () => {
  test('cancels that pickup and no later one', async () => {
    const scenario = await launchGuardianScenario(server);
    await addLaterManifest(scenario, 1);

    await cancelNextTrip();

    await expectText(/^Not riding today at \d\d:\d\d$/);
    expect(await listPickupStates(scenario)).toEqual(['cancelled', 'pending']);
  });

  test('can be undone before Start', async () => {
    const scenario = await launchGuardianScenario(server);
    await cancelNextTrip();

    await pressControl('Undo');

    await expectText(/^Maya's pickup today at \d\d:\d\d is back on$/);
    expect(await listPickupStates(scenario)).toEqual(['pending']);
  });

  test('asks first after Start, and then offers no undo', async () => {
    await launchGuardianScenario(server, { isStarted: true });
    await cancelNextTrip();

    await pressControl('Cancel the pickup');

    await expectText(/^Not riding today/);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test("shows the server's reason for an undo that comes after Start", async () => {
    const { driver, manifest } = await launchGuardianScenario(server);
    await cancelNextTrip();
    await expectText('Undo');
    await sendEvent(driver, manifest, { kind: 'start_manifest' });

    await pressControl('Undo');

    await expectText(/already started/);
    await expectNoText('Undo');
  });

  test('shows an error offline, and keeps the pickup', async () => {
    const scenario = await launchGuardianScenario(server);
    scenario.app.setOnline(false);

    await cancelNextTrip();

    await expectText(/^Can't reach Ridebell/);
    expect(await listPickupStates(scenario)).toEqual(['pending']);
  });
});

describe('"Not riding" for a date range', () => {
  test('cancels the pickups in the range and no later one', async () => {
    const scenario = await launchGuardianScenario(server);
    const { date } = scenario.manifest;
    await addLaterManifest(scenario, 1);
    await addLaterManifest(scenario, 2);
    await pressControl('Not riding');
    await pressControl('One or more days');
    await pressControl('Last day');
    await chooseDate(addDays(date, 1));

    await pressControl('Mark as not riding');

    await expectText(`Marked as not riding ${formatDateRange(date, addDays(date, 1))}`);
    expect(await listPickupStates(scenario)).toEqual(['cancelled', 'cancelled', 'pending']);
  });

  test('keeps its sheet open when the driver starts the trip', async () => {
    const { driver, manifest } = await launchGuardianScenario(server);
    await pressControl('Not riding');
    await pressControl('One or more days');

    await sendEvent(driver, manifest, { kind: 'start_manifest' });

    await screen.findByText('Track Bus 4', { includeHiddenElements: true });
    await expectText('Mark as not riding');
  });

  test('can be undone from the list of trips', async () => {
    const scenario = await launchGuardianScenario(server);
    await addTodayAbsence(scenario.guardian, scenario);
    await pressControl('Change');

    await pressControl(`Undo not riding ${formatDate(scenario.manifest.date)}`);

    await expectText('Scheduled');
    expect(await listPickupStates(scenario)).toEqual(['pending']);
  });

  test('lets one trip of the range be restored', async () => {
    const scenario = await launchGuardianScenario(server);
    await addTodayAbsence(scenario.guardian, scenario);
    await pressControl("Maya's trips");

    await pressControl('Ride after all');

    await expectText('Scheduled');
    expect(await listPickupStates(scenario)).toEqual(['pending']);
  });

  test('offers no undo when dispatch entered it', async () => {
    const scenario = await launchGuardianScenario(server);
    await addTodayAbsence(scenario.admin, scenario);

    await pressControl("Maya's trips");

    await expectText('Not riding · Set by Maple School Bus');
    expect(screen.queryByText(/Undo|Ride after all/)).toBeNull();
  });
});

describe('the list of trips', () => {
  test('has upcoming trips soonest first', async () => {
    const scenario = await launchGuardianScenario(server);
    await addLaterManifest(scenario, 1);

    await pressControl("Maya's trips");

    const dayLabels = await screen.findAllByText(/^(Today|Tomorrow)$/);
    expect(dayLabels.map((label) => label.props.children)).toEqual(['Today', 'Tomorrow']);
  });

  test('has the recorded times in History', async () => {
    const { provider, guardian, driver, manifest, pickup, dropoff } = await createTripScenario(
      server,
      { isStarted: true },
    );
    const [arrivedAt, checkInAt, checkOutAt] = [-20, -18, -2].map((minutes) =>
      addMinutes(server.clock.now(), minutes),
    );
    const formatLocalTime = (instant) => formatTime(instant, provider.organization);
    await sendEvents(driver, manifest, [
      { kind: 'arrive', stopId: pickup.id, at: arrivedAt },
      { kind: 'check_in', stopId: pickup.id, at: checkInAt },
      { kind: 'check_out', stopId: dropoff.id, at: checkOutAt },
    ]);
    await launchApp(server, { account: guardian });
    await pressControl("Maya's trips");

    await pressControl('History');

    await expectText(
      `Arrived ${formatLocalTime(arrivedAt)} · Got on ${formatLocalTime(checkInAt)}`,
    );
    await expectText(
      `Arrived ${formatLocalTime(checkOutAt)} · Got off ${formatLocalTime(checkOutAt)}`,
    );
  });

  test("lets dispatch cancel a trip from the rider's record", async () => {
    const scenario = await createTripScenario(server);
    await launchApp(server, { account: scenario.admin });
    await openTab('Records');
    await pressControl('Riders');
    await pressControl('Maya Chen');
    await pressControl('Trips');

    await pressControl('Not riding');

    await expectText('Ride after all');
    expect(await listPickupStates(scenario)).toEqual(['cancelled']);
  });

  test('is removed from the screen when the link is revoked', async () => {
    const { admin, provider, guardian } = await launchGuardianScenario(server);
    await addSecondProviderRider(guardian);
    await pressControl("Maya's trips");
    await expectText('14 Alder St');

    await admin.api.delete(`${provider.path}/guardian-links/${guardian.guardianLinks[0].id}`);

    await expectText('This rider is no longer linked to you');
    expect(screen.queryByText('14 Alder St')).toBeNull();
  });

  test('is removed from the screen when the subscription ends', async () => {
    const { provider } = await launchGuardianScenario(server);
    await pressControl("Maya's trips");
    await expectText('14 Alder St');

    await server.setSubscriptionState(provider, 'ended');

    await expectText('Service unavailable from provider');
    await waitFor(() => expect(screen.queryByText('14 Alder St')).toBeNull());
  });
});
