import { z } from 'zod';
import {
  createDateRangeSchema,
  createDefaultedSchema,
  createIntegerSchema,
  dateSchema,
  generatedIdSchema,
  getDaysBetween,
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
  excludedDates: createDefaultedSchema(z.array(dateSchema).max(2 * LIMITS.scheduleDays), []),
  conflictPolicy: createDefaultedSchema(z.enum(['reject', 'draft']), 'reject'),
};

const scheduleFields = {
  ...createPlanSchema({
    localTime: localTimeSchema,
    dayOffset: createDefaultedSchema(createIntegerSchema('Day offset', 0, 6), 0),
    weekdays: weekdaysSchema.nullable().default(null),
  }).shape,
  ...conflictFields,
  weekdays: weekdaysSchema,
};

export const scheduleInputSchema = createDateRangeSchema(scheduleFields);

export const scheduleUpdateSchema = createDateRangeSchema({
  ...scheduleFields,
  version: versionSchema,
  effectiveDate: dateSchema.nullish(),
});

/** `excludedDates` are added to the schedule's own. */
export const scheduleEndDateSchema = z.object({
  ...conflictFields,
  version: versionSchema,
  endDate: dateSchema,
});

/** Closes `date`, or every date from `date` through `endDate`. */
export const closureInputSchema = z
  .object({
    id: generatedIdSchema,
    date: dateSchema,
    endDate: dateSchema.optional(),
    note: eventNoteSchema,
  })
  .refine(({ date, endDate = date }) => date <= endDate, {
    path: ['endDate'],
    error: "The last day can't be before the first day",
  })
  .refine(({ date, endDate }) => !endDate || getDaysBetween(date, endDate) < LIMITS.closureDays, {
    path: ['endDate'],
    error: `Close at most ${LIMITS.closureDays} days at a time`,
  });

export const closureRemovalSchema = z.object({ endDate: dateSchema.optional() });
