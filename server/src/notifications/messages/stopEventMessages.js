import { formatPlace, formatTime, getFirstName } from '@ridebell/domain';
import { appendNote, formatAuthor, formatTimeWithDate } from './phrases.js';

// The check-out of a ride can be recorded at its pickup, which says nothing about where it ended.
function formatCheckOutPlace(stop) {
  return stop.type === 'dropoff' ? ` at ${formatPlace(stop.place)}` : '';
}

function formatCorrection({ manifest, stop, undoneEvent, organization, now }) {
  const { name } = stop.rider;
  const vehicle = manifest.vehicle.label;
  const time = formatTime(undoneEvent.at, organization);
  const pickupTime = formatTimeWithDate(stop.scheduledAt, organization, now);
  return {
    arrive:
      stop.type === 'pickup'
        ? `${vehicle} had not arrived for ${name} at ${time}.`
        : `${vehicle} had not reached ${formatPlace(stop.place)} with ${name} at ${time}.`,
    check_in: `${name} did not get on ${vehicle} at ${time}.`,
    check_out: `${name} did not get off at ${time} and is still on ${vehicle}.`,
    no_show: `${name} was marked as not at the stop at ${time} by mistake.`,
    cancel_stop:
      manifest.status === 'cancelled'
        ? `${name} is no longer marked as not riding at ${pickupTime}, but the whole trip is cancelled.`
        : `${name}'s pickup at ${pickupTime} is back on.`,
  }[undoneEvent.kind];
}

/** Returns `{ title, body }` for an applied event at `stop`, or for the undo of one. */
export function createStopEventMessage(facts) {
  const { manifest, stop, event, actor, organization, now } = facts;
  const { name } = stop.rider;
  const firstName = getFirstName(name);
  const vehicle = manifest.vehicle.label;
  const time = formatTimeWithDate(event.at, organization, now);
  switch (event.kind) {
    case 'arrive':
      return stop.type === 'pickup'
        ? { title: `${vehicle} is at the stop`, body: `${vehicle} arrived for ${name} at ${time}.` }
        : {
            title: `${firstName} has arrived`,
            body: `${vehicle} reached ${formatPlace(stop.place)} with ${name} at ${time}.`,
          };
    case 'check_in':
      return { title: `${firstName} is on board`, body: `${name} got on ${vehicle} at ${time}.` };
    case 'check_out':
      return {
        title: `${firstName} was dropped off`,
        body: `${name} got off${formatCheckOutPlace(stop)} at ${time}.`,
      };
    case 'no_show':
      return {
        title: `${firstName} was not at the stop`,
        body: `${vehicle} left without ${name} at ${time}.`,
      };
    case 'cancel_stop': {
      const pickupTime = formatTimeWithDate(stop.scheduledAt, organization, now);
      const text = `${name}'s pickup at ${pickupTime} was cancelled by ${formatAuthor(actor)} at ${time}.`;
      return {
        title: `${firstName}'s ride was cancelled`,
        body: appendNote(text, event.note),
        namedUserId: actor.user.id,
      };
    }
    case 'undo_event':
      return {
        title: `Correction for ${firstName}`,
        body: `${formatCorrection(facts)} Corrected at ${time}.`,
      };
  }
}
