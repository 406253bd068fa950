import {
  addMinutes,
  formatDuration,
  formatManifestName,
  formatPlace,
  formatTime,
  STOP_TYPE_NOUNS,
} from '@ridebell/domain';
import { formatNames } from './phrases.js';

// `riders` are the recipient's own riders at `stop`. It is empty for staff.

function formatStopSubject({ manifest, stop, riders, organization }) {
  const noun = STOP_TYPE_NOUNS[stop.type];
  return riders.length > 0
    ? `${formatNames(riders)}'s ${noun}`
    : `A ${noun} on ${formatManifestName(manifest, organization)}`;
}

export function createApproachMessage(facts, { approachMinutes, now }) {
  const { manifest, stop, organization } = facts;
  const expectedTime = formatTime(addMinutes(now, Math.round(approachMinutes)), organization);
  const scheduledTime = formatTime(stop.scheduledAt, organization);
  return {
    title: `${manifest.vehicle.label} is about ${formatDuration(Math.max(1, approachMinutes))} away`,
    body: `${formatStopSubject(facts)} at ${formatPlace(stop.place)} is expected at about ${expectedTime} (scheduled for ${scheduledTime}).`,
  };
}

export function createDelayMessage(facts, delayMinutes) {
  const { manifest, stop, organization } = facts;
  const expectedTime = formatTime(
    addMinutes(stop.scheduledAt, Math.round(delayMinutes)),
    organization,
  );
  const scheduledTime = formatTime(stop.scheduledAt, organization);
  return {
    title: `${manifest.vehicle.label} is about ${formatDuration(delayMinutes)} late`,
    body: `${formatStopSubject(facts)} is now expected at about ${expectedTime} instead of ${scheduledTime}.`,
  };
}

/** `lastUpdateAt` is null when the manifest has neither a position nor a Start. */
export function createNoUpdateMessage(facts, lastUpdateAt) {
  const { manifest, stop, organization } = facts;
  const title = `No update from ${manifest.vehicle.label}`;
  const period = lastUpdateAt ? `since ${formatTime(lastUpdateAt, organization)}` : 'yet';
  const scheduledTime = formatTime(stop.scheduledAt, organization);
  return {
    title,
    body: `${title} ${period}. ${formatStopSubject(facts)} was scheduled for ${scheduledTime}.`,
  };
}

export function createStartOverdueMessage(manifest, organization) {
  const manifestName = formatManifestName(manifest, organization);
  const time = formatTime(manifest.nextStopAt, organization);
  return {
    title: `${manifestName} has not started`,
    body: `${manifest.driver.name} has not started ${manifestName}. Its first stop was due at ${time}.`,
  };
}

export function createCheckOutOverdueMessage(manifest, organization, { riders, dueAt }) {
  const vehicle = manifest.vehicle.label;
  return {
    title: `Check ${vehicle} for riders`,
    body: `No check-out from ${vehicle} for ${formatNames(riders)}, due at ${formatTime(dueAt, organization)}.`,
  };
}
