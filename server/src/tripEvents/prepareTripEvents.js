import { indexById } from '@ridebell/domain';
import { serializeManifest } from '../access/manifestViews.js';
import { checkManifests } from '../manifests/checkManifests.js';
import {
  createRevision,
  listChangedStops,
  listManifestWrites,
} from '../manifests/storeManifests.js';
import { prepareAlerts } from '../notifications/storeAlerts.js';
import { applyEventBatch, listLogRows } from './applyEventBatch.js';
import { requireSender } from './eventSender.js';
import { listEventAlerts } from './listEventAlerts.js';

const STATUS_FIELDS = ['status', 'groupStatus', 'groupNote'];

async function createEventRevision(database, { manifest: before, audience }, manifest) {
  if (manifest === before) return before;
  const after = createRevision(manifest);
  // A manifest on which an offline driver carried someone is no longer removed or restorable.
  if (after.stops.some((stop) => stop.checkInAt)) {
    Object.assign(after, { deletedAt: null, closureId: null });
  }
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

/**
 * Applies a user's events to `snapshot` without storing anything. `loggedRows` are the rows of those
 * that were sent before. Returns the `writes`, `publish()` for after their commit, and the `response`.
 */
export async function prepareTripEvents(context, snapshot, { user, events }, loggedRows) {
  const { database, realtime, now } = context;
  const sender = requireSender(snapshot, user.id, events);
  const actor = { user, role: sender.role };
  const { manifest: before, audience } = snapshot;
  const loggedRowById = indexById(loggedRows);
  const batch = applyEventBatch(before, events, { sender, actor, loggedRowById, now });

  const after = await createEventRevision(database, snapshot, batch.manifest);
  const change = { before, after, events: batch.newEvents.flatMap(listLogRows) };
  const alerts = await listEventAlerts(context, { audience, actor, sender }, batch.newEvents);
  const preparedAlerts = await prepareAlerts(context, alerts);
  return {
    writes: [...listManifestWrites([change], now), ...preparedAlerts.writes],
    publish() {
      publishEventChange(realtime, audience, change);
      preparedAlerts.publish();
    },
    response: {
      results: batch.results,
      ...(sender.viewer && { manifest: serializeManifest(after, sender.viewer) }),
    },
  };
}
