import { extractSignInCode } from './extractSignInCode';

test.each([
  ['appends a typed digit', '123', '12', '123'],
  ['removes a deleted digit', '12345', '123456', '12345'],
  ['ignores the spaces of a pasted code', ' 123 456\n', '', '123456'],
  [
    'finds the code in a pasted email',
    'Your code is 123456. It works for 10 minutes.',
    '',
    '123456',
  ],
  ['replaces typed digits with a pasted code', '98123456', '98', '123456'],
  ['starts again at a digit that is typed after a full code', '1234567', '123456', '7'],
])('%s', (_title, text, previousCode, expected) => {
  expect(extractSignInCode(text, previousCode)).toBe(expected);
});
