const DEMO_PASSWORD = 'ridebell-demo';

/** Returns the credentials of a seeded account. The email defaults to `first.last@example.com`. */
export function createLogin(displayName, localPart = displayName.replace(/\W+/g, '.')) {
  return { email: `${localPart.toLowerCase()}@example.com`, password: DEMO_PASSWORD, displayName };
}

/** The accounts that a developer signs in with. The demo drive uses none of them. */
export const TEST_LOGINS = {
  admin: createLogin('Dana Wells', 'admin'),
  dispatcher: createLogin('Marcus Bell', 'dispatcher'),
  driver: createLogin('Tom Baker', 'driver'),
  guardian: createLogin('Grace Chen', 'guardian'),
  rider: createLogin('Walter Briggs', 'rider'),
  route9Guardian: createLogin('Fatou Diallo', 'guardian9'),
  pendingGuardian: createLogin('Helen Frost', 'pending'),
  transferAdmin: createLogin('Renee Dubois', 'transfer'),
  charterAdmin: createLogin('Paul Santoro', 'charter'),
};
