import { randomUUID } from 'node:crypto';
import { SCHOOL_PLACE } from '@ridebell/dev/fixtures/index.js';
import { TODAY } from '../testServer.js';
import { DISPATCH } from './policies.js';
import { addResource, PLAN_DATE } from './scenario.js';

function listRecordRoutes(collection, body, query) {
  const prepareRecord = async (scenario) => ({
    id: (await addResource(scenario, collection, body)).id,
  });
  return [
    [`GET ORG/${collection}`, DISPATCH, () => ({ query })],
    [`POST ORG/${collection}`, DISPATCH, () => ({ body: { ...body, id: randomUUID() } })],
    [`GET ORG/${collection}/:id`, DISPATCH, prepareRecord],
    [
      `PATCH ORG/${collection}/:id`,
      DISPATCH,
      async (scenario) => ({ ...(await prepareRecord(scenario)), body }),
    ],
    [
      `DELETE ORG/${collection}/:id`,
      DISPATCH,
      async (scenario) => ({ ...(await prepareRecord(scenario)), query: { confirm: true } }),
    ],
  ];
}

function prepareImport() {
  const form = new FormData();
  form.append('file', new Blob(['Name,Address\nMaya Ito,2 Alder St\n']), 'riders.csv');
  form.append('columnMapping', JSON.stringify({ name: 'Name', pickupAddress: 'Address' }));
  return { form, query: { dryRun: false } };
}

async function prepareAddressPin(scenario) {
  const address = '3 Oak St';
  await addResource(scenario, 'riders', { name: 'Omar Haddad', defaultPickup: { address } });
  return { body: { address, pin: { lat: 42.3, lng: -71.1 } } };
}

async function prepareSharedPickup(scenario) {
  const { id } = await addResource(scenario, 'riders', { name: 'Lucy Brandt' });
  return { body: { riderIds: [id], place: SCHOOL_PLACE } };
}

export const RECORD_ROUTES = [
  ...listRecordRoutes('vehicles', {
    label: 'Van 2',
    capacity: 8,
    wheelchairSlots: 1,
    active: true,
  }),
  ...listRecordRoutes('drivers', { name: 'Lee Park', licenseNo: 'S123', active: true }),
  ...listRecordRoutes('clients', { name: 'Clinic', contactEmail: 'desk@example.com', notes: '' }),
  ...listRecordRoutes(
    'riders',
    { name: 'Ella Novak', clientId: null, externalId: null, defaultPickup: SCHOOL_PLACE },
    { search: 'Maya Chen', filter: 'no_guardian', clientId: randomUUID() },
  ),
  [
    'POST ORG/riders/:id/address-change',
    DISPATCH,
    ({ riders }) => ({ id: riders[0].id, body: { action: 'move', fromDate: PLAN_DATE } }),
  ],
  ['GET ORG/places', DISPATCH, () => ({ query: { search: 'Alder' } })],
  ['GET ORG/unpinned-addresses', DISPATCH],
  ['POST ORG/address-pins', DISPATCH, prepareAddressPin],
  ['POST ORG/shared-pickups', DISPATCH, prepareSharedPickup, { hasIdsInBody: true }],
  ['POST ORG/riders/import', DISPATCH, prepareImport],
  ['GET ORG/exports/riders', DISPATCH],
  ['GET ORG/exports/trip-log', DISPATCH, () => ({ query: { startDate: TODAY, endDate: TODAY } })],
];
