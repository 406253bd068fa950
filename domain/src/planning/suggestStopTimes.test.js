import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import {
  createDropoff,
  createInstant,
  createManifest,
  createPickup,
  createPlace,
  createUnpinnedPlace,
  listErrorCodes,
  listIds,
  listLocalTimes,
  listPlaceLabels,
} from '../../test/builders.js';
import { assertProperty, LARGE_VEHICLE, stopsArbitrary } from '../../test/properties.js';
import { sortStops } from '../common/index.js';
import { suggestStopTimes } from './suggestStopTimes.js';

// With the defaults, a leg takes 1 minute plus 2.8 minutes per kilometer, rounded up.
const ARRIVE_BY = { anchor: 'arrive_by', anchorAt: createInstant('08:30') };
const LEAVE_AT = { anchor: 'leave_at', anchorAt: createInstant('15:00') };

function createRide(
  riderName,
  [fromKilometer, toKilometer],
  [pickupTime, dropoffTime] = ['07:00', '07:30'],
) {
  return [
    createPickup(riderName, pickupTime, { place: createPlace(fromKilometer) }),
    createDropoff(riderName, dropoffTime, { place: createPlace(toKilometer) }),
  ];
}

describe('suggestStopTimes', () => {
  const morningStops = [...createRide('Maya', [1, 0]), ...createRide('Jonah', [3, 0])];
  const afternoonStops = [...createRide('Jonah', [0, 3]), ...createRide('Maya', [0, 1])];

  it('starts a morning at the farthest home', () => {
    const stops = suggestStopTimes(morningStops, ARRIVE_BY);

    assert.deepEqual(listPlaceLabels(stops), ['Km 3', 'Km 1', 'Km 0', 'Km 0']);
  });

  it('puts the last stop at an arrive_by anchor', () => {
    const stops = suggestStopTimes(morningStops, ARRIVE_BY);

    assert.deepEqual(listLocalTimes(stops), ['08:19', '08:26', '08:30', '08:30']);
  });

  it('takes an afternoon to the nearest home first', () => {
    const stops = suggestStopTimes(afternoonStops, LEAVE_AT);

    assert.deepEqual(listPlaceLabels(stops), ['Km 0', 'Km 0', 'Km 1', 'Km 3']);
  });

  it('puts the first stop at a leave_at anchor', () => {
    const stops = suggestStopTimes(afternoonStops, LEAVE_AT);

    assert.deepEqual(listLocalTimes(stops), ['15:00', '15:00', '15:04', '15:11']);
  });

  it('visits each of two schools once, the nearer one first', () => {
    const rides = [
      createRide('Maya', [2, 9]),
      createRide('Jonah', [3, 6]),
      createRide('Ella', [1, 9]),
    ];

    const stops = suggestStopTimes(rides.flat(), ARRIVE_BY);

    assert.deepEqual(listPlaceLabels(stops), ['Km 1', 'Km 2', 'Km 3', 'Km 6', 'Km 9', 'Km 9']);
  });

  it('ends the pickups near the first of several clinics', () => {
    const rides = [
      createRide('Maya', [4, 20]),
      createRide('Jonah', [6, 3]),
      createRide('Ella', [5, 15]),
    ];

    const stops = suggestStopTimes(rides.flat(), ARRIVE_BY);

    assert.deepEqual(listPlaceLabels(stops), ['Km 6', 'Km 5', 'Km 4', 'Km 3', 'Km 15', 'Km 20']);
  });

  it('uses the given speed and dwell time', () => {
    const stops = suggestStopTimes(createRide('Maya', [0, 11]), {
      ...LEAVE_AT,
      speedKmh: 60,
      dwellMinutes: 5,
    });

    assert.deepEqual(listLocalTimes(stops), ['15:00', '15:21']);
  });

  it("puts a dropoff at its pickup's place one minute later without dwell time", () => {
    const stops = suggestStopTimes(createRide('Maya', [0, 0]), { ...LEAVE_AT, dwellMinutes: 0 });

    assert.deepEqual(listLocalTimes(stops), ['15:00', '15:01']);
  });

  for (const [description, riderName] of [
    ["a rider's", 'Maya'],
    ["a group's", null],
  ]) {
    it(`keeps the layover of ${description} round trip`, () => {
      const rides = [
        createRide(riderName, [0, 1], ['08:00', '08:30']),
        createRide(riderName, [1, 0], ['12:30', '13:00']),
      ];

      const stops = suggestStopTimes(rides.flat(), LEAVE_AT);

      assert.deepEqual(listLocalTimes(stops), ['15:00', '15:04', '19:04', '19:08']);
    });

    it(`corrects ${description} dropoff that precedes its pickup`, () => {
      const stops = suggestStopTimes(createRide(riderName, [0, 1], ['09:00', '08:00']), LEAVE_AT);

      assert.deepEqual(listPlaceLabels(stops), ['Km 0', 'Km 1']);
      assert.deepEqual(listLocalTimes(stops), ['15:00', '15:04']);
    });
  }

  it("orders a group's pickups toward its dropoff", () => {
    const stops = [
      createPickup(null, '06:50', { place: createPlace(2) }),
      ...createRide(null, [1, 5]),
    ];

    assert.deepEqual(listPlaceLabels(suggestStopTimes(stops, ARRIVE_BY)), ['Km 1', 'Km 2', 'Km 5']);
  });

  it('assumes 10 minutes of driving to a stop without a pin', () => {
    const stops = [
      createPickup('Maya', '07:00'),
      createDropoff('Maya', '07:30', { place: createUnpinnedPlace('8 Cedar Ct') }),
    ];

    assert.deepEqual(listLocalTimes(suggestStopTimes(stops, LEAVE_AT)), ['15:00', '15:11']);
  });

  it('returns no stops for no stops', () => {
    assert.deepEqual(suggestStopTimes([], ARRIVE_BY), []);
  });

  it('throws an error that names speedKmh when it is 0', () => {
    assert.throws(
      () => suggestStopTimes(createRide('Maya', [0, 1]), { ...LEAVE_AT, speedKmh: 0 }),
      /speedKmh/,
    );
  });

  it('returns each stop exactly once', () => {
    assertProperty([stopsArbitrary], (stops) => {
      assert.deepEqual(listIds(suggestStopTimes(stops, ARRIVE_BY)).sort(), listIds(stops).sort());
    });
  });

  it('returns an order that sortStops keeps', () => {
    assertProperty([stopsArbitrary, fc.constantFrom(ARRIVE_BY, LEAVE_AT)], (stops, options) => {
      const suggestedStops = suggestStopTimes(stops, options);

      assert.deepEqual(listIds(sortStops(suggestedStops)), listIds(suggestedStops));
    });
  });

  it('returns a valid manifest when riders have several rides at any times', () => {
    assertProperty([stopsArbitrary, fc.integer({ min: 1, max: 6 })], (stops, riderCount) => {
      const getRiderId = (stopIndex) => `Rider ${Math.floor(stopIndex / 2) % riderCount}`;
      const repeatedRiderStops = stops.map((stop, index) => ({
        ...stop,
        riderId: getRiderId(index),
      }));

      const suggestedStops = suggestStopTimes(repeatedRiderStops, ARRIVE_BY);

      assert.deepEqual(
        listErrorCodes(createManifest({ stops: suggestedStops, vehicle: LARGE_VEHICLE })),
        [],
      );
    });
  });
});
