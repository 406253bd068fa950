import { z } from 'zod';
import {
  createRequiredTextSchema,
  hasCoordinates,
  idSchema,
  latitudeSchema,
  LIMITS,
  listDistinct,
  longitudeSchema,
  placeSchema,
} from '../common/index.js';

export const pinSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema }, 'Set the map pin')
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, 'The point 0, 0 is not a valid map pin');

/** `previousPin` corrects a pin: places at that point move too, and not only those without a pin. */
export const addressPinSchema = z.object({
  address: createRequiredTextSchema('Address', LIMITS.addressLength),
  pin: pinSchema,
  previousPin: pinSchema.optional(),
});

export const sharedPickupSchema = z.object({
  riderIds: z
    .array(idSchema)
    .min(1, 'Choose at least one rider')
    .max(LIMITS.pageSize, `Choose at most ${LIMITS.pageSize} riders`)
    .transform(listDistinct),
  place: placeSchema.refine(hasCoordinates, { path: ['lat'], error: 'Set the map pin' }),
});
