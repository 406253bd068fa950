import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesProvider';
import { useOrganization } from '../context/SessionProvider';
import { QUERY_SCOPES } from '../services/queryClient';

const ALL_DATES = { date: '2000-01-01', endDate: '2099-12-31' };

/** Queries whether the organization has a `{ vehicle, driver, rider, manifest }` yet. */
export function useSetupProgress() {
  const { api } = useServices();
  const orgId = useOrganization().id;

  async function fetchProgress() {
    const pages = await Promise.all([
      api.records.listRecords(orgId, 'vehicle', { limit: 1 }),
      api.records.listRecords(orgId, 'driver', { limit: 1 }),
      api.records.listRecords(orgId, 'rider', { limit: 1 }),
      api.manifests.listManifests(orgId, { ...ALL_DATES, limit: 1 }),
    ]);
    const [vehicle, driver, rider, manifest] = pages.map((page) => page.items.length > 0);
    return { vehicle, driver, rider, manifest };
  }

  // Record mutations also invalidate the trips scope.
  return useQuery({ queryKey: [QUERY_SCOPES.trips, 'setup', orgId], queryFn: fetchProgress });
}
