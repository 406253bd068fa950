import { formatTime, TRIP_EVENT_LABELS } from '@ridebell/domain';
import AppText from '../../../../components/display/AppText';
import TimelineRow from '../../../../components/display/TimelineRow';
import { useOrganization } from '../../../../context/SessionProvider';
import { formatOtherDate } from '../detailText';

const KIND_LABELS = {
  ...TRIP_EVENT_LABELS,
  announcement: 'Announcement',
  stop_delayed: 'Delay',
  trip_changed: 'Trip booked or changed',
  vehicle_approaching: 'Vehicle approaching',
};

export default function AlertRow({ row, manifest }) {
  const organization = useOrganization();
  const { kind, title, body, createdAt } = row;
  return (
    <TimelineRow
      time={formatTime(createdAt, organization)}
      tone="accent"
      title={title && kind !== 'announcement' ? title : KIND_LABELS[kind]}
      subtitle={formatOtherDate(createdAt, manifest, organization)}
    >
      {Boolean(body) && (
        <AppText variant="caption" tone="neutral">
          {body}
        </AppText>
      )}
    </TimelineRow>
  );
}
