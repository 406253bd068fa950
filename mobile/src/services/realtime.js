import { io } from 'socket.io-client';
import { createStore } from './createStore';

const MAX_RECONNECTION_DELAY_MS = 10_000;
const REFUSED_CONNECTION_DELAY_MS = 3000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
// Socket.IO's ping timeout. After a longer suspension, `socket.connected` may be out of date.
const MAX_BACKGROUND_DURATION_MS = 20_000;

/** The socket. It is connected while a user is signed in, and rejoins its rooms on each connection. */
export function createRealtime({ apiUrl, sessionStore, adapters }) {
  const socket = io(apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: sessionStore.getState().token }),
  });
  const roomSubscriptions = new Set();
  const joinedRoomIdsStore = createStore([]);
  const immediateAttemptListeners = new Set();
  let retryTimer = null;
  let backgroundStartMs = Date.now();

  function closeSocket() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  function restartConnection() {
    closeSocket();
    if (sessionStore.getState().token) socket.connect();
  }

  function scheduleRestart() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(restartConnection, REFUSED_CONNECTION_DELAY_MS * (1 + Math.random()));
  }

  function connectImmediately() {
    restartConnection();
    if (socket.active) immediateAttemptListeners.forEach((listener) => listener());
  }

  function handleConnectivityChange(isOnline) {
    if (isOnline && !socket.connected) connectImmediately();
  }

  function handleForegroundChange(isForeground) {
    if (!isForeground) {
      backgroundStartMs = Date.now();
    } else if (!socket.connected || Date.now() - backgroundStartMs > MAX_BACKGROUND_DURATION_MS) {
      connectImmediately();
    }
  }

  function setRoomJoined(id, isJoined) {
    const otherIds = joinedRoomIdsStore.getState().filter((joinedId) => joinedId !== id);
    joinedRoomIdsStore.setState(isJoined ? [...otherIds, id] : otherIds);
  }

  function emitJoin(subscription) {
    const { roomType, id, payload } = subscription;
    socket.emit(`${roomType}:join`, payload, ({ ok, code }) => {
      if (roomSubscriptions.has(subscription)) setRoomJoined(id, ok);
      if (code === 'server_error') scheduleRestart();
    });
  }

  /** Several screens can follow one room. It is left when the last of them calls its returned function. */
  function joinRoom(roomType, id, payload) {
    const subscription = { roomType, id, payload };
    roomSubscriptions.add(subscription);
    if (socket.connected) emitJoin(subscription);
    return () => {
      roomSubscriptions.delete(subscription);
      const isStillFollowed = [...roomSubscriptions].some((other) => other.id === id);
      if (isStillFollowed) return;
      setRoomJoined(id, false);
      if (socket.connected) socket.emit(`${roomType}:leave`, payload);
    };
  }

  socket.on('connect', () => roomSubscriptions.forEach(emitJoin));
  // Socket.IO does not reconnect by itself after the server refuses or closes a connection.
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') sessionStore.expireSession();
    else if (!socket.active) scheduleRestart();
  });
  socket.on('disconnect', (reason) => {
    joinedRoomIdsStore.setState([]);
    if (reason === 'io server disconnect') restartConnection();
  });
  const unsubscribeFunctions = [
    sessionStore.subscribe(connectImmediately),
    adapters.network.subscribeToConnectivity(handleConnectivityChange),
    adapters.appState.subscribeToForeground(handleForegroundChange),
  ];

  return {
    /** Closes the socket permanently. */
    closeSocket() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      closeSocket();
    },

    joinedRoomIdsStore,
    isConnected: () => socket.connected,
    joinManifest: (manifestId) => joinRoom('manifest', manifestId, { manifestId }),
    joinOrganization: (orgId) => joinRoom('organization', orgId, { orgId }),

    /** Resolves to the acknowledgement `{ ok, code }`, or rejects after a timeout. */
    sendPosition: (position) =>
      socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('position', position),

    /** Reports each connection attempt for a new session, or a return of the foreground or network. */
    subscribeToImmediateAttempts(listener) {
      immediateAttemptListeners.add(listener);
    },

    subscribe(eventName, listener) {
      socket.on(eventName, listener);
      return () => {
        socket.off(eventName, listener);
      };
    },
  };
}
