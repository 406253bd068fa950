/** Formats 'America/New_York' as 'New York'. */
export function formatTimeZoneCity(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}
