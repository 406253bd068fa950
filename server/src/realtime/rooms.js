export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

export function getManifestRoom(manifestId) {
  return `manifest:${manifestId}`;
}

export function getOrganizationRoom(orgId) {
  return `organization:${orgId}`;
}

/** Lists this process's sockets that are in at least one of `rooms`. */
export function listLocalSockets(io, rooms) {
  const { adapter, sockets } = io.sockets;
  const roomSockets = new Set();
  for (const room of rooms) {
    for (const socketId of adapter.rooms.get(room) ?? []) roomSockets.add(sockets.get(socketId));
  }
  return [...roomSockets].filter(Boolean);
}
