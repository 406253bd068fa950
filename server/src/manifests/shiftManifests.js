import { findNewCapacityError, shiftStops } from '@ridebell/domain';
import { runWithOrganizationLock } from '../db/transactions.js';
import { assertCurrentVersion } from '../http/errors.js';
import { applyAbsencesToEdits } from './absenceCancellations.js';
import { assertValidChanges } from './checkManifests.js';
import { assertUnstarted, lockSelectedManifests } from './editableManifests.js';
import { replaceStops } from './manifestPlan.js';
import { commitSingleDateEdits } from './scheduleExceptions.js';

// A shift to another date can restore a ride that an absence had cancelled, which takes a seat.
function isCausedByShift({ code }, { before, after }) {
  return code === 'overlap' || code === findNewCapacityError(before, after)?.code;
}

/** Moves every stop of the selected manifests by `minutes`, on all of them or on none. */
export function shiftManifests(context, actor, { manifestIds, minutes, versions }) {
  const { organization } = actor;
  return runWithOrganizationLock(context, organization.id, async (transaction) => {
    const { database, now } = transaction;
    const selectedManifests = await lockSelectedManifests(database, organization, manifestIds);
    const edits = selectedManifests.map((before) => {
      assertUnstarted(before, organization);
      assertCurrentVersion(before, versions[before.id], 'manifest');
      return {
        before,
        after: replaceStops(before, shiftStops(before.stops, minutes), {
          timeZone: organization.timeZone,
          now,
        }),
      };
    });
    const changes = await applyAbsencesToEdits(transaction, actor, edits);
    await assertValidChanges(database, organization, changes, isCausedByShift);
    return commitSingleDateEdits(transaction, changes);
  });
}
