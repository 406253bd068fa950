import { z } from 'zod';
import {
  addMinutes,
  dateSchema,
  formatTime,
  getLocalDate,
  getLocalTime,
  localTimeSchema,
  resolveLocalTime,
  sortBy,
} from '../common/index.js';
import { eventNoteSchema } from '../manifests/index.js';
import { findRideByStopId, TRIP_EVENT_LABELS } from '../tripEvents/index.js';
import { applyDispatchEvents } from './dispatchActions.js';

/** The form on which dispatch records what a driver reports. */
export const reportedEventSchema = z.object({
  date: dateSchema,
  localTime: localTimeSchema,
  note: eventNoteSchema,
});

function findPreviousRideEvent(manifest, events) {
  const previousEvents = events.flatMap(
    ({ stopId }) => findRideByStopId(manifest, stopId)?.pickup.eventHistory ?? [],
  );
  return sortBy(previousEvents, (event) => event.at).at(-1);
}

// The current minute resolves to `now`, which is also right in the hour that a DST change repeats.
function resolveEnteredTime({ date, localTime }, timeZone, now) {
  const isCurrentMinute =
    date === getLocalDate(now, timeZone) && localTime === getLocalTime(now, timeZone);
  return isCurrentMinute ? now : resolveLocalTime(date, localTime, timeZone);
}

/**
 * Completes an action's `events` with the values of a `reportedEventSchema` form. Returns
 * `{ events, nextManifest }`, or `{ errorMessage }` if they can't have happened that way.
 */
export function resolveReportedEvents(manifest, events, values, { organization, now }) {
  const enteredAt = resolveEnteredTime(values, organization.timeZone, now);
  if (enteredAt > now) {
    return { errorMessage: `${formatTime(enteredAt, organization)} is in the future.` };
  }
  const previousEvent = findPreviousRideEvent(manifest, events);
  // A driver's clock can be ahead, so the current time is never too early.
  if (previousEvent && enteredAt !== now && addMinutes(enteredAt, 1) <= previousEvent.at) {
    const { kind, at } = previousEvent;
    const previousStep = `${TRIP_EVENT_LABELS[kind]} at ${formatTime(at, organization)}`;
    return { errorMessage: `Choose a time after the previous step, ${previousStep}.` };
  }

  const at = previousEvent?.at > enteredAt ? previousEvent.at : enteredAt;
  const timedEvents = events.map((event) => ({ ...event, at, note: values.note }));
  const { manifest: nextManifest, rejection } = applyDispatchEvents(manifest, timedEvents, at);
  return rejection ? { errorMessage: rejection.message } : { events: timedEvents, nextManifest };
}
