import { describeTestResult } from './testAlertResult';

const GRANTED = { isGranted: true };

test.each([
  ['the permission is denied', true, { isGranted: false }, 'unregistered', /are off/],
  ['only another phone is registered', true, GRANTED, 'failed', /isn't set up/],
  ['the server has no push relay', false, GRANTED, 'registered', /server doesn't send/],
])('claims no push when %s', (_cause, isPushed, permission, status, expectedMessage) => {
  expect(describeTestResult({ isPushed }, { permission, status })).toMatchObject({
    title: 'Shown in the app only',
    message: expect.stringMatching(expectedMessage),
  });
});
