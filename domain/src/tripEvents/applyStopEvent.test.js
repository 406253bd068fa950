import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createGroupManifest,
  createInstant,
  createManifest,
  createPickup,
  createRideStops,
} from '../../test/builders.js';
import {
  createStartedManifest,
  createStopEvent,
  getStop,
  listStopStates,
} from '../../test/tripEvents.js';
import { STOP_TYPES } from '../common/index.js';
import { applyTripEvent } from './applyTripEvent.js';
import { STOP_EVENT_KINDS } from './tripEventSchemas.js';

// A step is an event kind and the type of Maya's stop, such as 'check_in pickup'.
const ALL_STEPS = STOP_TYPES.flatMap((type) => STOP_EVENT_KINDS.map((kind) => `${kind} ${type}`));

function createStepEvent(step, overrides) {
  const [kind, stopType] = step.split(' ');
  return createStopEvent(kind, `Maya ${stopType}`, overrides);
}

function createManifestAfterSteps(steps, manifest) {
  return createStartedManifest(
    steps.map((step) => createStepEvent(step)),
    manifest,
  );
}

// Every reachable state of a ride, with the pickup and dropoff states that each allowed step gives.
const TRANSITION_TABLE = [
  {
    previousSteps: [],
    statesByStep: {
      'arrive pickup': ['arrived', 'pending'],
      'check_in pickup': ['onboard', 'pending'],
      'no_show pickup': ['no_show', 'cancelled'],
      'cancel_stop pickup': ['cancelled', 'cancelled'],
    },
  },
  {
    previousSteps: ['arrive pickup'],
    statesByStep: {
      'check_in pickup': ['onboard', 'pending'],
      'no_show pickup': ['no_show', 'cancelled'],
    },
  },
  {
    previousSteps: ['check_in pickup'],
    statesByStep: {
      'check_out pickup': ['done', 'done'],
      'arrive dropoff': ['onboard', 'arrived'],
      'check_out dropoff': ['done', 'done'],
    },
  },
  {
    previousSteps: ['check_in pickup', 'arrive dropoff'],
    statesByStep: { 'check_out pickup': ['done', 'done'], 'check_out dropoff': ['done', 'done'] },
  },
  { previousSteps: ['check_in pickup', 'check_out dropoff'], statesByStep: {} },
  { previousSteps: ['no_show pickup'], statesByStep: {} },
  { previousSteps: ['cancel_stop pickup'], statesByStep: {} },
];

for (const { previousSteps, statesByStep } of TRANSITION_TABLE) {
  describe(`a ride after ${previousSteps.join(', ') || 'Start'}`, () => {
    const manifest = createManifestAfterSteps(previousSteps);

    for (const [step, expectedStates] of Object.entries(statesByStep)) {
      it(`becomes ${expectedStates.join(', ')} on ${step}`, () => {
        const outcome = applyTripEvent(manifest, createStepEvent(step));

        assert.deepEqual(listStopStates(outcome.manifest, 'Maya'), expectedStates);
      });
    }

    it('applies no step outside the transition table', () => {
      const appliedSteps = ALL_STEPS.filter(
        (step) => applyTripEvent(manifest, createStepEvent(step)).status === 'applied',
      );

      assert.deepEqual(appliedSteps, Object.keys(statesByStep));
    });
  });
}

describe('recorded times', () => {
  const cases = [
    [[], 'arrive pickup', 'arrivedAt'],
    [[], 'check_in pickup', 'checkInAt'],
    [[], 'no_show pickup', 'noShowAt'],
    [[], 'cancel_stop pickup', 'cancelledAt'],
    [['check_in pickup'], 'check_out dropoff', 'checkOutAt'],
  ];
  for (const [previousSteps, step, field] of cases) {
    it(`${step} sets ${field} to the event's time`, () => {
      const event = createStepEvent(step, { localTime: '08:12' });

      const outcome = applyTripEvent(createManifestAfterSteps(previousSteps), event);

      assert.equal(getStop(outcome.manifest, event.stopId)[field], event.at);
    });

    it(`a second ${step} is a duplicate that changes nothing`, () => {
      const manifest = createManifestAfterSteps([...previousSteps, step]);

      const outcome = applyTripEvent(
        manifest,
        createStepEvent(step, { id: 'second', localTime: '08:12' }),
      );

      assert.deepEqual(outcome, { status: 'duplicate', manifest });
    });
  }

  it('an older queued event does not lower lastEventAt', () => {
    const event = createStopEvent('arrive', 'Jonah pickup', { localTime: '07:40' });

    const outcome = applyTripEvent(createManifestAfterSteps(['arrive pickup']), event);

    assert.equal(outcome.manifest.lastEventAt, createInstant('08:00'));
  });
});

