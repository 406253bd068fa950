import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getErrorMessage } from '../../test/schemas.js';
import { signInCodeSchema, signUpSchema } from './accountSchemas.js';

const ACCOUNT = { displayName: 'Dana', email: 'dana@example.com' };

describe('signUpSchema', () => {
  it('keeps the spaces and case of a password', () => {
    const password = ` ${'Aa'.repeat(4)} `;

    assert.equal(signUpSchema.parse({ ...ACCOUNT, password }).password, password);
  });

  const invalidCases = [
    [0, 'Password is required'],
    [7, 'Password needs at least 8 characters'],
    [201, 'Password can have at most 200 characters'],
  ];
  for (const [length, expectedMessage] of invalidCases) {
    it(`rejects a password of ${length} characters`, () => {
      const input = { ...ACCOUNT, password: 'a'.repeat(length) };

      assert.equal(getErrorMessage(signUpSchema, input), expectedMessage);
    });
  }
});

describe('signInCodeSchema', () => {
  const validCases = [
    ['spaces', ' 012 345 '],
    ['a hyphen', '012-345'],
    ['an en dash', '012–345'],
    ['a zero-width space copied from an email', '012345\u200b'],
  ];
  for (const [description, code] of validCases) {
    it(`removes ${description} from a code`, () => {
      assert.equal(signInCodeSchema.parse({ ...ACCOUNT, code }).code, '012345');
    });
  }

  it('rejects a code of 5 digits', () => {
    assert.equal(
      getErrorMessage(signInCodeSchema, { ...ACCOUNT, code: '12345' }),
      'Enter the 6-digit code',
    );
  });
});
