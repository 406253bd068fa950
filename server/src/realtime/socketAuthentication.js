import { authenticateToken } from '../access/sessions.js';
import { getSessionRoom, getUserRoom } from './rooms.js';

/** Refuses a connection without a valid session, and puts the others in their personal rooms. */
export function registerSocketAuthentication(io, context) {
  io.use(async (socket, next) => {
    try {
      const session = await authenticateToken(context, socket.handshake.auth.token);
      socket.data = { userId: session?.user.id, sessionId: session?.id };
      next(session ? undefined : new Error('unauthenticated'));
    } catch (error) {
      context.logger.error({ error }, 'Socket authentication failed');
      next(new Error('server_error'));
    }
  });
  io.on('connection', (socket) => {
    socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)]);
  });
}
