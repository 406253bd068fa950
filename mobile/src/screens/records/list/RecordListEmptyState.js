import { useNavigation } from '@react-navigation/native';
import ShortcutCard from '../../../components/display/ShortcutCard';
import EmptyState from '../../../components/feedback/EmptyState';
import { RECORD_TYPES } from '../../../utils/recordTypes';

const PURPOSES = {
  vehicle: 'Every manifest is checked against the seats of its vehicle.',
  driver: 'Add a driver now, and invite them to the app when you are ready.',
  client: 'A client is a school, clinic or company that you drive for.',
  rider: 'Their usual pickup and drop-off fill in each new manifest.',
};

export default function RecordListEmptyState({ recordType, search, isFiltered }) {
  const navigation = useNavigation();

  if (search || isFiltered) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={`No ${recordType} matches ${search ? `“${search}”` : 'this filter'}`}
        message={isFiltered ? 'Choose All to see every rider.' : 'Try a part of the name.'}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={RECORD_TYPES[recordType].icon}
        title={`No ${recordType}s yet — add your first`}
        message={PURPOSES[recordType]}
        action={{
          label: `Add ${recordType}`,
          onPress: () => navigation.navigate('RecordEditor', { recordType }),
        }}
      />
      {recordType === 'rider' && (
        <ShortcutCard
          icon="cloud-upload"
          title="Import riders"
          subtitle="Add a whole roster from a spreadsheet"
          onPress={() => navigation.navigate('RiderImport')}
        />
      )}
    </>
  );
}
