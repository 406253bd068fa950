import { filterBoardEntries, sortBoardEntries, sortBy } from '@ridebell/domain';
import { useCallback, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineStrip from '../../../components/feedback/OfflineStrip';
import MapSheetLayout from '../../../components/sheets/MapSheetLayout';
import { useOrganization } from '../../../context/SessionProvider';
import { useBoardEntries } from '../../../hooks/useBoardEntries';
import { useToday } from '../../../hooks/useClock';
import { useDayManifests } from '../../../hooks/useManifests';
import BoardFilters from './BoardFilters';
import BoardHeader from './BoardHeader';
import BoardList from './BoardList';
import { useFleetCamera } from './useFleetCamera';
import VehicleMarkers from './VehicleMarkers';

const NO_MANIFESTS = [];
const IN_PROGRESS = { status: 'in_progress' };
const SHEET_FRACTION = 0.62;
const IDLE_SHEET_FRACTION = 0.88;

export default function BoardScreen() {
  const insets = useSafeAreaInsets();
  const organization = useOrganization();
  const today = useToday(organization.timeZone);
  const query = useDayManifests(today);
  const entries = useBoardEntries(query.data ?? NO_MANIFESTS, organization.id);
  const [filters, setFilters] = useState({});
  const [selectedId, setSelectedId] = useState(null);
  const sheetRef = useRef(null);
  const listRef = useRef(null);

  const onRoadCount = query.data && filterBoardEntries(entries, IN_PROGRESS).length;
  const matchingEntries = filterBoardEntries(entries, filters);
  const mappedEntries = filterBoardEntries(matchingEntries, IN_PROGRESS);
  const { hasMap, mapProps, fitVehicles } = useFleetCamera(mappedEntries);

  const selectManifest = useCallback((manifestId) => {
    setSelectedId(manifestId);
    sheetRef.current.snapToIndex(1);
    listRef.current.scrollToTop();
  }, []);

  function changeFilters(nextFilters) {
    setFilters(nextFilters);
    setSelectedId(null);
    fitVehicles();
    listRef.current.scrollToTop();
  }

  return (
    <MapSheetLayout
      sheetRef={sheetRef}
      sheetFraction={onRoadCount === 0 ? IDLE_SHEET_FRACTION : SHEET_FRACTION}
      topInset={insets.top}
      mapProps={{
        ...mapProps,
        accessibilityLabel: 'Map of vehicles on the road',
        onPress: () => setSelectedId(null),
      }}
      mapContent={
        <VehicleMarkers entries={mappedEntries} selectedId={selectedId} onSelect={selectManifest} />
      }
    >
      <BoardHeader
        today={today}
        onRoadCount={onRoadCount}
        hasMap={hasMap}
        onFitVehicles={fitVehicles}
      >
        {entries.length > 0 && (
          <BoardFilters entries={entries} filters={filters} onChange={changeFilters} />
        )}
      </BoardHeader>
      <OfflineStrip />
      <BoardList
        ref={listRef}
        query={query}
        today={today}
        entries={sortBy(sortBoardEntries(matchingEntries), ({ id }) => (id === selectedId ? 0 : 1))}
        selectedId={selectedId}
        onClearFilters={() => changeFilters({})}
      />
    </MapSheetLayout>
  );
}
