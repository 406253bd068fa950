import { registerPushToken } from '@ridebell/dev/fixtures/index.js';
import { formatTime } from '@ridebell/domain';
import { expectNoText, expectText, findControl, pressControl } from '../support/actions.js';
import {
  fetchManifest,
  listLoggedEvents,
  openRunManifest,
  waitForLoggedEvent,
} from '../support/driverApp.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test('check 7: Check-in pushes the rider and the time to the guardian, and the stop shows on board', async () => {
  const scenario = await openRunManifest(server);
  await registerPushToken(scenario.guardian);

  await pressControl('Check-in');

  const checkIn = await waitForLoggedEvent(scenario, 'check_in');
  const time = formatTime(checkIn.at, scenario.provider.organization);
  expect(await server.listPushes(scenario.guardian)).toMatchObject([
    { body: `Maya Chen got on Bus 4 at ${time}.` },
  ]);
  expect(await findControl(/^Pickup, Maya Chen/)).toHaveTextContent(/On board/);
  expect((await fetchManifest(scenario)).stops[0].state).toBe('onboard');
});

test('check 8: Arrived and No-show recorded offline reach the server in order with their original times', async () => {
  const scenario = await openRunManifest(server, { leadMinutes: -2 });
  scenario.app.setOnline(false);
  const disconnectedAt = server.clock.now();
  await pressControl('Arrived');
  await expectText('Offline — 1 pending');
  const betweenTapsAt = server.clock.now();
  await pressControl('No-show');
  await expectText('Offline — 2 pending');
  const reconnectedAt = server.clock.now();

  scenario.app.setOnline(true);

  await waitForLoggedEvent(scenario, 'no_show');
  const events = await listLoggedEvents(scenario);
  expect(events.map((event) => event.kind)).toEqual(['start_manifest', 'arrive', 'no_show']);
  const instants = [disconnectedAt, events[1].at, betweenTapsAt, events[2].at, reconnectedAt];
  expect(instants).toEqual([...instants].sort());
  await expectNoText(/pending$/);
});
