import { indexById } from '@ridebell/domain';
import { and, eq, sql } from 'drizzle-orm';
import { loadSnapshot } from '../access/manifestAccess.js';
import { serializeManifest } from '../access/manifestViews.js';
import { lockManifest } from '../db/manifestQueries.js';
import { definePreparedQuery } from '../db/queryHelpers.js';
import { tripEvents } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { checkManifests } from '../manifests/checkManifests.js';
import {
  createRevision,
  insertTripEvents,
  listChangedStops,
  storeManifests,
} from '../manifests/storeManifests.js';
import { storeAlerts } from '../notifications/storeAlerts.js';
import { applyEventBatch, listLogRows } from './applyEventBatch.js';
import { requireSender } from './eventSender.js';
import { listEventAlerts } from './listEventAlerts.js';

const STATUS_FIELDS = ['status', 'groupStatus', 'groupNote'];

const queryLoggedEvents = definePreparedQuery('logged_events', (database) =>
  database
    .select()
    .from(tripEvents)
    .where(
      and(
        eq(tripEvents.manifestId, sql.placeholder('manifestId')),
        sql`${tripEvents.id} = any(${sql.placeholder('eventIds')})`,
      ),
    ),
);

async function createEventRevision(database, { manifest: before, audience }, manifest) {
  const after = createRevision(manifest);
  // A manifest on which an offline driver carried someone is no longer removed or restorable.
  if (after.stops.some((stop) => stop.checkInAt))
    Object.assign(after, { deletedAt: null, closureId: null });
  // A reopened manifest keeps its shortened span if another manifest has taken the freed time.
  if (after.spanEnd > before.spanEnd) {
    const [errors] = await checkManifests(database, audience.organization, [after]);
    if (errors.some((error) => error.code === 'overlap')) after.spanEnd = before.spanEnd;
  }
  return after;
}

async function storeEventChange(transaction, snapshot, manifest) {
  const { database, realtime } = transaction;
  const { manifest: before, audience } = snapshot;
  const after = await createEventRevision(database, snapshot, manifest);
  await storeManifests(transaction, [{ before, after }]);
  transaction.afterCommit(() => {
    const changedStopIds = listChangedStops({ before, after }).map((stop) => stop.id);
    const hasStatusChanged = STATUS_FIELDS.some((field) => before[field] !== after[field]);
    realtime.publishManifestUpdate(
      { manifest: after, audience },
      { changedStopIds, hasStatusChanged },
    );
    if (hasStatusChanged)
      realtime.requestRefresh(
        audience.driverMembers.map((member) => member.userId),
        'trips',
      );
  });
  return after;
}

/** Applies a user's events in order, and stores them with their alerts in one transaction. */
export function recordTripEvents(context, user, manifestId, events) {
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await lockManifest(database, manifestId);
    const snapshot = await loadSnapshot(database, manifestId);
    const sender = requireSender(snapshot, user.id, events);
    const actor = { user, role: sender.role };
    const loggedRows = await queryLoggedEvents(database, {
      manifestId,
      eventIds: events.map((event) => event.id),
    });
    const batch = applyEventBatch(snapshot.manifest, events, {
      sender,
      actor,
      loggedRowById: indexById(loggedRows),
      now,
    });

    const manifest =
      batch.manifest === snapshot.manifest
        ? batch.manifest
        : await storeEventChange(transaction, snapshot, batch.manifest);
    await insertTripEvents(database, batch.newEvents.flatMap(listLogRows));
    const alerts = await listEventAlerts(
      transaction,
      { audience: snapshot.audience, actor, sender },
      batch.newEvents,
    );
    await storeAlerts(transaction, alerts);
    return {
      results: batch.results,
      ...(sender.viewer && { manifest: serializeManifest(manifest, sender.viewer) }),
    };
  });
}
