import { hash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS, getMinutesBetween } from '@ridebell/domain';
import { eq, sql } from 'drizzle-orm';
import { defineBatchedLookup } from '../db/preparedQueries.js';
import { sessions, users } from '../db/schema/index.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_USE_PRECISION_MINUTES = 60;

const findSession = defineBatchedLookup('session_by_token', (database) =>
  database
    .select({
      key: sessions.tokenHash,
      id: sessions.id,
      signInMethod: sessions.signInMethod,
      createdAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      user: { id: users.id, email: users.email, displayName: users.displayName },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('keys')})`),
);

export function hashToken(token) {
  return hash('sha256', token);
}

/** Sessions last used before the returned instant have expired. */
export function getSessionExpiryCutoff(now) {
  return addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the new session's token. `signInMethod` is 'password' or 'code'. */
export async function createSession({ database, clock }, userId, signInMethod) {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  await database
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), signInMethod, createdAt: now, lastUsedAt: now });
  return token;
}

/** Returns the session of `token` with its `user`, or null if it is unknown or has expired. */
export async function authenticateToken({ database, clock }, token) {
  if (typeof token !== 'string') return null;
  const now = clock.now();
  const session = await findSession(database, hashToken(token));
  if (!session || session.lastUsedAt < getSessionExpiryCutoff(now)) return null;
  if (getMinutesBetween(session.lastUsedAt, now) > LAST_USE_PRECISION_MINUTES) {
    await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  }
  return session;
}
