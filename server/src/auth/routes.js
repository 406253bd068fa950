import {
  passwordChangeSchema,
  profileSchema,
  signInCodeRequestSchema,
  signInCodeSchema,
  signInSchema,
  signUpSchema,
} from '@ridebell/domain';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/schema/index.js';
import { runInTransaction } from '../db/transactions.js';
import { parseInput } from '../http/parseInput.js';
import { createRouter } from '../http/router.js';
import { deleteAccount } from './deleteAccount.js';
import { getAccount } from './getAccount.js';
import { changePassword, signInWithPassword, signUp } from './passwords.js';
import { updateProfile } from './profile.js';
import { requestSignInCode, signInWithCode } from './signInCodes.js';
import { revokeSessions } from './users.js';

/** The routes that need no session. */
export function createSignInRouter(context) {
  const router = createRouter();

  router.post('/auth/signup', async ({ body }, response) => {
    response.status(201).json(await signUp(context, parseInput(signUpSchema, body)));
  });

  router.post('/auth/login', async ({ body, ip }, response) => {
    response.json(await signInWithPassword(context, parseInput(signInSchema, body), ip));
  });

  router.post('/auth/code/request', async ({ body, ip }, response) => {
    await requestSignInCode(context, parseInput(signInCodeRequestSchema, body), ip);
    response.status(202).json({});
  });

  router.post('/auth/code/verify', async ({ body, ip }, response) => {
    response.json(await signInWithCode(context, parseInput(signInCodeSchema, body), ip));
  });

  return router;
}

export function createAccountRouter(context) {
  const router = createRouter();

  router.post('/auth/logout', async ({ session }, response) => {
    await runInTransaction(context, (transaction) =>
      revokeSessions(transaction, eq(sessions.id, session.id)),
    );
    response.status(204).end();
  });

  router.get('/me', async ({ user }, response) => {
    response.json(await getAccount(context, user.id));
  });

  router.patch('/me', async ({ user, body }, response) => {
    const profile = parseInput(profileSchema, { displayName: user.displayName, ...body });
    response.json(await updateProfile(context, user, profile));
  });

  router.put('/me/password', async ({ session, body, ip }, response) => {
    await changePassword(context, session, parseInput(passwordChangeSchema, body), ip);
    response.status(204).end();
  });

  router.delete('/me', async ({ user }, response) => {
    await deleteAccount(context, user);
    response.status(204).end();
  });

  return router;
}
