import { formatDate, formatList } from '@ridebell/domain';
import Banner from '../../../../components/feedback/Banner';

/** A banner that names `dates`, or nothing without any. */
export default function DateListBanner({ dates, maxCount, ...bannerProps }) {
  if (dates.length === 0) return null;
  return <Banner {...bannerProps} message={formatList(dates.map(formatDate), maxCount)} />;
}
