import { formatManifestName, formatTime, isOpenStop } from '@ridebell/domain';
import {
  appendNote,
  formatFirstNames,
  formatNames,
  formatTimeWithDate,
  joinSentences,
} from './phrases.js';

// `riders` are the recipient's own riders on the manifest. It is empty for staff.

const GROUP_STATUS_TEXTS = {
  in_transit: { title: 'is on the move', verbPhrase: 'set off' },
  arrived_pickup: { title: 'is at the pickup', verbPhrase: 'arrived for pickup' },
  arrived_dropoff: { title: 'has arrived', verbPhrase: 'arrived for drop-off' },
  delayed: { title: 'is delayed', verbPhrase: 'was delayed' },
  completed: { title: 'finished the trip', verbPhrase: 'completed the trip' },
  other: { title: 'sent an update', verbPhrase: 'sent an update' },
};

function listRiderStops(manifest, rider) {
  return manifest.stops.filter((stop) => stop.riderId === rider.id || stop.riderId === null);
}

/** Names a manifest for one recipient: "Maya Chen's trip", or its own name for staff. */
export function formatTripSubject({ manifest, riders, organization }) {
  return riders.length > 0
    ? `${formatNames(riders)}'s trip`
    : formatManifestName(manifest, organization);
}

function createStartMessage({ manifest, riders, organization }, time) {
  const pickupSentences = riders.map((rider) => {
    const pickup = listRiderStops(manifest, rider).find(isOpenStop);
    return `${rider.name}'s pickup is at ${formatTime(pickup.scheduledAt, organization)}.`;
  });
  return {
    title: `${manifest.vehicle.label} is on its way`,
    body: joinSentences([`${manifest.vehicle.label} set off at ${time}.`, ...pickupSentences]),
  };
}

function createCancellationMessage(facts, time) {
  const { manifest, riders, event, organization, now } = facts;
  const [firstStop] = riders.length > 0 ? listRiderStops(manifest, riders[0]) : manifest.stops;
  const tripTime = formatTimeWithDate(firstStop.scheduledAt, organization, now);
  const onboardSentences = riders
    .filter((rider) => listRiderStops(manifest, rider).some((stop) => stop.state === 'onboard'))
    .map((rider) => `${rider.name} is still on ${manifest.vehicle.label}.`);
  const sentence = `${formatTripSubject(facts)} at ${tripTime} was cancelled by ${organization.name} at ${time}.`;
  return {
    title:
      riders.length > 0 ? `${formatFirstNames(riders)}'s trip was cancelled` : 'Trip cancelled',
    body: appendNote(joinSentences([sentence, ...onboardSentences]), event.note),
  };
}

/** Returns `{ title, body }` for an applied event of `kind` that concerns the whole manifest. */
export function createManifestEventMessage(kind, facts) {
  const { manifest, event, organization, now } = facts;
  const vehicle = manifest.vehicle.label;
  const time = formatTimeWithDate(event.at, organization, now);
  switch (kind) {
    case 'start_manifest':
      return createStartMessage(facts, time);
    case 'cancel_manifest':
      return createCancellationMessage(facts, time);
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
