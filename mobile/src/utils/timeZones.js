import { listDistinct, normalizeSearchText } from '@ridebell/domain';
import TIME_ZONE_DESCRIPTIONS from './timeZoneDescriptions.json';

/** Formats 'America/New_York' as 'New York'. */
export function formatTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

/**
 * Lists the `{ id, city, description }` of each zone that has every word of `search`. `firstTimeZone`
 * leads the list, and may be an alias that the bundled list lacks, such as 'Asia/Calcutta'.
 */
export function searchTimeZones(search, firstTimeZone) {
  const words = normalizeSearchText(search).split(' ');
  return listDistinct([firstTimeZone, ...Object.keys(TIME_ZONE_DESCRIPTIONS)])
    .map((id) => ({
      id,
      city: formatTimeZoneCity(id),
      description: TIME_ZONE_DESCRIPTIONS[id] ?? '',
    }))
    .filter(({ id, description }) => {
      const text = normalizeSearchText(`${id} ${description}`);
      return words.every((word) => text.includes(word));
    });
}
