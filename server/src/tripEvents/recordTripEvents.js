import { sql } from 'drizzle-orm';
import { AUDIENCE_HASH_SQL, getAudienceParameters } from '../access/audience.js';
import { findViewer, loadSnapshot } from '../access/manifestAccess.js';
import { lockManifest } from '../db/manifestQueries.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { tripEvents } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { executeWrites, executeWritesIf } from '../db/writes.js';
import { prepareTripEvents } from './prepareTripEvents.js';

const IS_RESENT_EVENT = sql`${tripEvents.manifestId} = ${sql.placeholder('manifestId')}
  and ${tripEvents.id} = any(${sql.placeholder('eventIds')})`;

// Locks the manifest if it and its audience are as cached, and none of the events was sent before.
const CURRENT_SNAPSHOT_QUERY = sql`
  select from manifests
  where id = ${sql.placeholder('manifestId')} and revision = ${sql.placeholder('revision')}
    and ${AUDIENCE_HASH_SQL} = ${sql.placeholder('audienceHash')}
    and not exists (select from trip_events where ${IS_RESENT_EVENT})
  for no key update`;

const queryLoggedEvents = definePreparedQuery('logged_events', (database) =>
  database.select().from(tripEvents).where(IS_RESENT_EVENT),
);

function createSnapshotPrecondition({ manifest, audience }, eventIds) {
  const values = {
    ...getAudienceParameters([manifest]),
    manifestId: manifest.id,
    revision: manifest.revision,
    audienceHash: audience.hash,
    eventIds,
  };
  return { name: 'current_snapshot', query: CURRENT_SNAPSHOT_QUERY, values };
}

/**
 * Records staff's events with one statement, which checks the cached snapshot against the database.
 * Returns null, with nothing stored, if that check fails or an event is not applied.
 */
async function recordFromCache(context, batch) {
  const { database, realtime, clock } = context;
  const snapshot = await realtime.snapshotCache.getSnapshot(batch.manifestId);
  if (!snapshot || !findViewer(snapshot, batch.user.id)?.isStaff) return null;

  const prepared = await prepareTripEvents({ ...context, now: clock.now() }, snapshot, batch, []);
  // Other results leave `revision` unchanged, so it would not reveal a concurrent resend.
  if (prepared.response.results.some((result) => result.status !== 'applied')) return null;
  const precondition = createSnapshotPrecondition(snapshot, batch.eventIds);
  if (!(await executeWritesIf(database, precondition, prepared.writes))) return null;
  prepared.publish();
  return prepared.response;
}

function recordWithLock(context, batch) {
  const { manifestId, eventIds } = batch;
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockManifest(database, manifestId);
    const snapshot = await loadSnapshot(database, manifestId);
    const loggedRows = await queryLoggedEvents(database, { manifestId, eventIds });
    const prepared = await prepareTripEvents(transaction, snapshot, batch, loggedRows);
    await executeWrites(database, prepared.writes);
    transaction.afterCommit(prepared.publish);
    return prepared.response;
  });
}

/** Applies a user's events in order, and stores them with their alerts in one transaction. */
export async function recordTripEvents(context, user, manifestId, events) {
  const batch = { user, manifestId, events, eventIds: events.map((event) => event.id) };
  return (await recordFromCache(context, batch)) ?? recordWithLock(context, batch);
}
