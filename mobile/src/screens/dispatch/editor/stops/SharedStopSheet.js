import { formatPlace, isRepeatingPlan } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import PillButton from '../../../../components/controls/PillButton';
import Avatar from '../../../../components/display/Avatar';
import ListRow from '../../../../components/display/ListRow';
import Column from '../../../../components/layout/Column';
import Section from '../../../../components/layout/Section';
import PaddedList from '../../../../components/lists/PaddedList';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import {
  formatRowSubtitle,
  formatRowTitle,
  formatStopTraits,
} from '../../../../components/stops/stopRows';
import { spacing } from '../../../../styles/tokens';
import StopFields from './StopFields';

/** Edits the stops at one place and time together, and leads to each rider's own stop. */
export default function SharedStopSheet({ editor, stopIds, onClose }) {
  const { plan, openSheet } = editor;
  const stops = plan.stops.filter((stop) => stopIds.includes(stop.id));

  function renderStop(stop) {
    const name = stop.rider?.name ?? formatPlace(stop.place);
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={formatStopTraits(stop, isRepeatingPlan(plan))}
        onPress={() => openSheet('stop', { stopId: stop.id })}
        style={styles.row}
      />
    );
  }

  return (
    <ModalSheet
      isTall
      title={formatRowTitle({ stops })}
      subtitle={formatRowSubtitle({ stops })}
      footer={<PillButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <PaddedList
        items={stops}
        header={
          <Column>
            <StopFields editor={editor} stops={stops} />
            <Section title="Change one rider" />
          </Column>
        }
        renderRow={renderStop}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gap },
});
