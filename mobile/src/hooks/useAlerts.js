import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useToast } from '../context/ToastProvider';
import { ALERT_LIST_KEY, markCachedAlertRead } from '../services/alerts/alertCache';
import { QUERY_SCOPES } from '../services/queryClient';
import { getCurrentInstant } from './useClock';
import { usePagedQuery } from './usePagedQuery';

const PAGE_SIZE = 30;

function selectUnreadCount({ pages }) {
  return pages[0].unreadCount;
}

export function useAlertList(options) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ALERT_LIST_KEY,
    fetchPage: (cursor) => api.alerts.listAlerts({ cursor, limit: PAGE_SIZE }),
    ...options,
  });
}

export function useUnreadAlertCount() {
  return useAlertList({ select: selectUnreadCount }).data ?? 0;
}

/** Returns `markAlertRead(alertId)`. A failure is shown as a toast. */
export function useMarkAlertRead() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (alertId) => api.alerts.markAlertRead(alertId),
    onSuccess(_response, alertId) {
      markCachedAlertRead(queryClient, alertId, getCurrentInstant());
    },
    onError: (error) => showToast(error.message, { tone: 'danger' }),
  }).mutate;
}

/** A failure is shown as a toast. */
export function useMarkAllAlertsRead() {
  const { api } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: api.alerts.markAllAlertsRead,
    meta: { invalidates: [QUERY_SCOPES.alerts] },
    onError: (error) => showToast(error.message, { tone: 'danger' }),
  });
}

export function useSendTestAlert() {
  return useMutation({ mutationFn: useServices().api.alerts.sendTestAlert });
}
