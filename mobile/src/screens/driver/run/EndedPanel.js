import { useNavigation } from '@react-navigation/native';
import { formatCount, formatTimeRange } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import AppText from '../../../components/display/AppText';
import IconTile from '../../../components/display/IconTile';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { joinDetails } from '../../../utils/text';

function formatOutcome({ kind, stops, peakPassengerCount }) {
  if (kind === 'group') return formatCount(peakPassengerCount, 'rider');
  const [doneCount, noShowCount, cancelledCount] = ['done', 'no_show', 'cancelled'].map(
    (state) => stops.filter((stop) => stop.type === 'pickup' && stop.state === state).length,
  );
  return joinDetails([
    `${doneCount} dropped off`,
    noShowCount > 0 && formatCount(noShowCount, 'no-show'),
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  ]);
}

export default function EndedPanel({ manifest, isLocked }) {
  const navigation = useNavigation();
  const organization = useOrganization();
  const isCompleted = manifest.status === 'completed';
  return (
    <>
      <Row gap="card">
        <IconTile
          icon={isCompleted ? 'checkmark-done' : 'close'}
          tone={isCompleted ? 'success' : 'danger'}
          size={60}
        />
        <Column gap="none" fills>
          {isCompleted && (
            <AppText variant="overline" tone="neutral">
              {formatTimeRange(manifest.startedAt, manifest.endedAt, organization)}
            </AppText>
          )}
          <AppText variant="title" accessibilityRole="header" accessibilityLiveRegion="polite">
            {isCompleted ? 'Trip complete' : 'Trip cancelled'}
          </AppText>
          <AppText tone="neutral">
            {isCompleted
              ? formatOutcome(manifest)
              : (manifest.cancellationNote ?? 'No stops are left to serve.')}
          </AppText>
        </Column>
      </Row>
      <PillButton
        label="Back to Today"
        size="large"
        disabled={isLocked}
        onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
      />
    </>
  );
}
