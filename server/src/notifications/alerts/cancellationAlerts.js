import { groupBy, listDistinct, listManifestRiderIds } from '@ridebell/domain';
import { createCancellationMessage } from '../messages/cancellationMessage.js';
import { listRecipientRiders, listRecipients } from '../recipients.js';

function listCancelledTrips(audience, { manifest, event }) {
  const recipients = listRecipients(audience, {
    riderIds: listManifestRiderIds(manifest),
    driverIds: [manifest.driverId],
    includesDispatch: true,
  });
  return recipients.map((recipient) => ({
    recipient,
    manifest,
    event,
    riders: listRecipientRiders(manifest, recipient),
  }));
}

/** Lists one alert per user for the `cancellations`, each `{ manifest, event }`, of one action. */
export function listCancellationAlerts({ audience, now }, cancellations) {
  const allTrips = cancellations
    .filter(({ manifest }) => manifest.isPublished)
    .flatMap((cancellation) => listCancelledTrips(audience, cancellation));
  return [...groupBy(allTrips, (trip) => trip.recipient.userId).values()].map((trips) => {
    // Staff whose own rider is affected receive the alert as a linked user.
    const { recipient, manifest, event } = trips.find((trip) => trip.riders.length > 0) ?? trips[0];
    const riderIds = listDistinct(trips.flatMap((trip) => trip.recipient.riderIds));
    return {
      ...createCancellationMessage({ trips, event, organization: audience.organization, now }),
      kind: 'cancel_manifest',
      recipient: { ...recipient, riderIds },
      manifest,
      manifestIds: trips.map((trip) => trip.manifest.id),
      event,
    };
  });
}
