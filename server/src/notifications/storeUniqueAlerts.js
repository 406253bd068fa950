import { groupBy, sortBy } from '@ridebell/domain';
import { sql } from 'drizzle-orm';
import { buildBulkInsert, serializeRows } from '../db/bulkInserts.js';
import { definePreparedQuery } from '../db/preparedQueries.js';
import { alertLevels } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { storeAlerts } from './storeAlerts.js';

const raiseAlertLevels = definePreparedQuery('raise_alert_levels', (database) =>
  buildBulkInsert(database, alertLevels)
    .onConflictDoUpdate({
      target: [alertLevels.userId, alertLevels.key],
      set: { level: sql`excluded.level` },
      setWhere: sql`excluded.level > ${alertLevels.level}`,
    })
    .returning({ userId: alertLevels.userId, key: alertLevels.key }),
);

export function getCandidateId({ recipient, key }) {
  return `${recipient.userId}:${key}`;
}

/** Stores each candidate (see `alerts/timedAlerts.js`) at most once across all processes. */
export async function storeUniqueAlerts(context, candidates) {
  if (candidates.length === 0) return;
  // Of several candidates with one id, the first is kept.
  const distinctCandidates = [...groupBy(candidates, getCandidateId).values()].map(
    ([candidate]) => candidate,
  );

  await runInTransaction(context, async (transaction) => {
    // A fixed row order keeps two processes from deadlocking on each other's rows.
    const levelRows = sortBy(distinctCandidates, getCandidateId).map(
      ({ recipient, key, level }) => ({
        userId: recipient.userId,
        key,
        level,
        createdAt: transaction.now,
      }),
    );
    const raisedRows = await raiseAlertLevels(transaction.database, {
      rowsJson: serializeRows(alertLevels, levelRows),
    });
    const raisedIds = new Set(
      raisedRows.map(({ userId, key }) => getCandidateId({ recipient: { userId }, key })),
    );
    const alerts = distinctCandidates
      .filter((candidate) => raisedIds.has(getCandidateId(candidate)))
      .map((candidate) => ({ ...candidate, ...candidate.createMessage() }));
    await storeAlerts(transaction, alerts);
  });
}
