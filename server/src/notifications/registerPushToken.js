import { and, eq, ne } from 'drizzle-orm';
import { pushTokens } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';

/** Makes `token` the session's one push token. */
export async function registerPushToken(context, session, { token, platform }) {
  const userId = session.user.id;
  await runInTransaction(context, async ({ database }) => {
    // Deleting the token of another session also deletes the pushes queued for that account.
    await database
      .delete(pushTokens)
      .where(and(eq(pushTokens.token, token), ne(pushTokens.sessionId, session.id)));
    // When a session's token rotates, its queued pushes move to the new token.
    await database
      .insert(pushTokens)
      .values({ token, platform, userId, sessionId: session.id })
      .onConflictDoUpdate({ target: pushTokens.sessionId, set: { token, platform } });
  });
  await context.pushGateway?.register(userId, token, { sessionId: session.id, platform });
}
