import { and, asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from './errors.js';

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function decodeCursor(cursor, schema) {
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

/**
 * Returns `(query, condition, { limit, cursor }) => query`, which limits a query to the rows of one
 * page and the first row of the next. The parameters are those of `definePagination`.
 */
export function definePageSelection(sortKeys, { isDescending = false } = {}) {
  const columns = sortKeys.map((key) => key.column);
  const cursorSchema = z.tuple(sortKeys.map((key) => key.schema));

  function createCursorCondition(cursor) {
    if (!cursor) return undefined;
    const values = decodeCursor(cursor, cursorSchema);
    return isDescending ? sql`${columns} < ${values}` : sql`${columns} > ${values}`;
  }

  return (query, condition, { limit, cursor }) =>
    query
      .where(and(condition, createCursorCondition(cursor)))
      .orderBy(...columns.map(isDescending ? desc : asc))
      .limit(limit + 1);
}

/**
 * Defines keyset pagination over `sortKeys`, a list of `{ column, schema, getValue(row) }` that
 * orders rows uniquely. Returns `(query, condition, { limit, cursor }) => { items, nextCursor }`.
 */
export function definePagination(sortKeys, options) {
  const selectPage = definePageSelection(sortKeys, options);
  return async (query, condition, { limit, cursor }) => {
    const rows = await selectPage(query, condition, { limit, cursor });
    const items = rows.slice(0, limit);
    const nextCursor =
      rows.length > limit ? encodeCursor(sortKeys.map((key) => key.getValue(items.at(-1)))) : null;
    return { items, nextCursor };
  };
}

/** Wraps a list that is short enough to have one page. */
export function createSinglePage(items) {
  return { items, nextCursor: null };
}
