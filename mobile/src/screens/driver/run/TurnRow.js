import { formatLeg, formatTime } from '@ridebell/domain';
import StatusChip from '../../../components/display/StatusChip';
import TimelineRow from '../../../components/display/TimelineRow';
import Section from '../../../components/layout/Section';
import { useOrganization } from '../../../context/SessionProvider';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';
import { getStopGroupStateStyle } from '../../../utils/stopGroupStyle';
import { formatStopGroupDetails, formatStopGroupTitle } from '../../../utils/stopText';
import { joinDetails } from '../../../utils/text';

/** A stop group in the turn list, with the leg from `origin` if it has one. */
export default function TurnRow({ stopGroup, origin, sectionTitle, isLast, onPress }) {
  const organization = useOrganization();
  const time = formatTime(stopGroup.scheduledAt, organization);
  const title = formatStopGroupTitle(stopGroup);
  const subtitle = joinDetails([
    origin && formatLeg(origin, stopGroup.place, organization.distanceUnit),
    formatStopGroupDetails(stopGroup),
  ]);
  const typeStyle = STOP_TYPE_STYLES[stopGroup.type];
  const stateStyle = getStopGroupStateStyle(stopGroup);
  const chipStyle = stateStyle ?? typeStyle;

  const row = (
    <TimelineRow
      time={time}
      tone={stopGroup.isOpen ? typeStyle.tone : 'neutral'}
      title={title}
      subtitle={stateStyle ? joinDetails([typeStyle.label, subtitle]) : subtitle}
      trailing={<StatusChip {...chipStyle} />}
      accessibilityLabel={`${typeStyle.label}, ${title}, ${joinDetails([time, subtitle, stateStyle?.label])}`}
      isDimmed={!stopGroup.isOpen}
      isLast={isLast}
      onPress={onPress}
    />
  );
  return sectionTitle ? <Section title={sectionTitle}>{row}</Section> : row;
}
