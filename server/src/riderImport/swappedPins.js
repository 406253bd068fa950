import { calculateDistanceMeters, hasCoordinates, RIDER_PLACES, sortBy } from '@ridebell/domain';
import { formatSwappedPinMessage } from './readPlace.js';

const SERVICE_AREA_RADIUS_METERS = 150_000;

/**
 * Lists a row error for each pin that is far from the file's median pin, and near it once latitude
 * and longitude are exchanged. In Europe and Africa both orders are valid coordinates.
 */
export function listSwappedPinErrors(rows) {
  return RIDER_PLACES.flatMap(({ field, prefix, label }) => {
    const pins = rows.map(({ row, values }) => ({ row, ...values[field] })).filter(hasCoordinates);
    const medianPin = sortBy(pins, (pin) => pin.lat)[Math.floor(pins.length / 2)];
    const getDistance = (lat, lng) => calculateDistanceMeters(medianPin, { lat, lng });
    return pins
      .filter(({ lat, lng }) => getDistance(lat, lng) > 2 * SERVICE_AREA_RADIUS_METERS)
      .filter(({ lat, lng }) => getDistance(lng, lat) < SERVICE_AREA_RADIUS_METERS)
      .map((pin) => ({
        row: pin.row,
        field: `${prefix}Lat`,
        message: formatSwappedPinMessage(label, pin),
      }));
  });
}
