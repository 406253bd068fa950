import { formatTime, getWaitStart } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import TextButton from '../../../components/controls/TextButton';
import AppText from '../../../components/display/AppText';
import IconLine from '../../../components/display/IconLine';
import StatusChip from '../../../components/display/StatusChip';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { fontFamilies } from '../../../styles/tokens';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';
import { getStopGroupStateStyle } from '../../../utils/stopGroupStyle';
import {
  formatRiderNeeds,
  formatStopGroupDetails,
  formatStopGroupTitle,
  getOnlyRider,
} from '../../../utils/stopText';
import { joinDetails } from '../../../utils/text';
import ApproachLine from './ApproachLine';
import PanelTitle from './PanelTitle';
import WaitTimer from './WaitTimer';

/** Who and where a stop is, what its rider needs, and how far it is or how long the vehicle has waited. */
export default function StopHeading({ manifest, stopGroup, isNext, onShowNext }) {
  const organization = useOrganization();
  const { type, scheduledAt, stops, isOpen } = stopGroup;
  const rider = getOnlyRider(stopGroup);
  const needs = rider && formatRiderNeeds(stops[0]);
  const details = formatStopGroupDetails(stopGroup);
  const waitStart = getWaitStart(stopGroup);
  const chipStyle = waitStart
    ? { label: `Arrived ${formatTime(waitStart, organization)}`, tone: 'info' }
    : getStopGroupStateStyle(stopGroup);

  return (
    <Column gap="tinyGap">
      {!isNext && (
        <TextButton
          label={manifest.isActive ? 'Back to next stop' : 'Back to trip'}
          icon="chevron-back"
          onPress={onShowNext}
          style={styles.backButton}
        />
      )}
      <Row isSpread wraps gap="tinyGap" style={styles.overlineRow}>
        <AppText variant="overline" tone="neutral">
          {joinDetails([
            isNext && isOpen && 'Next',
            `${STOP_TYPE_STYLES[type].label} ${formatTime(scheduledAt, organization)}`,
          ])}
        </AppText>
        {chipStyle && <StatusChip {...chipStyle} />}
      </Row>
      <PanelTitle text={formatStopGroupTitle(stopGroup)} />
      {Boolean(details) && (
        <AppText variant="subtitle" tone="neutral" style={styles.details}>
          {details}
        </AppText>
      )}
      {Boolean(needs) && (
        <IconLine
          icon={rider.usesWheelchair ? 'accessibility' : 'information-circle'}
          tone="accent"
          text={needs}
        />
      )}
      {Boolean(waitStart) && <WaitTimer startedAt={waitStart} />}
      {!waitStart && isOpen && manifest.isActive && <ApproachLine stopGroup={stopGroup} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  backButton: { alignSelf: 'flex-start' },
  overlineRow: { minHeight: 24 },
  details: { fontFamily: fontFamilies.regular },
});
