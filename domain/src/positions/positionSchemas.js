import { z } from 'zod';
import { idSchema, instantSchema, LIMITS } from '../common/index.js';

// Ranges are not checked here: an implausible position is ignored without failing its batch.
const positionFieldsSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  heading: z.number().nullable().default(null),
  speed: z.number().nullable().default(null),
  at: instantSchema,
});

export const positionSchema = positionFieldsSchema.extend({ manifestId: idSchema });

export const positionBatchSchema = z.object({
  positions: z
    .array(positionFieldsSchema)
    .max(
      LIMITS.positionsPerRequest,
      `A request can have at most ${LIMITS.positionsPerRequest} positions`,
    ),
});
