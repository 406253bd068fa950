import { randomUUID } from 'node:crypto';
import { createAccount, generateEmail } from '@ridebell/dev/fixtures/index.js';
import { MINUTE_MS } from '@ridebell/domain';
import { screen } from '@testing-library/react-native';
import { readEmailedCode } from '../../support/emails.js';
import { ROLE_QUESTION } from '../support/accounts.js';
import { enterText, expectText, pressControl } from '../support/actions.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

afterEach(() => server.setMailerFailing(false));

async function submitCodeRequest(email, buttonLabel = 'Email me a code') {
  await launchApp(server);
  await pressControl('Sign in');
  await enterText('Email', email);
  await pressControl(buttonLabel);
  await pressControl('Send code');
}

/** Opens the code screen for `email`, and returns the emailed code. */
async function requestCode(email, buttonLabel) {
  await submitCodeRequest(email, buttonLabel);
  await expectText('Check your email');
  return readEmailedCode(server, email);
}

function createWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test('a code for a new email creates an account with the name that the app asks for', async () => {
  await enterText('Sign-in code', await requestCode(generateEmail()));

  await enterText('Your name', 'Grace Chen');
  await pressControl('Continue');

  await expectText(ROLE_QUESTION);
  await expectText('Grace');
});

test('a wrong code shows the refusal under the boxes', async () => {
  const code = await requestCode(generateEmail());

  await enterText('Sign-in code', createWrongCode(code));

  await expectText('This code is not right. Check the latest email.');
});

test('a code that is pasted after a wrong one signs in', async () => {
  const code = await requestCode(generateEmail());
  await enterText('Sign-in code', createWrongCode(code));
  await expectText(/^This code is not right/);

  await enterText('Sign-in code', `${createWrongCode(code)} ${code} `);

  await expectText('Almost there');
});

test('a new code can be requested after the countdown', async () => {
  const email = generateEmail();
  await requestCode(email);
  await expectText(/Resend in \d+ s$/);
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE_MS);

  try {
    await pressControl('Send a new code');
    await expectText(/^New code sent/);
  } finally {
    clockSpy.mockRestore();
  }

  expect(await server.listEmails(email)).toHaveLength(2);
});

test('an SMTP failure offers a retry and keeps the email', async () => {
  const email = generateEmail();
  await server.setMailerFailing(true);

  await submitCodeRequest(email);

  await expectText('Retry');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a forgotten password is replaced after a code', async () => {
  const { email, api } = await createAccount(server);
  const password = randomUUID();
  await enterText('Sign-in code', await requestCode(email, 'Forgot password?'));

  await enterText('New password', password);
  await pressControl('Save password');

  await expectText(ROLE_QUESTION);
  expect((await api.sendRequest('POST', '/auth/login', { email, password })).status).toBe(200);
});

test('the offer to replace a revoked password can be skipped', async () => {
  const { email } = await createAccount(server);
  await enterText('Sign-in code', await requestCode(email));
  await expectText(/we removed its old password/);

  await pressControl('Skip');

  await expectText(ROLE_QUESTION);
});
