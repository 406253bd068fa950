import { LIMITS } from '@ridebell/domain';
import { listRecords } from './recordQueries.js';

/** Yields all records of one type by name, a page at a time, so that no query blocks the server. */
export async function* iterateRecordPages(database, recordType, orgId) {
  let cursor;
  do {
    const query = { search: '', limit: LIMITS.pageSize, cursor };
    const { items, nextCursor } = await listRecords(database, recordType, orgId, query);
    yield items;
    cursor = nextCursor;
  } while (cursor);
}
