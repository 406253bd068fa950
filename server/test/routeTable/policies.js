// A policy maps each caller of `createRouteScenario` to ALLOWED, or to the status of its refusal.

export const ALLOWED = 'allowed';

const MEMBERS = [
  'otherGuardian',
  'rider',
  'guardian',
  'otherDriver',
  'driver',
  'dispatcher',
  'admin',
];
const NON_MEMBERS = ['outsider', 'pendingGuardian'];

function mapCallers(callerNames, outcome) {
  return Object.fromEntries(callerNames.map((name) => [name, outcome]));
}

function definePolicy(allowedCallers, memberStatus) {
  return {
    anonymous: 401,
    ...mapCallers(NON_MEMBERS, 404),
    ...mapCallers(MEMBERS, memberStatus),
    ...mapCallers(allowedCallers, ALLOWED),
  };
}

export const PUBLIC = definePolicy(['anonymous', ...NON_MEMBERS, ...MEMBERS]);
export const SIGNED_IN = definePolicy([...NON_MEMBERS, ...MEMBERS]);
export const ADMIN = definePolicy(['admin'], 403);
export const DISPATCH = definePolicy(['admin', 'dispatcher'], 403);
export const STAFF = definePolicy(['admin', 'dispatcher', 'driver', 'otherDriver'], 403);
export const RIDER_VIEWERS = definePolicy(['admin', 'dispatcher', 'guardian', 'rider'], 404);
export const TRIP_VIEWERS = { ...RIDER_VIEWERS, driver: ALLOWED };
export const TRIP_DISPATCH = {
  ...TRIP_VIEWERS,
  ...mapCallers(['driver', 'guardian', 'rider'], 403),
};
export const TRIP_DRIVER = {
  ...TRIP_VIEWERS,
  ...mapCallers(['admin', 'dispatcher', 'guardian', 'rider'], 403),
};

/** A resource that belongs to one caller, and is unknown to all others. */
export function defineOwnerPolicy(callerName) {
  return definePolicy([callerName], 404);
}
