import { and, asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from './errors.js';

// `sortKeys` is a list of `{ column, schema, getValue(row) }` that orders rows uniquely.

/** Returns the sort key values of the last row of the previous page. */
export function decodeCursor(sortKeys, cursor) {
  const schema = z.tuple(sortKeys.map((key) => key.schema));
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new HttpError(
      400,
      'invalid_cursor',
      'cursor must be the nextCursor of the previous page',
    );
  }
}

/** Returns `{ items, nextCursor }` for the `rows` of a query that was limited to `limit + 1`. */
export function createPage(sortKeys, rows, limit) {
  if (rows.length <= limit) return createSinglePage(rows);
  const items = rows.slice(0, limit);
  const values = sortKeys.map((key) => key.getValue(items.at(-1)));
  return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
}

/** Wraps a list that is short enough to have one page. */
export function createSinglePage(items) {
  return { items, nextCursor: null };
}

/** Orders `query` by `columns`, and limits it to `rowCount` rows that follow `cursorValues`, if given. */
export function selectPageRows(
  query,
  condition,
  { columns, isDescending, cursorValues, rowCount },
) {
  const followsCursor = isDescending
    ? sql`${columns} < ${cursorValues}`
    : sql`${columns} > ${cursorValues}`;
  return query
    .where(and(condition, cursorValues && followsCursor))
    .orderBy(...columns.map(isDescending ? desc : asc))
    .limit(rowCount);
}

/** Defines keyset pagination. Returns `(query, condition, { limit, cursor }) => { items, nextCursor }`. */
export function definePagination(sortKeys, { isDescending = false } = {}) {
  const columns = sortKeys.map((key) => key.column);
  return async (query, condition, { limit, cursor }) => {
    const cursorValues = cursor ? decodeCursor(sortKeys, cursor) : undefined;
    const selection = { columns, isDescending, cursorValues, rowCount: limit + 1 };
    return createPage(sortKeys, await selectPageRows(query, condition, selection), limit);
  };
}
