import { createUndoEvents, formatTime, listManifestUndoTargets } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import TextButton from '../../../components/controls/TextButton';
import AppText from '../../../components/display/AppText';
import Icon from '../../../components/display/Icon';
import Column from '../../../components/layout/Column';
import Row from '../../../components/layout/Row';
import { useOrganization } from '../../../context/SessionProvider';
import { colors, radii, spacing, touchTargets } from '../../../styles/tokens';
import { formatEventLabel, formatEventRiders } from '../../../utils/stopText';

const ACTION_TEXTS = {
  start_manifest: 'Started',
  arrive: 'Arrived',
  check_in: 'Checked in',
  check_out: 'Checked out',
  no_show: 'No-show',
  cancel_stop: 'Cancelled',
};
const MISSED_RIDE_KINDS = ['no_show', 'cancel_stop'];

/** The latest action with its Undo, unless it was at `stopGroup`, which has an Undo of its own. */
export default function LastActionRow({ manifest, stopGroup, isLocked, onRecord }) {
  const organization = useOrganization();
  const events = listManifestUndoTargets(manifest);
  const [event] = events;
  if (!event || stopGroup?.stops.some((stop) => stop.id === event.stopId)) return null;

  const riderNames = formatEventRiders(manifest, events);
  const isMissedRide = MISSED_RIDE_KINDS.includes(event.kind);
  return (
    <Row style={styles.row}>
      <Icon
        name={isMissedRide ? 'close-circle' : 'checkmark-circle'}
        tone={isMissedRide ? 'danger' : 'success'}
      />
      <Column gap="none" fills>
        <AppText variant="label">{`${ACTION_TEXTS[event.kind]} at ${formatTime(event.at, organization)}`}</AppText>
        {Boolean(riderNames) && (
          <AppText variant="caption" tone="neutral" numberOfLines={1}>
            {riderNames}
          </AppText>
        )}
      </Column>
      <TextButton
        label="Undo"
        accessibilityLabel={`Undo ${formatEventLabel(event)}`}
        icon="arrow-undo"
        disabled={isLocked}
        onPress={() => onRecord(createUndoEvents(events))}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.cardBackground,
  },
  button: { minHeight: touchTargets.driver, paddingHorizontal: spacing.card },
});