describe('implied arrival', () => {
  const cases = [
    [[], 'check_in pickup'],
    [['check_in pickup'], 'check_out dropoff'],
  ];
  for (const [previousSteps, step] of cases) {
    it(`is recorded at the time of a ${step} on a pending stop`, () => {
      const event = createStepEvent(step, { localTime: '08:12' });

      const outcome = applyTripEvent(createManifestAfterSteps(previousSteps), event);

      assert.equal(outcome.hasImpliedArrival, true);
      assert.equal(getStop(outcome.manifest, event.stopId).arrivedAt, event.at);
    });
  }

  it('does not replace a recorded arrival', () => {
    const event = createStepEvent('check_in pickup', { localTime: '08:12' });

    const outcome = applyTripEvent(createManifestAfterSteps(['arrive pickup']), event);

    assert.equal(outcome.hasImpliedArrival, false);
    assert.equal(getStop(outcome.manifest, event.stopId).arrivedAt, createInstant('08:00'));
  });
});

describe('rejections', () => {
  const cases = [
    [[], 'check_out dropoff', 'Maya has not been checked in.'],
    [[], 'no_show dropoff', "Record this at Maya's pickup."],
    [['arrive pickup'], 'cancel_stop pickup', 'The vehicle has already arrived for Maya.'],
    [['check_in pickup'], 'no_show pickup', 'Maya is already on board.'],
    [['no_show pickup'], 'check_in pickup', 'Maya was marked as a no-show.'],
    [['cancel_stop pickup'], 'check_in pickup', "Maya's ride was cancelled."],
  ];
  for (const [previousSteps, step, expectedMessage] of cases) {
    it(`${step} after ${previousSteps[0] ?? 'Start'} gives "${expectedMessage}"`, () => {
      const outcome = applyTripEvent(
        createManifestAfterSteps(previousSteps),
        createStepEvent(step),
      );

      assert.equal(outcome.message, expectedMessage);
    });
  }

  it('an event for a removed stop is rejected', () => {
    const outcome = applyTripEvent(
      createStartedManifest(),
      createStopEvent('arrive', 'Ella pickup'),
    );

    assert.equal(outcome.code, 'stop_removed');
  });

  it('a stop event on a group manifest is rejected', () => {
    const manifest = createStartedManifest([], createGroupManifest());

    const outcome = applyTripEvent(manifest, createStopEvent('arrive', manifest.stops[0].id));

    assert.equal(outcome.code, 'wrong_manifest_kind');
  });

  it('only cancel_stop applies before Start', () => {
    const appliedSteps = ALL_STEPS.filter(
      (step) => applyTripEvent(createManifest(), createStepEvent(step)).status === 'applied',
    );

    assert.deepEqual(appliedSteps, ['cancel_stop pickup']);
  });
});

describe('isolation', () => {
  it('a no-show leaves the return ride of a round trip pending', () => {
    const stops = [
      ...createRideStops('Maya', '08:00', '08:30'),
      createPickup('Maya', '12:00', { id: 'return' }),
    ];
    const manifest = createStartedManifest([], createManifest({ stops }));

    const outcome = applyTripEvent(manifest, createStepEvent('no_show pickup'));

    assert.deepEqual(listStopStates(outcome.manifest, 'Maya'), ['no_show', 'cancelled', 'pending']);
  });

  it('an event does not mutate the input manifest', () => {
    const manifest = createStartedManifest();

    applyTripEvent(manifest, createStepEvent('check_in pickup'));

    assert.deepEqual(manifest, createStartedManifest());
  });
});

describe('automatic completion', () => {
  const singleRideManifest = createManifest({ stops: createRideStops('Maya', '07:50', '08:30') });

  it('completes at the time of the event that finishes the last stop', () => {
    const manifest = createManifestAfterSteps(['check_in pickup'], singleRideManifest);

    const outcome = applyTripEvent(
      manifest,
      createStepEvent('check_out dropoff', { localTime: '08:28' }),
    );

    assert.equal(outcome.manifest.status, 'completed');
    assert.equal(outcome.manifest.endedAt, createInstant('08:28'));
  });

  it('does not complete while a rider without a dropoff is on board', () => {
    const manifest = createStartedManifest(
      [],
      createManifest({ stops: [createPickup('Maya', '07:50')] }),
    );

    const outcome = applyTripEvent(manifest, createStepEvent('check_in pickup'));

    assert.equal(outcome.manifest.status, 'in_progress');
  });

  it('does not complete a scheduled manifest whose last ride is cancelled', () => {
    const outcome = applyTripEvent(singleRideManifest, createStepEvent('cancel_stop pickup'));

    assert.equal(outcome.manifest.status, 'scheduled');
  });
});
