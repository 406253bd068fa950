import { findViewer } from '../access/manifestAccess.js';
import { canViewStop, serializeManifestSummary } from '../access/manifestViews.js';
import { getManifestRoom, getOrganizationRoom, listLocalSockets } from './rooms.js';

/**
 * Lists `{ socket, viewer }` for the local sockets that follow a manifest and may see it. Being in
 * a room grants nothing: access is decided again for every emit.
 */
export function listSubscribers(io, snapshot) {
  const { id, orgId } = snapshot.manifest;
  return listLocalSockets(io, [getManifestRoom(id), getOrganizationRoom(orgId)])
    .map((socket) => ({ socket, viewer: findViewer(snapshot, socket.data.userId) }))
    .filter(({ viewer }) => viewer);
}

/** Sends each local subscriber the part of an update that they may see. */
export function emitManifestUpdate(io, snapshot, { changedStopIds, hasStatusChanged }) {
  const { manifest } = snapshot;
  const { id: manifestId, status, groupStatus, groupNote } = manifest;
  const changedStops = manifest.stops.filter((stop) => changedStopIds.includes(stop.id));
  for (const { socket, viewer } of listSubscribers(io, snapshot)) {
    for (const stop of changedStops) {
      if (canViewStop(viewer, stop)) socket.emit('stop:update', stop);
    }
    if (hasStatusChanged) {
      socket.emit('manifest:status', { manifestId, status, groupStatus, groupNote });
    }
    if (viewer.isDispatch) socket.emit('manifest:summary', serializeManifestSummary(manifest));
  }
}
