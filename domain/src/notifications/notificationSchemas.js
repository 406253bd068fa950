import { z } from 'zod';
import {
  createRequiredTextSchema,
  generatedIdSchema,
  idSchema,
  LIMITS,
  PUSH_PLATFORMS,
} from '../common/index.js';
import {
  APPROACH_THRESHOLD_OPTIONS,
  DISPATCH_MUTABLE_KINDS,
  RIDER_MUTABLE_KINDS,
} from './alertSettings.js';

function createMutedKindsSchema(kinds) {
  return z.array(z.enum(kinds, "This kind of alert can't be muted")).max(kinds.length);
}

export const alertSettingsUpdateSchema = z
  .object({
    approachThresholdMinutes: z.literal(APPROACH_THRESHOLD_OPTIONS, 'Choose 2, 5 or 10 minutes'),
    dispatchMutedKinds: createMutedKindsSchema(DISPATCH_MUTABLE_KINDS),
    riders: z.record(
      idSchema,
      z.object({
        mutedKinds: createMutedKindsSchema(RIDER_MUTABLE_KINDS),
        pushesAtDefaultDropoff: z.boolean(),
      }),
    ),
  })
  .partial();

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'token must be 1 to 1,024 printable ASCII characters'),
  platform: z.enum(PUSH_PLATFORMS),
});

export const announcementSchema = z.object({
  id: generatedIdSchema,
  message: createRequiredTextSchema('Message', LIMITS.announcementLength),
});
