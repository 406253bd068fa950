import { getUtcOffsetMinutes, MINUTE_MS } from '@ridebell/domain';
import { useServices } from '../../context/ServicesProvider';
import { useNow } from '../../hooks/useClock';
import { formatTimeZoneCity } from '../../utils/timeZones';
import IconLine from './IconLine';

/** Names the organization's time zone when the phone's clock differs from it. */
export default function TimeZoneNotice({ timeZone }) {
  const { device } = useServices().adapters;
  const now = useNow(MINUTE_MS);
  if (getUtcOffsetMinutes(now, device.getTimeZone()) === getUtcOffsetMinutes(now, timeZone))
    return null;
  return (
    <IconLine icon="globe-outline" text={`Times are in ${formatTimeZoneCity(timeZone)} time`} />
  );
}
