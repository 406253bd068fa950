import { request as createHttpRequest } from 'node:http';
import { request as createHttpsRequest } from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { ALERT_CHANNEL_ID, SECOND_MS } from '@ridebell/domain';

// Shorter than the outbox lease, so that no other process resends a push that is still in flight.
const REQUEST_TIMEOUT_MS = 5000;
const RELAY_PLATFORM_NUMBERS = { ios: 1, android: 2 };
const UNREGISTERED_TOKEN_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/;

/** Resolves to the text of a successful response. `fetch` takes several times the CPU per request. */
async function postJson(url, body) {
  const createRequest = url.startsWith('https:') ? createHttpsRequest : createHttpRequest;
  const options = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  };
  const response = await new Promise((resolve, reject) => {
    createRequest(url, options, resolve).on('error', reject).end(JSON.stringify(body));
  });
  const responseText = await readText(response);
  if (response.statusCode < 300) return responseText;
  throw new Error(`Push relay responded with status ${response.statusCode}`);
}

/** A PushGateway that posts to the operator's relay in the HTTP format of Gorush 1.23. */
export function createRelayPushGateway({ pushRelayUrl, iosBundleId, iosPushEnvironment }, logger) {
  const pushUrl = `${pushRelayUrl.replace(/\/$/, '')}/api/push`;

  function createPlatformFields({ platform, notificationId, ttlSeconds }) {
    // For Android, `topic` would broadcast the message to every subscriber of that topic.
    if (platform === 'android') {
      const notification = { channel_id: ALERT_CHANNEL_ID, tag: notificationId };
      return { android: { ttl: `${ttlSeconds}s`, notification } };
    }
    return {
      topic: iosBundleId,
      push_type: 'alert',
      collapse_id: notificationId,
      expiration: Math.floor(Date.now() / SECOND_MS) + ttlSeconds,
      [iosPushEnvironment]: true,
    };
  }

  async function postNotification(title, message, options) {
    const notification = {
      notif_id: options.notificationId,
      tokens: [options.token],
      platform: RELAY_PLATFORM_NUMBERS[options.platform],
      title,
      message,
      priority: 'high',
      sound: 'default',
      // expo-notifications exposes only `data.body`, and on Android reads the text from `data`.
      data: { title, message, body: options.data },
      ...createPlatformFields(options),
    };
    return JSON.parse(await postJson(pushUrl, { notifications: [notification] }));
  }

  return {
    // The relay keeps no registrations: each send carries its token.
    async register() {},

    async send(_userId, title, body, options) {
      try {
        const { counts, logs } = await postNotification(title, body, options);
        // A failed delivery still returns 200, and is listed in `logs`.
        const failure = logs?.find((entry) => entry.type === 'failed-push');
        if (UNREGISTERED_TOKEN_PATTERN.test(failure?.error)) return 'unregistered';
        if (failure) throw new Error(`Push relay reported: ${failure.error}`);
        if (!counts) throw new Error(`Push relay has platform "${options.platform}" disabled`);
        return 'sent';
      } catch (error) {
        logger.warn({ error, notificationId: options.notificationId }, 'Push attempt failed');
        return 'retryable';
      }
    },
  };
}
