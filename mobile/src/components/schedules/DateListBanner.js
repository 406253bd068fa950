import { formatDate, formatList } from '@ridebell/domain';
import Banner from '../feedback/Banner';

/** A banner that names `dates` below an optional `reason`, or nothing without any. */
export default function DateListBanner({ dates, maxCount, reason, ...bannerProps }) {
  if (dates.length === 0) return null;
  const dateList = formatList(dates.map(formatDate), maxCount);
  return <Banner {...bannerProps} message={reason ? `${reason}\n${dateList}` : dateList} />;
}
