import { formatAlertTime } from './alertRows';

const ALERT = { createdAt: '2027-01-12T12:52:00.000Z' };
const ORGANIZATION = { timeZone: 'America/New_York', timeFormat: '12h' };

test("formats the time in the organization's zone and format", () => {
  expect(formatAlertTime(ALERT, ORGANIZATION, 'America/Toronto')).toBe('7:52 AM');
});

test("names the zone when the phone's clock differs", () => {
  expect(formatAlertTime(ALERT, ORGANIZATION, 'Europe/London')).toBe('7:52 AM New York');
});
