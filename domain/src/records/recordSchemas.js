import { z } from 'zod';
import {
  createClearableTextSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  LIMITS,
  placeSchema,
} from '../common/index.js';
import { escortCountSchema } from '../manifests/index.js';

// Optional fields have no default here, so that `.partial()` gives a PATCH that leaves absent
// fields unchanged. On create they take the column's default.

export const vehicleSchema = z.object({
  label: createRequiredTextSchema('Name'),
  plate: createClearableTextSchema('Plate').optional(),
  capacity: createIntegerSchema('Capacity', 1, LIMITS.vehicleCapacity),
  wheelchairSlots: createIntegerSchema('Wheelchair slots', 0, LIMITS.vehicleCapacity).optional(),
  active: z.boolean().optional(),
});

export const driverSchema = z.object({
  name: createRequiredTextSchema('Name'),
  licenseNo: createClearableTextSchema('License number').optional(),
  active: z.boolean().optional(),
});

export const clientSchema = z.object({
  name: createRequiredTextSchema('Name'),
  contactEmail: createTextSchema('Email', 254)
    .transform((text) => text || null)
    .pipe(emailSchema.nullable())
    .nullish(),
  notes: createClearableTextSchema('Notes', LIMITS.notesLength).optional(),
});

export const riderSchema = z.object({
  name: createRequiredTextSchema('Name'),
  externalId: createOptionalTextSchema('ID'),
  clientId: idSchema.nullish(),
  defaultPickup: placeSchema.nullish(),
  defaultDropoff: placeSchema.nullish(),
  needs: createOptionalTextSchema('Needs', LIMITS.notesLength),
  usesWheelchair: z.boolean().optional(),
  defaultEscortCount: escortCountSchema.optional(),
});

export const RIDER_FILTERS = ['needs_pin', 'no_guardian', 'address_changed'];

export const addressChangeDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('move'), fromDate: dateSchema }),
  z.object({ action: z.literal('keep') }),
]);
