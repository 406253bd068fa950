import {
  addDays,
  addMinutes,
  getLocalDate,
  getLocalTime,
  getMinutesBetween,
  getWeekday,
  resolveLocalTime,
} from '@ridebell/domain';
import { buildManifestInput, sendEvent } from '../fixtures/index.js';
import { getSeedId } from './seedIds.js';
import { buildTripPlan } from './tripPlans.js';

const FRIDAY = 5;

export function truncateToMinute(instant) {
  return `${instant.slice(0, 16)}:00.000Z`;
}

/** Returns the time of the first stop of one of `todayTrips`. */
export function calculateFirstStopAt({ organization: { timeZone } }, trip, now) {
  const firstStopAt = addMinutes(truncateToMinute(now), trip.startMinutes);
  if (!trip.isKeptToday) return firstStopAt;

  // A manifest is listed today if its first or its last stop is today.
  const today = getLocalDate(now, timeZone);
  const lastStopAt = buildTripPlan(trip, firstStopAt).stops.at(-1).scheduledAt;
  const durationMinutes = getMinutesBetween(firstStopAt, lastStopAt);
  const earliestAt = addMinutes(resolveLocalTime(today, '00:00', timeZone), -durationMinutes);
  const latestAt = resolveLocalTime(today, '23:59', timeZone);
  if (firstStopAt < earliestAt) return earliestAt;
  return firstStopAt > latestAt ? latestAt : firstStopAt;
}

/** Throws on a refusal, with the API's `{ code, message }` as the error's `cause`. */
async function postManifest({ scriptedDispatcher: { api }, path }, input) {
  const { status, body } = await api.sendRequest('POST', `${path}/manifests`, input);
  if (status === 201) return body;
  throw new Error(`Cannot add the manifest "${input.name}": ${body.message}`, { cause: body });
}

/** Adds the manifest of `trip`. A repeated `idempotencyKey` returns the existing manifest. */
export async function addTrip(provider, trip, { firstStopAt, idempotencyKey }) {
  const input = buildManifestInput(provider, {
    ...buildTripPlan(trip, firstStopAt),
    id: getSeedId('manifest', trip.name, idempotencyKey),
    status: trip.status ?? 'scheduled',
  });
  const manifest = await postManifest(provider, input);
  if (!trip.cancellationNote || manifest.status !== 'scheduled') return manifest;
  const cancellation = { kind: 'cancel_manifest', note: trip.cancellationNote };
  return (await sendEvent(provider.scriptedDispatcher, manifest, cancellation)).manifest;
}

/** Adds one of `todayTrips` around `now`, at most once per date. */
export function addTodayTrip(provider, trip, now) {
  return addTrip(provider, trip, {
    firstStopAt: calculateFirstStopAt(provider, trip, now),
    idempotencyKey: getLocalDate(now, provider.organization.timeZone),
  });
}

export function addPastTrip(provider, trip, date) {
  const firstStopAt = resolveLocalTime(date, trip.localTime, provider.organization.timeZone);
  return addTrip(provider, trip, { firstStopAt, idempotencyKey: date });
}

/** Adds a schedule of `trip` that starts tomorrow and lasts `trip.dayCount` days. */
export function addSchedule({ scriptedDispatcher, path, organization: { timeZone } }, trip, today) {
  const startDate = addDays(today, 1);
  const plan = buildTripPlan(trip, resolveLocalTime(startDate, trip.localTime, timeZone));
  return scriptedDispatcher.api.post(`${path}/schedules`, {
    ...plan,
    id: getSeedId('schedule', trip.name),
    stops: plan.stops.map(({ scheduledAt, ...stop }) => ({
      ...stop,
      localTime: getLocalTime(scheduledAt, timeZone),
    })),
    weekdays: trip.weekdays,
    startDate,
    endDate: addDays(today, trip.dayCount),
  });
}

/** Closes the first Friday that is at least `minDaysAhead` days after `today`. */
export function addClosure({ scriptedDispatcher, path }, { minDaysAhead, note }, today) {
  const earliestDate = addDays(today, minDaysAhead);
  const date = addDays(earliestDate, (FRIDAY - getWeekday(earliestDate) + 7) % 7);
  return scriptedDispatcher.api.post(`${path}/closures`, { date, note });
}
