import { formatDate, formatList, formatTime, getFirstName, getLocalDate } from '@ridebell/domain';

const MAX_SENTENCE_COUNT = 5;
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
