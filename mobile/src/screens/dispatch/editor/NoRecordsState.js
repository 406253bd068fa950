import EmptyState from '../../../components/feedback/EmptyState';
import { RECORD_TYPES } from '../../../utils/recordTypes';

/** A picker's empty state, which leads to adding the missing record. */
export default function NoRecordsState({ recordType, isFiltered, onAdd }) {
  return (
    <EmptyState
      icon={RECORD_TYPES[recordType].icon}
      tone={isFiltered ? 'neutral' : 'accent'}
      title={isFiltered ? `No ${recordType} matches` : `No ${recordType}s yet`}
      message="Add one now. This trip stays as you left it."
      action={{ label: `Add a ${recordType}`, variant: 'secondary', onPress: onAdd }}
    />
  );
}
