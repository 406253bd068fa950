const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The assumed ratio of road distance to straight-line distance. */
export const ROAD_DISTANCE_FACTOR = 1.4;

export function hasCoordinates(place) {
  return Number.isFinite(place?.lat) && Number.isFinite(place?.lng);
}

/** Returns a key that is equal for places at one point, or at one address when they have no pin. */
export function getPlaceKey(place) {
  if (hasCoordinates(place)) return `${place.lat},${place.lng}`;
  return (place.address || place.label).toLowerCase();
}

export function isSamePlace(firstPlace, secondPlace) {
  return getPlaceKey(firstPlace) === getPlaceKey(secondPlace);
}

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function calculateDistanceMeters(from, to) {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** Returns the initial bearing in degrees clockwise from north, in [0, 360). */
export function calculateBearingDegrees(from, to) {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
