import { ALERT_CHANNEL_ID, SECOND_MS } from '@ridebell/domain';

// Shorter than the outbox lease, so that no other process resends a push that is still in flight.
const REQUEST_TIMEOUT_MS = 5000;
const RELAY_PLATFORM_NUMBERS = { ios: 1, android: 2 };
const UNREGISTERED_TOKEN_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/;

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
    const response = await fetch(pushUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (!response.ok) throw new Error(`Push relay responded with status ${response.status}`);
    return JSON.parse(responseText);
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
