import { isFinishedStop, listRides } from '../common/index.js';

const EMPTY_OCCUPANCY = { passengerCount: 0, wheelchairCount: 0 };

function getGroupOccupancy({ passengerCount, riders = [] }) {
  return {
    passengerCount: passengerCount ?? riders.length,
    wheelchairCount: riders.filter((rider) => rider.usesWheelchair).length,
  };
}

// The whole group counts as on board until it leaves at a final dropoff.
function calculateGroupOccupancies(manifest) {
  const groupOccupancy = getGroupOccupancy(manifest);
  const lastIndex = manifest.stops.length - 1;
  return manifest.stops.map((stop, index) =>
    index > 0 && index === lastIndex && stop.type === 'dropoff' ? EMPTY_OCCUPANCY : groupOccupancy,
  );
}

function calculateRiderOccupancies(stops) {
  const pickupByStop = new Map();
  for (const { pickup, dropoff } of listRides(stops)) {
    if (!isFinishedStop(pickup)) pickupByStop.set(pickup, pickup).set(dropoff, pickup);
  }
  let passengerCount = 0;
  let wheelchairCount = 0;
  return stops.map((stop) => {
    const pickup = pickupByStop.get(stop);
    if (pickup) {
      const sign = stop === pickup ? 1 : -1;
      passengerCount += sign * (1 + (pickup.escortCount ?? 0));
      if (pickup.rider?.usesWheelchair) wheelchairCount += sign;
    }
    return { passengerCount, wheelchairCount };
  });
}

/** Returns `{ passengerCount, wheelchairCount }` after each stop. Stops must be in `seq` order. */
export function calculateOccupancies(manifest) {
  if (manifest.kind === 'group') return calculateGroupOccupancies(manifest);
  return calculateRiderOccupancies(manifest.stops);
}

export function calculateMaxOccupancy(occupancies) {
  return {
    passengerCount: Math.max(0, ...occupancies.map((occupancy) => occupancy.passengerCount)),
    wheelchairCount: Math.max(0, ...occupancies.map((occupancy) => occupancy.wheelchairCount)),
  };
}

export function calculatePeakOccupancy(manifest) {
  if (manifest.kind === 'group') return getGroupOccupancy(manifest);
  return calculateMaxOccupancy(calculateRiderOccupancies(manifest.stops));
}

/** Lists the vehicle's exceeded limits, each with the first stop that exceeds it. */
export function listCapacityErrors(manifest) {
  const { vehicle, stops } = manifest;
  if (!vehicle) return [];
  const occupancies = calculateOccupancies(manifest);
  const checks = [
    {
      code: 'capacity_exceeded',
      message: `Exceeds capacity ${vehicle.capacity}`,
      stopIndex: occupancies.findIndex(({ passengerCount }) => passengerCount > vehicle.capacity),
    },
    {
      code: 'wheelchair_slots_exceeded',
      message: `Exceeds wheelchair slots ${vehicle.wheelchairSlots}`,
      stopIndex: occupancies.findIndex(
        ({ wheelchairCount }) => wheelchairCount > vehicle.wheelchairSlots,
      ),
    },
  ];
  return checks
    .filter(({ stopIndex }) => stopIndex >= 0)
    .map(({ code, message, stopIndex }) => ({
      code,
      message,
      field: 'vehicleId',
      stopId: stops[stopIndex].id,
    }));
}

/** Returns a capacity error of `after` that `before` does not have, if there is one. */
export function findNewCapacityError(before, after) {
  const previousCodes = listCapacityErrors(before).map((error) => error.code);
  return listCapacityErrors(after).find((error) => !previousCodes.includes(error.code));
}
