import { addMinutes, suggestStopTimes } from '@ridebell/domain';
import { getSeedId } from './seedIds.js';

function listTripRides({ group, riders }) {
  if (group) return [{ places: [group.origin, group.destination] }];
  return riders.map((rider) => ({
    riderId: getSeedId('rider', rider.name),
    escortCount: rider.defaultEscortCount,
    places: [rider.defaultPickup, rider.defaultDropoff],
  }));
}

function buildOneWayStops(trip, firstStopAt) {
  const stops = listTripRides(trip).flatMap(({ places, ...fields }) => {
    const [origin, destination] = trip.isReturn ? places.toReversed() : places;
    return [
      { ...fields, type: 'pickup', place: origin, scheduledAt: firstStopAt },
      { ...fields, type: 'dropoff', place: destination, scheduledAt: firstStopAt },
    ];
  });
  return suggestStopTimes(stops, { anchor: 'leave_at', anchorAt: firstStopAt });
}

function buildStops(trip, firstStopAt) {
  const stops = buildOneWayStops(trip, firstStopAt);
  if (!trip.layoverMinutes) return stops;
  const returnAt = addMinutes(stops.at(-1).scheduledAt, trip.layoverMinutes);
  return [...stops, ...buildOneWayStops({ ...trip, isReturn: true }, returnAt)];
}

/** Builds the input fields that a manifest and a schedule of `trip` share. */
export function buildTripPlan(trip, firstStopAt) {
  const { name, driver, vehicle, riders, group } = trip;
  return {
    name,
    kind: group ? 'group' : 'individual',
    driverId: getSeedId('driver', driver),
    vehicleId: vehicle && getSeedId('vehicle', vehicle),
    stops: buildStops(trip, firstStopAt),
    ...(group && {
      passengerCount: group.passengerCount,
      riderIds: riders.map((rider) => getSeedId('rider', rider.name)),
    }),
  };
}
