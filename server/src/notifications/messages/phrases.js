import {
  formatDate,
  formatList,
  formatManifestName,
  formatTime,
  getFirstName,
  getLocalDate,
  listDistinct,
} from '@ridebell/domain';

const MAX_SENTENCE_COUNT = 5;
const MAX_LISTED_DATE_COUNT = 3;
const AUTHOR_SUFFIXES = { admin: ' (dispatch)', dispatcher: ' (dispatch)', driver: ' (driver)' };

/** Names the user who did something, as in 'Dana Wells (dispatch)'. */
export function formatAuthor({ user, role }) {
  return `${user.displayName || 'A user'}${AUTHOR_SUFFIXES[role] ?? ''}`;
}

export function formatNames(riders) {
  return formatList(
    riders.map((rider) => rider.name),
    MAX_SENTENCE_COUNT,
  );
}

export function formatFirstNames(riders) {
  return formatList(
    riders.map((rider) => getFirstName(rider.name)),
    2,
  );
}

/** Names a manifest for one recipient: "Maya Chen's trip", or its own name for staff. */
export function formatTripSubject({ manifest, riders, organization }) {
  return riders.length > 0
    ? `${formatNames(riders)}'s trip`
    : formatManifestName(manifest, organization);
}

/** Lists a rider's own stops, or all stops of a group manifest. */
export function listRiderStops(manifest, rider) {
  return manifest.stops.filter((stop) => stop.riderId === rider.id || stop.riderId === null);
}

/** Formats dates as 'Tue 12 Jan and Wed 13 Jan', or as '5 dates from Tue 12 Jan to Mon 18 Jan'. */
export function formatDates(unsortedDates) {
  const dates = listDistinct(unsortedDates).sort();
  if (dates.length <= MAX_LISTED_DATE_COUNT) return formatList(dates.map(formatDate));
  return `${dates.length} dates from ${formatDate(dates[0])} to ${formatDate(dates.at(-1))}`;
}

/** Formats an instant as '07:50', or as '07:50 on Tue 12 Jan' when it is not on the date of `now`. */
export function formatTimeWithDate(instant, organization, now) {
  const date = getLocalDate(instant, organization.timeZone);
  const time = formatTime(instant, organization);
  return date === getLocalDate(now, organization.timeZone)
    ? time
    : `${time} on ${formatDate(date)}`;
}

export function appendNote(text, note) {
  return note ? `${text} “${note}”` : text;
}

/** Joins sentences into a body that fits a push. */
export function joinSentences(sentences) {
  const omittedCount = sentences.length - MAX_SENTENCE_COUNT;
  const text = sentences.slice(0, MAX_SENTENCE_COUNT).join(' ');
  return omittedCount > 0 ? `${text} And ${omittedCount} more.` : text;
}
