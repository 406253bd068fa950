import { addMilliseconds, groupBy, SECOND_MS } from '@ridebell/domain';
import { and, eq, exists, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/conditions.js';
import { defineReplannedQuery } from '../../db/preparedQueries.js';
import { notifications, pushOutbox, pushTokens } from '../../db/schema/index.js';
import { defineWrite } from '../../db/writes.js';
import { NOTIFICATION_COLUMNS } from '../notificationQueries.js';

// After a crash, a claimed push is sent again when its lease ends.
const LEASE_MS = 10 * SECOND_MS;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

const PUSH_INPUT_COLUMNS = {
  notificationId: pushOutbox.notificationId,
  userId: pushTokens.userId,
  availableAt: pushOutbox.availableAt,
  expiresAt: pushOutbox.expiresAt,
};

/**
 * Adds one outbox row per input row and token of its user. The lock keeps a token from being
 * deleted before the foreign key that references it is checked.
 */
export const createPushWrite = defineWrite(
  'insert_push_outbox',
  PUSH_INPUT_COLUMNS,
  (database, input) =>
    database.insert(pushOutbox).select(sql`
    select nextval('push_outbox_id_seq'), "notificationId", token, 0, "availableAt", "expiresAt"
    from ${input},
      lateral (select token from push_tokens where user_id = "userId" for key share) as user_tokens`),
);

// The outbox is usually empty, and a plan made for that takes quadratic time after a burst.
const leaseDuePushes = defineReplannedQuery((database) =>
  database
    .update(pushOutbox)
    .set({
      availableAt: sql`${sql.placeholder('leaseEnd')}`,
      attemptCount: sql`${pushOutbox.attemptCount} + 1`,
    })
    .from(notifications)
    .where(
      and(
        eq(notifications.id, pushOutbox.notificationId),
        sql`${pushOutbox.id} = any(array(
          select id from push_outbox as due
          where available_at <= ${sql.placeholder('now')}
            and id = (select min(id) from push_outbox where token = due.token)
          order by id limit ${sql.placeholder('limit')}
          for update skip locked
        ))`,
      ),
    )
    .returning({
      id: pushOutbox.id,
      token: pushOutbox.token,
      platform: sql`(select platform from push_tokens where token = push_outbox.token)`,
      attemptCount: pushOutbox.attemptCount,
      expiresAt: pushOutbox.expiresAt,
      notification: NOTIFICATION_COLUMNS,
    }),
);

function defineFinishQuery(timeField) {
  return defineReplannedQuery((database) => {
    const finished = database.$with('finished').as(
      database
        .delete(pushOutbox)
        .where(sql`${pushOutbox.id} = any(${sql.placeholder('pushIds')})`)
        .returning({ notificationId: pushOutbox.notificationId }),
    );
    return database
      .with(finished)
      .update(notifications)
      .set({ [timeField]: sql`${sql.placeholder('now')}` })
      .where(sql`${notifications.id} = any(array(select notification_id from finished))`);
  });
}

const finishSentPushes = defineFinishQuery('pushSentAt');
const finishFailedPushes = defineFinishQuery('pushFailedAt');

/** Leases due pushes. Only a token's oldest push can be due, which keeps each token in order. */
export function claimPushes(database, now, limit) {
  return leaseDuePushes(database, { now, limit, leaseEnd: addMilliseconds(now, LEASE_MS) });
}

async function scheduleRetries(database, pushes, now) {
  for (const [attemptCount, group] of groupBy(pushes, (push) => push.attemptCount)) {
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    await database
      .update(pushOutbox)
      .set({ availableAt: addMilliseconds(now, delayMs) })
      .where(
        isAnyOf(
          pushOutbox.id,
          group.map((push) => push.id),
        ),
      );
  }
}

/** Stores each attempt's `result`: 'sent', 'retryable', 'unregistered' or 'expired'. */
export async function storeAttempts(database, attempts, now) {
  for (const [result, pushes] of groupBy(attempts, (attempt) => attempt.result)) {
    const pushIds = pushes.map((push) => push.id);
    if (result === 'sent') await finishSentPushes(database, { pushIds, now });
    else if (result === 'retryable') await scheduleRetries(database, pushes, now);
    else await finishFailedPushes(database, { pushIds, now });

    if (result === 'unregistered') {
      await database.delete(pushTokens).where(
        isAnyOf(
          pushTokens.token,
          pushes.map((push) => push.token),
        ),
      );
    }
  }
}

/** Discards the unsent pushes of the notifications that match `condition`, when access ends. */
export async function discardPushes(database, condition) {
  const matchingNotification = database
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.id, pushOutbox.notificationId), condition));
  await database.delete(pushOutbox).where(exists(matchingNotification));
}
