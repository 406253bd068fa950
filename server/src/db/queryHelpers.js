import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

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

/** Like Drizzle's `inArray`, with one array parameter however long `values` is. */
export function isAnyOf(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

export function containsText(column, text) {
  return sql`${column} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

/** Like `containsText`, but ignores case and accents, and can't use an index. */
export function matchesSearch(expression, search) {
  return sql`strpos(lower(unaccent(${expression})), lower(unaccent(${search}))) > 0`;
}

/** Builds the relation `input` from the result of `serializeInput`, with `columns` under their keys. */
export function buildInput(columns, rowsJson) {
  const definitions = Object.entries(columns).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`json_to_recordset(${rowsJson}) as input(${sql.raw(definitions.join(', '))})`;
}

/**
 * Builds an INSERT of `input`, by default the rows in the placeholder `rowsJson` (see `serializeRows`).
 * Drizzle's `.values()` overflows the stack on tens of thousands of rows and can't be prepared.
 * Column defaults do not apply, except that an identity column takes its next value.
 */
export function buildBulkInsert(
  database,
  table,
  input = buildInput(getTableColumns(table), sql.placeholder('rowsJson')),
) {
  const values = Object.entries(getTableColumns(table)).map(([key, column]) =>
    column.generatedIdentity
      ? `nextval('${getTableName(table)}_${toSnakeCase(key)}_seq')`
      : `"${key}"`,
  );
  return database.insert(table).select(sql`select ${sql.raw(values.join(', '))} from ${input}`);
}

export function serializeInput(columns, rows) {
  const keys = Object.keys(columns);
  return JSON.stringify(
    rows.map((row) => {
      const values = {};
      for (const key of keys) values[key] = row[key] ?? undefined;
      return values;
    }),
  );
}

export function serializeRows(table, rows) {
  return serializeInput(getTableColumns(table), rows);
}

/** Returns `(database, rows)`, which inserts complete rows in one statement. */
export function defineBulkInsert(table) {
  const executeQuery = definePreparedQuery(`insert_${getTableName(table)}`, (database) =>
    buildBulkInsert(database, table),
  );
  return async (database, rows) => {
    if (rows.length > 0) await executeQuery(database, { rowsJson: serializeRows(table, rows) });
  };
}
