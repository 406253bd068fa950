import { estimateArrival, findNextTripStop, isTrackableTrip } from '@ridebell/domain';
import { useNow } from './useClock';
import { useLivePosition, useManifestRoom } from './useRealtime';

/**
 * Follows a rider's trip. Returns `{ now, stop, position, estimate }`, where `stop` is the rider's
 * next one. All but `now`, which advances every `intervalMs`, may be null.
 */
export function useTripTracking(trip, intervalMs) {
  const isTrackable = isTrackableTrip(trip);
  useManifestRoom(isTrackable ? trip.manifestId : null);
  const latestPosition = useLivePosition(trip.manifestId);
  const now = useNow(intervalMs);

  const position = isTrackable ? latestPosition : null;
  const stop = findNextTripStop(trip);
  return { now, stop, position, estimate: estimateArrival(stop, position, now) };
}
