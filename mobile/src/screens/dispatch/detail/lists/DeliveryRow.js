import { formatList, listDistinct } from '@ridebell/domain';
import StatusChip from '../../../../components/display/StatusChip';
import TimelineRow from '../../../../components/display/TimelineRow';
import { useOrganization } from '../../../../context/SessionProvider';
import { joinDetails } from '../../../../utils/text';
import { formatManifestTime } from '../detailText';

const PUSH_STATUS_LABELS = {
  sent: 'Push sent',
  pending: 'Sending push',
  failed: 'Push failed',
  muted: 'Push muted',
  outdated: 'No push: outdated',
  minor: 'No push: small change',
  unavailable: 'Push unavailable',
  no_device: 'Push not turned on',
};

const UNREACHED_PUSH_STATUSES = ['failed', 'unavailable', 'no_device'];

function formatRiders({ riderIds }, { riders, stops }) {
  const names = [...riders, ...stops.map((stop) => stop.rider)]
    .filter((rider) => riderIds.includes(rider?.id))
    .map((rider) => rider.name);
  return names.length > 0 && `For ${formatList(listDistinct(names))}`;
}

/** Whether one recipient's push was sent, and whether they read the alert. */
export default function DeliveryRow({ row, manifest }) {
  const organization = useOrganization();
  const { displayName, pushStatus, readAt } = row.delivery;
  const unreadTone = UNREACHED_PUSH_STATUSES.includes(pushStatus) ? 'accent' : 'neutral';
  const chip = readAt
    ? { label: `Read ${formatManifestTime(readAt, manifest, organization)}`, tone: 'success' }
    : { label: 'Not read', tone: unreadTone };
  return (
    <TimelineRow
      time=""
      tone="neutral"
      title={displayName}
      subtitle={joinDetails([PUSH_STATUS_LABELS[pushStatus], formatRiders(row.delivery, manifest)])}
      trailing={<StatusChip {...chip} />}
      isNested
      isLast={row.isLast}
    />
  );
}
