import { addMinutes, getDefaultPlace, getDefaultStartAt } from '@ridebell/domain';
import { useState } from 'react';
import { getCurrentInstant } from '../../../../hooks/useClock';
import { useCreationId } from '../../../../hooks/useCreationId';

const MINUTES_AFTER_LAST_STOP = 10;

function getNextStopType(previousStop) {
  return previousStop?.type === 'pickup' ? 'dropoff' : 'pickup';
}

/** A second ride starts where the first one ended, and ends where the first one started. */
function suggestPlace(rider, type, previousStops) {
  const previousDropoff = previousStops.findLast((stop) => stop.type === 'dropoff');
  if (previousDropoff) return type === 'pickup' ? previousDropoff.place : previousStops[0].place;
  return rider ? getDefaultPlace(rider, type) : null;
}

/** Holds a stop that is being added. Whatever the user has not chosen follows from the plan. */
export function useNewStop({ plan, organization, validation: { stops } }) {
  const id = useCreationId();
  const [choices, setChoices] = useState({});
  const [defaultTime] = useState(() =>
    stops.length > 0
      ? addMinutes(stops.at(-1).scheduledAt, MINUTES_AFTER_LAST_STOP)
      : getDefaultStartAt(plan.date, getCurrentInstant(), organization.timeZone),
  );
  const rider = choices.rider ?? null;
  const riderId = rider?.id ?? null;
  const previousStops = stops.filter((stop) => stop.riderId === riderId);
  const type = choices.type ?? getNextStopType(previousStops.at(-1));

  return {
    stop: {
      id,
      riderId,
      rider,
      type,
      place: suggestPlace(rider, type, previousStops),
      scheduledAt: defaultTime,
      escortCount: rider?.defaultEscortCount ?? 0,
      weekdays: rider && previousStops[0]?.weekdays,
      ...choices,
    },
    hasChoices: Object.keys(choices).length > 0,
    changeStop: (changes) => setChoices({ ...choices, ...changes }),
  };
}
