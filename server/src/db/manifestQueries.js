import { groupBy, indexById, listDistinct } from '@ridebell/domain';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { isAnyOf } from './conditions.js';
import { definePreparedQuery } from './preparedQueries.js';
import { drivers, manifests, riders, stops, vehicles } from './schema/index.js';

// A manifest summary is a manifests row with its `driver` and `vehicle`. A manifest is a summary
// with its `stops` in `seq` order, each with its `rider`, and a group's `riders`.

export const MANIFEST_DRIVER_COLUMNS = {
  id: drivers.id,
  name: drivers.name,
  active: drivers.active,
};

export const MANIFEST_VEHICLE_COLUMNS = {
  id: vehicles.id,
  label: vehicles.label,
  capacity: vehicles.capacity,
  wheelchairSlots: vehicles.wheelchairSlots,
  active: vehicles.active,
};

export const MANIFEST_RIDER_COLUMNS = {
  id: riders.id,
  name: riders.name,
  needs: riders.needs,
  usesWheelchair: riders.usesWheelchair,
};

export function selectManifestSummaries(database, columns = getTableColumns(manifests)) {
  return database
    .select({
      ...columns,
      driver: MANIFEST_DRIVER_COLUMNS,
      vehicle: MANIFEST_VEHICLE_COLUMNS,
    })
    .from(manifests)
    .leftJoin(drivers, eq(drivers.id, manifests.driverId))
    .leftJoin(vehicles, eq(vehicles.id, manifests.vehicleId));
}

const querySummaries = definePreparedQuery('manifest_summaries', (database) =>
  selectManifestSummaries(database)
    .where(sql`${manifests.id} = any(${sql.placeholder('manifestIds')})`)
    .orderBy(manifests.date, manifests.firstStopAt),
);

const queryStops = definePreparedQuery('manifest_stops', (database) => {
  const { deletedAt, ...stopColumns } = getTableColumns(stops);
  return database
    .select({ ...stopColumns, rider: MANIFEST_RIDER_COLUMNS })
    .from(stops)
    .leftJoin(riders, eq(riders.id, stops.riderId))
    .where(
      and(sql`${stops.manifestId} = any(${sql.placeholder('manifestIds')})`, isNull(deletedAt)),
    )
    .orderBy(stops.seq);
});

const lockManifestRow = definePreparedQuery('lock_manifest', (database) =>
  database
    .select({ id: manifests.id })
    .from(manifests)
    .where(eq(manifests.id, sql.placeholder('manifestId')))
    .for('no key update'),
);

async function loadGroupRiders(database, summaries) {
  const riderIds = listDistinct(summaries.flatMap((summary) => summary.riderIds));
  if (riderIds.length === 0) return [];
  return database.select(MANIFEST_RIDER_COLUMNS).from(riders).where(isAnyOf(riders.id, riderIds));
}

export function loadManifestSummaries(database, manifestIds) {
  return querySummaries(database, { manifestIds });
}

/** Loads manifests, soft-deleted ones included, in chronological order. */
export async function loadManifests(database, manifestIds) {
  if (manifestIds.length === 0) return [];
  const summaries = await loadManifestSummaries(database, manifestIds);
  const stopRows = await queryStops(database, { manifestIds });
  const stopsByManifestId = groupBy(stopRows, (stop) => stop.manifestId);
  const riderById = indexById(await loadGroupRiders(database, summaries));
  return summaries.map((summary) => ({
    ...summary,
    riders: summary.riderIds.map((riderId) => riderById.get(riderId)),
    stops: stopsByManifestId.get(summary.id) ?? [],
  }));
}

export async function loadManifest(database, manifestId) {
  const [manifest] = await loadManifests(database, [manifestId]);
  return manifest;
}

/** Locks a manifest until the transaction ends. Load it afterwards, to read its latest state. */
export async function lockManifest(database, manifestId) {
  await lockManifestRow(database, { manifestId });
}

/** Locks and loads the manifests that match `condition` and are not deleted. */
export async function lockAndLoadManifests(database, condition) {
  const rows = await database
    .select({ id: manifests.id })
    .from(manifests)
    .where(and(condition, isNull(manifests.deletedAt)))
    .for('no key update');
  return loadManifests(
    database,
    rows.map((row) => row.id),
  );
}
