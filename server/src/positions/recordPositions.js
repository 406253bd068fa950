import { isEndedManifest, isPlausiblePosition, isSharingOverdue, sortBy } from '@ridebell/domain';
import { findFormerDriver, findViewer, requireViewer } from '../access/manifestAccess.js';
import { createForbiddenError, HttpError } from '../http/errors.js';
import { listPositionCandidates } from '../notifications/alerts/timedAlerts.js';
import { listSubscribers } from '../realtime/manifestEmitter.js';
import { calculateTrackEtas, emitPosition } from './positionEmitter.js';
import { advanceTrack } from './positionStore.js';
import { sendTimedAlerts } from './sendTimedAlerts.js';

function createSharingEndedError() {
  return new HttpError(409, 'position_sharing_ended', 'Location sharing has ended for this trip.');
}

function assertSharingAllowed(snapshot, userId, now) {
  const isDriver = snapshot && findViewer(snapshot, userId)?.isDriver;
  if (!isDriver) {
    if (snapshot && findFormerDriver(snapshot, userId)) throw createSharingEndedError();
    requireViewer(snapshot, userId);
    throw createForbiddenError();
  }
  const { manifest } = snapshot;
  const isOverdue = manifest.status === 'in_progress' && isSharingOverdue(manifest, now);
  if (isEndedManifest(manifest) || isOverdue) throw createSharingEndedError();
}

/** Emits a track's position to this process's subscribers, and returns its ETAs. */
function publishTrack({ realtime, clock }, snapshot, track) {
  const { io } = realtime;
  const { manifest } = snapshot;
  const etas = calculateTrackEtas(manifest, track, clock.now());
  emitPosition(io, listSubscribers(io, snapshot), { manifest, position: track.position, etas });
  return etas;
}

/** Stores and publishes a driver's positions, and sends the alerts that the newest one causes. */
export async function recordPositions(context, userId, manifestId, positions) {
  const { realtime, positionStore, clock } = context;
  const now = clock.now();
  assertSharingAllowed(await realtime.snapshotCache.getSnapshot(manifestId), userId, now);
  const track = await positionStore.getTrack(manifestId);
  // The snapshot is read again, because access may have ended while the track was loading.
  const snapshot = await realtime.snapshotCache.getSnapshot(manifestId);
  const { status, driverId } = snapshot.manifest;
  // The phone shares from the moment of Start, which can still be in its queue.
  if (status !== 'in_progress') return;

  const newPositions = [];
  for (const { lat, lng, heading, speed, at } of sortBy(positions, (position) => position.at)) {
    const position = { manifestId, driverId, lat, lng, heading, speed, at };
    if (isPlausiblePosition(position, now) && advanceTrack(track, position)) {
      newPositions.push(position);
    }
  }
  if (newPositions.length === 0) return;

  const etas = publishTrack(context, snapshot, track);
  positionStore.queuePositions(newPositions);
  realtime.sendToOtherProcesses('position', { position: track.position, speeds: track.speeds });
  if (etas.length > 0) {
    await sendTimedAlerts(
      context,
      track,
      listPositionCandidates(snapshot, track.position, etas, now),
    );
  }
}

/** Applies a position that another server process recorded. */
export async function applyRemotePosition(context, { position, speeds }) {
  const track = await context.positionStore.getTrack(position.manifestId);
  if (track.position?.at > position.at) return;
  Object.assign(track, { position, speeds });
  const snapshot = await context.realtime.snapshotCache.getSnapshot(position.manifestId);
  if (snapshot.manifest.status === 'in_progress') publishTrack(context, snapshot, track);
}
