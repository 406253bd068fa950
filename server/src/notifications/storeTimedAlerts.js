import { sortBy } from '@ridebell/domain';
import { sql } from 'drizzle-orm';
import { buildBulkInsert, definePreparedQuery, serializeRows } from '../db/queryHelpers.js';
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

/**
 * Sends each candidate (see `alerts/timedAlerts.js`) at most once, however many processes offer it.
 * Returns the notifications that it stored.
 */
export async function storeTimedAlerts(context, candidates) {
  if (candidates.length === 0) return [];
  // Of several candidates with one id, the first is kept.
  const candidateById = new Map(
    candidates.toReversed().map((candidate) => [getCandidateId(candidate), candidate]),
  );
  const distinctCandidates = candidates.filter(
    (candidate) => candidateById.get(getCandidateId(candidate)) === candidate,
  );

  return runInTransaction(context, async (transaction) => {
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
    return storeAlerts(transaction, alerts);
  });
}
