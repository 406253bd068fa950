import Avatar from '../display/Avatar';
import IconTile from '../display/IconTile';

const SIZE = 36;

/** A rider's initials, or the accessibility icon for one who uses a wheelchair. */
export default function RiderAvatar({ rider }) {
  if (rider.usesWheelchair) return <IconTile icon="accessibility" tone="info" size={SIZE} />;
  return <Avatar name={rider.name} size={SIZE} />;
}
