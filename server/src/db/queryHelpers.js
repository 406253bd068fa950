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

/** Like Drizzle's `inArray`, with one array parameter however long `values` is. */
export function isAnyOf(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

export function containsText(column, text) {
  return sql`${column} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

function createColumnsQuery(table, buildValue) {
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`select ${sql.raw(columns.map(buildValue).join(', '))}
    from json_to_recordset(${sql.placeholder('rowsJson')}) as input(${sql.raw(definitions.join(', '))})`;
}

/**
 * Builds an INSERT that reads its rows from the placeholder `rowsJson` (see `serializeRows`).
 * Drizzle's `.values()` overflows the stack on tens of thousands of rows and can't be prepared.
 * Column defaults do not apply, except that an identity column takes its next value.
 */
export function buildBulkInsert(database, table) {
  const query = createColumnsQuery(table, ([key, column]) =>
    column.generatedIdentity
      ? `nextval('${getTableName(table)}_${toSnakeCase(key)}_seq')`
      : `"${key}"`,
  );
  return database.insert(table).select(query);
}

export function serializeRows(table, rows) {
  const keys = Object.keys(getTableColumns(table));
  return JSON.stringify(
    rows.map((row) => {
      const values = {};
      for (const key of keys) values[key] = row[key] ?? undefined;
      return values;
    }),
  );
}

function defineBulkWrite(name, table, buildQuery) {
  const executeQuery = definePreparedQuery(name, buildQuery);
  return async (database, rows) => {
    if (rows.length > 0) await executeQuery(database, { rowsJson: serializeRows(table, rows) });
  };
}

/** Returns `(database, rows)`, which inserts complete rows in one statement. */
export function defineBulkInsert(table) {
  return defineBulkWrite(`insert_${getTableName(table)}`, table, (database) =>
    buildBulkInsert(database, table),
  );
}

/** Returns `(database, rows)`, which inserts complete rows or replaces those with the same `id`. */
export function defineBulkUpsert(table) {
  const assignments = Object.keys(getTableColumns(table))
    .filter((key) => key !== 'id')
    .map((key) => [key, sql.raw(`excluded."${toSnakeCase(key)}"`)]);
  return defineBulkWrite(`upsert_${getTableName(table)}`, table, (database) =>
    buildBulkInsert(database, table).onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(assignments),
    }),
  );
}
