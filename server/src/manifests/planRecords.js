import { indexById, listDistinct } from '@ridebell/domain';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import {
  MANIFEST_DRIVER_COLUMNS,
  MANIFEST_RIDER_COLUMNS,
  MANIFEST_VEHICLE_COLUMNS,
} from '../db/manifestQueries.js';
import { drivers, riders, vehicles } from '../db/schema/index.js';
import { createFieldError } from '../http/errors.js';

const RESOURCE_TYPES = {
  driver: { table: drivers, columns: MANIFEST_DRIVER_COLUMNS },
  vehicle: { table: vehicles, columns: MANIFEST_VEHICLE_COLUMNS },
};

function assertRecordExists(row, recordType, field) {
  if (!row) {
    throw createFieldError(404, 'not_found', field, `This ${recordType} is not in your records.`);
  }
  if (row.deletedAt) {
    const message = `${row.record.name ?? row.record.label} was deleted from your records.`;
    throw createFieldError(422, 'record_deleted', field, message);
  }
}

/** Loads the organization's 'driver' or 'vehicle'. A null or undefined `id` is returned as it is. */
export async function loadResource(database, orgId, resourceType, id) {
  if (!id) return id;
  const { table, columns } = RESOURCE_TYPES[resourceType];
  const [row] = await database
    .select({ record: columns, deletedAt: table.deletedAt })
    .from(table)
    .where(and(eq(table.id, id), eq(table.orgId, orgId)));
  assertRecordExists(row, resourceType, `${resourceType}Id`);
  return row.record;
}

async function loadRiderRows(database, orgId, riderIds, field) {
  const rows = await database
    .select({
      id: riders.id,
      record: MANIFEST_RIDER_COLUMNS,
      defaultEscortCount: riders.defaultEscortCount,
      deletedAt: riders.deletedAt,
    })
    .from(riders)
    .where(and(isAnyOf(riders.id, riderIds), eq(riders.orgId, orgId)));
  const rowById = indexById(rows);
  for (const riderId of riderIds) assertRecordExists(rowById.get(riderId), 'rider', field);
  return rowById;
}

/** Adds `riders` and `stops[].rider` to a manifest or schedule input, and fills in escort counts. */
export async function attachRiders(database, orgId, input) {
  const isGroup = input.kind === 'group';
  const riderIds = isGroup ? input.riderIds : [];
  const allRiderIds = listDistinct([...riderIds, ...input.stops.map((stop) => stop.riderId)]);
  const rowById = await loadRiderRows(database, orgId, allRiderIds, isGroup ? 'riderIds' : 'stops');
  return {
    ...input,
    passengerCount: isGroup ? input.passengerCount : null,
    riderIds,
    riders: riderIds.map((riderId) => rowById.get(riderId).record),
    stops: input.stops.map((stop) => {
      const row = rowById.get(stop.riderId);
      const escortCount =
        row && stop.type === 'pickup' ? (stop.escortCount ?? row.defaultEscortCount) : 0;
      return { ...stop, rider: row?.record ?? null, escortCount };
    }),
  };
}

/** Turns a manifest or schedule input into a plan. Refuses a record of another organization. */
export async function loadPlan(database, orgId, input) {
  return {
    ...(await attachRiders(database, orgId, input)),
    driver: await loadResource(database, orgId, 'driver', input.driverId),
    vehicle: await loadResource(database, orgId, 'vehicle', input.vehicleId),
  };
}
