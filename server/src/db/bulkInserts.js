import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { definePreparedQuery } from './preparedQueries.js';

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

/** Builds the `set` of an upsert that replaces the columns under `keys` with the inserted values. */
export function buildUpsertAssignments(keys) {
  return Object.fromEntries(keys.map((key) => [key, sql.raw(`excluded."${toSnakeCase(key)}"`)]));
}
