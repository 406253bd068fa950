import {
  formatCount,
  formatPlace,
  formatWeekdays,
  groupBy,
  groupSimultaneousStops,
} from '@ridebell/domain';
import { STOP_TYPE_STYLES } from '../../utils/statusStyles';
import { joinDetails } from '../../utils/text';

/** Lists `{ id, stops, occupancy, errors, warnings }` per place and time of a validation result. */
export function listStopRows({ stops, occupancies = [], errors = [], warnings = [] }) {
  const errorsByStopId = groupBy(errors, (error) => error.stopId);
  const warningsByStopId = groupBy(warnings, (warning) => warning.stopId);
  return groupSimultaneousStops(stops).map((rowStops) => ({
    id: rowStops[0].id,
    stops: rowStops,
    occupancy: occupancies[rowStops.at(-1).seq - 1],
    errors: rowStops.flatMap((stop) => errorsByStopId.get(stop.id) ?? []),
    warnings: rowStops.flatMap((stop) => warningsByStopId.get(stop.id) ?? []),
  }));
}

export function isCancelledStop(stop) {
  return stop.state === 'cancelled';
}

export function getRowTone({ stops, errors }) {
  if (errors.length > 0) return 'danger';
  return stops.every(isCancelledStop) ? 'neutral' : STOP_TYPE_STYLES[stops[0].type].tone;
}

export function formatDayOffset(dayOffset) {
  return ['Same day', 'Next day'][dayOffset] ?? `${dayOffset} days later`;
}

export function formatRowTitle({ stops }) {
  const [{ rider, place }] = stops;
  return rider && stops.length === 1 ? rider.name : formatPlace(place);
}

/** Formats what sets a stop apart, as in 'Wheelchair · 1 escort · Mon, Wed only'. */
export function formatStopTraits(stop, isRepeating) {
  const isPickup = stop.type === 'pickup';
  return joinDetails([
    isCancelledStop(stop) && 'Not riding',
    isPickup && stop.rider?.usesWheelchair && 'Wheelchair',
    isPickup && stop.escortCount > 0 && formatCount(stop.escortCount, 'escort'),
    isRepeating && stop.weekdays && `${formatWeekdays(stop.weekdays)} only`,
  ]);
}

export function formatRowSubtitle({ stops }, isRepeating) {
  const [stop] = stops;
  const typeLabel = STOP_TYPE_STYLES[stop.type].label;
  if (stop.rider && stops.length > 1) return `${typeLabel} · ${formatCount(stops.length, 'rider')}`;
  // The title of a group's stop is its place's label, or else its address.
  const placeText = stop.rider ? formatPlace(stop.place) : stop.place.label && stop.place.address;
  return joinDetails([typeLabel, placeText, formatStopTraits(stop, isRepeating)]);
}
