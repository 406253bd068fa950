import {
  formatDate,
  formatManifestName,
  formatTimeRange,
  normalizeSearchText,
} from '@ridebell/domain';
import { getManifestStatusStyle } from './statusStyles';
import { joinDetails } from './text';

export const SHIFT_SIGN_OPTIONS = [
  { value: -1, label: 'Earlier' },
  { value: 1, label: 'Later' },
];

export function formatAssignment({ vehicle, driver }) {
  return joinDetails([vehicle?.label ?? 'No vehicle', driver?.name ?? 'No driver']);
}

export function formatManifestTimes({ firstStopAt, lastStopAt }, organization) {
  return firstStopAt ? formatTimeRange(firstStopAt, lastStopAt, organization) : 'No stops yet';
}

/** Formats a summary as 'Tue 12 Jan · 07:30–08:10'. */
export function formatDateAndTimes(manifest, organization) {
  return joinDetails([formatDate(manifest.date), formatManifestTimes(manifest, organization)]);
}

/** Formats a summary for screen readers, as 'Route 4 AM, 07:30–08:10, Scheduled'. */
export function formatManifestLabel(manifest, organization) {
  return [
    formatManifestName(manifest, organization),
    formatManifestTimes(manifest, organization),
    getManifestStatusStyle(manifest).label,
  ].join(', ');
}

export function containsSearchText(texts, search) {
  return (
    search === '' || normalizeSearchText(joinDetails(texts)).includes(normalizeSearchText(search))
  );
}

export function filterManifests(manifests, search) {
  return manifests.filter(({ name, driver, vehicle }) =>
    containsSearchText([name, driver?.name, vehicle?.label], search),
  );
}
