import { sql } from 'drizzle-orm';
import { createDrizzle } from './database.js';

// One Drizzle instance per connection lets prepared queries be reused across transactions.
const databaseByClient = new WeakMap();

/**
 * Runs `operation(transaction)` in a database transaction. `transaction` is `context` with that
 * transaction's `database`, its start time `now`, and `afterCommit(callback)`.
 */
export async function runInTransaction(context, operation) {
  const commitCallbacks = [];
  const client = await context.database.$client.connect();
  try {
    if (!databaseByClient.has(client)) databaseByClient.set(client, createDrizzle(client));
    const transaction = {
      ...context,
      database: databaseByClient.get(client),
      now: context.clock.now(),
      afterCommit: (callback) => commitCallbacks.push(callback),
    };
    const result = await transaction.database.transaction(() => operation(transaction));
    for (const callback of commitCallbacks) callback();
    return result;
  } finally {
    client.release();
  }
}

export async function lockOrganization(database, orgId) {
  await database.execute(sql`select pg_advisory_xact_lock(hashtextextended(${orgId}, 0))`);
}

/**
 * Like `runInTransaction`, for an operation that checks a rule across an organization's rows, such
 * as overlap. These run one at a time per organization.
 */
export function runWithOrganizationLock(context, orgId, operation) {
  return runInTransaction(context, async (transaction) => {
    await lockOrganization(transaction.database, orgId);
    return operation(transaction);
  });
}
