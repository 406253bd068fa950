import { formatCount, listRides } from '@ridebell/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { guardianLinks, stops } from '../db/schema/index.js';
import { HttpError } from '../http/errors.js';
import { formatManifestList } from '../manifests/checkManifests.js';
import { commitPlanChanges, isEffectiveChange } from '../manifests/commitChanges.js';
import { replaceStops, setGroupRiders } from '../manifests/manifestPlan.js';
import { lockFutureManifests, updateRiderSchedules } from './riderPlans.js';

// A ride that the vehicle has reached is history, and stays on the manifest.
function listRemainingStops(manifest, riderId) {
  const servedStops = listRides(manifest.stops)
    .filter(({ pickup }) => pickup.eventHistory.some((event) => event.kind !== 'cancel_stop'))
    .flatMap(({ pickup, dropoff }) => [pickup, dropoff]);
  return manifest.stops.filter((stop) => stop.riderId !== riderId || servedStops.includes(stop));
}

function removeRider(manifest, riderId, options) {
  if (manifest.kind === 'group') {
    return setGroupRiders(
      manifest,
      manifest.riders.filter((rider) => rider.id !== riderId),
    );
  }
  const remainingStops = listRemainingStops(manifest, riderId);
  if (remainingStops.length > 0 || !manifest.isPublished) {
    return replaceStops(manifest, remainingStops, options);
  }
  return {
    ...manifest,
    stops: [],
    status: 'cancelled',
    endedAt: options.now,
    closureId: null,
    undoableStartEventId: null,
  };
}

function removeRiderFromSchedule(schedule, riderId, now) {
  const remainingStops = schedule.stops.filter((stop) => stop.riderId !== riderId);
  return {
    stops: remainingStops,
    riderIds: schedule.riderIds.filter((id) => id !== riderId),
    deletedAt: remainingStops.length === 0 ? now : null,
  };
}

async function assertNotOnBoard(database, rider) {
  const onboardCount = await database.$count(
    stops,
    and(eq(stops.riderId, rider.id), eq(stops.state, 'onboard'), isNull(stops.deletedAt)),
  );
  if (onboardCount > 0) {
    throw new HttpError(
      409,
      'record_in_use',
      `${rider.name} is on board. Check them out before deleting them.`,
    );
  }
}

function createConfirmationError(rider, affectedManifests, organization) {
  const trips = `${formatCount(affectedManifests.length, 'upcoming trip')}: ${formatManifestList(affectedManifests, organization)}`;
  const message = `Deleting ${rider.name} removes them from ${trips}.`;
  return new HttpError(409, 'confirmation_required', message, {
    manifestCount: affectedManifests.length,
  });
}

async function revokeRiderLinks(transaction, rider) {
  const links = await transaction.database
    .update(guardianLinks)
    .set({ status: 'revoked' })
    .where(eq(guardianLinks.riderId, rider.id))
    .returning();
  const userIds = [...links.map((link) => link.guardianUserId), rider.riderUserId].filter(Boolean);
  transaction.afterCommit(() => transaction.realtime.requestRefresh(userIds, 'account'));
}

/** Removes a rider from future manifests and schedules, tells their guardians, and then unlinks them. */
export async function prepareRiderDeletion(transaction, organization, rider, { isConfirmed }) {
  const { database, now } = transaction;
  const futureManifests = await lockFutureManifests(transaction, organization, rider.id);
  await assertNotOnBoard(database, rider);
  const changes = futureManifests
    .map((before) => ({
      before,
      after: removeRider(before, rider.id, { timeZone: organization.timeZone, now }),
    }))
    .filter(isEffectiveChange);
  if (changes.length > 0 && !isConfirmed) {
    throw createConfirmationError(
      rider,
      changes.map((change) => change.before),
      organization,
    );
  }
  await commitPlanChanges(transaction, changes);
  await updateRiderSchedules(database, rider, (schedule) =>
    removeRiderFromSchedule(schedule, rider.id, now),
  );
  await revokeRiderLinks(transaction, rider);
  return { riderUserId: null, formerPlaces: null };
}
