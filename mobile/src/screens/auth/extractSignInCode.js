import { SIGN_IN_CODE_LENGTH } from '@ridebell/domain';

/**
 * Returns the code after its input changed from `previousCode` to `text`. Digits that don't fit
 * after `previousCode` replace it, so a paste or a new attempt needs no deleting first.
 */
export function extractSignInCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const replacesCode = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = replacesCode ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
