import {
  formatRelativeDate,
  formatTime,
  getLocalDate,
  getUtcOffsetMinutes,
  groupBy,
} from '@ridebell/domain';
import { formatTimeZoneCity } from '../../utils/timeZones';

/** Lists `alerts` with a row `{ id, dayLabel }` before those of each day. */
export function listAlertRows(alerts, today, timeZone) {
  const alertsByDate = groupBy(alerts, (alert) => getLocalDate(alert.createdAt, timeZone));
  return [...alertsByDate].flatMap(([date, dayAlerts]) => [
    { id: date, dayLabel: formatRelativeDate(date, today) },
    ...dayAlerts,
  ]);
}

/** Formats an alert's time for `organization`, and names its zone if the phone's clock differs. */
export function formatAlertTime({ createdAt }, organization, phoneTimeZone) {
  const { timeZone } = organization;
  const time = formatTime(createdAt, organization);
  const hasSameClock =
    getUtcOffsetMinutes(createdAt, timeZone) === getUtcOffsetMinutes(createdAt, phoneTimeZone);
  return hasSameClock ? time : `${time} ${formatTimeZoneCity(timeZone)}`;
}
