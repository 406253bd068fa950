import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDropoff,
  createInstant,
  createPickup,
  createPlace,
  createRideStops,
  listIds,
  listLocalTimes,
  NEXT_DATE,
} from '../../test/builders.js';
import { assertProperty, stopsArbitrary } from '../../test/properties.js';
import { groupConsecutiveStops, listRides, shiftStops, sortStops } from './stops.js';

/** A stop's `seq` is one more than the count of stops that are earlier, or tied and entered first. */
function calculateReferenceSeq(stops, stopId) {
  const entryIndex = stops.findIndex((stop) => stop.id === stopId);
  const times = stops.map((stop) => Date.parse(stop.scheduledAt));
  const precedingTimes = times.filter(
    (time, index) => time < times[entryIndex] || (time === times[entryIndex] && index < entryIndex),
  );
  return precedingTimes.length + 1;
}

describe('sortStops', () => {
  it('orders stops by ascending time', () => {
    const stops = ['08:20', '07:50', '08:05'].map((time) => createPickup(null, time));

    assert.deepEqual(listLocalTimes(sortStops(stops)), ['07:50', '08:05', '08:20']);
  });

  it('keeps entry order for equal times', () => {
    const stops = ['Maya', 'Ella', 'Jonah'].map((name) => createPickup(name, '08:00'));

    assert.deepEqual(listIds(sortStops(stops)), ['Maya pickup', 'Ella pickup', 'Jonah pickup']);
  });

  it('orders a stop after midnight last', () => {
    const stops = [
      createDropoff('Maya', '01:00', { date: NEXT_DATE }),
      createPickup('Maya', '23:30'),
    ];

    assert.deepEqual(listLocalTimes(sortStops(stops)), ['23:30', '01:00']);
  });

  it('equals the reference order', () => {
    assertProperty([stopsArbitrary], (stops) => {
      const sortedStops = sortStops(stops);

      assert.deepEqual(
        sortedStops.map((stop) => [stop.seq, calculateReferenceSeq(stops, stop.id)]),
        stops.map((_, index) => [index + 1, index + 1]),
      );
    });
  });
});

describe('shiftStops', () => {
  it('moves a stop past midnight', () => {
    const [stop] = shiftStops([createPickup('Maya', '23:50')], 20);

    assert.equal(stop.scheduledAt, createInstant('00:10', NEXT_DATE));
  });
});

describe('listRides', () => {
  it('pairs each dropoff of a round trip with the previous pickup', () => {
    const stops = [
      ...createRideStops('Maya', '08:00', '08:30'),
      ...createRideStops('Maya', '12:00', '12:30'),
    ];

    assert.deepEqual(listRides(stops), [
      { pickup: stops[0], dropoff: stops[1] },
      { pickup: stops[2], dropoff: stops[3] },
    ]);
  });

  it("does not pair a pickup with another rider's dropoff", () => {
    const stops = [createPickup('Maya', '08:00'), createDropoff('Jonah', '08:30')];

    assert.deepEqual(listRides(stops), [{ pickup: stops[0], dropoff: null }]);
  });

  it('ignores group stops', () => {
    assert.deepEqual(listRides(createRideStops(null, '08:00', '08:30')), []);
  });
});

describe('groupConsecutiveStops', () => {
  it('groups consecutive stops with the same place and type', () => {
    const stops = [createDropoff('Maya', '08:30'), createDropoff('Jonah', '08:31')];

    assert.deepEqual(groupConsecutiveStops(stops), [stops]);
  });

  it('separates a dropoff from a pickup at the same place', () => {
    const stops = [createDropoff('Maya', '08:30'), createPickup('Jonah', '08:30')];

    assert.equal(groupConsecutiveStops(stops).length, 2);
  });

  it('separates two visits to one place', () => {
    const stops = [0, 1, 0].map((kilometer) =>
      createPickup(null, '08:00', { place: createPlace(kilometer) }),
    );

    assert.equal(groupConsecutiveStops(stops).length, 3);
  });
});
