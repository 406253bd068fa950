import { z } from 'zod';
import {
  createDateRangeSchema,
  createIntegerSchema,
  createOptionalTextSchema,
  dateSchema,
  generatedIdSchema,
  idSchema,
  instantSchema,
  LIMITS,
  listDistinct,
  MANIFEST_KINDS,
  placeSchema,
  STOP_TYPES,
} from '../common/index.js';

export const MAX_ESCORT_COUNT = 9;
export const MAX_SHIFT_MINUTES = 720;
const MAX_PASSENGER_COUNT = 999;

export const versionSchema = z.int32('version must be the integer that was last read').min(1);

export const escortCountSchema = createIntegerSchema('Escorts', 0, MAX_ESCORT_COUNT);

export const eventNoteSchema = createOptionalTextSchema('Note', LIMITS.eventNoteLength);

/** The fields that manifests and schedules share. `timeFields` says when a stop takes place. */
export function createPlanSchema(timeFields) {
  const stopSchema = z.object({
    id: generatedIdSchema,
    riderId: idSchema.nullable().default(null),
    type: z.enum(STOP_TYPES),
    place: placeSchema,
    escortCount: escortCountSchema.nullish(),
    ...timeFields,
  });
  return z.object({
    id: generatedIdSchema,
    name: createOptionalTextSchema('Name').default(null),
    kind: z.enum(MANIFEST_KINDS),
    driverId: idSchema.nullable().default(null),
    vehicleId: idSchema.nullable().default(null),
    stops: z
      .array(stopSchema)
      .max(LIMITS.stopsPerManifest, `A manifest can have at most ${LIMITS.stopsPerManifest} stops`)
      .default([]),
    passengerCount: createIntegerSchema('Passengers', 1, MAX_PASSENGER_COUNT)
      .nullable()
      .default(null),
    riderIds: z
      .array(idSchema)
      .max(LIMITS.stopsPerManifest, `A group can list at most ${LIMITS.stopsPerManifest} riders`)
      .nullish()
      .transform((riderIds) => listDistinct(riderIds ?? [])),
  });
}

export const manifestInputSchema = createPlanSchema({ scheduledAt: instantSchema }).extend({
  date: dateSchema,
  status: z.enum(['draft', 'scheduled']).default('scheduled'),
});

export const manifestUpdateSchema = manifestInputSchema.extend({ version: versionSchema });

export const assignmentSchema = z
  .object({ driverId: idSchema.optional(), vehicleId: idSchema.optional() })
  .refine(({ driverId, vehicleId }) => driverId || vehicleId, 'Choose a driver or a vehicle');

const manifestSelectionSchema = z.object({
  manifestIds: z
    .array(idSchema)
    .min(1, 'Select at least one manifest')
    .max(LIMITS.pageSize, `Select at most ${LIMITS.pageSize} manifests`)
    .transform(listDistinct),
});

export const bulkCancellationSchema = manifestSelectionSchema.extend({ note: eventNoteSchema });

/** `versions` maps manifest ids to the versions last read, so that a retry can't shift twice. */
export const bulkShiftSchema = manifestSelectionSchema.extend({
  minutes: createIntegerSchema('Minutes', -MAX_SHIFT_MINUTES, MAX_SHIFT_MINUTES),
  versions: z.record(z.string(), versionSchema),
});

export const substitutionSchema = createDateRangeSchema({
  resourceType: z.enum(['driver', 'vehicle']),
  originalId: idSchema,
  substituteId: idSchema,
}).refine(({ originalId, substituteId }) => originalId !== substituteId, {
  path: ['substituteId'],
  error: 'Choose a different substitute',
});

export const availabilityQuerySchema = z.object({
  spans: z
    .array(
      z
        .object({ spanStart: instantSchema, spanEnd: instantSchema })
        .refine((span) => span.spanStart <= span.spanEnd, 'spanEnd must not precede spanStart'),
    )
    .max(LIMITS.scheduleDays + 1),
  date: dateSchema,
  riderIds: z.array(idSchema).max(LIMITS.stopsPerManifest).default([]),
  excludedManifestId: idSchema.optional(),
  excludedScheduleId: idSchema.optional(),
});
