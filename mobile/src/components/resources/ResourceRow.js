import { RECORD_TYPES } from '../../utils/recordTypes';
import { joinDetails } from '../../utils/text';
import OptionRow from '../controls/OptionRow';
import Icon from '../display/Icon';
import StatusChip from '../display/StatusChip';
import RecordIcon from '../records/RecordIcon';

const PROBLEM_LABELS = { busy: 'Overlaps', too_small: "Won't fit" };

function formatAvailableDetails({ resource, reason }, resourceType) {
  if (resourceType === 'vehicle') return joinDetails([`Holds ${resource.capacity}`, reason]);
  return joinDetails([reason, !resource.userId && 'No app account']);
}

export default function ResourceRow({ row, resourceType, isSelected, ...rowProps }) {
  const isAvailable = row.status === 'available';
  return (
    <OptionRow
      leading={
        <RecordIcon
          recordType={resourceType}
          record={row.resource}
          tone={isAvailable ? 'accent' : 'neutral'}
        />
      }
      title={RECORD_TYPES[resourceType].getTitle(row.resource)}
      subtitle={isAvailable ? formatAvailableDetails(row, resourceType) : row.reason}
      isSelected={isSelected}
      trailing={
        <>
          {!isAvailable && <StatusChip label={PROBLEM_LABELS[row.status]} tone="danger" />}
          {isSelected && <Icon name="checkmark" tone="accent" size={22} />}
        </>
      }
      {...rowProps}
    />
  );
}
