import { DEFAULT_ALERT_SETTINGS } from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import { sessions, users } from '../db/schema/index.js';

export function serializeUser({ id, authSubject, email, displayName, phone, passwordHash }) {
  return { id, authSubject, email, displayName, phone, hasPassword: passwordHash !== null };
}

export async function findUserByEmail(database, email) {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

export async function loadUser(database, userId) {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user;
}

/** Returns the new user, or undefined if `fields.email` already has an account. */
export async function insertUser({ database, clock }, fields) {
  const [user] = await database
    .insert(users)
    .values({ ...fields, alertSettings: DEFAULT_ALERT_SETTINGS, createdAt: clock.now() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  return user;
}

export async function updateUser(database, userId, fields) {
  const [user] = await database.update(users).set(fields).where(eq(users.id, userId)).returning();
  return user;
}

/** Deletes the sessions that match `condition` with their push tokens, and closes their sockets. */
export async function revokeSessions(transaction, condition) {
  const revokedSessions = await transaction.database
    .delete(sessions)
    .where(condition)
    .returning({ id: sessions.id });
  transaction.afterCommit(() => {
    for (const { id } of revokedSessions) transaction.realtime.disconnectSession(id);
  });
}
