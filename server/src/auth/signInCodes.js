import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { addMinutes, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@ridebell/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createSession } from '../access/sessions.js';
import { sessions, signInCodes } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { createFieldError } from '../http/errors.js';
import { sendEmail } from '../http/sendEmail.js';
import { findUserByEmail, insertUser, revokeSessions, serializeUser, updateUser } from './users.js';

const MAX_ATTEMPTS_PER_CODE = 5;

function createExpiredCodeError() {
  return createFieldError(
    401,
    'code_expired',
    'code',
    'This code is no longer valid. Ask for a new one.',
  );
}

/** Emails a code that replaces any earlier one. It does the same for known and unknown emails. */
export async function requestSignInCode(context, { email }, ipAddress) {
  await context.rateLimits.codeRequest.countAttempt({ account: email, ipAddress });
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const fields = {
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_LIFETIME_MINUTES),
  };
  await context.database
    .insert(signInCodes)
    .values({ email, ...fields })
    .onConflictDoUpdate({ target: signInCodes.email, set: fields });
  await sendEmail(context, {
    to: email,
    subject: 'Your Ridebell sign-in code',
    text: [
      `Your Ridebell sign-in code is ${code}`,
      `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  });
}

async function consumeCode({ database, clock }, { email, code }) {
  // Counting the attempt before the check also limits parallel guesses.
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!storedCode) throw createExpiredCodeError();
  if (!(await verify(storedCode.codeHash, code))) {
    throw createFieldError(
      401,
      'wrong_code',
      'code',
      'This code is not right. Check the latest email.',
    );
  }
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, storedCode.codeHash)));
  if (rowCount === 0) throw createExpiredCodeError();
}

// Anyone can sign up with any email, so its proven owner takes the account from earlier sessions.
async function claimAccount(transaction, user) {
  await revokeSessions(transaction, eq(sessions.userId, user.id));
  return updateUser(transaction.database, user.id, {
    emailVerifiedAt: transaction.now,
    passwordHash: null,
  });
}

/** Signs in, and creates the account with an empty `displayName` if the email is new. */
export async function signInWithCode(context, input, ipAddress) {
  const { email } = input;
  await context.rateLimits.codeCheck.limitFailures({ account: email, ipAddress }, () =>
    consumeCode(context, input),
  );
  return runInTransaction(context, async (transaction) => {
    await insertUser(transaction, { email, displayName: '', emailVerifiedAt: transaction.now });
    const storedUser = await findUserByEmail(transaction.database, email);
    const user = storedUser.emailVerifiedAt
      ? storedUser
      : await claimAccount(transaction, storedUser);
    return {
      token: await createSession(transaction, user.id, 'code'),
      user: serializeUser(user),
      isPasswordRevoked: user.passwordHash !== storedUser.passwordHash,
    };
  });
}
