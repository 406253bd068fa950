// Writes the app's time zone list from the system's IANA database: `node dev/assets/generateTimeZones.js`.
// Hermes has no `Intl.supportedValuesOf`.
import { readFileSync, writeFileSync } from 'node:fs';
import { isValidTimeZone, sortBy } from '@ridebell/domain';

const ZONE_INFO_DIRECTORY = '/usr/share/zoneinfo';
const OUTPUT_URL = new URL('../../mobile/src/utils/timeZoneDescriptions.json', import.meta.url);

function readTable(fileName) {
  return readFileSync(`${ZONE_INFO_DIRECTORY}/${fileName}`, 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}

function getGenericName(timeZone) {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName').value;
}

const countryNameByCode = new Map(readTable('iso3166.tab'));
const entries = readTable('zone.tab')
  .filter(([, , timeZone]) => isValidTimeZone(timeZone))
  .map(([countryCode, , timeZone]) => [
    timeZone,
    `${countryNameByCode.get(countryCode)} · ${getGenericName(timeZone)}`,
  ]);
const sortedEntries = sortBy(entries, ([timeZone]) => timeZone.split('/').at(-1));

writeFileSync(OUTPUT_URL, `${JSON.stringify(Object.fromEntries(sortedEntries), null, 2)}\n`);
