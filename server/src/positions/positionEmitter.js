import { calculateDelayMinutes, calculateEtas, indexById, isLivePosition } from '@ridebell/domain';
import { canViewStop } from '../access/manifestViews.js';
import { emitToSubscribers } from '../realtime/manifestEmitter.js';
import { getManifestRoom } from '../realtime/rooms.js';

/** Returns the ETAs of a track, or none when its position is too old to trust. */
export function calculateTrackEtas(manifest, { position, speeds }, now) {
  return isLivePosition(position, now) ? calculateEtas(manifest.stops, position, speeds) : [];
}

function createPayload({ manifestId, lat, lng, heading, speed, at }, etas, delayMinutes) {
  return { manifestId, lat, lng, heading, speed, at, etas, delayMinutes };
}

/** Sends `position` to each `{ socket, viewer }`, with the ETAs that the viewer may see. */
export function emitPosition(io, subscribers, { manifest, position, etas }) {
  if (subscribers.length === 0) return;
  const stopById = indexById(manifest.stops);
  const etaStops = etas.map((eta) => stopById.get(eta.stopId));
  const manifestRoom = getManifestRoom(manifest.id);
  const manifestStaff = [];
  const boards = [];

  for (const subscriber of subscribers) {
    const { socket, viewer } = subscriber;
    if (!viewer.isStaff) {
      const visibleEtas = etas.filter((_eta, index) => canViewStop(viewer, etaStops[index]));
      socket.emit('position', createPayload(position, visibleEtas));
    } else if (socket.rooms.has(manifestRoom)) {
      manifestStaff.push(subscriber);
    } else {
      boards.push(subscriber);
    }
  }

  const delayMinutes =
    etas.length > 0
      ? Math.round(calculateDelayMinutes(etaStops[0].scheduledAt, position, etas[0].etaSeconds))
      : null;
  emitToSubscribers(io, manifestStaff, 'position', createPayload(position, etas, delayMinutes));
  // A Board follows every vehicle, and needs only the next stop of each.
  emitToSubscribers(
    io,
    boards,
    'position',
    createPayload(position, etas.slice(0, 1), delayMinutes),
  );
}
