import { calculateDelayMinutes, calculateEtas, indexById, isLivePosition } from '@ridebell/domain';
import { canViewStop } from '../access/manifestViews.js';
import { getManifestRoom } from '../realtime/rooms.js';

/** Returns the ETAs of a track, or none when its position is too old to trust. */
export function calculateTrackEtas(manifest, { position, speeds }, now) {
  return isLivePosition(position, now) ? calculateEtas(manifest.stops, position, speeds) : [];
}

/** Sends `position` to each `{ socket, viewer }`, with the ETAs that the viewer may see. */
export function emitPosition(subscribers, manifest, position, etas) {
  if (subscribers.length === 0) return;
  const { driverId, ...payload } = position;
  const stopById = indexById(manifest.stops);
  const [nextEta] = etas;
  const delayMinutes = nextEta
    ? Math.round(
        calculateDelayMinutes(
          stopById.get(nextEta.stopId).scheduledAt,
          position,
          nextEta.etaSeconds,
        ),
      )
    : null;
  const manifestRoom = getManifestRoom(manifest.id);

  for (const { socket, viewer } of subscribers) {
    if (viewer.isStaff) {
      // A Board follows every vehicle, and needs only the next stop of each.
      const staffEtas = socket.rooms.has(manifestRoom) ? etas : etas.slice(0, 1);
      socket.emit('position', { ...payload, etas: staffEtas, delayMinutes });
    } else {
      socket.emit('position', {
        ...payload,
        etas: etas.filter((eta) => canViewStop(viewer, stopById.get(eta.stopId))),
      });
    }
  }
}
