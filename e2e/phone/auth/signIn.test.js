import { createProvider } from '@ridebell/dev/fixtures/index.js';
import { screen } from '@testing-library/react-native';
import { submitSignIn, submitSignUp } from '../support/accounts.js';
import { expectText } from '../support/actions.js';
import { launchApp, setUpPhoneServer } from '../support/phoneApp.js';

const server = setUpPhoneServer();

test("signing in opens the tabs of the user's role", async () => {
  const { admin } = await createProvider(server);
  await launchApp(server);

  await submitSignIn(admin);

  await expectText('Records');
});

test("a wrong password shows the server's message", async () => {
  const { admin } = await createProvider(server);
  await launchApp(server);

  await submitSignIn({ email: admin.email, password: 'wrong password' });

  await expectText('The email or password is not right.');
});

test('an unreachable server offers a retry and keeps the input', async () => {
  const { admin } = await createProvider(server);
  const app = await launchApp(server);
  app.setOnline(false);

  await submitSignIn(admin);

  await expectText('Retry');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(admin.email);
});

test('a revoked session clears the token and returns to sign-in', async () => {
  const { admin } = await createProvider(server);
  const { adapters } = await launchApp(server, { account: admin });
  await expectText('Records');

  await admin.api.post('/auth/logout');

  await expectText('You were signed out');
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(await adapters.secureStorage.readToken()).toBeNull();
});

test('signing up with a taken email shows the refusal at the field', async () => {
  const { admin } = await createProvider(server);
  await launchApp(server);

  await submitSignUp(admin.email);

  await expectText('This email already has an account. Sign in instead.');
});
