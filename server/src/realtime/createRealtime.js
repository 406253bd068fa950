import { eq } from 'drizzle-orm';
import { Server } from 'socket.io';
import { memberships } from '../db/schema/index.js';
import { createChangeListener } from './changeChannel.js';
import { emitManifestUpdate } from './manifestEmitter.js';
import { createPostgresAdapter } from './postgresAdapter.js';
import {
  getManifestRoom,
  getOrganizationRoom,
  getSessionRoom,
  getUserRoom,
  listLocalSockets,
} from './rooms.js';
import { createSnapshotCache } from './snapshotCache.js';
import { registerSocketAuthentication } from './socketAuthentication.js';

const MAX_SOCKET_MESSAGE_BYTES = 100_000;

export function createRealtime({ config, database, clock, logger }) {
  const cluster = config.socketAdapter ? createPostgresAdapter(config.databaseUrl, logger) : null;
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    adapter: cluster?.adapter,
  });
  const snapshotCache = createSnapshotCache(database);
  const logPublishError = (error) => logger.error({ error }, 'Publishing to sockets failed');

  function sendToOtherProcesses(eventName, payload) {
    if (cluster) io.serverSideEmit(eventName, payload);
  }

  function subscribeToOtherProcesses(eventName, handler) {
    io.on(eventName, (payload) => handler(payload).catch(logPublishError));
  }

  async function applyChange({ ids, refreshedOrgId }) {
    snapshotCache.invalidateIds(ids);
    if (!refreshedOrgId) return;
    const members = await database
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(eq(memberships.orgId, refreshedOrgId));
    for (const { userId } of members) {
      io.local.to(getUserRoom(userId)).emit('refresh', { scope: 'account' });
    }
  }

  async function applyRemoteManifestUpdate({ manifestId, orgId, update }) {
    snapshotCache.invalidateIds([manifestId]);
    const rooms = [getManifestRoom(manifestId), getOrganizationRoom(orgId)];
    if (listLocalSockets(io, rooms).length === 0) return;
    emitManifestUpdate(io, await snapshotCache.getSnapshot(manifestId), update);
  }

  async function applyPlanChange(manifestIds) {
    snapshotCache.invalidateIds(manifestIds);
    const joinedIds = manifestIds.filter((id) => io.sockets.adapter.rooms.has(getManifestRoom(id)));
    for (const manifestId of joinedIds) {
      const snapshot = await snapshotCache.getSnapshot(manifestId);
      const changedStopIds = snapshot.manifest.stops.map((stop) => stop.id);
      emitManifestUpdate(io, snapshot, { changedStopIds, hasStatusChanged: true });
    }
  }

  const changeListener = createChangeListener({
    databaseUrl: config.databaseUrl,
    logger,
    onChange: (change) => applyChange(change).catch(logPublishError),
    onGap: snapshotCache.invalidateAll,
  });
  registerSocketAuthentication(io, { database, clock, logger });
  subscribeToOtherProcesses('manifest:update', applyRemoteManifestUpdate);
  subscribeToOtherProcesses('plan:change', applyPlanChange);

  return {
    io,
    snapshotCache,
    sendToOtherProcesses,
    subscribeToOtherProcesses,

    /** Publishes the result of trip events. `update` is `{ changedStopIds, hasStatusChanged }`. */
    publishManifestUpdate(snapshot, update) {
      const { id: manifestId, orgId } = snapshot.manifest;
      emitManifestUpdate(io, snapshot, update);
      sendToOtherProcesses('manifest:update', { manifestId, orgId, update });
    },

    /** Publishes edits, which can change who may see each manifest. */
    publishPlanChange(manifestIds) {
      applyPlanChange(manifestIds).catch(logPublishError);
      sendToOtherProcesses('plan:change', manifestIds);
    },

    publishAlert(userId, notification) {
      io.to(getUserRoom(userId)).emit('alert', notification);
    },

    /** Tells users' apps to refetch `scope`: 'account' or 'trips'. The event carries no data. */
    requestRefresh(userIds, scope) {
      // Socket.IO treats an empty room list as every socket.
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit('refresh', { scope });
    },

    disconnectSession(sessionId) {
      const sessionSockets = io.in(getSessionRoom(sessionId));
      // The cluster adapter closes local sockets only after it has published, so they come first.
      sessionSockets.local.disconnectSockets(true);
      if (cluster) sessionSockets.disconnectSockets(true);
    },

    async start(httpServer) {
      io.attach(httpServer);
      // Each connection would otherwise keep its HTTP upgrade request in memory.
      io.engine.on('connection', (connection) => {
        connection.request = null;
      });
      await changeListener.start();
    },

    /** Closes the transports, which clients treat as a reason to reconnect. */
    closeConnections() {
      io.engine.close();
    },

    async stop() {
      await io.close();
      await changeListener.stop();
      await cluster?.pool.end();
    },
  };
}
