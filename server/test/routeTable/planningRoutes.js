import { randomUUID } from 'node:crypto';
import { addVehicle } from '@ridebell/dev/fixtures/index.js';
import { addDays } from '@ridebell/domain';
import { getInstant, TODAY } from '../testServer.js';
import { DISPATCH, SIGNED_IN, TRIP_VIEWERS } from './policies.js';
import {
  addPlannedManifest,
  addResource,
  PLAN_DATE,
  prepareManifestInput,
  prepareScheduleInput,
} from './scenario.js';

const DATE_RANGE = { date: TODAY, endDate: PLAN_DATE };

async function prepareManifestUpdate(scenario) {
  const input = await prepareManifestInput(scenario);
  const { id, version, stops } = await addResource(scenario, 'manifests', input);
  const editedStops = input.stops.map((stop, index) => ({ ...stop, id: stops[index].id }));
  return { id, body: { ...input, stops: editedStops, version } };
}

async function prepareAssignment(scenario) {
  const { id, driverId } = await addPlannedManifest(scenario);
  return { id, body: { driverId, vehicleId: (await addVehicle(scenario.provider)).id } };
}

async function prepareShift(scenario) {
  const { id, version } = await addPlannedManifest(scenario);
  return { body: { manifestIds: [id], minutes: 30, versions: { [id]: version } } };
}

async function prepareSubstitution(scenario) {
  const originalId = (await addPlannedManifest(scenario)).vehicleId;
  const substituteId = (await addVehicle(scenario.provider)).id;
  const dates = { startDate: TODAY, endDate: PLAN_DATE };
  return { body: { resourceType: 'vehicle', originalId, substituteId, ...dates } };
}

async function prepareScheduleUpdate(scenario) {
  const input = await prepareScheduleInput(scenario);
  const { id, version } = await addResource(scenario, 'schedules', input);
  return { id, body: { ...input, version, effectiveDate: PLAN_DATE }, query: { dryRun: false } };
}

async function prepareSchedule(scenario) {
  return { id: (await prepareScheduleUpdate(scenario)).id };
}

async function prepareEndDate(scenario) {
  const { id, body } = await prepareScheduleUpdate(scenario);
  return { id, body: { version: body.version, endDate: '2027-02-03' } };
}

async function prepareClosure({ admin, provider }) {
  const { items } = await admin.api.get(`${provider.path}/closures`);
  const date = addDays('2028-06-01', items.length);
  return { body: { id: randomUUID(), date, note: 'Holiday' }, query: { confirm: true } };
}

export const PLANNING_ROUTES = [
  ['GET /me/manifests', SIGNED_IN, () => ({ query: { ...DATE_RANGE, include: 'stops' } })],
  [
    'GET ORG/manifests',
    DISPATCH,
    ({ driver }) => ({ query: { ...DATE_RANGE, driverId: driver.record.id, status: 'scheduled' } }),
  ],
  [
    'POST ORG/manifests',
    DISPATCH,
    async (scenario) => ({ body: await prepareManifestInput(scenario, { id: randomUUID() }) }),
    { hasIdsInBody: true },
  ],
  ['GET /manifests/:id', TRIP_VIEWERS, ({ manifest }) => ({ id: manifest.id })],
  ['PUT /manifests/:id', DISPATCH, prepareManifestUpdate],
  [
    'DELETE /manifests/:id',
    DISPATCH,
    async (scenario) => ({ id: (await addPlannedManifest(scenario, { status: 'draft' })).id }),
  ],
  ['PUT /manifests/:id/assignment', DISPATCH, prepareAssignment],
  ['POST ORG/manifests/shift', DISPATCH, prepareShift, { hasIdsInBody: true }],
  ['POST ORG/manifests/substitute', DISPATCH, prepareSubstitution],
  [
    'POST ORG/manifests/cancel',
    DISPATCH,
    async (scenario) => ({
      body: { manifestIds: [(await addPlannedManifest(scenario)).id], note: 'Snow' },
    }),
    { hasIdsInBody: true },
  ],
  [
    'POST ORG/availability',
    DISPATCH,
    () => ({
      body: {
        date: TODAY,
        spans: [{ spanStart: getInstant('08:00'), spanEnd: getInstant('09:00') }],
      },
    }),
  ],
  ['GET ORG/attention', DISPATCH],

  ['GET ORG/schedules', DISPATCH],
  [
    'POST ORG/schedules',
    DISPATCH,
    async (scenario) => ({ body: { ...(await prepareScheduleInput(scenario)), id: randomUUID() } }),
    { hasIdsInBody: true },
  ],
  ['GET /schedules/:id', DISPATCH, prepareSchedule],
  ['PUT /schedules/:id', DISPATCH, prepareScheduleUpdate],
  ['PUT /schedules/:id/end-date', DISPATCH, prepareEndDate],
  ['DELETE /schedules/:id', DISPATCH, prepareSchedule],
  ['GET /schedules/:id/manifests', DISPATCH, prepareSchedule],
  ['GET ORG/closures', DISPATCH],
  ['POST ORG/closures', DISPATCH, prepareClosure],
  [
    'DELETE ORG/closures/:id',
    DISPATCH,
    async (scenario) => {
      const { body } = await prepareClosure(scenario);
      return { id: (await addResource(scenario, 'closures', body)).id };
    },
  ],
];
