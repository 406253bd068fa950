import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy between one app and the server, which can fail as a phone's network does. */
export async function startNetworkProxy(apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const appSockets = new Set();
  let isOnline = true;
  let droppedRequestPattern = null;

  function forwardConnection(appSocket) {
    const serverSocket = connect({ host: hostname, port, noDelay: true });
    let dropsResponse = false;
    appSockets.add(appSocket);
    appSocket.on('data', (chunk) => {
      if (droppedRequestPattern?.test(chunk.toString())) {
        droppedRequestPattern = null;
        dropsResponse = true;
      }
      serverSocket.write(chunk);
    });
    serverSocket.on('data', (chunk) =>
      dropsResponse ? appSocket.destroy() : appSocket.write(chunk),
    );
    appSocket.on('error', () => serverSocket.destroy());
    serverSocket.on('error', () => appSocket.destroy());
    serverSocket.on('close', () => appSocket.end());
    appSocket.on('close', () => {
      appSockets.delete(appSocket);
      serverSocket.destroy();
    });
  }

  function setOnline(value) {
    isOnline = value;
    if (!isOnline) appSockets.forEach((appSocket) => appSocket.destroy());
  }

  const proxy = createServer({ noDelay: true }, (appSocket) =>
    isOnline ? forwardConnection(appSocket) : appSocket.destroy(),
  );
  await once(proxy.listen(0, hostname), 'listening');

  return {
    apiUrl: `http://${hostname}:${proxy.address().port}`,
    setOnline,

    /** Lets the next request that matches `pattern` reach the server, and loses its response. */
    dropNextResponse(pattern) {
      droppedRequestPattern = pattern;
    },

    closeProxy() {
      setOnline(false);
      proxy.close();
    },
  };
}
