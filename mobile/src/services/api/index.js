import { createAccountApi } from './accountApi';
import { createAlertsApi } from './alertsApi';
import { createLinksApi } from './linksApi';
import { createManifestsApi } from './manifestsApi';
import { createOrganizationsApi } from './organizationsApi';
import { createRecordsApi } from './recordsApi';
import { createRiderTripsApi } from './riderTripsApi';
import { createSchedulesApi } from './schedulesApi';
import { createTripEventsApi } from './tripEventsApi';

export function createApi(http) {
  return {
    account: createAccountApi(http),
    alerts: createAlertsApi(http),
    links: createLinksApi(http),
    manifests: createManifestsApi(http),
    organizations: createOrganizationsApi(http),
    records: createRecordsApi(http),
    riderTrips: createRiderTripsApi(http),
    schedules: createSchedulesApi(http),
    tripEvents: createTripEventsApi(http),
  };
}
