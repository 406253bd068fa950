import { sendEvent, waitUntil } from '@ridebell/dev/fixtures/index.js';
import { listDriverStopEvents, listManifestUndoTargets } from '@ridebell/domain';
import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from 'fast-check';
import { fetchManifest } from '../support/driverApp.js';
import { createPhoneScenario, restartServices } from '../support/driverServices.js';
import { setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();
const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 15, endOnFailure: true };
const REPEATABLE_GROUP_STATUSES = ['arrived_pickup', 'in_transit', 'arrived_dropoff', 'delayed'];

function listPossibleEvents(manifest) {
  if (manifest.status === 'scheduled') return [{ kind: 'start_manifest' }];
  const groupStatuses = manifest.kind === 'group' ? REPEATABLE_GROUP_STATUSES : [];
  return [
    ...groupStatuses.map((groupStatus) => ({ kind: 'group_status', groupStatus })),
    ...listDriverStopEvents(manifest, manifest.stops),
    ...listManifestUndoTargets(manifest).map(({ id }) => ({
      kind: 'undo_event',
      targetEventId: id,
    })),
  ];
}

function chooseEvent(manifest, choice) {
  const events = listPossibleEvents(manifest);
  return events[choice % events.length];
}

function selectTripState({ status, groupStatus, startedAt, endedAt, onboardCount, stops }) {
  return { status, groupStatus, startedAt, endedAt, onboardCount, stops };
}

function getRun({ phone, manifest }) {
  return phone.runStore.findRun(manifest.id);
}

const STEPS = {
  recordDriverEvent: (scenario, choice) =>
    scenario.phone.recordEvent(scenario.manifest, chooseEvent(getRun(scenario).manifest, choice)),

  async recordDispatchEvent(scenario, choice) {
    const event = chooseEvent(await fetchManifest(scenario), choice);
    await sendEvent(scenario.admin, scenario.manifest, event);
  },

  disconnect: ({ phone }) => phone.setOnline(false),
  reconnect: ({ phone }) => phone.setOnline(true),
  dropResponse: ({ phone }) => phone.dropNextResponse(/^POST \S+\/events/),
  resendEvents: ({ phone }) => phone.eventQueue.flushEvents(),

  // Offline the request fails, as it would for the screen.
  refetchManifest: ({ phone, manifest }) =>
    Promise.allSettled([phone.manifestSync.syncManifest(manifest.id)]),

  async restartApp(scenario) {
    scenario.phone = await restartServices(server.apiUrl, scenario.phone);
  },

  async crashBeforeStoringResponse(scenario) {
    const { adapters, eventQueue } = scenario.phone;
    adapters.keyValueStorage.setWriteError(new Error('The process has ended'));
    await eventQueue.flushEvents();
    adapters.keyValueStorage.setWriteError(null);
    await STEPS.restartApp(scenario);
  },
};

const FAULT_STEP_NAMES = Object.keys(STEPS).filter((name) => !name.startsWith('record'));

function createStepsArbitrary(eventStepNames) {
  const name = oneof(constantFrom(...eventStepNames), constantFrom(...FAULT_STEP_NAMES));
  return array(record({ name, choice: nat(100) }), { minLength: 15, maxLength: 30 });
}

async function synchronizePhone({ phone, manifest }) {
  phone.dropNextResponse(null);
  phone.setOnline(true);
  await phone.drainQueue();
  // The first request can use a connection that a disconnection has closed.
  await waitUntil(() => phone.manifestSync.syncManifest(manifest.id).catch(() => null));
}

test.each(['individual', 'group'])(
  'faults never change what the driver sees of a manifest of kind %s, and the server ends in that state',
  (kind) =>
    assert(
      asyncProperty(createStepsArbitrary(['recordDriverEvent']), async (steps) => {
        const scenario = await createPhoneScenario(server, {
          kind,
          riderCount: 3,
          isStarted: false,
        });
        let expectedState = selectTripState(scenario.manifest);

        for (const { name, choice } of steps) {
          await STEPS[name](scenario, choice);
          const state = selectTripState(getRun(scenario).manifest);
          if (name === 'recordDriverEvent') expectedState = state;
          expect(state).toEqual(expectedState);
        }
        await synchronizePhone(scenario);

        expect(selectTripState(await fetchManifest(scenario))).toEqual(expectedState);
        expect(selectTripState(getRun(scenario).manifest)).toEqual(expectedState);
        expect(getRun(scenario).rejectedEvents).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ),
);

test('the phone and the server end in the same state when dispatch also records events', () =>
  assert(
    asyncProperty(
      createStepsArbitrary(['recordDriverEvent', 'recordDispatchEvent']),
      async (steps) => {
        const scenario = await createPhoneScenario(server, { riderCount: 3 });

        for (const { name, choice } of steps) await STEPS[name](scenario, choice);
        await synchronizePhone(scenario);

        expect(selectTripState(getRun(scenario).manifest)).toEqual(
          selectTripState(await fetchManifest(scenario)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  ));
