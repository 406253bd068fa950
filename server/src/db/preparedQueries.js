import { setImmediate as waitForNextTurn } from 'node:timers/promises';

/**
 * Returns `(database, values) => rows` for a query on a hot path. Drizzle builds its SQL, and
 * PostgreSQL parses it, once per connection. `values` fills the query's `sql.placeholder`s.
 */
export function definePreparedQuery(name, buildQuery) {
  const queryByDatabase = new WeakMap();
  return (database, values) => {
    if (!queryByDatabase.has(database)) {
      queryByDatabase.set(database, buildQuery(database).prepare(name));
    }
    return queryByDatabase.get(database).execute(values);
  };
}

/**
 * Like `definePreparedQuery`, for a table whose size changes faster than its statistics. The
 * statement is unnamed, so PostgreSQL plans each execution for the table's current size.
 */
export function defineReplannedQuery(buildQuery) {
  return definePreparedQuery('', buildQuery);
}

/**
 * Returns `(database, key) => row` for a query that selects the rows of the placeholder `keys`, each
 * with its `key`. The lookups of one event loop turn share a query. Nothing is cached.
 */
export function defineBatchedLookup(name, buildQuery) {
  const queryRows = definePreparedQuery(name, buildQuery);
  const openBatchByDatabase = new WeakMap();

  async function loadBatch(database, keys) {
    await waitForNextTurn();
    openBatchByDatabase.delete(database);
    const rows = await queryRows(database, { keys });
    return new Map(rows.map(({ key, ...row }) => [key, row]));
  }

  return async (database, key) => {
    if (!openBatchByDatabase.has(database)) {
      const keys = [];
      openBatchByDatabase.set(database, { keys, rowByKey: loadBatch(database, keys) });
    }
    const batch = openBatchByDatabase.get(database);
    batch.keys.push(key);
    return (await batch.rowByKey).get(key);
  };
}
