import { searchTimeZones } from './timeZones';

function searchIds(search, firstTimeZone = 'Europe/London') {
  return searchTimeZones(search, firstTimeZone).map(({ id }) => id);
}

test.each([
  ['a city of two words', 'new york', 'America/New_York'],
  ['a city with an accent', 'São Paulo', 'America/Sao_Paulo'],
  ['a country', 'Japan', 'Asia/Tokyo'],
  ["a country and the zone's name", 'united states central', 'America/Chicago'],
])('finds a zone by %s', (_title, search, expected) => {
  expect(searchIds(search)).toContain(expected);
});

test('lists the given zone first, and only once', () => {
  expect(searchIds('').lastIndexOf('Europe/London')).toBe(0);
});

test('lists a given alias that is not bundled', () => {
  expect(searchIds('', 'Asia/Calcutta')[0]).toBe('Asia/Calcutta');
});
