import { RECORD_TYPES } from '../../utils/recordTypes';
import EmptyState from '../feedback/EmptyState';

/** A picker's empty state, which leads to adding the missing record. */
export default function NoRecordsState({ recordType, isFiltered, onAdd }) {
  return (
    <EmptyState
      icon={RECORD_TYPES[recordType].icon}
      tone={isFiltered ? 'neutral' : 'accent'}
      title={isFiltered ? `No ${recordType} matches` : `No ${recordType}s yet`}
      message="Add one now. What you have entered is kept."
      action={{ label: `Add a ${recordType}`, variant: 'secondary', onPress: onAdd }}
    />
  );
}
