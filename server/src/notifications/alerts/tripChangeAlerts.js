import { groupBy, indexById, listDistinct } from '@ridebell/domain';
import { iterateBatches } from '../../db/batches.js';
import { createTripChangeMessage } from '../messages/tripChangeMessage.js';
import {
  describeAssignmentChange,
  describeRiderChange,
  getRiderItineraries,
} from '../messages/tripChangePhrases.js';
import { listRecipients } from '../recipients.js';

function listRiderPhrases(audience, { before, after }) {
  const previousItineraries = getRiderItineraries(before);
  const itineraries = getRiderItineraries(after);
  return listDistinct([...itineraries.keys(), ...previousItineraries.keys()])
    .filter((riderId) => audience.linkedMembersByRiderId.has(riderId))
    .flatMap((riderId) => {
      const previous = previousItineraries.get(riderId);
      const current = itineraries.get(riderId);
      const { rider, manifest } = current ?? previous;
      return describeRiderChange(previous, current, audience.organization).map((phrase) => ({
        ...phrase,
        subjectId: riderId,
        rider,
        manifestId: manifest.id,
      }));
    });
}

function listDriverPhrases(audience, change) {
  const { before, after } = change;
  return listDistinct([before?.driverId, after.driverId]).flatMap((driverId) =>
    describeAssignmentChange(driverId, change, audience.organization).map((phrase) => ({
      ...phrase,
      subjectId: driverId,
      manifestId: after.id,
      date: phrase.isRemoval ? before.date : after.date,
    })),
  );
}

/** Lists one `trip_changed` alert per user affected by `changes`, a list of `{ before, after }`. */
export async function listTripChangeAlerts(audience, changes) {
  const allPhrases = [];
  for await (const [change] of iterateBatches(changes, 1)) {
    allPhrases.push(...listRiderPhrases(audience, change), ...listDriverPhrases(audience, change));
  }
  const phrasesBySubjectId = groupBy(allPhrases, (phrase) => phrase.subjectId);
  const manifestById = indexById(changes.map((change) => change.after));
  const subjectIds = [...phrasesBySubjectId.keys()];
  return listRecipients(audience, { riderIds: subjectIds, driverIds: subjectIds }).map(
    (recipient) => {
      const ownDriverIds = audience.membersByUserId
        .get(recipient.userId)
        .map((member) => member.driverId);
      const phrases = listDistinct([...recipient.riderIds, ...ownDriverIds]).flatMap(
        (id) => phrasesBySubjectId.get(id) ?? [],
      );
      const riders = recipient.riderIds.map((riderId) => phrasesBySubjectId.get(riderId)[0].rider);
      return {
        ...createTripChangeMessage(phrases, riders),
        kind: 'trip_changed',
        recipient,
        manifest: manifestById.get(phrases[0].manifestId),
        manifestIds: phrases.map((phrase) => phrase.manifestId),
        isMinor: phrases.every((phrase) => phrase.isMinor),
      };
    },
  );
}
