import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  createDropoff,
  createInstant,
  createManifest,
  createPickup,
  createPlace,
  createRider,
  listErrorCodes,
  listLocalTimes,
  listPlaceLabels,
  validateTestManifest,
} from '../../test/builders.js';
import { assertProperty, LARGE_VEHICLE, stopsArbitrary } from '../../test/properties.js';
import { addRiderStops } from './addRiderStops.js';
import { listMissingDefaultPlaces } from './riderStops.js';

const OPTIONS = { startAt: createInstant('07:00'), createId: randomUUID };
const SCHOOL = createPlace(0, 'School');
const MORNING_STOPS = [
  createPickup('Maya', '08:00', { place: createPlace(2) }),
  createDropoff('Maya', '08:30', { place: SCHOOL }),
];

function createStudent(name, homeKilometer, overrides) {
  return createRider(name, {
    defaultPickup: createPlace(homeKilometer),
    defaultDropoff: SCHOOL,
    ...overrides,
  });
}

function listAddedStops(stops, rider) {
  return addRiderStops(stops, [rider], OPTIONS).slice(stops.length);
}

const ridersArbitrary = fc
  .array(fc.tuple(fc.nat(8), fc.nat(8)), { minLength: 1, maxLength: 2 })
  .map((routes) =>
    routes.map(([from, to], index) =>
      createStudent(`New ${index}`, from, { defaultDropoff: createPlace(to) }),
    ),
  );

describe('addRiderStops', () => {
  it('plans a route from startAt on an empty manifest', () => {
    const stops = addRiderStops([], [createStudent('Maya', 1), createStudent('Jonah', 2)], OPTIONS);

    assert.deepEqual(listPlaceLabels(stops), ['Km 2', 'Km 1', 'School', 'School']);
    assert.deepEqual(listLocalTimes(stops), ['07:00', '07:04', '07:08', '07:08']);
  });

  it('joins existing stops at the same places', () => {
    assert.deepEqual(listLocalTimes(listAddedStops(MORNING_STOPS, createStudent('Jonah', 2))), [
      '08:00',
      '08:30',
    ]);
  });

  it('puts a new pickup place before the first stop', () => {
    assert.deepEqual(listLocalTimes(listAddedStops(MORNING_STOPS, createStudent('Jonah', 3))), [
      '07:56',
      '08:30',
    ]);
  });

  it('puts a new dropoff place after the last stop', () => {
    const rider = createStudent('Jonah', 2, { defaultDropoff: createPlace(-1) });

    assert.deepEqual(listLocalTimes(listAddedStops(MORNING_STOPS, rider)), ['08:00', '08:34']);
  });

  it("swaps the default places on a trip home from the rider's school", () => {
    const stops = [
      createPickup('Maya', '15:00', { place: SCHOOL }),
      createDropoff('Maya', '15:20', { place: createPlace(2) }),
    ];

    assert.deepEqual(listPlaceLabels(listAddedStops(stops, createStudent('Jonah', 3))), [
      'School',
      'Km 3',
    ]);
  });

  it("uses the rider's default escort count", () => {
    const [pickup] = listAddedStops([], createStudent('Jonah', 3, { defaultEscortCount: 1 }));

    assert.equal(pickup.escortCount, 1);
  });

  it('skips a rider who already has stops', () => {
    assert.deepEqual(listAddedStops(MORNING_STOPS, createStudent('Maya', 2)), []);
  });

  it('adds a stop that needs a pin for a missing default place', () => {
    const stops = addRiderStops(
      MORNING_STOPS,
      [createStudent('Jonah', 3, { defaultDropoff: null })],
      OPTIONS,
    );

    const { errors } = validateTestManifest(createManifest({ stops }));
    assert.deepEqual(
      errors.map((error) => error.message),
      ["Jonah's drop-off needs a map pin"],
    );
  });

  it('keeps a valid manifest valid', () => {
    assertProperty([stopsArbitrary, ridersArbitrary], (stops, riders) => {
      const nextStops = addRiderStops(stops, riders, OPTIONS);

      assert.equal(nextStops.length, stops.length + 2 * riders.length);
      assert.deepEqual(
        listErrorCodes(createManifest({ stops: nextStops, vehicle: LARGE_VEHICLE })),
        [],
      );
    });
  });

  it('leaves existing stops unchanged', () => {
    assertProperty([stopsArbitrary, ridersArbitrary], (stops, riders) => {
      assert.deepEqual(addRiderStops(stops, riders, OPTIONS).slice(0, stops.length), stops);
    });
  });
});

describe('listMissingDefaultPlaces', () => {
  it('lists nothing for a rider with both places', () => {
    assert.deepEqual(listMissingDefaultPlaces(createStudent('Maya', 1)), []);
  });

  it('lists the type of a missing place', () => {
    assert.deepEqual(listMissingDefaultPlaces(createStudent('Maya', 1, { defaultPickup: null })), [
      'pickup',
    ]);
  });
});
