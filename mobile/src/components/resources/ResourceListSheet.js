import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Section from '../layout/Section';
import QueryList from '../lists/QueryList';
import NoRecordsState from '../records/NoRecordsState';
import SearchSheet from '../sheets/SearchSheet';
import ResourceRow from './ResourceRow';
import { listResourceRows } from './resourceRows';

function getRowType(row) {
  return row.resource ? 'resource' : 'heading';
}

/**
 * A searchable list of the `classifications` of drivers or vehicles, with the states of the `query`
 * that they come from. `isFiltered` means that the caller has left some records out.
 */
export default function ResourceListSheet({
  resourceType,
  query,
  classifications,
  selectedId,
  isFiltered = false,
  isDisabled = false,
  onChoose,
  ...sheetProps
}) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');

  function renderRow(row) {
    if (!row.resource) return <Section title={row.heading} />;
    return (
      <ResourceRow
        row={row}
        resourceType={resourceType}
        isSelected={row.id === selectedId}
        disabled={isDisabled}
        onPress={() => onChoose(row.resource)}
      />
    );
  }

  return (
    <SearchSheet searchLabel={`Search ${resourceType}s`} onSearch={setSearch} {...sheetProps}>
      <QueryList
        query={query}
        items={listResourceRows(classifications, resourceType, search)}
        canRefresh={false}
        getItemType={getRowType}
        renderRow={renderRow}
        emptyState={
          <NoRecordsState
            recordType={resourceType}
            isFiltered={isFiltered || search !== ''}
            onAdd={() => navigation.navigate('RecordEditor', { recordType: resourceType })}
          />
        }
      />
    </SearchSheet>
  );
}
