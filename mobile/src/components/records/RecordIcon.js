import { RECORD_TYPES } from '../../utils/recordTypes';
import Avatar from '../display/Avatar';
import IconTile from '../display/IconTile';

/** A person's initials, or the icon of a vehicle or client. */
export default function RecordIcon({ recordType, record, tone }) {
  const { icon, isPerson } = RECORD_TYPES[recordType];
  return isPerson ? (
    <Avatar name={record.name} tone={tone} />
  ) : (
    <IconTile icon={icon} tone={tone} size={44} />
  );
}
