import QueryStatus from '../../../components/feedback/QueryStatus';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useRecord } from '../../../hooks/useRecords';
import RecordForm from './RecordForm';

/** Edits the record `recordId` of `recordType`, or without a `recordId` adds one. */
export default function RecordEditorScreen({ route }) {
  const { recordType, recordId } = route.params;
  const query = useRecord(recordType, recordId);

  if (recordId && !query.data) {
    return (
      <Screen title={`Edit ${recordType}`}>
        <ScrollContent>
          <QueryStatus query={query} />
        </ScrollContent>
      </Screen>
    );
  }
  return <RecordForm key={recordId ?? recordType} recordType={recordType} record={query.data} />;
}
