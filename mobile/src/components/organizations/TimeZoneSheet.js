import { useState } from 'react';
import { searchTimeZones } from '../../utils/timeZones';
import OptionRow from '../controls/OptionRow';
import EmptyState from '../feedback/EmptyState';
import ItemList from '../lists/ItemList';
import SearchSheet from '../sheets/SearchSheet';

export default function TimeZoneSheet({ value, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const timeZones = searchTimeZones(search, value);

  function chooseTimeZone(timeZone) {
    onClose();
    onChange(timeZone);
  }

  const emptyState = (
    <EmptyState
      icon="globe"
      tone="neutral"
      title={`No time zone matches “${search}”`}
      message="Try your country, or a name such as Eastern."
    />
  );
  return (
    <SearchSheet
      title="Time zone"
      searchLabel="Search city, country or zone"
      onSearch={setSearch}
      onClose={onClose}
    >
      <ItemList
        items={timeZones}
        footer={timeZones.length === 0 ? emptyState : null}
        renderRow={({ id, city, description }) => (
          <OptionRow
            title={city}
            subtitle={description}
            isSelected={id === value}
            onPress={() => chooseTimeZone(id)}
          />
        )}
      />
    </SearchSheet>
  );
}
