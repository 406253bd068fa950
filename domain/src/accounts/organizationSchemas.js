import { z } from 'zod';
import {
  createRequiredTextSchema,
  DISTANCE_UNITS,
  emailSchema,
  generatedIdSchema,
  idSchema,
  isValidTimeZone,
  LINKED_ROLES,
  listDistinct,
  ORGANIZATION_TYPES,
  phoneSchema,
  STAFF_ROLES,
  TIME_FORMATS,
} from '../common/index.js';
import { createCodeSchema } from './accountSchemas.js';

export const INVITE_CODE_LENGTH = 8;
export const INVITATION_CODE_LENGTH = 10;
export const INVITATION_LIFETIME_DAYS = 7;
const MAX_RIDERS_PER_APPROVAL = 50;

export const organizationSchema = z.object({
  name: createRequiredTextSchema('Name'),
  type: z.enum(ORGANIZATION_TYPES, 'Choose a type'),
  timeZone: createRequiredTextSchema('Time zone').refine(
    isValidTimeZone,
    'Choose a valid time zone',
  ),
  timeFormat: z.enum(TIME_FORMATS).optional(),
  distanceUnit: z.enum(DISTANCE_UNITS).optional(),
  phone: phoneSchema,
});

export const staffRoleSchema = z.object({ role: z.enum(STAFF_ROLES, 'Choose a role') });

export const invitationSchema = staffRoleSchema.extend({
  id: generatedIdSchema,
  email: emailSchema,
  driverId: idSchema.nullish(),
});

export const invitationAcceptanceSchema = z.object({
  invitationCode: createCodeSchema(/^[A-Z0-9]{10}$/, 'Enter the 10-character code from your email'),
});

export const linkRequestSchema = z.object({
  id: generatedIdSchema,
  inviteCode: createCodeSchema(/^[A-Z0-9]{8}$/, 'Enter the 8-character code from your provider'),
  role: z.enum(LINKED_ROLES, 'Choose guardian or rider'),
  riderName: createRequiredTextSchema("Rider's name"),
});

export const linkApprovalSchema = z.object({
  riderIds: z
    .array(idSchema)
    .min(1, 'Choose at least one rider')
    .max(MAX_RIDERS_PER_APPROVAL, `Choose at most ${MAX_RIDERS_PER_APPROVAL} riders`)
    .transform(listDistinct),
});

export const guardianLinkSchema = z.object({
  id: generatedIdSchema,
  riderId: idSchema,
  guardianUserId: idSchema,
});

export const storeReceiptSchema = z.object({
  receipt: createRequiredTextSchema('Receipt', 100_000),
});
