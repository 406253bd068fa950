import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  deriveManifestState,
  getLocalDate,
  matchStops,
  PENDING_STOP_FIELDS,
  sortStops,
} from '@ridebell/domain';

// A plan is what dispatch decides about a manifest: `{ name, kind, driver, vehicle, riders,
// passengerCount, stops }`, with the records in place of their ids.

export function createEmptyManifest(orgId, fields) {
  return {
    id: randomUUID(),
    orgId,
    status: 'draft',
    isPublished: false,
    version: 0,
    revision: 0,
    deletedAt: null,
    groupStatus: null,
    groupNote: null,
    cancellationNote: null,
    startedAt: null,
    endedAt: null,
    lastEventAt: null,
    undoableStartEventId: null,
    formerDrivers: [],
    scheduleId: null,
    scheduleDate: null,
    hasEditedStops: false,
    hasSubstituteDriver: false,
    hasSubstituteVehicle: false,
    closureId: null,
    stops: [],
    ...fields,
  };
}

/** `status` is 'draft' or 'scheduled'. */
export function setPlanStatus(manifest, status) {
  return { ...manifest, status, isPublished: status === 'scheduled' };
}

/** An undefined `driver` or `vehicle` stays as it is, and null unassigns it. */
export function assignResources(
  manifest,
  { driver = manifest.driver, vehicle = manifest.vehicle },
) {
  return {
    ...manifest,
    driver,
    driverId: driver?.id ?? null,
    vehicle,
    vehicleId: vehicle?.id ?? null,
  };
}

export function setGroupRiders(manifest, riders) {
  return { ...manifest, riders, riderIds: riders.map((rider) => rider.id) };
}

// Listing every field lets V8 copy a stop without changing its shape, which is several times faster.
const EMPTY_STOP = {
  id: null,
  manifestId: null,
  scheduleStopId: null,
  riderId: null,
  rider: null,
  type: null,
  place: null,
  scheduledAt: null,
  escortCount: 0,
  seq: 0,
  eventHistory: null,
  ...PENDING_STOP_FIELDS,
};

function createPendingStop(manifestId, id = randomUUID()) {
  return { ...EMPTY_STOP, id, manifestId, eventHistory: [] };
}

function getPlannedFields({ riderId, type, place, scheduledAt, escortCount }) {
  return { riderId, type, place, scheduledAt, escortCount };
}

/** Replaces the stops with `plannedStops`, in entry order. A continued stop keeps its id and state. */
export function replaceStops(manifest, plannedStops, { timeZone, now }) {
  const matches = matchStops(manifest.stops, plannedStops);
  const stops = sortStops(
    plannedStops.map((plannedStop, index) => {
      const stop = matches[index] ?? createPendingStop(manifest.id, plannedStop.id);
      return {
        ...stop,
        ...getPlannedFields(plannedStop),
        rider: plannedStop.rider,
        scheduleStopId: plannedStop.scheduleStopId ?? stop.scheduleStopId,
      };
    }),
  );
  const date = stops.length > 0 ? getLocalDate(stops[0].scheduledAt, timeZone) : manifest.date;
  return deriveManifestState({ ...manifest, date, stops }, now);
}

export function applyPlan(manifest, plan, options) {
  const { name, kind, passengerCount, riders, stops } = plan;
  const assignedManifest = assignResources({ ...manifest, name, kind, passengerCount }, plan);
  return replaceStops(setGroupRiders(assignedManifest, riders), stops, options);
}

export function haveSamePlannedStops(firstManifest, secondManifest) {
  const [firstPlan, secondPlan] = [firstManifest, secondManifest].map((manifest) => ({
    stops: manifest.stops.map(getPlannedFields),
    riderIds: manifest.riderIds,
    passengerCount: manifest.passengerCount,
  }));
  return isDeepStrictEqual(firstPlan, secondPlan);
}

/** Soft-deletes a manifest. Its offline driver can still send events for it. */
export function markManifestDeleted(manifest, now) {
  const deletedFields = { status: 'cancelled', endedAt: now, deletedAt: now, closureId: null };
  return deriveManifestState({ ...manifest, ...deletedFields }, now);
}
