import {
  formatCount,
  formatDateRange,
  formatManifestName,
  formatTime,
  getFirstName,
  TRIP_EVENT_LABELS,
} from '@ridebell/domain';
import { formatAuthor, formatDates, formatNames, formatTripSubject } from './phrases.js';

export const TEST_MESSAGE = {
  title: 'Test alert',
  body: 'Alerts from Ridebell will look like this.',
};

/** `riderName` is undefined for an event without a stop. */
export function createRejectionMessage({
  manifest,
  organization,
  actor,
  event,
  riderName,
  reason,
}) {
  const action = `${TRIP_EVENT_LABELS[event.kind]}${riderName ? ` for ${riderName}` : ''}`;
  const time = formatTime(event.at, organization);
  return {
    title: `Not recorded on ${formatManifestName(manifest, organization)}`,
    body: `${action} at ${time} by ${formatAuthor(actor)} was not accepted. ${reason}`,
    namedUserId: actor.user.id,
  };
}

export function createAnnouncementMessage(facts, message) {
  return { title: `About ${formatTripSubject(facts)}`, body: message };
}

/** `rideDates` has the date of each ride that the absence cancelled. */
export function createAbsenceMessage(actor, absence, rideDates) {
  const { name } = actor.rider;
  const dates = formatDateRange(absence.startDate, absence.endDate);
  const result =
    rideDates.length > 0
      ? `This cancelled ${formatCount(rideDates.length, 'ride')}.`
      : 'No booked ride was cancelled.';
  return {
    title: `${getFirstName(name)} is not riding`,
    body: `${formatAuthor(actor)} marked ${name} as not riding on ${dates}. ${result}`,
    namedUserId: actor.user.id,
  };
}

/** `rideDates` has the date of each restored ride. A Start or another absence keeps a ride cancelled. */
export function createAbsenceUndoMessage({ rider }, absence, rideDates) {
  if (rideDates.length > 0) {
    return {
      title: `${getFirstName(rider.name)} is riding again`,
      body: `${rider.name}'s rides are back on for ${formatDates(rideDates)}.`,
    };
  }
  const dates = formatDateRange(absence.startDate, absence.endDate);
  return {
    title: `Absence removed for ${getFirstName(rider.name)}`,
    body: `${rider.name}'s absence for ${dates} was removed. No ride was restored.`,
  };
}

export function createLinkRequestMessage(user, { role, riderName }) {
  const request = role === 'rider' ? 'asks to link as the rider' : 'asks to follow';
  return {
    title: 'New link request',
    body: `${formatAuthor({ user, role })} ${request} “${riderName}”.`,
    namedUserId: user.id,
  };
}

export function createLinkApprovalMessage(organization, riders) {
  return {
    title: 'Link approved',
    body: `${organization.name} approved your request. You now get alerts for ${formatNames(riders)}.`,
  };
}

export function createLinkDeclineMessage(organization, { riderName }) {
  return {
    title: 'Link declined',
    body: `${organization.name} declined your request for ${riderName}. Contact them if this is a mistake.`,
  };
}
