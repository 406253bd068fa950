import { sql } from 'drizzle-orm';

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
