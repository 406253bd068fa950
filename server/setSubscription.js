import { idSchema, SUBSCRIPTION_STATES } from '@ridebell/domain';
import { readDatabaseUrl } from './src/config.js';
import { closeDatabase, openDatabase } from './src/db/database.js';
import { createLogger } from './src/logger.js';
import { setSubscriptionState } from './src/organizations/subscription.js';

async function runCommand([orgId, state]) {
  if (!idSchema.safeParse(orgId).success || !SUBSCRIPTION_STATES.includes(state)) {
    throw new Error(
      `Usage: npm run subscription:set -- <orgId> <${SUBSCRIPTION_STATES.join('|')}>`,
    );
  }
  const database = await openDatabase(
    readDatabaseUrl(process.env),
    createLogger({ level: 'error' }),
  );
  try {
    const organization = await setSubscriptionState(database, orgId, state);
    if (!organization) throw new Error(`No organization has the id ${orgId}`);
    console.log(`${organization.name}: subscription is ${organization.subscriptionState}`);
  } finally {
    await closeDatabase(database);
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
