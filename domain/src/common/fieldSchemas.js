import { z } from 'zod';
import { formatCount } from './format.js';
import { LIMITS } from './limits.js';
import { normalizePastedText } from './text.js';
import { getDaysBetween, toInstant } from './time.js';

// Forms and the server share these schemas, so their messages are text that users see.

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const YEAR_MESSAGE = `Choose a year from ${MIN_YEAR} to ${MAX_YEAR}`;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

function hasSupportedYear(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Trimmed text that may be empty. `label` is the field's name as users see it. */
export function createTextSchema(label, maxLength = LIMITS.nameLength) {
  return z
    .string({ error: ({ input }) => `${label} ${input == null ? 'is required' : 'must be text'}` })
    .trim()
    .max(maxLength, `${label} can have at most ${formatCount(maxLength, 'character')}`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      `${label} contains a character that can't be saved`,
    );
}

export function createRequiredTextSchema(label, maxLength) {
  return createTextSchema(label, maxLength).min(1, `${label} is required`);
}

/** Optional text. Empty text parses to null, and an absent key stays absent. */
export function createOptionalTextSchema(label, maxLength) {
  return createTextSchema(label, maxLength)
    .transform((text) => text || null)
    .nullish();
}

/** Text that is stored as '' when it is empty or null. */
export function createClearableTextSchema(label, maxLength) {
  return createTextSchema(label, maxLength)
    .nullable()
    .transform((text) => text ?? '');
}

/** Parses both null and an absent key to `defaultValue`. */
export function createDefaultedSchema(schema, defaultValue) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

/** An integer, given as a number or as the digits of a text input. */
export function createIntegerSchema(label, min, max) {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  return z.preprocess(
    (value) => (typeof value === 'string' && /^\s*-?\d+\s*$/.test(value) ? Number(value) : value),
    z.int(message).min(min, message).max(max, message),
  );
}

export const idSchema = z.guid('Expected a UUID').toLowerCase();

/** The optional id that a client generates for a new resource. */
export const generatedIdSchema = createDefaultedSchema(idSchema, undefined);

export const dateSchema = z.iso.date('Choose a valid date').refine(hasSupportedYear, YEAR_MESSAGE);

export const localTimeSchema = z.iso.time({ precision: -1, error: 'Enter a time such as 07:30' });

export const instantSchema = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Choose a valid date and time',
  )
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .transform((text) => toInstant(text));

export const emailSchema = createRequiredTextSchema('Email', 254)
  .toLowerCase()
  .pipe(z.email('Enter an email such as name@example.com'));

export const phoneSchema = createTextSchema('Phone', 40)
  .overwrite((text) => normalizePastedText(text).trim())
  .regex(/^$|^\(?\+?[\s()./-]*(\d[\s()./-]*){3,}$/, 'Enter a phone number such as 617 555 0142')
  .transform((text) => text || null)
  .nullish();

function createCoordinateSchema(label, limit) {
  const message = `${label} must be a number from -${limit} to ${limit}`;
  return z.number(message).min(-limit, message).max(limit, message);
}

export const latitudeSchema = createCoordinateSchema('Latitude', 90);
export const longitudeSchema = createCoordinateSchema('Longitude', 180);

/** `lat` and `lng` are both null while the place has no map pin. */
export const placeSchema = z
  .object(
    {
      label: createClearableTextSchema('Place name').default(''),
      address: createClearableTextSchema('Address', LIMITS.addressLength).default(''),
      lat: latitudeSchema.nullable().default(null),
      lng: longitudeSchema.nullable().default(null),
    },
    'Choose a place',
  )
  .refine((place) => place.label || place.address, {
    path: ['address'],
    error: 'Address is required',
  })
  .refine((place) => (place.lat === null) === (place.lng === null), {
    path: ['lat'],
    error: 'A map pin needs both latitude and longitude',
  })
  .refine((place) => place.lat !== 0 || place.lng !== 0, {
    path: ['lat'],
    error: 'The point 0, 0 is not a valid map pin',
  });

export const listQuerySchema = z.object({
  limit: createIntegerSchema('limit', 1, LIMITS.pageSize).default(100),
  cursor: createTextSchema('cursor', 2000).optional(),
  search: createTextSchema('Search').default(''),
});

/** An object of `fields` with an inclusive `startDate` and `endDate` at most 366 days apart. */
export function createDateRangeSchema(fields) {
  return z
    .object({ ...fields, startDate: dateSchema, endDate: dateSchema })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: "The end date can't be before the start date",
    })
    .refine(({ startDate, endDate }) => getDaysBetween(startDate, endDate) <= LIMITS.scheduleDays, {
      path: ['endDate'],
      error: `The end date can be at most ${LIMITS.scheduleDays} days after the start date`,
    });
}
