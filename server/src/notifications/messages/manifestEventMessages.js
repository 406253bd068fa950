import { formatTime, isOpenStop } from '@ridebell/domain';
import {
  appendNote,
  formatTimeWithDate,
  formatTripSubject,
  joinSentences,
  listRiderStops,
} from './phrases.js';

// `riders` are the recipient's own riders on the manifest. It is empty for staff.

const GROUP_STATUS_TEXTS = {
  in_transit: { title: 'is on the move', verbPhrase: 'set off' },
  arrived_pickup: { title: 'is at the pickup', verbPhrase: 'arrived for pickup' },
  arrived_dropoff: { title: 'has arrived', verbPhrase: 'arrived for drop-off' },
  delayed: { title: 'is delayed', verbPhrase: 'reported a delay' },
  completed: { title: 'finished the trip', verbPhrase: 'completed the trip' },
  other: { title: 'sent an update', verbPhrase: 'sent an update' },
};

function createStartMessage({ manifest, riders, organization }, time) {
  const pickupSentences = riders.map((rider) => {
    const pickup = listRiderStops(manifest, rider).find(isOpenStop);
    return `${rider.name}'s pickup is scheduled for ${formatTime(pickup.scheduledAt, organization)}.`;
  });
  return {
    title: `${manifest.vehicle.label} is on its way`,
    body: joinSentences([`${manifest.vehicle.label} set off at ${time}.`, ...pickupSentences]),
  };
}

/** Returns `{ title, body }` for an applied Start, the undo of one, or a group status. */
export function createManifestEventMessage(facts) {
  const { manifest, event, organization, now } = facts;
  const vehicle = manifest.vehicle.label;
  const time = formatTimeWithDate(event.at, organization, now);
  switch (event.kind) {
    case 'start_manifest':
      return createStartMessage(facts, time);
    case 'undo_event':
      return {
        title: `${vehicle} has not left yet`,
        body: `${formatTripSubject(facts)} was started by mistake. Corrected at ${time}.`,
      };
    case 'group_status': {
      const { title, verbPhrase } = GROUP_STATUS_TEXTS[event.groupStatus];
      const text = `${formatTripSubject(facts)}: ${vehicle} ${verbPhrase} at ${time}.`;
      return { title: `${vehicle} ${title}`, body: appendNote(text, event.note) };
    }
  }
}
