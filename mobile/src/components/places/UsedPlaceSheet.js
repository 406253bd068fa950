import { formatPlace, getPlaceKey } from '@ridebell/domain';
import { useState } from 'react';
import { useUsedPlaces } from '../../hooks/usePlaces';
import IconTile from '../display/IconTile';
import ListRow from '../display/ListRow';
import EmptyState from '../feedback/EmptyState';
import QueryList from '../lists/QueryList';
import SearchSheet from '../sheets/SearchSheet';

function getRowKey(place) {
  return [getPlaceKey(place), place.label, place.address].join('|');
}

/** Picks one of the pinned places that the organization already uses. */
export default function UsedPlaceSheet({ onChoose, onClose }) {
  const [search, setSearch] = useState('');
  const query = useUsedPlaces(search);

  function choosePlace(place) {
    onClose();
    onChoose(place);
  }

  return (
    <SearchSheet
      title="Saved places"
      subtitle="Most used first"
      searchLabel="Search places"
      onSearch={setSearch}
      onClose={onClose}
    >
      <QueryList
        query={query}
        keyExtractor={getRowKey}
        emptyState={
          <EmptyState
            icon="location"
            tone="neutral"
            title={search ? `No place matches “${search}”` : 'No saved places yet'}
            message="The pinned places of your riders and group trips are listed here."
          />
        }
        renderRow={(place) => (
          <ListRow
            leading={<IconTile icon={place.label ? 'business' : 'location'} />}
            title={formatPlace(place)}
            subtitle={place.label && place.address}
            trailing={null}
            onPress={() => choosePlace(place)}
          />
        )}
      />
    </SearchSheet>
  );
}
