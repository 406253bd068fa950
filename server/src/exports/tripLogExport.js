import {
  formatCount,
  formatManifestName,
  getLocalDate,
  getLocalTime,
  LIMITS,
  STOP_TYPE_NOUNS,
} from '@ridebell/domain';
import { and, between, eq, isNull } from 'drizzle-orm';
import { iterateBatches } from '../db/batches.js';
import { isAnyOf } from '../db/conditions.js';
import { clients, drivers, manifests, riders, stops, vehicles } from '../db/schema/index.js';
import { createFieldError } from '../http/errors.js';

const MANIFESTS_PER_QUERY = 10;
const MANIFEST_ORDER = [manifests.date, manifests.firstStopAt, manifests.id];

function formatEnumValue(value) {
  return value.replaceAll('_', ' ');
}

function listColumns(organization) {
  const { timeZone } = organization;
  const formatInstant = (instant) =>
    instant && `${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`;
  return Object.entries({
    Date: ({ manifest }) => manifest.date,
    Trip: ({ manifest }) => formatManifestName(manifest, organization),
    'Trip status': ({ manifest }) => formatEnumValue(manifest.status),
    Driver: ({ driverName }) => driverName,
    Vehicle: ({ vehicleLabel }) => vehicleLabel,
    Stop: ({ stop }) => stop.seq,
    Type: ({ stop }) => STOP_TYPE_NOUNS[stop.type],
    Rider: ({ riderName }) => riderName,
    'Rider ID': ({ externalId }) => externalId,
    Client: ({ clientName }) => clientName,
    Escorts: ({ stop }) => stop.escortCount,
    'Group size': ({ manifest }) => manifest.passengerCount,
    Place: ({ stop }) => stop.place.label,
    Address: ({ stop }) => stop.place.address,
    'Stop status': ({ stop }) => formatEnumValue(stop.state),
    Scheduled: ({ stop }) => formatInstant(stop.scheduledAt),
    Arrived: ({ stop }) => formatInstant(stop.arrivedAt),
    'Checked in': ({ stop }) => formatInstant(stop.checkInAt),
    'Checked out': ({ stop }) => formatInstant(stop.checkOutAt),
    'No-show': ({ stop }) => formatInstant(stop.noShowAt),
    Cancelled: ({ stop }) => formatInstant(stop.cancelledAt),
    'Time zone': () => timeZone,
  }).map(([header, getValue]) => ({ header, getValue }));
}

async function* iterateStopPages(database, manifestIds) {
  const { date, name, status, firstStopAt, passengerCount } = manifests;
  for await (const batchIds of iterateBatches(manifestIds, MANIFESTS_PER_QUERY)) {
    yield await database
      .select({
        stop: stops,
        manifest: { date, name, status, firstStopAt, passengerCount },
        driverName: drivers.name,
        vehicleLabel: vehicles.label,
        riderName: riders.name,
        externalId: riders.externalId,
        clientName: clients.name,
      })
      .from(stops)
      .innerJoin(manifests, eq(manifests.id, stops.manifestId))
      .innerJoin(drivers, eq(drivers.id, manifests.driverId))
      .innerJoin(vehicles, eq(vehicles.id, manifests.vehicleId))
      .leftJoin(riders, eq(riders.id, stops.riderId))
      .leftJoin(clients, eq(clients.id, riders.clientId))
      .where(and(isAnyOf(stops.manifestId, batchIds), isNull(stops.deletedAt)))
      .orderBy(...MANIFEST_ORDER, stops.seq);
  }
}

function assertStopLimit(rangeManifests) {
  const stopCount = rangeManifests.reduce((sum, manifest) => sum + manifest.stopCount, 0);
  if (stopCount <= LIMITS.tripLogStopCount) return;
  const message = `These dates have ${formatCount(stopCount, 'stop')}, and a trip log can have at most ${formatCount(LIMITS.tripLogStopCount, 'stop')}. Choose fewer days.`;
  throw createFieldError(413, 'export_too_large', 'endDate', message);
}

/** Describes the CSV with a row per stop of the published manifests dated in the range. */
export async function createTripLogExport({ database }, organization, { startDate, endDate }) {
  const rangeManifests = await database
    .select({ id: manifests.id, stopCount: manifests.stopCount })
    .from(manifests)
    .where(
      and(
        eq(manifests.orgId, organization.id),
        between(manifests.date, startDate, endDate),
        manifests.isPublished,
        isNull(manifests.deletedAt),
      ),
    )
    .orderBy(...MANIFEST_ORDER);
  assertStopLimit(rangeManifests);
  const manifestIds = rangeManifests.map((manifest) => manifest.id);
  return {
    fileName: `trip-log-${startDate}-to-${endDate}.csv`,
    columns: listColumns(organization),
    pages: iterateStopPages(database, manifestIds),
  };
}
