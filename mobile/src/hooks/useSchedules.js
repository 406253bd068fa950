import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { QUERY_SCOPES } from '../services/queryClient';
import { usePagedQuery } from './usePagedQuery';

export function useScheduleList(search) {
  const { api } = useServices();
  const orgId = useOrganization().id;
  return usePagedQuery({
    queryKey: [QUERY_SCOPES.trips, 'schedules', orgId, search],
    fetchPage: (cursor) => api.schedules.listSchedules(orgId, { search, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useSchedule(scheduleId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'schedule', scheduleId],
    queryFn: () => api.schedules.getSchedule(scheduleId),
  });
}

/** Queries the summaries of all of a schedule's manifests, by date. */
export function useScheduleManifests(scheduleId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'schedule', scheduleId, 'manifests'],
    queryFn: () => fetchAllPages((page) => api.schedules.listScheduleManifests(scheduleId, page)),
  });
}

/** The mutation takes `{ version, endDate, excludedDates, conflictPolicy }`. A `dryRun` stores nothing. */
export function useSetScheduleEndDate(scheduleId, { dryRun = false } = {}) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (input) => api.schedules.setEndDate(scheduleId, input, { dryRun }),
    meta: { invalidates: dryRun ? [] : [QUERY_SCOPES.trips] },
  });
}

export function useDeleteSchedule(scheduleId) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.schedules.deleteSchedule(scheduleId),
    meta: { invalidates: [QUERY_SCOPES.trips] },
  });
}
