import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  createDropoff,
  createInstant,
  createManifest,
  createPickup,
  createPlace,
  createRider,
  listErrorCodes,
  listIds,
  listLocalTimes,
  listPlaceLabels,
  NEXT_DATE,
  TIME_ZONE,
} from '../../test/builders.js';
import { assertProperty, stopsArbitrary } from '../../test/properties.js';
import { calculatePeakOccupancy } from '../manifests/index.js';
import { createReturnStops, duplicateStops } from './copyStops.js';

const SCHOOL = createPlace(0, 'School');

describe('duplicateStops', () => {
  it('copies only the planned fields to the new date', () => {
    const stops = [
      createPickup('Maya', '08:00', { state: 'no_show', noShowAt: createInstant('08:03') }),
    ];

    const copies = duplicateStops(stops, {
      date: NEXT_DATE,
      timeZone: TIME_ZONE,
      createId: () => 'copy',
    });

    assert.deepEqual(copies, [createPickup('Maya', '08:00', { id: 'copy', date: NEXT_DATE })]);
  });
});

describe('createReturnStops', () => {
  const options = { leaveAt: createInstant('15:00'), createId: randomUUID };
  const morningStops = [
    createPickup('Maya', '07:50', { place: createPlace(3) }),
    createDropoff('Maya', '08:30', { place: SCHOOL }),
    createPickup('Jonah', '08:05', { place: createPlace(2) }),
    createDropoff('Jonah', '08:30', { place: SCHOOL }),
  ];

  it("swaps each rider's places and reverses the order", () => {
    const stops = createReturnStops(morningStops, options);

    assert.deepEqual(
      stops.map((stop) => `${stop.riderId} ${stop.type} ${stop.place.label}`),
      ['Jonah pickup School', 'Maya pickup School', 'Jonah dropoff Km 2', 'Maya dropoff Km 3'],
    );
  });

  it('keeps the intervals, counted from leaveAt', () => {
    assert.deepEqual(listLocalTimes(createReturnStops(morningStops, options)), [
      '15:00',
      '15:00',
      '15:25',
      '15:40',
    ]);
  });

  it('gives every stop a new id', () => {
    const stops = createReturnStops(morningStops, options);

    assert.equal(new Set(listIds([...morningStops, ...stops])).size, 8);
  });

  it("copies the outbound pickup's escort count and weekdays to the return pickup", () => {
    const stops = [
      createPickup('Maya', '08:00', { escortCount: 1, weekdays: [2] }),
      createDropoff('Maya', '08:30'),
    ];

    const [pickup] = createReturnStops(stops, options);

    assert.deepEqual([pickup.escortCount, pickup.weekdays], [1, [2]]);
  });

  it('picks up a rider without a dropoff at their default dropoff', () => {
    const rider = createRider('Maya', { defaultDropoff: SCHOOL });
    const stops = [createPickup('Maya', '08:00', { rider, place: createPlace(3) })];

    assert.deepEqual(listPlaceLabels(createReturnStops(stops, options)), ['School', 'Km 3']);
  });

  it("starts a group's return at its dropoff", () => {
    const stops = [
      createPickup(null, '09:00', { place: SCHOOL }),
      createDropoff(null, '10:00', { place: createPlace(9, 'Museum') }),
    ];

    assert.deepEqual(listPlaceLabels(createReturnStops(stops, options)), ['Museum', 'School']);
  });

  it('returns no stops for no stops', () => {
    assert.deepEqual(createReturnStops([], options), []);
  });

  it('has the same validation errors as the outbound manifest', () => {
    assertProperty([stopsArbitrary], (stops) => {
      const returnManifest = createManifest({ stops: createReturnStops(stops, options) });

      assert.deepEqual(listErrorCodes(returnManifest), listErrorCodes(createManifest({ stops })));
    });
  });

  it('has the same peak occupancy as the outbound manifest', () => {
    assertProperty([stopsArbitrary], (stops) => {
      const returnManifest = createManifest({ stops: createReturnStops(stops, options) });

      assert.deepEqual(
        calculatePeakOccupancy(returnManifest),
        calculatePeakOccupancy(createManifest({ stops })),
      );
    });
  });
});
