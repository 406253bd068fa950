import {
  formatDateRange,
  formatManifestName,
  formatTime,
  getFirstName,
  TRIP_EVENT_LABELS,
} from '@ridebell/domain';
import { formatTripSubject } from './manifestEventMessages.js';
import { formatAuthor, formatNames } from './phrases.js';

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

export function createAbsenceMessage(actor, absence) {
  const dates = formatDateRange(absence.startDate, absence.endDate);
  return {
    title: `${getFirstName(actor.rider.name)} is not riding`,
    body: `${actor.rider.name}'s rides for ${dates} were cancelled by ${formatAuthor(actor)}.`,
    namedUserId: actor.user.id,
  };
}

export function createAbsenceUndoMessage({ rider }, absence) {
  return {
    title: `${getFirstName(rider.name)} is riding again`,
    body: `${rider.name}'s rides for ${formatDateRange(absence.startDate, absence.endDate)} are back on, except on trips that have already started.`,
  };
}

export function createLinkRequestMessage(user, { role, riderName }) {
  const request = role === 'rider' ? 'asks to link as the rider' : 'asks to follow';
  return {
    title: 'New link request',
    body: `${formatAuthor({ user, role })} ${request} ${riderName}.`,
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
