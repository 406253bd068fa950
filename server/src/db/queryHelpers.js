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

/** Builds the relation `input` from the JSON in a placeholder. It has `columns` under their keys. */
function buildInput(columns, placeholderName) {
  const rowsJson = sql.placeholder(placeholderName);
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
  input = buildInput(getTableColumns(table), 'rowsJson'),
) {
  const values = Object.entries(getTableColumns(table)).map(([key, column]) =>
    column.generatedIdentity
      ? `nextval('${getTableName(table)}_${toSnakeCase(key)}_seq')`
      : `"${key}"`,
  );
  return database.insert(table).select(sql`select ${sql.raw(values.join(', '))} from ${input}`);
}

function serializeInput(columns, rows) {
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

/**
 * Returns `(rows) => write`, for `executeWrites`. `buildQuery(database, input)` builds the statement
 * that `name` identifies, where `input` is the relation of the rows, with `columns`.
 */
export function defineWrite(name, columns, buildQuery) {
  const statement = { name, columns, buildQuery };
  return (rows) => ({ statement, rows });
}

/** Returns `(rows) => write`, which inserts complete rows. */
export function defineInsertWrite(table) {
  return defineWrite(`insert_${getTableName(table)}`, getTableColumns(table), (database, input) =>
    buildBulkInsert(database, table, input),
  );
}

/** Returns `(rows) => write`, which inserts complete rows or replaces those with the same `id`. */
export function defineUpsertWrite(table) {
  const assignments = Object.keys(getTableColumns(table))
    .filter((key) => key !== 'id')
    .map((key) => [key, sql.raw(`excluded."${toSnakeCase(key)}"`)]);
  return defineWrite(`upsert_${getTableName(table)}`, getTableColumns(table), (database, input) =>
    buildBulkInsert(database, table, input).onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(assignments),
    }),
  );
}

const combinedQueryByKey = new Map();

/** Returns the prepared query that has each of `statements` as a WITH clause. */
function getCombinedQuery(statements) {
  const key = statements.map((statement) => statement.name).join();
  if (!combinedQueryByKey.has(key)) {
    const query = definePreparedQuery(`writes_${combinedQueryByKey.size}`, (database) => {
      const clauses = statements.map(({ name, columns, buildQuery }) =>
        database.$with(name).as(buildQuery(database, buildInput(columns, name))),
      );
      return database
        .with(...clauses)
        .select({})
        .from(sql`(select) as empty_row`);
    });
    combinedQueryByKey.set(key, query);
  }
  return combinedQueryByKey.get(key);
}

/**
 * Executes writes, each to a different table, in one round trip. Foreign keys are checked after
 * the last write, so their order does not matter.
 */
export async function executeWrites(database, writes) {
  const nonEmptyWrites = writes.filter((write) => write.rows.length > 0);
  if (nonEmptyWrites.length === 0) return;
  const statements = nonEmptyWrites.map((write) => write.statement);
  const values = nonEmptyWrites.map(({ statement, rows }) => [
    statement.name,
    serializeInput(statement.columns, rows),
  ]);
  await getCombinedQuery(statements)(database, Object.fromEntries(values));
}

/** Returns `(database, rows)`, which inserts complete rows in one statement. */
export function defineBulkInsert(table) {
  const createWrite = defineInsertWrite(table);
  return (database, rows) => executeWrites(database, [createWrite(rows)]);
}
