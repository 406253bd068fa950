import { eq, sql } from 'drizzle-orm';
import { notifications } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { serializeUser, updateUser } from './users.js';

/** Replaces the user's name in the stored alerts that say an action was done "by" them. */
export async function replaceNameInAlerts(database, { id, displayName }, newName) {
  if (!displayName || displayName === newName) return;
  await database
    .update(notifications)
    .set({
      body: sql`replace(${notifications.body}, ${` by ${displayName}`}, ${` by ${newName}`})`,
    })
    .where(eq(notifications.namedUserId, id));
}

/** Alerts follow a new name, because deleting the account can remove only the current one. */
export function updateProfile(context, user, profile) {
  return runInTransaction(context, async ({ database }) => {
    await replaceNameInAlerts(database, user, profile.displayName);
    return serializeUser(await updateUser(database, user.id, profile));
  });
}
