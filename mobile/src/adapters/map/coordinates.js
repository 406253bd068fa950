import { hasCoordinates } from '@ridebell/domain';

const WIDE_REGION = { latitude: 30, longitude: -40, latitudeDelta: 90, longitudeDelta: 150 };

// About 550 m of latitude.
const STREET_LEVEL_SPAN_DEGREES = 0.005;

// Leaves a margin for the markers and labels of the outermost points.
const SPAN_MARGIN_FACTOR = 1.6;

export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function calculateRange(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    center: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * SPAN_MARGIN_FACTOR, STREET_LEVEL_SPAN_DEGREES),
  };
}

/**
 * Returns the region that shows `fitPoints`. The library's `fitToCoordinates` is not used because
 * it zooms to the maximum level for one point, or for a vehicle that stands at its stop.
 */
export function calculateFitRegion(fitPoints) {
  const points = fitPoints.filter(hasCoordinates);
  if (points.length === 0) return WIDE_REGION;
  const latitudeRange = calculateRange(points.map((point) => point.lat));
  const longitudeRange = calculateRange(points.map((point) => point.lng));
  return {
    latitude: latitudeRange.center,
    longitude: longitudeRange.center,
    latitudeDelta: Math.min(latitudeRange.span, WIDE_REGION.latitudeDelta),
    longitudeDelta: Math.min(longitudeRange.span, WIDE_REGION.longitudeDelta),
  };
}
