import { formatTime, hasCoordinates, isRepeatingPlan } from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import OptionRow from '../../../../components/controls/OptionRow';
import AppText from '../../../../components/display/AppText';
import NoticeStrip from '../../../../components/feedback/NoticeStrip';
import PaddedList from '../../../../components/lists/PaddedList';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import {
  formatRowSubtitle,
  formatRowTitle,
  getRowTone,
} from '../../../../components/stops/stopRows';
import { useServices } from '../../../../context/ServicesProvider';
import { spacing } from '../../../../styles/tokens';
import StopNumber from './StopNumber';

export default function StopMapSheet({ editor, onClose }) {
  const { plan, organization, stopRows } = editor;
  const { MapView, MapMarker, MapLine } = useServices().adapters.map;
  const [selectedId, setSelectedId] = useState(null);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const rows = stopRows.map((row, index) => ({ ...row, number: index + 1 }));
  const pinnedRows = rows.filter((row) => hasCoordinates(row.stops[0].place));
  const points = pinnedRows.map((row) => row.stops[0].place);

  function renderRow(row) {
    return (
      <OptionRow
        leading={<StopNumber number={row.number} tone={getRowTone(row)} />}
        title={formatRowTitle(row)}
        titleTone={row.id === selectedId ? 'accent' : undefined}
        subtitle={
          pinnedRows.includes(row)
            ? formatRowSubtitle(row, isRepeatingPlan(plan))
            : 'Needs a map pin'
        }
        trailing={
          <AppText variant="label">{formatTime(row.stops[0].scheduledAt, organization)}</AppText>
        }
        isSelected={row.id === selectedId}
        onPress={() => setSelectedId(row.id)}
        style={styles.row}
      />
    );
  }

  return (
    <ModalSheet
      isTall
      title="Map"
      subtitle="The line shows the order, not the roads"
      onClose={onClose}
    >
      <MapView
        accessibilityLabel="Map of the stops"
        fitPoints={points}
        onLoadFailure={() => setHasMapFailed(true)}
        style={styles.map}
      >
        <MapLine points={points} />
        {pinnedRows.map((row) => (
          <MapMarker
            key={row.id}
            point={row.stops[0].place}
            number={row.number}
            tone={getRowTone(row)}
            label={row.id === selectedId ? formatRowTitle(row) : undefined}
            isSelected={row.id === selectedId}
            accessibilityLabel={`Stop ${row.number}, ${formatRowTitle(row)}`}
            onPress={() => setSelectedId(row.id)}
          />
        ))}
      </MapView>
      {hasMapFailed && (
        <NoticeStrip icon="map-outline" tone="neutral" text="The map couldn't load" />
      )}
      <PaddedList items={rows} renderRow={renderRow} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1.4, marginTop: spacing.smallGap },
  row: { paddingBottom: spacing.gap },
});
