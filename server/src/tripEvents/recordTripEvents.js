import { indexById } from '@ridebell/domain';
import { and, eq, sql } from 'drizzle-orm';
import { loadManifestAudience } from '../access/audience.js';
import { serializeManifest } from '../access/manifestViews.js';
import { loadManifest, lockManifest } from '../db/manifestQueries.js';
import { definePreparedQuery } from '../db/queryHelpers.js';
import { tripEvents } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { requireResource } from '../http/errors.js';
import { checkManifests } from '../manifests/checkManifests.js';
import {
  createRevision,
  listChangedStops,
  listManifestWrites,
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

/**
 * Locks a manifest and returns its snapshot, with `cachedManifest` if that is its latest revision.
 * The audience is always read, so that a stored alert never depends on a cache for its recipients.
 */
async function lockSnapshot(database, cachedManifest) {
  const { id, revision } = cachedManifest;
  const isLatest = (await lockManifest(database, id)) === revision;
  const manifest = isLatest ? cachedManifest : await loadManifest(database, id);
  return { manifest, audience: await loadManifestAudience(database, [manifest]) };
}

async function createEventRevision(database, { manifest: before, audience }, manifest) {
  if (manifest === before) return before;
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

function publishEventChange(realtime, audience, { before, after }) {
  if (after === before) return;
  const changedStopIds = listChangedStops({ before, after }).map((stop) => stop.id);
  const hasStatusChanged = STATUS_FIELDS.some((field) => before[field] !== after[field]);
  realtime.snapshotCache.replaceManifest(before, after);
  realtime.publishManifestUpdate(
    { manifest: after, audience },
    { changedStopIds, hasStatusChanged },
  );
  if (hasStatusChanged) {
    const driverUserIds = audience.driverMembers.map((member) => member.userId);
    realtime.requestRefresh(driverUserIds, 'trips');
  }
}

/** Applies a user's events in order, and stores them with their alerts in one transaction. */
export async function recordTripEvents(context, user, manifestId, events) {
  const { realtime } = context;
  // A cache miss takes a connection from the pool, so it must not happen inside the transaction.
  const cached = requireResource(await realtime.snapshotCache.getSnapshot(manifestId), 'trip');
  return runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const snapshot = await lockSnapshot(database, cached.manifest);
    const { manifest: before, audience } = snapshot;
    const sender = requireSender(snapshot, user.id, events);
    const actor = { user, role: sender.role };
    const loggedRows = await queryLoggedEvents(database, {
      manifestId,
      eventIds: events.map((event) => event.id),
    });
    const batch = applyEventBatch(before, events, {
      sender,
      actor,
      loggedRowById: indexById(loggedRows),
      now,
    });

    const after = await createEventRevision(database, snapshot, batch.manifest);
    const change = { before, after, events: batch.newEvents.flatMap(listLogRows) };
    const alerts = await listEventAlerts(transaction, { audience, actor, sender }, batch.newEvents);
    transaction.afterCommit(() => publishEventChange(realtime, audience, change));
    await storeAlerts(transaction, alerts, listManifestWrites([change], now));
    return {
      results: batch.results,
      ...(sender.viewer && { manifest: serializeManifest(after, sender.viewer) }),
    };
  });
}
