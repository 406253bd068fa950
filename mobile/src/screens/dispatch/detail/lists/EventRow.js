import { formatTime, STOP_TYPE_NOUNS } from '@ridebell/domain';
import IconLine from '../../../../components/display/IconLine';
import StatusChip from '../../../../components/display/StatusChip';
import TimelineRow from '../../../../components/display/TimelineRow';
import { useOrganization } from '../../../../context/SessionProvider';
import { formatEventLabel } from '../../../../utils/stopText';
import { joinDetails } from '../../../../utils/text';
import { formatOtherDate } from '../detailText';
import { getEventStyle } from '../eventStyles';

const AUTHOR_ROLE_LABELS = {
  admin: 'Dispatch',
  dispatcher: 'Dispatch',
  driver: 'Driver',
  guardian: 'Guardian',
  rider: 'Rider',
};

function formatTitle({ event, targetEvent }) {
  if (targetEvent) return `Undo of ${formatEventLabel(targetEvent)}`;
  if (event.kind === 'arrive' && event.stopType) return `At ${STOP_TYPE_NOUNS[event.stopType]}`;
  return formatEventLabel(event);
}

function getOutcomeChip({ event, isUndone }) {
  if (event.status === 'rejected') return { label: 'Rejected', tone: 'danger' };
  return isUndone ? { label: 'Undone', tone: 'neutral' } : null;
}

export default function EventRow({ row, manifest }) {
  const organization = useOrganization();
  const { event } = row;
  const chip = getOutcomeChip(row);
  return (
    <TimelineRow
      time={formatTime(event.at, organization)}
      tone={(chip ?? getEventStyle(event)).tone}
      title={joinDetails([formatTitle(row), event.riderName])}
      subtitle={joinDetails([
        formatOtherDate(event.at, manifest, organization),
        event.byName,
        AUTHOR_ROLE_LABELS[event.byRole],
      ])}
      trailing={chip && <StatusChip {...chip} />}
      isDimmed={Boolean(chip)}
      isLast={row.isLast}
    >
      {Boolean(event.note) && <IconLine icon="chatbubble-outline" text={event.note} />}
      {Boolean(event.rejectionReason) && (
        <IconLine icon="alert-circle-outline" tone="danger" text={event.rejectionReason} />
      )}
    </TimelineRow>
  );
}
