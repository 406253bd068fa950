import { z } from 'zod';
import {
  createDateRangeSchema,
  createIntegerSchema,
  dateSchema,
  idSchema,
  LIMITS,
  listDistinct,
  localTimeSchema,
} from '../common/index.js';
import { createPlanSchema, eventNoteSchema, versionSchema } from '../manifests/index.js';

const weekdaysSchema = z
  .array(createIntegerSchema('Weekday', 1, 7))
  .min(1, 'Choose at least one weekday')
  .transform((weekdays) => listDistinct(weekdays).sort());

const conflictFields = {
  excludedDates: z
    .array(dateSchema)
    .max(2 * LIMITS.scheduleDays)
    .default([]),
  conflictPolicy: z.enum(['reject', 'draft']).default('reject'),
};

const scheduleFields = {
  ...createPlanSchema({
    localTime: localTimeSchema,
    dayOffset: createIntegerSchema('Day offset', 0, 6).default(0),
    weekdays: weekdaysSchema.nullable().default(null),
  }).shape,
  ...conflictFields,
  weekdays: weekdaysSchema,
};

export const scheduleInputSchema = createDateRangeSchema(scheduleFields);

export const scheduleUpdateSchema = createDateRangeSchema({
  ...scheduleFields,
  version: versionSchema,
  effectiveDate: dateSchema.optional(),
});

/** `excludedDates` are added to the schedule's own. */
export const scheduleEndDateSchema = z.object({
  ...conflictFields,
  version: versionSchema,
  endDate: dateSchema,
});

export const closureInputSchema = z.object({
  id: idSchema.optional(),
  date: dateSchema,
  note: eventNoteSchema,
});
