import { addCachedAlert } from './alerts/alertCache';
import { invalidateScopes, QUERY_SCOPES } from './queryClient';

const ALL_SCOPES = Object.values(QUERY_SCOPES);

function listOutdatedScopes({ kind, recipientType }) {
  if (kind === 'link_requested') return [QUERY_SCOPES.links];
  // Dispatch screens apply `manifest:summary` events, which is cheaper than refetching a fleet's day.
  return recipientType === 'dispatch' ? [] : [QUERY_SCOPES.trips];
}

/** Refetches what socket events outdate, and removes a user's data from the device when they sign out. */
export function syncQueryCache({ queryClient, persistOptions, realtime, sessionStore }) {
  realtime.subscribe('alert', (alert) => {
    addCachedAlert(queryClient, alert);
    invalidateScopes(queryClient, listOutdatedScopes(alert));
  });
  realtime.subscribe('refresh', ({ scope }) => {
    invalidateScopes(queryClient, scope === 'trips' ? [QUERY_SCOPES.trips] : ALL_SCOPES);
  });
  sessionStore.subscribe(({ status }) => {
    if (status !== 'signed_out') return;
    queryClient.removeQueries();
    persistOptions.persister.removeClient();
  });
}
