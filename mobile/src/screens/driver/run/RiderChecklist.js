import { formatTime } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import CheckRow from '../../../components/controls/CheckRow';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import Card from '../../../components/layout/Card';
import RiderAvatar from '../../../components/manifests/RiderAvatar';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { colors, spacing, touchTargets } from '../../../styles/tokens';
import { STOP_STATE_STYLES } from '../../../utils/statusStyles';
import { formatRiderNeeds } from '../../../utils/stopText';
import { joinDetails } from '../../../utils/text';

/** The riders of a shared stop. One who has no action left shows their state instead of a checkbox. */
export default function RiderChecklist({ stops, selectableStopIds, selectedStopIds, onChange }) {
  const { device } = useServices().adapters;
  const organization = useOrganization();
  const checkedIds = selectableStopIds.filter((id) => selectedStopIds.includes(id));
  const areAllChecked = checkedIds.length === selectableStopIds.length;
  const haveDifferentTimes = stops[0].scheduledAt !== stops.at(-1).scheduledAt;

  function changeSelection(stopIds) {
    device.playHapticFeedback('tap');
    onChange(stopIds);
  }

  function renderRider(stop) {
    const rowProps = {
      leading: <RiderAvatar rider={stop.rider} />,
      title: stop.rider.name,
      subtitle: joinDetails([
        haveDifferentTimes && formatTime(stop.scheduledAt, organization),
        formatRiderNeeds(stop),
      ]),
      // A rider's needs are never cut off.
      subtitleLineCount: 0,
      style: styles.row,
    };
    if (!selectableStopIds.includes(stop.id)) {
      const chip = <StatusChip {...STOP_STATE_STYLES[stop.state]} />;
      return <ListRow key={stop.id} trailing={chip} {...rowProps} />;
    }
    const isChecked = checkedIds.includes(stop.id);
    const toggledIds = isChecked
      ? checkedIds.filter((id) => id !== stop.id)
      : [...checkedIds, stop.id];
    return (
      <CheckRow
        key={stop.id}
        isChecked={isChecked}
        onPress={() => changeSelection(toggledIds)}
        {...rowProps}
      />
    );
  }

  return (
    <Card style={styles.card}>
      {selectableStopIds.length > 0 && (
        <CheckRow
          title="Select all"
          titleTone="accent"
          subtitle={`${checkedIds.length} of ${selectableStopIds.length} selected`}
          isChecked={areAllChecked}
          onPress={() => changeSelection(areAllChecked ? [] : selectableStopIds)}
          style={[styles.row, styles.selectAllRow]}
        />
      )}
      {stops.map(renderRider)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, paddingVertical: spacing.tinyGap },
  row: { minHeight: touchTargets.driver, paddingVertical: spacing.tinyGap },
  selectAllRow: { borderBottomWidth: 1, borderBottomColor: colors.divider },
});
