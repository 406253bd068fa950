import { z } from 'zod';
import { createTextSchema, LIMITS, placeSchema } from '../common/index.js';
import { isMapUrl, parseCoordinates } from './coordinateText.js';

function findCoordinatesError(text, isPinRequired) {
  if (text === '') return isPinRequired ? 'Set the map pin' : null;
  if (parseCoordinates(text)) return null;
  return isMapUrl(text)
    ? 'This link has no coordinates. Open it in your maps app, and copy them from there.'
    : 'Enter a latitude and a longitude, such as 42.33, -71.12';
}

/** Parses the place editor's `{ label, address, coordinates }`, all text, to a place. */
export function createPlaceFormSchema({ isPinRequired }) {
  const coordinatesSchema = createTextSchema('Coordinates', LIMITS.notesLength).pipe(
    z.string().superRefine((text, context) => {
      const message = findCoordinatesError(text, isPinRequired);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  );
  return z
    .object({ label: z.string(), address: z.string(), coordinates: coordinatesSchema })
    .transform(({ coordinates, ...texts }) => ({ ...texts, ...parseCoordinates(coordinates) }))
    .pipe(placeSchema);
}
