import {
  createDefaultRepetition,
  createDuplicatePlan,
  createManifestPlan,
  createPlan,
  createReturnPlan,
  createSchedulePlan,
  getLocalDate,
  indexById,
  listRides,
} from '@ridebell/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';
import { getCurrentInstant } from './useClock';

// A rider without a dropoff returns from their default dropoff, which a manifest does not include.
async function attachDefaultPlaces(api, manifest) {
  const openRides = listRides(manifest.stops).filter((ride) => !ride.dropoff);
  const riders = await Promise.all(
    openRides.map(({ pickup }) => api.records.getRecord(manifest.orgId, 'rider', pickup.riderId)),
  );
  const riderById = indexById(riders);
  const attachRider = (stop) => ({ ...stop, rider: riderById.get(stop.riderId) ?? stop.rider });
  return { ...manifest, stops: manifest.stops.map(attachRider) };
}

async function loadPlanSource(api, params, options) {
  const { date = options.today, effectiveDate = options.today } = params;
  if (params.manifestId) {
    const manifest = await api.manifests.getManifest(params.manifestId);
    return { plan: createManifestPlan(manifest), manifest };
  }
  if (params.scheduleId) {
    const schedule = await api.schedules.getSchedule(params.scheduleId);
    return { plan: createSchedulePlan(schedule, { ...options, effectiveDate }), schedule };
  }
  if (params.duplicateOfId) {
    const originalManifest = await api.manifests.getManifest(params.duplicateOfId);
    return { plan: createDuplicatePlan(originalManifest, options), originalManifest };
  }
  if (params.returnOfId) {
    const outboundManifest = await api.manifests.getManifest(params.returnOfId);
    const plan = createReturnPlan(await attachDefaultPlaces(api, outboundManifest), options);
    return { plan, outboundManifest };
  }
  return { plan: createPlan({ date, ...(params.isRepeating && createDefaultRepetition(date)) }) };
}

/**
 * Loads the `plan` that the editor's route starts from, with the `manifest` or `schedule` that it
 * edits, or the `originalManifest` or `outboundManifest` that it copies. Only an explicit `refetch`
 * loads it again, so that no socket event or reconnection replaces the user's input.
 */
export function usePlanSource({ key: routeKey, params = {} }) {
  const { api, adapters } = useServices();
  const { timeZone } = useOrganization();
  return useQuery({
    queryKey: [QUERY_SCOPES.trips, 'planSource', routeKey, params],
    queryFn() {
      const today = getLocalDate(getCurrentInstant(), timeZone);
      return loadPlanSource(api, params, { today, timeZone, createId: adapters.createId });
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
