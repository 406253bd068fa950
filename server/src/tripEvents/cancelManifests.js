import { randomUUID } from 'node:crypto';
import { applyTripEvent } from '@ridebell/domain';
import { runWithOrganizationLock } from '../db/transactions.js';
import { commitChanges } from '../manifests/commitChanges.js';
import {
  createClosedManifestError,
  lockSelectedManifests,
} from '../manifests/editableManifests.js';
import { listCancellationAlerts } from '../notifications/alerts/cancellationAlerts.js';
import { listLogRows, normalizeEvent } from './applyEventBatch.js';

/** Cancels locked manifests as one action, so that each user gets one alert. */
export function cancelManifests(transaction, actor, manifests, { note, closureIdByDate = {} }) {
  const { now } = transaction;
  const changes = manifests
    .filter((manifest) => manifest.status !== 'cancelled')
    .map((before) => {
      const event = normalizeEvent(
        { id: randomUUID(), kind: 'cancel_manifest', at: now, note },
        { actor, manifestId: before.id, now },
      );
      const outcome = applyTripEvent(before, event);
      if (outcome.status === 'rejected') {
        throw createClosedManifestError(before, actor.organization);
      }
      return {
        before,
        after: { ...outcome.manifest, closureId: closureIdByDate[before.date] ?? null },
        events: listLogRows({ event, outcome }),
      };
    });
  return commitChanges(transaction, changes, (audience, storedChanges) => {
    const cancellations = storedChanges.map(({ after, events: [event] }) => ({
      manifest: after,
      event,
    }));
    return listCancellationAlerts({ audience, now }, cancellations);
  });
}

export function cancelSelectedManifests(context, actor, { manifestIds, note }) {
  return runWithOrganizationLock(context, actor.organization.id, async (transaction) => {
    const manifests = await lockSelectedManifests(
      transaction.database,
      actor.organization,
      manifestIds,
    );
    return cancelManifests(transaction, actor, manifests, { note });
  });
}
