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

/** Sends one payload to `subscribers`, and encodes it once. */
export function emitToSubscribers(io, subscribers, eventName, payload) {
  // Socket.IO treats an empty room list as every socket.
  if (subscribers.length === 0) return;
  io.local.to(subscribers.map(({ socket }) => socket.id)).emit(eventName, payload);
}

/** Sends each local subscriber the part of an update that they may see. */
export function emitManifestUpdate(io, snapshot, { changedStopIds, hasStatusChanged }) {
  const { manifest } = snapshot;
  const { id: manifestId, status, groupStatus, groupNote } = manifest;
  const subscribers = listSubscribers(io, snapshot);
  for (const stop of manifest.stops.filter(({ id }) => changedStopIds.includes(id))) {
    const stopSubscribers = subscribers.filter(({ viewer }) => canViewStop(viewer, stop));
    emitToSubscribers(io, stopSubscribers, 'stop:update', stop);
  }
  if (hasStatusChanged) {
    const payload = { manifestId, status, groupStatus, groupNote };
    emitToSubscribers(io, subscribers, 'manifest:status', payload);
  }
  const dispatchSubscribers = subscribers.filter(({ viewer }) => viewer.isDispatch);
  emitToSubscribers(
    io,
    dispatchSubscribers,
    'manifest:summary',
    serializeManifestSummary(manifest),
  );
}
