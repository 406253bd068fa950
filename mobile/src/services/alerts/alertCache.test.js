import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { invalidateScopes, QUERY_SCOPES } from '../queryClient';
import { addCachedAlert, ALERT_LIST_KEY, markCachedAlertRead } from './alertCache';

const READ_AT = '2027-01-12T12:52:00.000Z';

function createAlert(id) {
  return { id, readAt: null };
}

function createPage(alertIds, fields) {
  return { items: alertIds.map(createAlert), unreadCount: alertIds.length, ...fields };
}

/** Observes a list whose requests resolve to `responses` in order. An Error among them rejects. */
function observeList(responses) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ALERT_LIST_KEY,
    async queryFn() {
      const response = responses.shift();
      if (response instanceof Error) throw response;
      return response;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  observer.subscribe(() => {});

  function getSummary() {
    const { pages } = queryClient.getQueryData(ALERT_LIST_KEY);
    const alertIds = pages.flatMap((page) => page.items).map((alert) => alert.id);
    return { alertIds, unreadCount: pages[0].unreadCount };
  }
  return { queryClient, observer, getSummary };
}

async function loadList(responses) {
  const list = observeList(responses);
  await list.observer.refetch();
  return list;
}

test('ignores an alert that the list already holds', async () => {
  const { queryClient, getSummary } = await loadList([createPage([1])]);

  await addCachedAlert(queryClient, createAlert(1));

  expect(getSummary()).toEqual({ alertIds: [1], unreadCount: 1 });
});

test('keeps an alert that arrives during the first fetch', async () => {
  const { queryClient, getSummary } = observeList([createPage([1])]);

  await addCachedAlert(queryClient, createAlert(2));

  expect(getSummary()).toEqual({ alertIds: [2, 1], unreadCount: 2 });
});

test('keeps the order of alerts that arrive while the next page loads', async () => {
  const { queryClient, observer, getSummary } = await loadList([
    createPage([2], { nextCursor: 'older' }),
    createPage([1]),
  ]);
  observer.fetchNextPage();

  await Promise.all([3, 4].map((id) => addCachedAlert(queryClient, createAlert(id))));

  expect(getSummary().alertIds).toEqual([4, 3, 2, 1]);
});

test('refetches instead of leaving a gap after a failed fetch', async () => {
  const { queryClient, observer, getSummary } = await loadList([
    createPage([1]),
    new Error('Request failed'),
    createPage([3, 2, 1]),
  ]);
  await observer.refetch();

  await addCachedAlert(queryClient, createAlert(3));

  expect(getSummary().alertIds).toEqual([3, 2, 1]);
});

test('fetches again when the list is invalidated during its first fetch', async () => {
  const { queryClient, getSummary } = observeList([createPage([1]), createPage([2, 1])]);

  await invalidateScopes(queryClient, [QUERY_SCOPES.alerts]);

  expect(getSummary().alertIds).toEqual([2, 1]);
});

test('counts an alert that is marked as read twice only once', async () => {
  const { queryClient, getSummary } = await loadList([createPage([2, 1])]);
  await markCachedAlertRead(queryClient, 1, READ_AT);

  await markCachedAlertRead(queryClient, 1, READ_AT);

  expect(getSummary().unreadCount).toBe(1);
});

test('refetches the count when the alert that was read is on no loaded page', async () => {
  const { queryClient, getSummary } = await loadList([
    createPage([2], { unreadCount: 2 }),
    createPage([2], { unreadCount: 1 }),
  ]);

  await markCachedAlertRead(queryClient, 1, READ_AT);

  expect(getSummary().unreadCount).toBe(1);
});
