import { isOpenStop, listDistinct } from '@ridebell/domain';
import { createManifestEventMessage } from '../messages/manifestEventMessages.js';
import { createRejectionMessage } from '../messages/noticeMessages.js';
import { createStopEventMessage } from '../messages/stopEventMessages.js';
import { listRecipientRiders, listRecipients } from '../recipients.js';
import { listCancellationAlerts } from './cancellationAlerts.js';

const STAFF_ALERT_KINDS = ['no_show', 'cancel_stop', 'undo_event'];
const DISPATCH_GROUP_STATUSES = ['delayed', 'other'];

function listAlertedRiderIds(manifest, stop) {
  if (stop) return [stop.riderId];
  if (manifest.kind === 'group') return manifest.riderIds;
  return listDistinct(manifest.stops.filter(isOpenStop).map((openStop) => openStop.riderId));
}

/** Lists the alerts for an applied `event`. `outcome` is its result from `applyTripEvent`. */
export function listTripEventAlerts({ audience, actor, now }, event, outcome) {
  const { manifest, undoneEvent } = outcome;
  const { kind, groupStatus } = event;
  if (!manifest.isPublished) return [];
  if (kind === 'cancel_manifest' || groupStatus === 'cancelled') {
    return listCancellationAlerts({ audience, now }, [{ manifest, event }]);
  }
  const stop = manifest.stops.find(({ id }) => id === event.stopId);
  const includesStaff = STAFF_ALERT_KINDS.includes(kind);
  const recipients = listRecipients(audience, {
    riderIds: listAlertedRiderIds(manifest, stop),
    driverIds: includesStaff ? [manifest.driverId] : [],
    includesDispatch: includesStaff || DISPATCH_GROUP_STATUSES.includes(groupStatus),
  });
  const { organization } = audience;
  const facts = { manifest, stop, event, undoneEvent, actor, organization, now };
  return recipients.map((recipient) => {
    const message = stop
      ? createStopEventMessage(facts)
      : createManifestEventMessage({ ...facts, riders: listRecipientRiders(manifest, recipient) });
    return { ...message, kind, recipient, manifest, stop, event };
  });
}

/** `stop` is `{ riderId, riderName }`, or undefined for an event without a rider's stop. */
export function listRejectionAlerts({ audience, actor }, event, { manifest, stop, reason }) {
  const message = createRejectionMessage({
    manifest,
    organization: audience.organization,
    actor,
    event,
    riderName: stop?.riderName,
    reason,
  });
  return listRecipients(audience, { includesDispatch: true }).map((recipient) => ({
    ...message,
    kind: 'event_rejected',
    recipient,
    manifest,
    stop,
    event,
  }));
}
