import {
  DEFAULT_DWELL_MINUTES,
  DEFAULT_PLANNING_SPEED_KMH,
  getFirstStopDate,
  getLocalTime,
  getPlaceKey,
  moveStopsToDate,
  resolveLocalTime,
  suggestStopTimes,
} from '@ridebell/domain';
import { useMemo, useState } from 'react';

const SPEED_UNITS = {
  km: { label: 'km/h', kmhPerUnit: 1, defaultSpeed: DEFAULT_PLANNING_SPEED_KMH, maxSpeed: 100 },
  mi: { label: 'mph', kmhPerUnit: 1.609344, defaultSpeed: 20, maxSpeed: 60 },
};

/** A trip that fans out from few places, as one home from school does, has a fixed departure. */
function getDefaultAnchor(stops) {
  const countPlaces = (type) =>
    new Set(stops.filter((stop) => stop.type === type).map((stop) => getPlaceKey(stop.place))).size;
  return countPlaces('pickup') < countPlaces('dropoff') ? 'leave_at' : 'arrive_by';
}

/** Holds the settings of "Suggest order and times", and the `stops` that they give. */
export function useSuggestion({ plan, validation, organization: { timeZone, distanceUnit } }) {
  const speedUnit = SPEED_UNITS[distanceUnit];
  const [settings, setSettings] = useState(() => ({
    anchor: getDefaultAnchor(plan.stops),
    localTime: null,
    speed: speedUnit.defaultSpeed,
    dwellMinutes: DEFAULT_DWELL_MINUTES,
  }));
  const { anchor, speed, dwellMinutes } = settings;
  const anchorStop = validation.stops.at(anchor === 'arrive_by' ? -1 : 0);
  const localTime = settings.localTime ?? getLocalTime(anchorStop.scheduledAt, timeZone);
  const speedKmh = speed * speedUnit.kmhPerUnit;

  const stops = useMemo(() => {
    const date = getFirstStopDate(plan.stops, timeZone);
    const anchorAt = resolveLocalTime(date, localTime, timeZone);
    const timedStops = suggestStopTimes(plan.stops, { anchor, anchorAt, speedKmh, dwellMinutes });
    // A trip that arrives after midnight still leaves on the chosen date.
    return moveStopsToDate(timedStops, date, timeZone);
  }, [anchor, dwellMinutes, localTime, plan.stops, speedKmh, timeZone]);

  return {
    ...settings,
    localTime,
    speedUnit,
    stops,
    changeSettings: (changes) => setSettings({ ...settings, ...changes }),
  };
}
