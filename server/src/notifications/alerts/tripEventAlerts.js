import { isOpenStop, listDistinct, listManifestRiderIds } from '@ridebell/domain';
import { createManifestEventMessage } from '../messages/manifestEventMessages.js';
import { createRejectionMessage } from '../messages/noticeMessages.js';
import { createStopEventMessage } from '../messages/stopEventMessages.js';
import { listRecipients } from '../recipients.js';

const STAFF_ALERT_KINDS = ['no_show', 'cancel_stop', 'undo_event', 'cancel_manifest'];
const DISPATCH_GROUP_STATUSES = ['delayed', 'other'];

/** Lists the records of a recipient's own riders on a manifest. */
export function listRecipientRiders(manifest, recipient) {
  const riders = [...manifest.riders, ...manifest.stops.map((stop) => stop.rider)];
  return recipient.riderIds.map((riderId) => riders.find((rider) => rider?.id === riderId));
}

function listAlertedRiderIds(kind, manifest, stop) {
  if (stop) return [stop.riderId];
  if (kind === 'start_manifest' && manifest.kind === 'individual') {
    return listDistinct(manifest.stops.filter(isOpenStop).map((openStop) => openStop.riderId));
  }
  return listManifestRiderIds(manifest);
}

/** Lists the alerts for an applied `event`. `outcome` is its result from `applyTripEvent`. */
export function listTripEventAlerts({ audience, actor, now }, event, outcome) {
  const { manifest, undoneEvent } = outcome;
  if (!manifest.isPublished) return [];
  const kind = event.groupStatus === 'cancelled' ? 'cancel_manifest' : event.kind;
  const stop = manifest.stops.find(({ id }) => id === event.stopId);
  const includesStaff = STAFF_ALERT_KINDS.includes(kind);
  const recipients = listRecipients(audience, {
    riderIds: listAlertedRiderIds(kind, manifest, stop),
    driverIds: includesStaff ? [manifest.driverId] : [],
    includesDispatch: includesStaff || DISPATCH_GROUP_STATUSES.includes(event.groupStatus),
  });
  const { organization } = audience;
  const facts = { manifest, stop, event, undoneEvent, actor, organization, now };
  return recipients.map((recipient) => ({
    ...(stop
      ? createStopEventMessage(facts)
      : createManifestEventMessage(kind, {
          ...facts,
          riders: listRecipientRiders(manifest, recipient),
        })),
    kind,
    recipient,
    manifest,
    stop,
    event,
  }));
}

export function listRejectionAlerts({ audience, actor }, event, { manifest, riderName, reason }) {
  const { organization } = audience;
  const message = createRejectionMessage({
    manifest,
    organization,
    actor,
    event,
    riderName,
    reason,
  });
  return listRecipients(audience, { includesDispatch: true }).map((recipient) => ({
    ...message,
    kind: 'event_rejected',
    recipient,
    manifest,
    event,
  }));
}
