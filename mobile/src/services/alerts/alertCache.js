import { invalidateScopes, QUERY_SCOPES } from '../queryClient';

export const ALERT_LIST_KEY = [QUERY_SCOPES.alerts, 'list'];
const ALERT_LIST_FILTER = { queryKey: ALERT_LIST_KEY };

// The cached list is `{ pages, pageParams }`, and its first page holds the current `unreadCount`.
// An update returns undefined to leave the list unchanged.

function findAlert(list, alertId) {
  return list?.pages.flatMap((page) => page.items).find((alert) => alert.id === alertId);
}

function prependAlert(list, alert) {
  if (!list || findAlert(list, alert.id)) return undefined;
  const [firstPage, ...laterPages] = list.pages;
  const items = [alert, ...firstPage.items];
  const unreadCount = firstPage.unreadCount + 1;
  return { ...list, pages: [{ ...firstPage, items, unreadCount }, ...laterPages] };
}

function setAlertRead(list, alertId, readAt) {
  const alert = findAlert(list, alertId);
  if (!alert || alert.readAt) return undefined;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item === alert ? { ...alert, readAt } : item)),
    unreadCount: Math.max(0, page.unreadCount - 1),
  }));
  return { ...list, pages };
}

async function updateAlertList(queryClient, getNextList) {
  queryClient.setQueryData(ALERT_LIST_KEY, getNextList);
  if (queryClient.isFetching(ALERT_LIST_FILTER) === 0) return;
  // The response in flight replaces the list, and may predate the update. This call only awaits it.
  await queryClient.refetchQueries(ALERT_LIST_FILTER, { cancelRefetch: false });
  queryClient.setQueryData(ALERT_LIST_KEY, getNextList);
}

/** Adds an alert from the socket. It needs a request only if the latest fetch of the list failed. */
export function addCachedAlert(queryClient, alert) {
  return queryClient.getQueryState(ALERT_LIST_KEY)?.error
    ? queryClient.invalidateQueries(ALERT_LIST_FILTER)
    : updateAlertList(queryClient, (list) => prependAlert(list, alert));
}

/** Marks an alert as read. It needs a request only if no loaded page holds the alert. */
export function markCachedAlertRead(queryClient, alertId, readAt) {
  return findAlert(queryClient.getQueryData(ALERT_LIST_KEY), alertId)
    ? updateAlertList(queryClient, (list) => setAlertRead(list, alertId, readAt))
    : invalidateScopes(queryClient, [QUERY_SCOPES.alerts]);
}
