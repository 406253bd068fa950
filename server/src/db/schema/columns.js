import { memoizeFunction, toInstant } from '@ridebell/domain';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A timestamptz that is read and written as the ISO string that `domain` and the API use. */
export const instant = customType({
  dataType: () => 'timestamp with time zone',
  // Parsing is slow, and the rows of a list share few distinct times.
  fromDriver: memoizeFunction(toInstant),
});

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

export function createReferenceColumn(table, options) {
  return uuid().references(() => table.id, options);
}
