import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addClient,
  addDriverRecord,
  addManifest,
  addRider,
  addVehicle,
  buildRideStops,
  createProvider,
  createTripScenario,
  SCHOOL_PLACE,
} from '@ridebell/dev/fixtures/index.js';
import { addWeeklySchedule, buildWeeklySchedule } from '../../test/accountSupport.js';
import { getInstant, setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

function addSecondManifest({ provider, driver, vehicle }, fields) {
  return addManifest(provider, { driverId: driver.record.id, vehicleId: vehicle.id, ...fields });
}

const RECORD_FIXTURE_BY_TEXT_FIELD = {
  plate: addVehicle,
  licenseNo: addDriverRecord,
  notes: addClient,
};

for (const [field, addRecord] of Object.entries(RECORD_FIXTURE_BY_TEXT_FIELD)) {
  test(`stores null in ${field} as empty text`, async () => {
    const record = await addRecord(await createProvider(server), { [field]: null });

    assert.equal(record[field], '');
  });
}

test('a PATCH with null clears optional text', async () => {
  const provider = await createProvider(server);
  const { id } = await addVehicle(provider);

  const vehicle = await provider.admin.api.patch(`${provider.path}/vehicles/${id}`, {
    plate: null,
  });

  assert.equal(vehicle.plate, '');
});

test('generates the id of a record whose id is null', async () => {
  const vehicle = await addVehicle(await createProvider(server), { id: null });

  assert.equal(typeof vehicle.id, 'string');
});

test('accepts a place whose label is null', async () => {
  const defaultPickup = { ...SCHOOL_PLACE, label: null };

  const rider = await addRider(await createProvider(server), { defaultPickup });

  assert.deepEqual(rider.defaultPickup, { ...SCHOOL_PLACE, label: '' });
});

test('accepts null in each optional field of a manifest', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  const stops = buildRideStops(trip.riders, getInstant('15:00')).map((stop) => ({
    ...stop,
    id: null,
    escortCount: null,
  }));
  const nullFields = { id: null, name: null, passengerCount: null, riderIds: null };

  const manifest = await addSecondManifest(trip, { ...nullFields, stops });

  assert.equal(manifest.stopCount, 2);
});

test('accepts null in each optional field of a schedule', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  const input = buildWeeklySchedule(trip, trip.riders);
  const nullStopFields = { id: null, dayOffset: null, weekdays: null, escortCount: null };

  const schedule = await trip.admin.api.post(`${trip.provider.path}/schedules`, {
    ...input,
    id: null,
    excludedDates: null,
    conflictPolicy: null,
    stops: input.stops.map((stop) => ({ ...stop, ...nullStopFields })),
  });

  assert.deepEqual(schedule.createdDates, ['2027-01-13', '2027-01-20', '2027-01-27']);
});

test('a schedule edit whose effectiveDate is null applies from today', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  const schedule = await addWeeklySchedule(trip, trip.riders);

  const { updatedDates } = await trip.admin.api.put(`/schedules/${schedule.id}`, {
    ...schedule,
    name: 'Chess club',
    effectiveDate: null,
  });

  assert.deepEqual(updatedDates, schedule.dates);
});

test('accepts an instant without seconds', async () => {
  const trip = await createTripScenario(server, { riderCount: 1 });
  const pickup = { ...trip.pickup, scheduledAt: '2027-01-12T15:00-05:00' };

  const manifest = await addSecondManifest(trip, { stops: [pickup] });

  assert.equal(manifest.firstStopAt, getInstant('15:00'));
});
