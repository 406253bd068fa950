import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Answers as Gorush does when it has delivered every notification. */
export function acceptNotifications(response, notifications) {
  response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs: [] }));
}

/**
 * Starts a loopback stand-in for the push relay. `notifications` lists what was posted to it, and
 * `sendResponse(response, notifications)` can be replaced to simulate a failure.
 */
export async function startPushRelay() {
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push') {
      response.writeHead(404).end();
      return;
    }
    const { notifications } = await json(request);
    relay.notifications.push(...notifications);
    relay.sendResponse(response, notifications);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const relay = {
    url: `http://127.0.0.1:${server.address().port}`,
    notifications: [],
    sendResponse: acceptNotifications,

    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return relay;
}
