import { mergeAlertSettings } from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import { listLinkedRiders } from '../access/riderAccess.js';
import { users } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { requireResource } from '../http/errors.js';
import { invalidateSnapshots } from '../realtime/changeChannel.js';

function selectAlertSettings(database, userId) {
  return database
    .select({ alertSettings: users.alertSettings })
    .from(users)
    .where(eq(users.id, userId));
}

export async function getAlertSettings({ database }, userId) {
  const [user] = await selectAlertSettings(database, userId);
  return user.alertSettings;
}

export function updateAlertSettings(context, userId, update) {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const links = await listLinkedRiders(database, userId);
    for (const riderId of Object.keys(update.riders ?? {})) {
      requireResource(
        links.find(({ rider }) => rider.id === riderId),
        'rider',
      );
    }
    const [user] = await selectAlertSettings(database, userId).for('no key update');
    const alertSettings = mergeAlertSettings(user.alertSettings, update);
    await database.update(users).set({ alertSettings }).where(eq(users.id, userId));
    await invalidateSnapshots(transaction, [userId]);
    return alertSettings;
  });
}
