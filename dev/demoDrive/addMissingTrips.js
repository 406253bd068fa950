import {
  addDays,
  addMinutes,
  getLocalDate,
  isEndedManifest,
  LIMITS,
  SPAN_BUFFER_MINUTES,
} from '@ridebell/domain';
import { getSeedId, isSeedId } from '../seed/seedIds.js';
import { addTodayTrip, addTrip, calculateFirstStopAt, truncateToMinute } from '../seed/trips.js';

async function removeDeletedRiders({ scriptedDispatcher, path }, trip) {
  const riders = [];
  for (const rider of trip.riders) {
    const riderPath = `${path}/riders/${getSeedId('rider', rider.name)}`;
    const { status } = await scriptedDispatcher.api.sendRequest('GET', riderPath);
    if (status !== 404) riders.push(rider);
  }
  return { ...trip, riders };
}

/** Adds today's manifest of `trip` unless it exists. */
export async function addDailyTrip(provider, trip) {
  await addTodayTrip(
    provider,
    await removeDeletedRiders(provider, trip),
    provider.server.clock.now(),
  );
}

/** Adds the next manifest of `trip` once its earlier ones have ended. */
export async function addRepeatedTrip(provider, trip) {
  const { server, scriptedDispatcher, path, organization } = provider;
  const now = server.clock.now();
  const today = getLocalDate(now, organization.timeZone);
  const query = new URLSearchParams({
    date: today,
    endDate: addDays(today, 1),
    driverId: getSeedId('driver', trip.driver),
    limit: LIMITS.pageSize,
  });
  const { items } = await scriptedDispatcher.api.get(`${path}/manifests?${query}`);
  const manifests = items.filter(({ id, name }) => isSeedId(id) && name === trip.name);
  if (!manifests.every(isEndedManifest)) return;

  const lowerBounds = [
    calculateFirstStopAt(provider, trip, now),
    ...manifests.map(({ endedAt }) =>
      addMinutes(truncateToMinute(endedAt), SPAN_BUFFER_MINUTES + 1),
    ),
  ];
  const firstStopAt = lowerBounds.sort().at(-1);
  await addTrip(provider, await removeDeletedRiders(provider, trip), {
    firstStopAt,
    idempotencyKey: firstStopAt,
  });
}
