import { io } from 'socket.io-client';
import { calculateScriptedPosition } from './driveScript.js';

const EMIT_INTERVAL_MS = 3000;

/** Connects as a driver, and emits the scripted positions of the manifest given to `setManifest`. */
export function startPositionEmitter({ server, token, script }) {
  const socket = io(server.apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let manifest = null;

  function emitPosition() {
    if (!manifest || !socket.connected) return;
    const position = calculateScriptedPosition(manifest, script, server.clock.now());
    socket.emit('position', { ...position, manifestId: manifest.id });
  }

  const timer = setInterval(emitPosition, EMIT_INTERVAL_MS);
  return {
    /** `newManifest` is null while the driver shares no position. */
    setManifest(newManifest) {
      manifest = newManifest;
    },

    stop() {
      clearInterval(timer);
      socket.disconnect();
    },
  };
}
