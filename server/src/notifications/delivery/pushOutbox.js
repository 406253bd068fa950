import { addMilliseconds, groupBy, listDistinct, SECOND_MS } from '@ridebell/domain';
import { and, eq, exists, sql } from 'drizzle-orm';
import { defineBulkInsert, definePreparedQuery, isAnyOf } from '../../db/queryHelpers.js';
import { notifications, pushOutbox, pushTokens } from '../../db/schema/index.js';

// After a crash, a claimed push is sent again when its lease ends.
const LEASE_MS = 10 * SECOND_MS;
const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

const insertPushes = defineBulkInsert(pushOutbox);

// The lock keeps a token from being deleted between this query and the insert that references it.
const queryUserTokens = definePreparedQuery('user_push_tokens', (database) =>
  database
    .select({ token: pushTokens.token, userId: pushTokens.userId })
    .from(pushTokens)
    .where(sql`${pushTokens.userId} = any(${sql.placeholder('userIds')})`)
    .for('key share'),
);

const leaseDuePushes = definePreparedQuery('lease_due_pushes', (database) =>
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
      notification: notifications,
    }),
);

function defineFinishQuery(name, timeField) {
  return definePreparedQuery(name, (database) => {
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

const finishSentPushes = defineFinishQuery('finish_sent_pushes', 'pushSentAt');
const finishFailedPushes = defineFinishQuery('finish_failed_pushes', 'pushFailedAt');

/** Adds one outbox row per notification and token of its user. Returns the row count. */
export async function enqueuePushes(database, pushedNotifications, now) {
  if (pushedNotifications.length === 0) return 0;
  const userIds = listDistinct(pushedNotifications.map((notification) => notification.userId));
  const tokensByUserId = groupBy(await queryUserTokens(database, { userIds }), (row) => row.userId);
  const rows = pushedNotifications.flatMap(({ id, userId, pushExpiresAt }) =>
    (tokensByUserId.get(userId) ?? []).map(({ token }) => ({
      notificationId: id,
      token,
      attemptCount: 0,
      availableAt: now,
      expiresAt: pushExpiresAt,
    })),
  );
  await insertPushes(database, rows);
  return rows.length;
}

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
