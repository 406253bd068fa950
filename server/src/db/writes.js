import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import {
  buildBulkInsert,
  buildInput,
  buildUpsertAssignments,
  serializeInput,
} from './bulkInserts.js';
import { definePreparedQuery } from './preparedQueries.js';

// A write holds rows for one table. Several writes run as the WITH clauses of one statement, which
// takes one round trip and is atomic. Foreign keys are checked at its end, so order does not matter.

const NO_PRECONDITION = { name: 'always', query: sql`select`, values: {} };

const combinedQueryByKey = new Map();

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
  const updatedKeys = Object.keys(getTableColumns(table)).filter((key) => key !== 'id');
  return defineWrite(`upsert_${getTableName(table)}`, getTableColumns(table), (database, input) =>
    buildBulkInsert(database, table, input).onConflictDoUpdate({
      target: table.id,
      set: buildUpsertAssignments(updatedKeys),
    }),
  );
}

function defineCombinedQuery(queryName, preconditionQuery, statements) {
  return definePreparedQuery(queryName, (database) => {
    const precondition = database.$with('precondition', {}).as(preconditionQuery);
    const clauses = statements.map(({ name, columns, buildQuery }) => {
      // Without a row in `precondition` the JSON is null, and the input is empty.
      const rowsJson = sql`(select ${sql.placeholder(name)}::json from precondition)`;
      return database.$with(name).as(buildQuery(database, buildInput(columns, rowsJson)));
    });
    return database
      .with(precondition, ...clauses)
      .select({})
      .from(precondition);
  });
}

function getCombinedQuery(precondition, statements) {
  const key = [precondition, ...statements].map(({ name }) => name).join();
  if (!combinedQueryByKey.has(key)) {
    // The key is too long for a statement name, which PostgreSQL limits to 63 bytes.
    const queryName = `writes_${combinedQueryByKey.size}`;
    combinedQueryByKey.set(key, defineCombinedQuery(queryName, precondition.query, statements));
  }
  return combinedQueryByKey.get(key);
}

/**
 * Executes `writes` if the query of `precondition`, `{ name, query, values }`, selects one row.
 * Returns whether it did.
 */
export async function executeWritesIf(database, precondition, writes) {
  const statements = [];
  const values = { ...precondition.values };
  for (const { statement, rows } of writes.filter(hasRows)) {
    statements.push(statement);
    values[statement.name] = serializeInput(statement.columns, rows);
  }
  const resultRows = await getCombinedQuery(precondition, statements)(database, values);
  return resultRows.length > 0;
}

export async function executeWrites(database, writes) {
  if (writes.some(hasRows)) await executeWritesIf(database, NO_PRECONDITION, writes);
}

function hasRows(write) {
  return write.rows.length > 0;
}
