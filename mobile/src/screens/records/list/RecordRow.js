import { needsMapPin } from '@ridebell/domain';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import RecordIcon from '../../../components/records/RecordIcon';
import { RECORD_TYPES } from '../../../utils/recordTypes';
import { joinDetails } from '../../../utils/text';

function findStatusStyle(record) {
  if (record.active === false) return { label: 'Inactive', tone: 'neutral' };
  if (needsMapPin(record)) return { label: 'No pin', tone: 'accent' };
  if (record.formerPlaces) return { label: 'Moved', tone: 'accent' };
  if (record.usesWheelchair) return { label: 'Wheelchair', tone: 'info' };
  return undefined;
}

export default function RecordRow({ recordType, record, onPress }) {
  const { getTitle, getSubtitle } = RECORD_TYPES[recordType];
  const statusStyle = findStatusStyle(record);
  const tone = record.active === false ? 'neutral' : undefined;
  const subtitle = getSubtitle(record);
  return (
    <ListRow
      leading={<RecordIcon recordType={recordType} record={record} tone={tone} />}
      title={getTitle(record)}
      titleTone={tone}
      subtitle={subtitle}
      trailing={statusStyle && <StatusChip {...statusStyle} />}
      accessibilityHint={joinDetails([statusStyle?.label, subtitle])}
      onPress={onPress}
    />
  );
}
