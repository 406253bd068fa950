import { mergeAlertSettings } from '@ridebell/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useToast } from '../context/ToastProvider';
import { QUERY_SCOPES } from '../services/queryClient';

const SETTINGS_KEY = [QUERY_SCOPES.alerts, 'settings'];

/**
 * Returns `{ query, updateSettings }`. An update is in the query's data at once, and leaves it with
 * a toast if the save fails.
 */
export function useAlertSettings() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [pendingUpdates, setPendingUpdates] = useState([]);

  const query = useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: api.alerts.getAlertSettings,
    select: (settings) => pendingUpdates.reduce(mergeAlertSettings, settings),
  });
  const mutation = useMutation({
    // Mutations with one scope id run in order.
    scope: { id: 'alertSettings' },
    mutationFn: (update) => api.alerts.updateAlertSettings(update),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      queryClient.setQueryData(SETTINGS_KEY, settings);
    },
    onError: (error) => showToast(error.message, { tone: 'danger' }),
    onSettled(_settings, _error, update) {
      setPendingUpdates((updates) => updates.filter((other) => other !== update));
    },
  });

  function updateSettings(update) {
    setPendingUpdates((updates) => [...updates, update]);
    mutation.mutate(update);
  }

  return { query, updateSettings };
}
