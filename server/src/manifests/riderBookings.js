import {
  addMilliseconds,
  DAY_MS,
  formatManifestName,
  groupBy,
  isUnstartedManifest,
  listManifestRiderIds,
  listManifestWarnings,
  listRiderPeriods,
} from '@ridebell/domain';
import { and, between, eq, isNull, ne } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { manifests, stops } from '../db/schema/index.js';
import {
  IS_SCHEDULED_OR_RUNNING,
  listsAnyGroupRider,
  overlapsPeriod,
} from './manifestConditions.js';

async function listIndividualBookings(database, { riderIds, startAt, endAt, condition }) {
  // A ride that overlaps the period can have both of its stops outside it.
  const isNearPeriod = between(
    stops.scheduledAt,
    addMilliseconds(startAt, -DAY_MS),
    addMilliseconds(endAt, DAY_MS),
  );
  const { manifestId, riderId, type, state, scheduledAt } = stops;
  const rows = await database
    .select({
      manifestId,
      riderId,
      type,
      state,
      scheduledAt,
      rider: { id: riderId },
      name: manifests.name,
      firstStopAt: manifests.firstStopAt,
    })
    .from(stops)
    .innerJoin(manifests, eq(manifests.id, manifestId))
    .where(
      and(
        isAnyOf(riderId, riderIds),
        isNearPeriod,
        isNull(stops.deletedAt),
        overlapsPeriod(startAt, endAt),
        IS_SCHEDULED_OR_RUNNING,
        condition,
      ),
    )
    .orderBy(stops.seq);
  return [...groupBy(rows, (row) => row.manifestId).values()].flatMap((manifestStops) =>
    listRiderPeriods({ kind: 'individual', stops: manifestStops }).map((period) => ({
      riderId: period.rider.id,
      manifest: manifestStops[0],
      startAt: period.startAt,
      endAt: period.endAt,
    })),
  );
}

async function listGroupBookings(database, { riderIds, startAt, endAt, condition }) {
  const groupManifests = await database
    .select()
    .from(manifests)
    .where(
      and(
        listsAnyGroupRider(riderIds),
        overlapsPeriod(startAt, endAt),
        IS_SCHEDULED_OR_RUNNING,
        condition,
      ),
    );
  return groupManifests.flatMap((manifest) =>
    manifest.riderIds
      .filter((riderId) => riderIds.includes(riderId))
      .map((riderId) => ({
        riderId,
        manifest,
        startAt: manifest.firstStopAt,
        endAt: manifest.lastStopAt,
      })),
  );
}

/**
 * Lists the riders' trips around a period, for `listManifestWarnings`. `search` is `{ riderIds,
 * startAt, endAt, condition }`, where `condition` selects the manifests to consider.
 */
export async function listRiderBookings(database, organization, search) {
  if (search.riderIds.length === 0) return [];
  const bookingLists = await Promise.all([
    listIndividualBookings(database, search),
    listGroupBookings(database, search),
  ]);
  return bookingLists.flat().map(({ manifest, ...booking }) => ({
    ...booking,
    manifestName: formatManifestName(manifest, organization),
  }));
}

export async function loadManifestWarnings({ database, clock }, organization, manifest) {
  if (!isUnstartedManifest(manifest) || manifest.stops.length === 0) return [];
  const riderBookings = await listRiderBookings(database, organization, {
    riderIds: listManifestRiderIds(manifest),
    startAt: manifest.spanStart,
    endAt: manifest.spanEnd,
    condition: ne(manifests.id, manifest.id),
  });
  return listManifestWarnings(manifest, { organization, now: clock.now(), riderBookings });
}
