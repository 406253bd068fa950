import {
  formatCount,
  formatList,
  formatPlace,
  GROUP_STATUS_LABELS,
  indexById,
  listDistinct,
  TRIP_EVENT_LABELS,
} from '@ridebell/domain';
import { joinDetails } from './text';

const MAX_LISTED_NAME_COUNT = 3;

/** Returns the rider of a stop group that has exactly one, or null. */
export function getOnlyRider({ stops }) {
  return stops.length === 1 ? stops[0].rider : null;
}

export function formatStopGroupTitle(stopGroup) {
  return getOnlyRider(stopGroup)?.name ?? formatPlace(stopGroup.place);
}

/** Formats the parts of a stop group's place that its title leaves out, and its rider count. */
export function formatStopGroupDetails(stopGroup) {
  const { place, stops } = stopGroup;
  if (getOnlyRider(stopGroup)) return joinDetails(listDistinct([place.label, place.address]));
  const riderCount = stops.filter((stop) => stop.state !== 'cancelled').length;
  return joinDetails([
    place.address !== formatPlace(place) && place.address,
    stops.length > 1 && formatCount(riderCount, 'rider'),
  ]);
}

export function formatRiderNeeds({ rider, escortCount = 0 }) {
  return joinDetails([
    rider.usesWheelchair && 'Wheelchair',
    escortCount > 0 && formatCount(escortCount, 'escort'),
    rider.needs,
  ]);
}

export function formatEventLabel({ kind, groupStatus }) {
  return GROUP_STATUS_LABELS[groupStatus] ?? TRIP_EVENT_LABELS[kind];
}

/** Names the riders of stop `events`. Other events give an empty text. */
export function formatEventRiders(manifest, events) {
  const stopById = indexById(manifest.stops);
  const names = listDistinct(events.map(({ stopId }) => stopById.get(stopId)?.rider?.name));
  return formatList(names, MAX_LISTED_NAME_COUNT);
}
