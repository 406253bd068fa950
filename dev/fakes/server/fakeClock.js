import { addMilliseconds, addMinutes, SECOND_MS } from '@ridebell/domain';

/** A clock that moves only when it is told to. */
export function createFakeClock(initialInstant) {
  let instant = initialInstant;
  return {
    now: () => instant,

    setInstant(newInstant) {
      instant = newInstant;
    },

    advanceSeconds(seconds) {
      instant = addMilliseconds(instant, seconds * SECOND_MS);
    },

    advanceMinutes(minutes) {
      instant = addMinutes(instant, minutes);
    },
  };
}
