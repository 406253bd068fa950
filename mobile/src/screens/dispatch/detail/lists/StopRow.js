import { formatTime, isFinishedStop } from '@ridebell/domain';
import IconLine from '../../../../components/display/IconLine';
import StatusChip from '../../../../components/display/StatusChip';
import TimelineRow from '../../../../components/display/TimelineRow';
import { useOrganization } from '../../../../context/SessionProvider';
import { STOP_TYPE_STYLES } from '../../../../utils/statusStyles';
import { getStopGroupStateStyle } from '../../../../utils/stopGroupStyle';
import {
  formatRiderNeeds,
  formatStopGroupDetails,
  formatStopGroupTitle,
} from '../../../../utils/stopText';
import { joinDetails } from '../../../../utils/text';
import { formatManifestTime, formatOtherDate, listShownWarnings } from '../detailText';
import StopEta from './StopEta';

function formatRecordedTimes(stop, manifest, organization) {
  const isGroup = manifest.kind === 'group';
  const labelledTimes = [
    ['Arrived', stop.arrivedAt],
    [isGroup ? 'Left' : 'Check-in', stop.checkInAt],
    [isGroup ? 'Left' : 'Check-out', stop.checkOutAt],
    ['No-show', stop.noShowAt],
    ['Cancelled', stop.cancelledAt],
  ];
  return joinDetails(
    labelledTimes.map(
      ([label, at]) => at && `${label} ${formatManifestTime(at, manifest, organization)}`,
    ),
  );
}

/** A rider's or a group's stop with its recorded times, or the heading of a shared place. */
export default function StopRow({ row, manifest, onSelectStops }) {
  const organization = useOrganization();
  const { stopGroup, isNested, hasOwnTime, isLast } = row;
  const { stops, scheduledAt } = stopGroup;
  const stop = stops.length === 1 ? stops[0] : null;
  const typeStyle = STOP_TYPE_STYLES[stopGroup.type];
  const stateStyle = getStopGroupStateStyle(stopGroup);
  const time = formatTime(scheduledAt, organization);
  const title = formatStopGroupTitle(stopGroup);
  const details = joinDetails([
    typeStyle.label,
    formatOtherDate(scheduledAt, manifest, organization),
    formatStopGroupDetails(stopGroup),
  ]);
  const recordedTimes = stop && formatRecordedTimes(stop, manifest, organization);
  const needs = stop?.rider && stop.type === 'pickup' && formatRiderNeeds(stop);
  const warnings = listShownWarnings(manifest)
    .filter(({ stopId }) => stopId === stop?.id)
    .map((warning) => warning.message);
  const spokenTexts = [time, title, details, stateStyle?.label, recordedTimes, needs, ...warnings];

  return (
    <TimelineRow
      time={isNested && !hasOwnTime ? '' : time}
      tone={stops.every(isFinishedStop) ? 'neutral' : typeStyle.tone}
      title={title}
      subtitle={!isNested && details}
      trailing={stateStyle && <StatusChip {...stateStyle} />}
      isNested={isNested}
      isLast={isLast}
      isDimmed={stop?.state === 'cancelled'}
      accessibilityLabel={spokenTexts.filter(Boolean).join(', ')}
      onPress={manifest.kind === 'group' ? undefined : () => onSelectStops(stops)}
    >
      {Boolean(recordedTimes) && <IconLine icon="time-outline" text={recordedTimes} />}
      {!isNested && manifest.status === 'in_progress' && (
        <StopEta manifestId={manifest.id} stops={stops} />
      )}
      {Boolean(needs) && <IconLine icon="information-circle-outline" tone="info" text={needs} />}
      {warnings.map((message) => (
        <IconLine key={message} icon="warning" tone="accent" text={message} />
      ))}
    </TimelineRow>
  );
}
