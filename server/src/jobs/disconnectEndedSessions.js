import { listDistinct } from '@ridebell/domain';
import { isAnyOf } from '../db/conditions.js';
import { sessions } from '../db/schema/index.js';

/**
 * Closes this process's sockets whose session no longer exists. Sign-out closes them at once; this
 * covers an expired session, and a sign-out that the socket adapter lost during a database outage.
 */
export async function disconnectEndedSessions({ database, realtime }) {
  const sockets = [...realtime.io.sockets.sockets.values()];
  const sessionIds = listDistinct(sockets.map((socket) => socket.data.sessionId));
  const rows = await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(isAnyOf(sessions.id, sessionIds));
  const existingIds = new Set(rows.map((row) => row.id));
  for (const socket of sockets) {
    if (!existingIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
}
