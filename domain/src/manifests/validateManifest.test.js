import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createDriver,
  createDropoff,
  createInstant,
  createManifest,
  createManifestSummary,
  createGroupManifest,
  createPickup,
  createPlace,
  createRider,
  createRideStops,
  createUnpinnedPlace,
  createVehicle,
  listErrorCodes,
  listIds,
  validateTestManifest,
} from '../../test/builders.js';

function listWarningMessages(manifest, options) {
  return validateTestManifest(manifest, options).warnings.map((warning) => warning.message);
}

describe('validateManifest', () => {
  it('checks stops in time order, whatever their entry order', () => {
    const stops = createRideStops('Maya', '08:00', '08:30').reverse();

    const result = validateTestManifest({ ...createManifest(), stops });

    assert.deepEqual(listIds(result.stops), ['Maya pickup', 'Maya dropoff']);
    assert.deepEqual(result.errors, []);
  });

  it('accepts a round trip', () => {
    const stops = [
      ...createRideStops('Maya', '08:00', '08:30'),
      ...createRideStops('Maya', '12:00', '12:30'),
    ];

    assert.deepEqual(listErrorCodes(createManifest({ stops })), []);
  });

  it('accepts a last pickup without a dropoff', () => {
    assert.deepEqual(
      listErrorCodes(createManifest({ stops: [createPickup('Maya', '08:00')] })),
      [],
    );
  });

  it("marks a dropoff at its pickup's time", () => {
    const stops = createRideStops('Maya', '08:00', '08:00');

    const [error] = validateTestManifest(createManifest({ stops })).errors;

    assert.equal(error.stopId, 'Maya dropoff');
    assert.equal(error.message, "Maya's drop-off must be later than their pickup");
  });

  it('reports overlaps with otherManifests', () => {
    const otherManifests = [createManifestSummary('08:00', '09:00', { vehicleId: 'Van' })];

    assert.deepEqual(listErrorCodes(createManifest(), { otherManifests }), ['overlap']);
  });

  const unpinnedStop = createPickup('Maya', '08:00', { place: createUnpinnedPlace('8 Cedar Ct') });
  const repeatedPickups = [createPickup('Maya', '08:00'), createPickup('Maya', '09:00')];
  const invalidCases = [
    ['no stops', { stops: [] }, 'stop_required'],
    ['a stop without a rider', { stops: [createPickup(null, '08:00')] }, 'rider_required'],
    ['a dropoff alone', { stops: [createDropoff('Maya', '08:00')] }, 'dropoff_before_pickup'],
    ['two consecutive pickups of a rider', { stops: repeatedPickups }, 'repeated_pickup'],
    ['a stop without coordinates', { stops: [unpinnedStop] }, 'pin_required'],
    [
      'a group stop with a rider',
      { kind: 'group', stops: [createPickup('Maya', '08:00')] },
      'rider_not_allowed',
    ],
    ['no driver', { driver: null }, 'driver_required'],
    ['no vehicle', { vehicle: null }, 'vehicle_required'],
    ['an inactive driver', { driver: createDriver('Sam', { active: false }) }, 'driver_inactive'],
    [
      'an inactive vehicle',
      { vehicle: createVehicle('Van', { active: false }) },
      'vehicle_inactive',
    ],
  ];
  for (const [description, overrides, expectedCode] of invalidCases) {
    it(`reports ${expectedCode} for ${description}`, () => {
      assert.deepEqual(listErrorCodes(createManifest(overrides)), [expectedCode]);
    });
  }
});

describe('validateManifest warnings', () => {
  const createBooking = (startTime, endTime) => ({
    riderId: 'Maya',
    manifestName: 'Swim club',
    startAt: createInstant(startTime),
    endAt: createInstant(endTime),
  });
  const createTenKilometerManifest = (dropoffTime) =>
    createManifest({
      stops: [
        createPickup('Maya', '08:00'),
        createDropoff('Maya', dropoffTime, { place: createPlace(10, 'School') }),
      ],
    });

  it('warns about a rider who is on another manifest at that time', () => {
    const messages = listWarningMessages(createManifest(), {
      riderBookings: [createBooking('08:15', '09:00')],
    });

    assert.deepEqual(messages, ['Maya is also on Swim club (08:15–09:00)']);
  });

  it("warns about a group's listed rider who is on another manifest", () => {
    const manifest = createGroupManifest({ riders: [createRider('Maya')] });

    const messages = listWarningMessages(manifest, {
      riderBookings: [createBooking('09:30', '11:00')],
    });

    assert.deepEqual(messages, ['Maya is also on Swim club (09:30–11:00)']);
  });

  it('accepts a transfer at the dropoff time', () => {
    const messages = listWarningMessages(createManifest(), {
      riderBookings: [createBooking('08:30', '09:00')],
    });

    assert.deepEqual(messages, []);
  });

  it('warns about a leg that needs 105 km/h', () => {
    const messages = listWarningMessages(createTenKilometerManifest('08:08'));

    assert.deepEqual(messages, ['Not enough time to reach School: 14.0 km in 8 min']);
  });

  it('accepts a leg that needs 93 km/h', () => {
    assert.deepEqual(listWarningMessages(createTenKilometerManifest('08:09')), []);
  });

  it('warns once about times in the past', () => {
    const messages = listWarningMessages(createManifest(), { now: createInstant('09:00') });

    assert.deepEqual(messages, ['07:50 is in the past']);
  });

  it('warns about 04:59', () => {
    const manifest = createManifest({ stops: [createPickup('Maya', '04:59')] });

    assert.deepEqual(listWarningMessages(manifest), [
      '04:59 is at night. Did you mean the afternoon?',
    ]);
  });

  it('accepts 05:00', () => {
    assert.deepEqual(
      listWarningMessages(createManifest({ stops: [createPickup('Maya', '05:00')] })),
      [],
    );
  });

  it('ignores a cancelled stop', () => {
    const stops = [createPickup('Maya', '03:00', { state: 'cancelled' })];

    assert.deepEqual(listWarningMessages(createManifest({ stops })), []);
  });
});
