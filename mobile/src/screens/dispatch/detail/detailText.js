import {
  formatCount,
  formatDate,
  formatList,
  formatTime,
  getLocalDate,
  isUnstartedManifest,
  listManifestRiderIds,
} from '@ridebell/domain';

const MAX_LISTED_NAME_COUNT = 6;

/** Formats the date of `instant`, or returns null if that is the manifest's date. */
export function formatOtherDate(instant, manifest, { timeZone }) {
  const date = getLocalDate(instant, timeZone);
  return date === manifest.date ? null : formatDate(date);
}

/** Formats an instant as '07:52', or as 'Mon 11 Jan 18:30' on another date than the manifest's. */
export function formatManifestTime(instant, manifest, organization) {
  const date = formatOtherDate(instant, manifest, organization);
  const time = formatTime(instant, organization);
  return date ? `${date} ${time}` : time;
}

export function formatRiderCount(manifest) {
  return formatCount(manifest.passengerCount ?? listManifestRiderIds(manifest).length, 'rider');
}

export function listOnboardPickups(manifest) {
  return manifest.stops.filter((stop) => stop.state === 'onboard');
}

export function formatRiderNames(stops, maxCount = MAX_LISTED_NAME_COUNT) {
  return formatList(
    stops.map((stop) => stop.rider.name),
    maxCount,
  );
}

/** A scheduled manifest whose time has passed is shown as "Not started" instead. */
export function listShownWarnings(manifest) {
  if (!isUnstartedManifest(manifest)) return [];
  return manifest.warnings.filter(
    ({ code }) => code !== 'time_in_past' || manifest.status === 'draft',
  );
}
