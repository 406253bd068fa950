import { eq, sql } from 'drizzle-orm';
import { notifications } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { serializeUser, updateUser } from './users.js';

/** Renames the author of stored alerts. An event's alert says "by" the name, and others start with it. */
export async function replaceNameInAlerts(database, { id, displayName }, newName) {
  if (!displayName || displayName === newName) return;
  const { body } = notifications;
  const renamedBody = sql`case
    when ${notifications.eventId} is null and starts_with(${body}, ${displayName})
      then overlay(${body} placing ${newName} from 1 for char_length(${displayName}))
    else replace(${body}, ${` by ${displayName}`}, ${` by ${newName}`})
  end`;
  await database
    .update(notifications)
    .set({ body: renamedBody })
    .where(eq(notifications.namedUserId, id));
}

/** Alerts follow a new name, because deleting the account can remove only the current one. */
export function updateProfile(context, user, profile) {
  return runInTransaction(context, async ({ database }) => {
    await replaceNameInAlerts(database, user, profile.displayName);
    return serializeUser(await updateUser(database, user.id, profile));
  });
}
