import { randomUUID } from 'node:crypto';
import { listAlerts } from '@ridebell/dev/fixtures/index.js';
import {
  defineOwnerPolicy,
  DISPATCH,
  RIDER_VIEWERS,
  SIGNED_IN,
  TRIP_DISPATCH,
  TRIP_DRIVER,
  TRIP_VIEWERS,
} from './policies.js';

const ABSENCE_DATES = { startDate: '2027-03-01', endDate: '2027-03-05' };

function prepareTrip({ manifest }) {
  return { id: manifest.id };
}

// Cancelling their own pickup is the one event that a guardian or rider may send.
function prepareEvents({ server, manifest, pickup }) {
  const event = {
    id: randomUUID(),
    kind: 'cancel_stop',
    at: server.clock.now(),
    stopId: pickup.id,
  };
  const optionalFields = {
    targetEventId: null,
    groupStatus: null,
    note: '',
    lat: 42.3,
    lng: -71.1,
  };
  return { id: manifest.id, body: { events: [{ ...event, ...optionalFields }] } };
}

function buildPosition({ server, manifest }) {
  return {
    manifestId: manifest.id,
    lat: 42.3,
    lng: -71.1,
    heading: 90,
    speed: 8,
    at: server.clock.now(),
  };
}

export const TRIP_ROUTES = [
  ['POST /manifests/:id/events', TRIP_VIEWERS, prepareEvents],
  ['GET /manifests/:id/events', TRIP_VIEWERS, prepareTrip],
  [
    'POST /manifests/:id/positions',
    TRIP_DRIVER,
    (scenario) => ({ id: scenario.manifest.id, body: { positions: [buildPosition(scenario)] } }),
  ],
  [
    'POST /manifests/:id/announcements',
    TRIP_DISPATCH,
    ({ manifest }) => ({ id: manifest.id, body: { id: randomUUID(), message: 'Running late' } }),
  ],
  ['GET /manifests/:id/deliveries', TRIP_DISPATCH, prepareTrip],

  ['GET /me/riders', SIGNED_IN],
  [
    'GET /riders/:id/trips',
    RIDER_VIEWERS,
    ({ riders }) => ({ id: riders[0].id, query: { period: 'upcoming' } }),
  ],
  ['GET /riders/:id/absences', RIDER_VIEWERS, ({ riders }) => ({ id: riders[0].id })],
  [
    'POST /riders/:id/absences',
    RIDER_VIEWERS,
    ({ riders }) => ({ id: riders[0].id, body: { id: randomUUID(), ...ABSENCE_DATES } }),
  ],
  [
    'DELETE /absences/:id',
    RIDER_VIEWERS,
    async ({ guardian, riders }) => ({
      id: (await guardian.api.post(`/riders/${riders[0].id}/absences`, ABSENCE_DATES)).id,
    }),
  ],

  ['GET /me/notifications', SIGNED_IN, ({ manifest }) => ({ query: { manifestId: manifest.id } })],
  ['POST /me/notifications/read', SIGNED_IN],
  ['POST /me/notifications/test', SIGNED_IN],
  [
    'POST /me/notifications/:id/read',
    defineOwnerPolicy('guardian'),
    async ({ guardian }) => ({ id: (await listAlerts(guardian))[0].id }),
  ],
  ['PUT /me/push-token', SIGNED_IN, () => ({ body: { token: randomUUID(), platform: 'ios' } })],
  ['GET /me/alert-settings', SIGNED_IN],
  [
    'PATCH /me/alert-settings',
    SIGNED_IN,
    () => ({ body: { approachThresholdMinutes: 10, dispatchMutedKinds: ['no_show'], riders: {} } }),
  ],
];

/** Every event that the server accepts on a socket, as `[eventName, policy, buildPayload]`. */
export const SOCKET_EVENT_TABLE = [
  ['manifest:join', TRIP_VIEWERS, ({ manifest }) => ({ manifestId: manifest.id })],
  ['manifest:leave', SIGNED_IN, ({ manifest }) => ({ manifestId: manifest.id })],
  ['organization:join', DISPATCH, ({ manifest }) => ({ orgId: manifest.orgId })],
  ['organization:leave', SIGNED_IN, ({ manifest }) => ({ orgId: manifest.orgId })],
  ['position', TRIP_DRIVER, buildPosition],
];
