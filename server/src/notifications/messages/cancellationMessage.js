import { formatCount, formatList } from '@ridebell/domain';
import {
  appendNote,
  formatFirstNames,
  formatTimeWithDate,
  formatTripSubject,
  joinSentences,
  listRiderStops,
} from './phrases.js';

// A trip is `{ manifest, riders }`, where `riders` are the recipient's own. It is empty for staff.

const MAX_NAMED_TRIP_COUNT = 4;

// On a round trip, the cancellation concerns the first ride that had not ended.
function findFirstAffectedStop({ manifest, riders }) {
  if (riders.length === 0) return manifest.stops[0];
  const stops = listRiderStops(manifest, riders[0]);
  return stops.find((stop) => stop.type === 'pickup' && stop.state !== 'done') ?? stops[0];
}

// A guardian who reads of a cancellation during a trip first needs to know where the rider is.
function listRiderStateSentences({ manifest, riders }, organization, now) {
  return riders.flatMap((rider) => {
    const pickup = manifest.stops.findLast((stop) => stop.riderId === rider.id && stop.checkInAt);
    if (!pickup) return [];
    if (!pickup.checkOutAt) return [`${rider.name} is still on ${manifest.vehicle.label}.`];
    const time = formatTimeWithDate(pickup.checkOutAt, organization, now);
    return [`${rider.name} had already been dropped off at ${time}.`];
  });
}

function formatTitle(trips) {
  if (trips.length > 1) return `${formatCount(trips.length, 'trip')} cancelled`;
  const [{ riders }] = trips;
  return riders.length > 0 ? `${formatFirstNames(riders)}'s trip was cancelled` : 'Trip cancelled';
}

/** Returns one `{ title, body }` for the trips of one recipient that one action cancelled. */
export function createCancellationMessage({ trips, event, organization, now }) {
  const tripNames = trips.map((trip) => {
    const time = formatTimeWithDate(findFirstAffectedStop(trip).scheduledAt, organization, now);
    return `${formatTripSubject({ ...trip, organization })} at ${time}`;
  });
  const subject = formatList(tripNames, MAX_NAMED_TRIP_COUNT);
  const verb = trips.length > 1 ? 'were' : 'was';
  const time = formatTimeWithDate(event.at, organization, now);
  const sentences = [
    `${subject} ${verb} cancelled by ${organization.name} at ${time}.`,
    ...trips.flatMap((trip) => listRiderStateSentences(trip, organization, now)),
  ];
  return { title: formatTitle(trips), body: appendNote(joinSentences(sentences), event.note) };
}
