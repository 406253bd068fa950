import { randomUUID } from 'node:crypto';
import {
  deriveManifestState,
  getLocalDate,
  groupBy,
  indexById,
  listDistinct,
  listManifestRiderIds,
} from '@ridebell/domain';
import { and, gte } from 'drizzle-orm';
import { isAnyOf } from '../db/conditions.js';
import { absences } from '../db/schema/index.js';

// An absence cancels a pickup through a `cancel_stop` entry in its `eventHistory` that carries the
// `absenceId`.

export function isDuringAbsence(stop, { startDate, endDate }, timeZone) {
  const date = getLocalDate(stop.scheduledAt, timeZone);
  return startDate <= date && date <= endDate;
}

function createCancellation(pickup, absence, now) {
  const entry = {
    id: randomUUID(),
    kind: 'cancel_stop',
    stopId: pickup.id,
    at: now,
    byRole: absence.byRole,
  };
  return {
    eventHistory: [{ ...entry, absenceId: absence.id }],
    event: { ...entry, byUserId: absence.byUserId },
  };
}

function createRestoration(pickup, { user, role }, now) {
  const targetEventId = pickup.eventHistory[0].id;
  const event = {
    id: randomUUID(),
    kind: 'undo_event',
    stopId: pickup.id,
    targetEventId,
    at: now,
    byUserId: user.id,
    byRole: role,
  };
  return { eventHistory: [], event };
}

function findPickupUpdate(manifest, pickup, riderAbsences, { actor, now, canCancel }) {
  const coveringAbsences = riderAbsences.filter((absence) =>
    isDuringAbsence(pickup, absence, actor.organization.timeZone),
  );
  const [absence] = coveringAbsences;
  const [entry] = pickup.eventHistory;
  if (!entry) return absence && canCancel(pickup) ? createCancellation(pickup, absence, now) : null;
  if (!entry.absenceId || coveringAbsences.some(({ id }) => id === entry.absenceId)) return null;
  if (absence) return { eventHistory: [{ ...entry, absenceId: absence.id }] };
  // After Start, the vehicle may have passed the stop.
  return manifest.startedAt ? null : createRestoration(pickup, actor, now);
}

function syncManifest(manifest, absencesByRiderId, options) {
  const events = [];
  const stops = manifest.stops.map((stop) => {
    const update =
      stop.type === 'pickup' &&
      findPickupUpdate(manifest, stop, absencesByRiderId.get(stop.riderId) ?? [], options);
    if (!update) return stop;
    if (update.event) events.push({ ...update.event, manifestId: manifest.id, status: 'applied' });
    return { ...stop, eventHistory: update.eventHistory };
  });
  const after = { ...manifest, stops };
  return { after: events.length > 0 ? deriveManifestState(after, options.now) : after, events };
}

/**
 * Brings each change in line with the stored absences. It restores the pickups that no absence
 * covers any more, and cancels the covered ones for which `canCancel(pickup, previousStop)` holds.
 */
export async function syncAbsences({ database, now }, actor, changes, canCancel) {
  if (changes.length === 0) return [];
  const riderIds = listDistinct(changes.flatMap((change) => listManifestRiderIds(change.after)));
  const [firstDate] = changes.map((change) => change.after.date).sort();
  const rows = await database
    .select()
    .from(absences)
    .where(and(isAnyOf(absences.riderId, riderIds), gte(absences.endDate, firstDate)));
  const absencesByRiderId = groupBy(rows, (absence) => absence.riderId);
  return changes.map((change) => {
    const previousStopById = indexById(change.before?.stops ?? []);
    const options = {
      actor,
      now,
      canCancel: (pickup) => canCancel(pickup, previousStopById.get(pickup.id)),
    };
    return { ...change, ...syncManifest(change.after, absencesByRiderId, options) };
  });
}

/** Applies absences to the pickups that an edit adds or moves to another date. */
export function applyAbsencesToEdits(transaction, actor, changes) {
  const getStopDate = (stop) => getLocalDate(stop.scheduledAt, actor.organization.timeZone);
  const isNewOnDate = (pickup, previousStop) =>
    !previousStop || getStopDate(previousStop) !== getStopDate(pickup);
  return syncAbsences(transaction, actor, changes, isNewOnDate);
}
