import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { getMinutesBetween } from '@ridebell/domain';
import { and, eq, ne } from 'drizzle-orm';
import { createSession } from '../access/sessions.js';
import { sessions } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { createFieldError, HttpError } from '../http/errors.js';
import {
  findUserByEmail,
  insertUser,
  loadUser,
  revokeSessions,
  serializeUser,
  updateUser,
} from './users.js';

const PASSWORD_RESET_WINDOW_MINUTES = 30;

// Checked for an unknown email, so that the response time does not reveal which emails have accounts.
const DECOY_PASSWORD_HASH = await hash(randomUUID());

export async function signUp(context, { email, password, displayName }) {
  const user = await insertUser(context, {
    email,
    displayName,
    passwordHash: await hash(password),
  });
  if (!user) {
    throw createFieldError(
      409,
      'email_taken',
      'email',
      'This email already has an account. Sign in instead.',
    );
  }
  return { token: await createSession(context, user.id, 'password'), user: serializeUser(user) };
}

export function signInWithPassword(context, { email, password }, ipAddress) {
  return context.rateLimits.passwordCheck.limitFailures({ account: email, ipAddress }, async () => {
    const user = await findUserByEmail(context.database, email);
    if (!(await verify(user?.passwordHash ?? DECOY_PASSWORD_HASH, password))) {
      throw new HttpError(401, 'invalid_credentials', 'The email or password is not right.');
    }
    return { token: await createSession(context, user.id, 'password'), user: serializeUser(user) };
  });
}

// A recent sign-in by code proves ownership of the email, which is how a forgotten password is reset.
function canResetPassword(session, now) {
  return (
    session.signInMethod === 'code' &&
    getMinutesBetween(session.createdAt, now) <= PASSWORD_RESET_WINDOW_MINUTES
  );
}

function assertCurrentPassword(context, user, currentPassword, ipAddress) {
  return context.rateLimits.passwordCheck.limitFailures(
    { account: user.email, ipAddress },
    async () => {
      if (!currentPassword || !(await verify(user.passwordHash, currentPassword))) {
        throw createFieldError(
          422,
          'wrong_password',
          'currentPassword',
          'Your current password is not right.',
        );
      }
    },
  );
}

/** Sets the user's password and signs out their other sessions. */
export async function changePassword(context, session, { currentPassword, password }, ipAddress) {
  const user = await loadUser(context.database, session.user.id);
  if (user.passwordHash && !canResetPassword(session, context.clock.now())) {
    await assertCurrentPassword(context, user, currentPassword, ipAddress);
  }
  const passwordHash = await hash(password);
  await runInTransaction(context, async (transaction) => {
    await updateUser(transaction.database, user.id, { passwordHash });
    await revokeSessions(
      transaction,
      and(eq(sessions.userId, user.id), ne(sessions.id, session.id)),
    );
  });
}
