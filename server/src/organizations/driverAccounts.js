import { and, eq, isNull, ne } from 'drizzle-orm';
import { drivers } from '../db/schema/index.js';
import { createFieldError } from '../http/errors.js';
import { createSearchFields, isRecordOf } from '../records/recordQueries.js';

export async function assertDriverHasNoAccount(database, orgId, driverId) {
  const [driver] = await database
    .select()
    .from(drivers)
    .where(and(eq(drivers.id, driverId), isRecordOf(drivers, orgId)));
  if (!driver) {
    throw createFieldError(404, 'not_found', 'driverId', 'This driver is not in your records.');
  }
  if (driver.userId) {
    throw createFieldError(
      409,
      'driver_has_account',
      'driverId',
      `${driver.name} already has an account.`,
    );
  }
}

/** Gives a user one driver record: `driverId` if it is still free, else their own or a new one. */
export async function connectDriverRecord(database, orgId, user, driverId) {
  const isOwnRecord = and(eq(drivers.userId, user.id), isRecordOf(drivers, orgId));
  if (driverId) {
    const { rowCount } = await database
      .update(drivers)
      .set({ userId: user.id })
      .where(and(eq(drivers.id, driverId), isNull(drivers.userId), isRecordOf(drivers, orgId)));
    if (rowCount > 0) {
      await database
        .update(drivers)
        .set({ userId: null })
        .where(and(isOwnRecord, ne(drivers.id, driverId)));
    }
  }
  if ((await database.$count(drivers, isOwnRecord)) > 0) return;
  const name = user.displayName || 'New driver';
  await database
    .insert(drivers)
    .values({ orgId, userId: user.id, name, ...createSearchFields({ name }) });
}
