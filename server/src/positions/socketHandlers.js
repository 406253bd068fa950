import { DISPATCH_ROLES, idSchema, positionSchema } from '@ridebell/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { findViewer, requireViewer } from '../access/manifestAccess.js';
import { authorizeOrganization } from '../access/organizationAccess.js';
import { manifests } from '../db/schema/index.js';
import { getManifestRoom, getOrganizationRoom } from '../realtime/rooms.js';
import { handleSocketEvent } from '../realtime/socketEvents.js';
import { calculateTrackEtas, emitPosition } from './positionEmitter.js';
import { applyRemotePosition, recordPositions } from './recordPositions.js';

const manifestRoomSchema = z.object({ manifestId: idSchema });
const organizationRoomSchema = z.object({ orgId: idSchema });

async function sendLatestPosition({ realtime, positionStore, clock }, socket, manifestId) {
  const track = await positionStore.getTrack(manifestId);
  if (!track.position) return;
  const snapshot = await realtime.snapshotCache.getSnapshot(manifestId);
  const { manifest } = snapshot;
  const viewer = findViewer(snapshot, socket.data.userId);
  if (!viewer || manifest.status !== 'in_progress') return;
  const etas = calculateTrackEtas(manifest, track, clock.now());
  emitPosition(realtime.io, [{ socket, viewer }], { manifest, position: track.position, etas });
}

async function joinManifest(context, socket, manifestId) {
  requireViewer(await context.realtime.snapshotCache.getSnapshot(manifestId), socket.data.userId);
  socket.join(getManifestRoom(manifestId));
  await sendLatestPosition(context, socket, manifestId);
}

async function joinOrganization(context, socket, orgId) {
  const { database } = context;
  await authorizeOrganization(database, { id: socket.data.userId }, orgId, DISPATCH_ROLES);
  socket.join(getOrganizationRoom(orgId));
  const activeManifests = await database
    .select({ id: manifests.id })
    .from(manifests)
    .where(and(eq(manifests.orgId, orgId), manifests.isActive));
  for (const { id } of activeManifests) await sendLatestPosition(context, socket, id);
}

export function registerPositionHandlers(context) {
  const { realtime, logger } = context;
  realtime.subscribeToOtherProcesses('position', (payload) =>
    applyRemotePosition(context, payload),
  );
  realtime.io.on('connection', (socket) => {
    const connection = { socket, logger };
    handleSocketEvent(connection, 'position', positionSchema, (position) =>
      recordPositions(context, socket.data.userId, position.manifestId, [position]),
    );
    handleSocketEvent(connection, 'manifest:join', manifestRoomSchema, ({ manifestId }) =>
      joinManifest(context, socket, manifestId),
    );
    handleSocketEvent(connection, 'manifest:leave', manifestRoomSchema, ({ manifestId }) =>
      socket.leave(getManifestRoom(manifestId)),
    );
    handleSocketEvent(connection, 'organization:join', organizationRoomSchema, ({ orgId }) =>
      joinOrganization(context, socket, orgId),
    );
    handleSocketEvent(connection, 'organization:leave', organizationRoomSchema, ({ orgId }) =>
      socket.leave(getOrganizationRoom(orgId)),
    );
  });
}
