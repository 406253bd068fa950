import { addMinutes, getRiderAlertSettings, isSamePlace, PROXIMITY_KINDS } from '@ridebell/domain';
import { isLinkedRecipient } from './recipients.js';

const PUSH_LIFETIME_MINUTES = 60;
const PROXIMITY_PUSH_LIFETIME_MINUTES = 10;

export function getPushExpiry(alert, now) {
  return PROXIMITY_KINDS.includes(alert.kind)
    ? addMinutes(alert.event?.at ?? now, PROXIMITY_PUSH_LIFETIME_MINUTES)
    : addMinutes(now, PUSH_LIFETIME_MINUTES);
}

export function isProximityAlert({ kind, stop }) {
  return PROXIMITY_KINDS.includes(kind) && Boolean(stop.riderId);
}

function isMutedForRider(alert, riderId, riderById) {
  const { kind, recipient, stop } = alert;
  const settings = getRiderAlertSettings(recipient.alertSettings, riderId);
  if (settings.mutedKinds.includes(kind)) return true;
  if (settings.pushesAtDefaultDropoff || !isProximityAlert(alert)) return false;
  // A guardian does not wait at the school or clinic, but the rider does.
  const { defaultDropoff, riderUserId } = riderById.get(riderId);
  return (
    riderUserId !== recipient.userId &&
    Boolean(defaultDropoff) &&
    isSamePlace(defaultDropoff, stop.place)
  );
}

function isMuted(alert, riderById) {
  const { kind, recipient, event } = alert;
  if (isLinkedRecipient(recipient) && recipient.riderIds.length > 0) {
    return recipient.riderIds.every((riderId) => isMutedForRider(alert, riderId, riderById));
  }
  const isOwnAction = event?.byUserId === recipient.userId;
  return (
    isOwnAction ||
    (recipient.recipientType === 'dispatch' &&
      recipient.alertSettings.dispatchMutedKinds.includes(kind))
  );
}

/** Lists a key for the recipient and each rider that the alert is about. */
function listRiderKeys({ recipient, stop }) {
  const riderIds = stop ? [stop.riderId] : recipient.riderIds;
  return riderIds.map((riderId) => `${recipient.userId}:${riderId}`);
}

/**
 * Returns, for each of `alerts` (oldest first), why it is not pushed, or null if it is. Of several
 * trip events in one request, only the newest pushable one per user and rider is pushed.
 * `riderById` holds the riders of the proximity alerts.
 */
export function listPushSkipReasons(alerts, riderById, now) {
  const pushedKeys = new Set();

  function getSkipReason(alert) {
    if (alert.isMinor) return 'minor';
    if (isMuted(alert, riderById)) return 'muted';
    if (getPushExpiry(alert, now) < now) return 'outdated';
    if (!alert.event) return null;
    const keys = listRiderKeys(alert);
    if (keys.length > 0 && keys.every((key) => pushedKeys.has(key))) return 'outdated';
    for (const key of keys) pushedKeys.add(key);
    return null;
  }

  return alerts.toReversed().map(getSkipReason).toReversed();
}
