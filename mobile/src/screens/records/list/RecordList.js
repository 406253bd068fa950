import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import SearchField from '../../../components/forms/SearchField';
import Column from '../../../components/layout/Column';
import QueryList from '../../../components/lists/QueryList';
import { useRecordList } from '../../../hooks/useRecords';
import { spacing } from '../../../styles/tokens';
import RecordListEmptyState from './RecordListEmptyState';
import RecordRow from './RecordRow';

/** A searchable list of one record type. `header` is shown only above the whole list. */
export default function RecordList({ recordType, filters = {}, filterControls, header }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useRecordList(recordType, { ...filters, search });
  const isFiltered = Object.values(filters).some(Boolean);
  const isNarrowed = search !== '' || isFiltered;
  const hasNoRecords = !isNarrowed && !query.isPlaceholderData && query.data?.items.length === 0;

  function openRecord({ id }) {
    if (recordType === 'rider') navigation.navigate('RiderDetail', { riderId: id });
    else navigation.navigate('RecordEditor', { recordType, recordId: id });
  }

  return (
    <>
      <Column gap="tinyGap" hasScreenPadding style={styles.search}>
        <SearchField label={`Search ${recordType}s`} onSearch={setSearch} />
        {!hasNoRecords && filterControls}
      </Column>
      <QueryList
        query={query}
        header={Boolean(query.data) && !isNarrowed && header}
        renderRow={(record) => (
          <RecordRow recordType={recordType} record={record} onPress={() => openRecord(record)} />
        )}
        emptyState={
          !query.isPlaceholderData ? (
            <RecordListEmptyState recordType={recordType} search={search} isFiltered={isFiltered} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.gap },
});
