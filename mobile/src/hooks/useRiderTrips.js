import { LINKED_ROLES, MINUTE_MS } from '@ridebell/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useSession } from '../context/SessionProvider';
import { invalidateScopes, QUERY_SCOPES } from '../services/queryClient';
import { waitAtMost } from '../utils/promises';
import { getCurrentInstant } from './useClock';
import { usePagedQuery } from './usePagedQuery';
import { useRecord } from './useRecords';

const TRIP_PAGE_SIZE = 20;
const CURRENT_RIDERS_TIMEOUT_MS = 2000;

function getLinkedRidersOptions(api) {
  return {
    queryKey: [QUERY_SCOPES.trips, 'linkedRiders'],
    queryFn: api.riderTrips.listLinkedRiders,
  };
}

/** Queries the user's riders at every provider. A rider's next trip also changes with time alone. */
export function useLinkedRiders() {
  const { api } = useServices();
  return useQuery({ ...getLinkedRidersOptions(api), refetchInterval: 5 * MINUTE_MS });
}

/** Returns a function that resolves to the user's current riders, or to the cached ones if the request fails or is slow. */
export function useFetchLinkedRiders() {
  const options = getLinkedRidersOptions(useServices().api);
  const queryClient = useQueryClient();
  return async function fetchLinkedRiders() {
    const request = queryClient.prefetchQuery({ ...options, retry: false });
    const isCached = queryClient.getQueryData(options.queryKey) !== undefined;
    await (isCached ? waitAtMost(request, CURRENT_RIDERS_TIMEOUT_MS) : request);
    return queryClient.getQueryData(options.queryKey)?.items ?? [];
  };
}

/** Queries a rider with their `organization` and the viewer's `role`. It is null once a link has ended. */
export function useViewedRider(riderId) {
  const { api } = useServices();
  const { role, organization } = useSession().membership;
  const isLinked = LINKED_ROLES.includes(role);
  const linkedQuery = useQuery({
    ...getLinkedRidersOptions(api),
    enabled: isLinked,
    select: ({ items }) => items.find((rider) => rider.id === riderId) ?? null,
  });
  const { data: record, error, refetch } = useRecord('rider', isLinked ? null : riderId);
  if (isLinked) return linkedQuery;
  return { data: record && { ...record, organization, role }, error, refetch };
}

/** `period` is 'upcoming' or 'past'. */
export function useRiderTrips(riderId, period) {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.trips, 'rider', riderId, period],
    fetchPage: (cursor) =>
      api.riderTrips.listTrips(riderId, { period, cursor, limit: TRIP_PAGE_SIZE }),
  });
}

export function useAbsences(riderId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'rider', riderId, 'absences'],
    queryFn: () => api.riderTrips.listAbsences(riderId),
  });
}

export function useCreateAbsence(riderId) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (input) => api.riderTrips.createAbsence(riderId, input),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

export function useDeleteAbsence() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (absenceId) => api.riderTrips.deleteAbsence(absenceId),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}

/** The mutation takes an event with its `manifestId`, and fails if the server rejects the event. */
export function useSendRideEvent() {
  const { adapters, api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ manifestId, ...fields }) {
      const event = { ...fields, id: adapters.createId(), at: getCurrentInstant() };
      const { results } = await api.tripEvents.sendEvents(manifestId, [event]);
      if (results[0].status === 'rejected') throw new Error(results[0].message);
    },
    // A rejection also means that the trip on screen is outdated.
    onSettled() {
      invalidateScopes(queryClient, [QUERY_SCOPES.trips]);
    },
  });
}
