import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDropoff,
  createInstant,
  createManifest,
  createPickup,
  createPlace,
} from '../../test/builders.js';
import { createStartedManifest, createStopEvent } from '../../test/tripEvents.js';
import { appendSpeedSample, calculateDelayMinutes, calculateEtas } from './eta.js';

// At 14 m/s, one kilometer in a straight line takes 1,000 × 1.4 ÷ 14 = 100 seconds.
const SPEEDS = [14];

// The route goes north to kilometer 3, back to 1, and north again.
const MANIFEST = createManifest({
  stops: [
    createPickup('Maya', '07:50', { place: createPlace(3) }),
    createPickup('Jonah', '08:00', { place: createPlace(1) }),
    createPickup('Ella', '08:10', { place: createPlace(2) }),
    createDropoff('Maya', '08:20', { place: createPlace(9) }),
    createDropoff('Jonah', '08:30', { place: createPlace(5) }),
    createDropoff('Ella', '08:30', { place: createPlace(5) }),
  ],
});

function calculateEta(stopId, { events = [], kilometer = 0, speeds = SPEEDS } = {}) {
  const { stops } = createStartedManifest(events, MANIFEST);
  return calculateEtas(stops, createPlace(kilometer), speeds).find((eta) => eta.stopId === stopId);
}

describe('appendSpeedSample', () => {
  it('keeps the last 5 speeds', () => {
    assert.deepEqual(appendSpeedSample([1, 2, 3, 4, 5], 6), [2, 3, 4, 5, 6]);
  });

  it('keeps speed 0', () => {
    assert.deepEqual(appendSpeedSample([10], 0), [10, 0]);
  });

  for (const speed of [-1, null]) {
    it(`ignores speed ${speed}`, () => {
      assert.deepEqual(appendSpeedSample([10], speed), [10]);
    });
  }
});

describe('calculateEtas', () => {
  it('divides the distance × 1.4 by the average speed', () => {
    assert.equal(calculateEta('Maya pickup', { speeds: [10, 18] }).etaSeconds, 300);
  });

  it('uses 15 km/h for a parked vehicle', () => {
    assert.equal(calculateEta('Maya pickup', { speeds: [0, 0, 0] }).etaSeconds, 1008);
  });

  it('uses 15 km/h without speed samples', () => {
    assert.equal(calculateEta('Maya pickup', { speeds: [] }).etaSeconds, 1008);
  });

  it('returns 0 at the stop', () => {
    assert.equal(calculateEta('Maya pickup', { kilometer: 3 }).etaSeconds, 0);
  });

  it('sums the legs through earlier open stops', () => {
    assert.equal(calculateEta('Ella pickup').etaSeconds, 300 + 200 + 100);
  });

  it("does not count the stop's own place as an earlier place", () => {
    assert.equal(calculateEta('Ella dropoff').earlierPlaceCount, 4);
  });

  it('omits a cancelled stop from the route', () => {
    const events = [createStopEvent('cancel_stop', 'Maya pickup')];

    assert.equal(calculateEta('Ella pickup', { events }).etaSeconds, 200);
  });

  it('returns no ETA for a served stop', () => {
    const events = [createStopEvent('check_in', 'Maya pickup')];

    assert.equal(calculateEta('Maya pickup', { events }), undefined);
  });

  it('keeps earlier stops in the route after a no-show that was recorded in advance', () => {
    const events = [createStopEvent('no_show', 'Jonah pickup', { localTime: '07:40' })];

    assert.equal(calculateEta('Ella pickup', { events }).etaSeconds, 300 + 100);
  });

  it('treats earlier stops as skipped after a no-show at the scheduled time', () => {
    const events = [createStopEvent('no_show', 'Jonah pickup', { localTime: '08:00' })];

    assert.equal(calculateEta('Ella pickup', { events, kilometer: 1 }).etaSeconds, 100);
  });

  describe("after the driver skips Maya's pickup", () => {
    const progress = { events: [createStopEvent('check_in', 'Jonah pickup')], kilometer: 1 };

    it("omits her pickup and dropoff from another rider's route", () => {
      assert.equal(calculateEta('Jonah dropoff', progress).etaSeconds, 100 + 300);
    });

    it('keeps her pickup in her own route', () => {
      assert.equal(calculateEta('Maya dropoff', progress).etaSeconds, 200 + 100 + 700);
    });

    it('includes her dropoff again once the driver returns for her', () => {
      const events = [
        ...progress.events,
        createStopEvent('check_in', 'Maya pickup', { localTime: '08:05' }),
      ];

      assert.equal(
        calculateEta('Jonah dropoff', { events, kilometer: 3 }).etaSeconds,
        100 + 700 + 400,
      );
    });
  });
});

describe('calculateDelayMinutes', () => {
  it("counts the ETA from the position's time", () => {
    assert.equal(
      calculateDelayMinutes(createInstant('08:00'), { at: createInstant('07:55') }, 900),
      10,
    );
  });
});
