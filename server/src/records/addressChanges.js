import { getLocalDate, groupBy, hasCoordinates, isSamePlace, RIDER_PLACES } from '@ridebell/domain';
import { and, eq, gte, inArray, isNull } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { manifests, riders, stops } from '../db/schema/index.js';
import { runWithOrganizationLock } from '../db/transactions.js';
import { HttpError } from '../http/errors.js';
import { commitPlanChanges, isEffectiveChange } from '../manifests/commitChanges.js';
import { CAN_STILL_RUN } from '../manifests/manifestConditions.js';
import { requireRecord } from './recordQueries.js';
import { lockFutureManifests, updateRiderSchedules } from './riderPlans.js';

// A cancelled stop moves too, because it can be restored.
const MOVABLE_STOP_STATES = ['pending', 'cancelled'];

function isReplacedBy(place, currentPlace) {
  return (
    Boolean(place && currentPlace) &&
    (!isSamePlace(place, currentPlace) || place.address !== currentPlace.address)
  );
}

function listReplacedPlaces({ before, after }) {
  const previousPlaces = RIDER_PLACES.map(({ field }) => ({ field, place: before[field] }));
  return [...(before.formerPlaces ?? []), ...previousPlaces].filter(({ field, place }) =>
    isReplacedBy(place, after[field]),
  );
}

/**
 * Returns the `formerPlaces` of each rider change `{ before, after }`: the replaced default places
 * at which the rider still has future stops, or null.
 */
export async function findFormerPlaces({ database, now }, riderChanges) {
  const replacedPlaceLists = riderChanges.map(listReplacedPlaces);
  const movedRiderIds = riderChanges
    .filter((_, index) => replacedPlaceLists[index].length > 0)
    .map(({ before }) => before.id);
  const futureStops = await database
    .selectDistinct({ riderId: stops.riderId, place: stops.place })
    .from(stops)
    .innerJoin(manifests, eq(manifests.id, stops.manifestId))
    .where(
      and(
        isAnyOf(stops.riderId, movedRiderIds),
        gte(stops.scheduledAt, now),
        inArray(stops.state, MOVABLE_STOP_STATES),
        isNull(stops.deletedAt),
        CAN_STILL_RUN,
      ),
    );
  const stopsByRiderId = groupBy(futureStops, (stop) => stop.riderId);
  return riderChanges.map(({ before }, index) => {
    const riderStops = stopsByRiderId.get(before.id) ?? [];
    const usedPlaces = replacedPlaceLists[index].filter(({ place }) =>
      riderStops.some((stop) => isSamePlace(stop.place, place)),
    );
    return usedPlaces.length > 0 ? usedPlaces : null;
  });
}

function moveStop(stop, rider) {
  const formerPlace =
    stop.riderId === rider.id &&
    rider.formerPlaces.find(({ place }) => isSamePlace(place, stop.place));
  return formerPlace ? { ...stop, place: rider[formerPlace.field] } : stop;
}

async function moveFutureStops(transaction, organization, rider, fromDate) {
  if (!rider.formerPlaces.every(({ field }) => hasCoordinates(rider[field]))) {
    throw new HttpError(
      422,
      'pin_required',
      `Set the map pin of ${rider.name}'s new address first.`,
    );
  }
  const isMovable = (stop) =>
    MOVABLE_STOP_STATES.includes(stop.state) &&
    getLocalDate(stop.scheduledAt, organization.timeZone) >= fromDate;
  const changes = (await lockFutureManifests(transaction, organization, rider.id))
    .map((before) => ({
      before,
      after: {
        ...before,
        stops: before.stops.map((stop) => (isMovable(stop) ? moveStop(stop, rider) : stop)),
      },
    }))
    .filter(isEffectiveChange);
  await commitPlanChanges(transaction, changes);
  await updateRiderSchedules(transaction.database, rider, (schedule) => ({
    stops: schedule.stops.map((stop) => moveStop(stop, rider)),
  }));
  return changes.length;
}

/** Moves a rider's future stops from their former places to their current ones, or keeps them. */
export function decideAddressChange(context, organization, riderId, { action, fromDate }) {
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const rider = await requireRecord(
      transaction.database,
      { table: riders, name: 'rider' },
      organization.id,
      riderId,
    );
    const shouldMove = action === 'move' && rider.formerPlaces !== null;
    const movedManifestCount = shouldMove
      ? await moveFutureStops(transaction, organization, rider, fromDate)
      : 0;
    await transaction.database
      .update(riders)
      .set({ formerPlaces: null })
      .where(eq(riders.id, riderId));
    return { movedManifestCount };
  });
}
