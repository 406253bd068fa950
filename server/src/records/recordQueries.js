import { createTextSchema, idSchema, LIMITS, normalizeSearchText } from '@ridebell/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { containsText } from '../db/conditions.js';
import { requireResource } from '../http/errors.js';
import { definePagination } from '../http/pagination.js';

/** Returns the columns by which a vehicle, driver, client or rider is sorted and searched. */
export function createSearchFields({ name, label, plate, licenseNo, contactEmail, externalId }) {
  const title = normalizeSearchText(name ?? label);
  const identifier = plate ?? licenseNo ?? contactEmail ?? externalId ?? '';
  return {
    // Padded numbers put 'Bus 4' before 'Bus 10'.
    sortKey: title.replace(/\d+/g, (digits) => digits.padStart(6, '0')),
    searchText: normalizeSearchText(`${title} ${identifier}`),
  };
}

function serializeRecord({ sortKey, searchText, deletedAt, ...record }) {
  return record;
}

export function isRecordOf(table, orgId) {
  return and(eq(table.orgId, orgId), isNull(table.deletedAt));
}

/** Loads a record of the organization that is not deleted, or throws a 404. */
export async function requireRecord(database, { table, name }, orgId, recordId) {
  const [record] = await database
    .select()
    .from(table)
    .where(and(eq(table.id, recordId), isRecordOf(table, orgId)));
  return requireResource(record, name);
}

function selectRecords(database, { table, columns }) {
  return database.select(columns).from(table);
}

export async function getRecord(database, recordType, orgId, recordId) {
  const { table, name } = recordType;
  const [record] = await selectRecords(database, recordType).where(
    and(eq(table.id, recordId), isRecordOf(table, orgId)),
  );
  return serializeRecord(requireResource(record, name));
}

/** Returns a page of records by name. Each word of `search` may match any part of a name or identifier. */
export async function listRecords(database, recordType, orgId, query) {
  const { table, createFilter } = recordType;
  const fetchPage = definePagination([
    {
      column: table.sortKey,
      schema: createTextSchema('cursor', LIMITS.notesLength),
      getValue: (row) => row.sortKey,
    },
    { column: table.id, schema: idSchema, getValue: (row) => row.id },
  ]);
  const searchWords = normalizeSearchText(query.search).split(' ').filter(Boolean);
  const condition = and(
    isRecordOf(table, orgId),
    createFilter?.(query),
    ...searchWords.map((word) => containsText(table.searchText, word)),
  );
  const { items, nextCursor } = await fetchPage(
    selectRecords(database, recordType),
    condition,
    query,
  );
  return { items: items.map(serializeRecord), nextCursor };
}
