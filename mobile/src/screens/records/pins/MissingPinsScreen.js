import { formatCount, formatList, hasCoordinates } from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/forms/SearchField';
import Column from '../../../components/layout/Column';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import PlaceEditorSheet from '../../../components/places/PlaceEditorSheet';
import { useSetAddressPin, useUnpinnedAddresses } from '../../../hooks/usePlaces';
import { spacing } from '../../../styles/tokens';
import { joinDetails } from '../../../utils/text';

const MAX_LISTED_NAMES = 2;

function formatAddressDetails({ address, label, riderCount, riderNames }) {
  const riders =
    riderCount > MAX_LISTED_NAMES ? formatCount(riderCount, 'rider') : formatList(riderNames);
  return joinDetails([label !== address && label, riders]);
}

function getPin(place) {
  return hasCoordinates(place) ? { lat: place.lat, lng: place.lng } : undefined;
}

/** The addresses without a map pin. One pin serves every rider at an address. */
export default function MissingPinsScreen() {
  const [search, setSearch] = useState('');
  const [editedEntry, setEditedEntry] = useState(null);
  const [lastPinnedEntry, setLastPinnedEntry] = useState(null);
  const query = useUnpinnedAddresses(search);
  const pinning = useSetAddressPin();
  const addressCount = query.data?.totalCount ?? 0;

  async function savePin(place) {
    const pin = getPin(place);
    const { address } = editedEntry;
    await pinning.mutateAsync({ address, pin, previousPin: getPin(editedEntry) });
    setLastPinnedEntry({ ...editedEntry, ...pin });
  }

  const emptyState = search ? (
    <EmptyState icon="search" tone="neutral" title={`No address matches “${search}”`} />
  ) : (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Every address has a map pin"
      message="Your riders are ready for manifests and schedules."
    />
  );

  return (
    <Screen
      title="Map pins"
      overline={addressCount > 0 && `${formatCount(addressCount, 'address', 'addresses')} left`}
    >
      <Column hasScreenPadding style={styles.search}>
        <SearchField label="Search addresses" onSearch={setSearch} />
        {lastPinnedEntry && (
          <Banner
            tone="success"
            title={`Pin set for ${lastPinnedEntry.address}`}
            action={{ label: 'Adjust', onPress: () => setEditedEntry(lastPinnedEntry) }}
          />
        )}
      </Column>
      <QueryList
        query={query}
        keyExtractor={(entry) => entry.address}
        emptyState={query.isPlaceholderData ? null : emptyState}
        renderRow={(entry) => (
          <ListRow
            leading={<IconTile icon="location-outline" size={44} />}
            title={entry.address}
            subtitle={formatAddressDetails(entry)}
            onPress={() => setEditedEntry(entry)}
          />
        )}
      />
      {editedEntry && (
        <PlaceEditorSheet
          title={editedEntry.address}
          subtitle={formatAddressDetails(editedEntry)}
          place={editedEntry}
          isPinRequired
          isAddressFixed
          onSave={savePin}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.gap },
});
