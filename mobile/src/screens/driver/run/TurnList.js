import { useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import MapSheetList from '../../../components/sheets/MapSheetList';
import { useOrganization } from '../../../context/SessionProvider';
import TurnRow from './TurnRow';

function createSectionRows(title, stopGroups) {
  return stopGroups.map((stopGroup, index) => ({
    id: stopGroup.id,
    stopGroup,
    sectionTitle: index === 0 ? title : null,
    isLast: index === stopGroups.length - 1,
  }));
}

function listTurnRows(stopGroups, currentGroup) {
  const otherGroups = stopGroups.filter((stopGroup) => stopGroup !== currentGroup);
  const openGroups = otherGroups.filter((stopGroup) => stopGroup.isOpen);
  const closedGroups = otherGroups.filter((stopGroup) => !stopGroup.isOpen);
  const openRows = createSectionRows(currentGroup ? 'Then' : 'Stops', openGroups).map(
    (row, index) => ({ ...row, origin: (openGroups[index - 1] ?? currentGroup)?.place }),
  );
  return [...openRows, ...createSectionRows('Trip log', closedGroups)];
}

/** Every stop but the current one: first the open ones with the leg to each, then the others. */
export default function TurnList({ listRef, header, stopGroups, currentGroup, onSelectGroup }) {
  const insets = useSafeAreaInsets();
  const { timeZone } = useOrganization();
  const rows = useMemo(() => listTurnRows(stopGroups, currentGroup), [stopGroups, currentGroup]);
  return (
    <MapSheetList
      ref={listRef}
      query={{ data: { items: rows } }}
      gap="none"
      header={header}
      renderRow={(row) => <TurnRow {...row} onPress={() => onSelectGroup(row.id)} />}
      footer={
        <View style={{ paddingBottom: insets.bottom }}>
          <TimeZoneNotice timeZone={timeZone} />
        </View>
      }
    />
  );
}
