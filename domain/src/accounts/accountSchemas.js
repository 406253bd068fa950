import { z } from 'zod';
import {
  createRequiredTextSchema,
  emailSchema,
  normalizePastedText,
  phoneSchema,
} from '../common/index.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const enteredPasswordSchema = z
  .string('Password is required')
  .min(1, 'Password is required')
  .max(MAX_PASSWORD_LENGTH, `Password can have at most ${MAX_PASSWORD_LENGTH} characters`);

const newPasswordSchema = enteredPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Password needs at least ${MIN_PASSWORD_LENGTH} characters`,
);

const displayNameSchema = createRequiredTextSchema('Name');

/** Removes the case, spaces and hyphens that people add when they type or paste a code. */
function normalizeCode(text) {
  return normalizePastedText(text).replace(/[\s-]/g, '').toUpperCase();
}

export function createCodeSchema(pattern, message) {
  return z.string(message).transform(normalizeCode).pipe(z.string().regex(pattern, message));
}

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const signInSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

export const signInCodeRequestSchema = z.object({ email: emailSchema });

export const signInCodeSchema = z.object({
  email: emailSchema,
  code: createCodeSchema(/^\d{6}$/, 'Enter the 6-digit code'),
});

export const profileSchema = z.object({ displayName: displayNameSchema, phone: phoneSchema });

export const passwordChangeSchema = z.object({
  currentPassword: enteredPasswordSchema.optional(),
  password: newPasswordSchema,
});
