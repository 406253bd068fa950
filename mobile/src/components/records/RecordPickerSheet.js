import { useState } from 'react';
import { useRecordList } from '../../hooks/useRecords';
import { RECORD_TYPES } from '../../utils/recordTypes';
import OptionRow from '../controls/OptionRow';
import EmptyState from '../feedback/EmptyState';
import QueryList from '../lists/QueryList';
import SearchSheet from '../sheets/SearchSheet';
import RecordIcon from './RecordIcon';

/** Picks one record of the organization. `noneLabel` adds a first choice that picks null. */
export default function RecordPickerSheet({
  recordType,
  title,
  subtitle,
  selectedId,
  noneLabel,
  onChange,
  onClose,
}) {
  const [search, setSearch] = useState('');
  const query = useRecordList(recordType, { search });
  const { icon, getTitle, getSubtitle } = RECORD_TYPES[recordType];

  function chooseRecord(record) {
    onClose();
    onChange(record);
  }

  return (
    <SearchSheet
      title={title}
      subtitle={subtitle}
      searchLabel={`Search ${recordType}s`}
      onSearch={setSearch}
      onClose={onClose}
    >
      <QueryList
        query={query}
        header={
          noneLabel && (
            <OptionRow
              title={noneLabel}
              isSelected={!selectedId}
              onPress={() => chooseRecord(null)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={icon}
            tone="neutral"
            title={search ? `No ${recordType} matches “${search}”` : `No ${recordType}s yet`}
          />
        }
        renderRow={(record) => (
          <OptionRow
            leading={<RecordIcon recordType={recordType} record={record} />}
            title={getTitle(record)}
            subtitle={getSubtitle(record)}
            isSelected={record.id === selectedId}
            onPress={() => chooseRecord(record)}
          />
        )}
      />
    </SearchSheet>
  );
}
