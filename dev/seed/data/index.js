import { BAY_STATE_TRANSFER } from './bayStateTransfer.js';
import { HARBOR_CHARTERS } from './harborCharters.js';
import { MAPLE_SCHOOL_BUS } from './mapleSchoolBus.js';

// All people are invented. Record ids derive from names, so a name is unique across providers.
//
// A driver with a `script` is played by the demo drive, one with a `login` by a developer, and one
// with neither has no account. `scriptedDispatcher` is the account that adds the demo manifests.
//
// A trip is `{ name, driver, vehicle, riders }` with these optional fields:
//   group             { origin, destination, passengerCount } of a group manifest
//   isReturn          Riders go from their default dropoff to their default pickup
//   layoverMinutes    Adds the return rides after this wait
//   localTime         Time of the first stop, for a schedule or a trip of yesterday
//   startMinutes      Time of the first stop relative to now, for a trip of today
//   isKeptToday       Near midnight, moves the trip so that it is still listed today
//   isRepeated        The demo drive adds the trip again whenever it has ended
//   status, cancellationNote, noShowRiderName
export const PROVIDER_DEFINITIONS = {
  school: MAPLE_SCHOOL_BUS,
  transfer: BAY_STATE_TRANSFER,
  charter: HARBOR_CHARTERS,
};
