import { sql } from 'drizzle-orm';
import { Client } from 'pg';

// Changes to access travel by LISTEN/NOTIFY, and not by the Socket.IO adapter, because they are
// then sent exactly when their transaction commits, also from a command such as subscription:set.

const CHANNEL = 'ridebell_changes';
const RECONNECT_DELAY_MS = 500;

/** Sends `{ ids, refreshedOrgId? }` to every server process. The payload is limited to 8,000 bytes. */
export async function sendChange(database, change) {
  await database.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(change)})`);
}

/** Drops the cached snapshots that depend on `ids` when `transaction` commits, in every process. */
export async function invalidateSnapshots(transaction, ids) {
  await sendChange(transaction.database, { ids });
  transaction.afterCommit(() => transaction.realtime.snapshotCache.invalidateIds(ids));
}

/** `onGap` is called whenever changes may have been missed. */
export function createChangeListener({ databaseUrl, logger, onChange, onGap }) {
  let client = null;
  let reconnectTimer = null;
  let isStopped = false;

  const logConnectionError = (error) => logger.warn({ error }, 'Change listener disconnected');

  async function connectListener() {
    const newClient = new Client({ connectionString: databaseUrl, keepAlive: true });
    client = newClient;
    newClient.on('error', logConnectionError);
    newClient.on('notification', ({ payload }) => onChange(JSON.parse(payload)));
    newClient.once('end', () => {
      onGap();
      if (!isStopped) reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`listen ${CHANNEL}`);
      onGap();
    } catch (error) {
      logConnectionError(error);
      await newClient.end();
    }
  }

  return {
    start: connectListener,

    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
