import {
  APPROACH_THRESHOLD_OPTIONS,
  calculateApproachMinutes,
  calculateDelayLevel,
  calculateDelayMinutes,
  getCheckOutDueAt,
  groupBy,
  isStopPastDue,
  isWithinApproachWindow,
  isWithinDelayAlertWindow,
  listNextPendingStops,
  listOverdueCheckOuts,
  listRides,
} from '@ridebell/domain';
import {
  createApproachMessage,
  createCheckOutOverdueMessage,
  createDelayMessage,
  createNoUpdateMessage,
  createStartOverdueMessage,
} from '../messages/timedMessages.js';
import { isLinkedRecipient, listRecipients } from '../recipients.js';

// These conditions hold over a period and are evaluated repeatedly. Each function lists
// candidates, `{ kind, recipient, manifest, stop?, key, level, createMessage }`, and
// `storeUniqueAlerts` sends one only if the user has not had its `key` at that `level` or higher.

const MAX_APPROACH_THRESHOLD_MINUTES = Math.max(...APPROACH_THRESHOLD_OPTIONS);

function listStopRecipients({ manifest, audience }, { stop, riders }, includesDispatch) {
  const riderIds = riders.map((rider) => rider.id);
  return listRecipients(audience, { riderIds, includesDispatch }).map((recipient) => ({
    recipient,
    facts: {
      manifest,
      stop,
      organization: audience.organization,
      riders: riders.filter((rider) => recipient.riderIds.includes(rider.id)),
    },
  }));
}

function getStopKey(prefix, stop) {
  return `${prefix}:${stop.id}:${stop.scheduledAt}`;
}

// Linked users are alerted for each of their stops, and dispatch once per manifest.
function createDelayCandidate({ recipient, facts }, { keyPrefix, level, createMessage }) {
  const { manifest, stop } = facts;
  const identity = isLinkedRecipient(recipient)
    ? { key: getStopKey(keyPrefix, stop), level }
    : { key: `delay:${manifest.id}`, level: 1 };
  return { kind: 'stop_delayed', recipient, manifest, stop, ...identity, createMessage };
}

function listApproachCandidates(snapshot, nextStop, eta, now) {
  const { stop } = nextStop;
  const approachMinutes = calculateApproachMinutes(eta);
  if (approachMinutes > MAX_APPROACH_THRESHOLD_MINUTES || !isWithinApproachWindow(stop, now)) {
    return [];
  }
  return listStopRecipients(snapshot, nextStop, false)
    .filter(({ recipient }) => approachMinutes <= recipient.alertSettings.approachThresholdMinutes)
    .map(({ recipient, facts }) => ({
      kind: 'vehicle_approaching',
      recipient,
      manifest: snapshot.manifest,
      stop,
      key: getStopKey('approach', stop),
      level: 1,
      createMessage: () => createApproachMessage(facts, { approachMinutes, now }),
    }));
}

function listDelayCandidates(snapshot, nextStop, delayMinutes, now) {
  const level = calculateDelayLevel(delayMinutes);
  if (level === 0 || !isWithinDelayAlertWindow(nextStop.stop, now)) return [];
  return listStopRecipients(snapshot, nextStop, true).map((target) =>
    createDelayCandidate(target, {
      keyPrefix: 'delay',
      level,
      createMessage: () => createDelayMessage(target.facts, delayMinutes),
    }),
  );
}

/** Lists the `vehicle_approaching` and `stop_delayed` candidates for a live position. */
export function listPositionCandidates(snapshot, position, etas, now) {
  const etaByStopId = new Map(etas.map((eta) => [eta.stopId, eta]));
  const candidates = [];
  for (const nextStop of listNextPendingStops(snapshot.manifest)) {
    const eta = etaByStopId.get(nextStop.stop.id);
    const delayMinutes = calculateDelayMinutes(nextStop.stop.scheduledAt, position, eta.etaSeconds);
    candidates.push(
      ...listDelayCandidates(snapshot, nextStop, delayMinutes, now),
      ...listApproachCandidates(snapshot, nextStop, eta, now),
    );
  }
  return candidates;
}

/** Lists the "No update" candidates of a manifest without a live position. */
export function listNoUpdateCandidates(snapshot, lastUpdateAt, now) {
  return listNextPendingStops(snapshot.manifest)
    .filter(({ stop }) => isStopPastDue(stop, now))
    .flatMap((nextStop) => listStopRecipients(snapshot, nextStop, true))
    .map((target) =>
      createDelayCandidate(target, {
        keyPrefix: 'no_update',
        level: 1,
        createMessage: () => createNoUpdateMessage(target.facts, lastUpdateAt),
      }),
    );
}

function listStaffCandidates({ manifest, audience }, fields) {
  return listRecipients(audience, { driverIds: [manifest.driverId], includesDispatch: true }).map(
    (recipient) => ({ recipient, manifest, level: 1, ...fields }),
  );
}

export function listStartOverdueCandidates(snapshot, now) {
  const { manifest, audience } = snapshot;
  if (manifest.status !== 'scheduled' || !manifest.nextStopAt || manifest.nextStopAt > now) {
    return [];
  }
  return listStaffCandidates(snapshot, {
    kind: 'start_overdue',
    key: `start:${manifest.id}:${manifest.firstStopAt}`,
    createMessage: () => createStartOverdueMessage(manifest, audience.organization),
  });
}

/** Riders who were due at the same time share one alert. A further check-in raises another. */
export function listCheckOutOverdueCandidates(snapshot, now) {
  const { manifest, audience } = snapshot;
  const checkInsByDueAt = groupBy(
    listRides(manifest.stops).filter(({ pickup }) => pickup.checkInAt),
    (ride) => getCheckOutDueAt(manifest, ride),
  );
  const checkOutsByDueAt = groupBy(listOverdueCheckOuts(manifest, now), ({ dueAt }) => dueAt);
  return [...checkOutsByDueAt].flatMap(([dueAt, checkOuts]) => {
    const riders = checkOuts.map(({ pickup }) => pickup.rider);
    return listStaffCandidates(snapshot, {
      kind: 'check_out_overdue',
      key: `check_out:${manifest.id}:${dueAt}`,
      level: checkInsByDueAt.get(dueAt).length,
      createMessage: () =>
        createCheckOutOverdueMessage(manifest, audience.organization, { riders, dueAt }),
    });
  });
}
