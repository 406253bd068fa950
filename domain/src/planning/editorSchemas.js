import { z } from 'zod';
import { createIntegerSchema } from '../common/index.js';
import { manifestInputSchema, MAX_SHIFT_MINUTES } from '../manifests/index.js';

export const planNameSchema = manifestInputSchema.pick({ name: true });

/** An empty count parses to null, which counts the group's rider list instead. */
export const planPassengerCountSchema = z.object({
  passengerCount: z.preprocess(
    (text) => text.trim() || null,
    manifestInputSchema.shape.passengerCount,
  ),
});

export const planShiftSchema = z.object({
  minutes: createIntegerSchema('Minutes', 1, MAX_SHIFT_MINUTES),
});
