import { LIMITS } from '@ridebell/domain';

/** Resolves to the items of every page of `fetchPage({ limit, cursor })`. */
export async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ limit: LIMITS.pageSize, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
