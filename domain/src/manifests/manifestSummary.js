import { isFinishedStop, isOpenStop, listDistinct, listRides } from '../common/index.js';
import { calculatePeakOccupancy } from './occupancy.js';
import { calculateSpan } from './spans.js';

const UNSTARTED_STATUSES = ['draft', 'scheduled'];
const ENDED_STATUSES = ['completed', 'cancelled'];

export function isUnstartedManifest(manifest) {
  return UNSTARTED_STATUSES.includes(manifest.status);
}

export function isEndedManifest(manifest) {
  return ENDED_STATUSES.includes(manifest.status);
}

/** Lists the ids of the riders of an individual manifest's stops, or of a group's rider list. */
export function listManifestRiderIds(manifest) {
  if (manifest.kind === 'group') return manifest.riderIds;
  return listDistinct(manifest.stops.map((stop) => stop.riderId));
}

/** Calculates the fields that lists and timed work read without loading the stops. */
export function summarizeManifest(manifest) {
  const { stops } = manifest;
  const lastStopAt = stops.at(-1)?.scheduledAt ?? null;
  const checkOutDueTimes = listRides(stops)
    .filter(({ pickup }) => pickup.state === 'onboard')
    .map(({ dropoff }) => dropoff?.scheduledAt ?? lastStopAt)
    .sort();
  const peakOccupancy = calculatePeakOccupancy(manifest);
  return {
    ...calculateSpan(manifest),
    firstStopAt: stops[0]?.scheduledAt ?? null,
    lastStopAt,
    nextStopAt: stops.find(isOpenStop)?.scheduledAt ?? null,
    checkOutDueAt: checkOutDueTimes[0] ?? null,
    stopCount: stops.length,
    finishedStopCount: stops.filter(isFinishedStop).length,
    onboardCount: checkOutDueTimes.length,
    peakPassengerCount: peakOccupancy.passengerCount,
    peakWheelchairCount: peakOccupancy.wheelchairCount,
    // A cancelled manifest stays active until its riders are checked out.
    isActive: manifest.status === 'in_progress' || checkOutDueTimes.length > 0,
  };
}

/** A group has no check-ins, so it counts as on board once the vehicle has left its first stop. */
export function countRidersOnBoard(summary) {
  if (summary.kind !== 'group') return summary.onboardCount;
  const hasBoarded = summary.status === 'in_progress' && summary.finishedStopCount > 0;
  return hasBoarded ? summary.peakPassengerCount : 0;
}
