import { randomUUID } from 'node:crypto';
import { listManifestRiderIds } from '@ridebell/domain';
import { HttpError } from '../http/errors.js';
import { createAnnouncementMessage } from './messages/noticeMessages.js';
import { listRecipientRiders, listRecipients } from './recipients.js';
import { storeUniqueAlerts } from './storeUniqueAlerts.js';

/** Sends dispatch's message to a manifest's linked users and driver, once per `id`. */
export async function sendAnnouncement(
  context,
  { manifest, audience },
  { id = randomUUID(), message },
) {
  if (!manifest.isPublished) {
    throw new HttpError(
      422,
      'manifest_draft',
      'Schedule this trip before sending an announcement.',
    );
  }
  const recipients = listRecipients(audience, {
    riderIds: listManifestRiderIds(manifest),
    driverIds: [manifest.driverId],
  });
  const candidates = recipients.map((recipient) => {
    const riders = listRecipientRiders(manifest, recipient);
    return {
      kind: 'announcement',
      recipient,
      manifest,
      key: `announcement:${manifest.id}:${id}`,
      level: 1,
      createMessage: () =>
        createAnnouncementMessage(
          { manifest, riders, organization: audience.organization },
          message,
        ),
    };
  });
  await storeUniqueAlerts(context, candidates);
  return { id, message, recipientCount: recipients.length };
}
