import { randomUUID } from 'node:crypto';
import { createAccount, createProvider, generateEmail } from '@ridebell/dev/fixtures/index.js';
import { enterText, openTab, pressControl } from './actions.js';
import { launchApp } from './phoneApp.js';

export const ROLE_QUESTION = 'How will you use Ridebell?';

/** Signs in by password, from Welcome. */
export async function submitSignIn({ email, password }) {
  await pressControl('Sign in');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

/** Signs up by password, from Welcome. */
export async function submitSignUp(email = generateEmail()) {
  await pressControl('Create account');
  await enterText('Your name', 'Alex Morgan');
  await enterText('Email', email);
  await enterText('Password', randomUUID());
  await pressControl('Sign up');
}

/** Sends the open Link Organization form. */
export async function submitLinkRequest({ organization }, riderName = 'Maya Chen') {
  await enterText('Invite code', organization.inviteCode);
  await enterText("Rider's name", riderName);
  await pressControl('Send request');
}

/** Launches the app for a new account that has no membership, and returns that account. */
export async function launchNewAccount(server) {
  const account = await createAccount(server);
  await launchApp(server, { account });
  return account;
}

/** Creates a provider, and returns it with its admin's `app`, open on Settings. */
export async function openAdminSettings(server, { adapters } = {}) {
  const provider = await createProvider(server);
  const app = await launchApp(server, { account: provider.admin, adapters });
  await openTab('Settings');
  return { ...provider, app };
}
