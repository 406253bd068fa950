import { getSecondsBetween } from '@ridebell/domain';
import { claimPushes, storeAttempts } from './pushOutbox.js';

const POLL_INTERVAL_MS = 500;
const MAX_CONCURRENT_SENDS = 200;

/** Sends the push outbox. Sends run concurrently, so a slow or failing token delays no other. */
export function createPushWorker({ database, pushGateway, clock, logger }) {
  const activeSends = new Set();
  const finishedAttempts = [];
  let activeLoop = null;
  let isPassRequested = false;
  let pollTimer = null;

  async function attemptPush({ notification, token, platform, expiresAt }) {
    const ttlSeconds = Math.ceil(getSecondsBetween(clock.now(), expiresAt));
    if (ttlSeconds <= 0) return 'expired';
    const { id, userId, title, body, kind, recipientType, orgId, manifestId, riderIds } =
      notification;
    const data = { id, kind, recipientType, orgId, manifestId, riderIds };
    try {
      return await pushGateway.send(userId, title, body, {
        token,
        platform,
        notificationId: id,
        ttlSeconds,
        data,
      });
    } catch (error) {
      logger.warn({ error, notificationId: id }, 'Push gateway failed');
      return 'retryable';
    }
  }

  function startSend(push) {
    const send = attemptPush(push).then((result) => {
      activeSends.delete(send);
      finishedAttempts.push({ ...push, result });
      requestDelivery();
    });
    activeSends.add(send);
  }

  async function runPasses() {
    try {
      while (isPassRequested) {
        isPassRequested = false;
        await storeAttempts(database, finishedAttempts.splice(0), clock.now());
        const freeSendCount = MAX_CONCURRENT_SENDS - activeSends.size;
        if (pollTimer && freeSendCount > 0) {
          (await claimPushes(database, clock.now(), freeSendCount)).forEach(startSend);
        }
      }
    } catch (error) {
      // A push whose result was not stored is sent again when its lease ends.
      logger.error({ error }, 'Push outbox pass failed');
    }
    activeLoop = null;
  }

  function requestDelivery() {
    isPassRequested = true;
    activeLoop ??= runPasses();
  }

  /** Resolves when no push is due or in flight. */
  async function drainOutbox() {
    requestDelivery();
    while (activeLoop || activeSends.size > 0) await Promise.all([activeLoop, ...activeSends]);
  }

  return {
    requestDelivery,
    drainOutbox,

    start() {
      if (pushGateway) pollTimer = setInterval(requestDelivery, POLL_INTERVAL_MS);
    },

    async stop() {
      clearInterval(pollTimer);
      pollTimer = null;
      await drainOutbox();
    },
  };
}
