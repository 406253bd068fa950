import { formatCount, formatPlace } from '@ridebell/domain';
import Avatar from '../../../components/display/Avatar';
import ListRow from '../../../components/display/ListRow';
import StatusChip from '../../../components/display/StatusChip';
import { joinDetails } from '../../../utils/text';
import { IMPORT_ACTION_STYLES } from './ImportCounts';

export default function PreviewRiderRow({ rider }) {
  const { name, defaultPickup, defaultDropoff, defaultEscortCount, externalId } = rider;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails([
        externalId && `ID ${externalId}`,
        defaultPickup && formatPlace(defaultPickup),
        defaultDropoff && `To ${formatPlace(defaultDropoff)}`,
        rider.clientName,
        rider.usesWheelchair && 'Wheelchair',
        defaultEscortCount > 0 && formatCount(defaultEscortCount, 'escort'),
        rider.needs,
      ])}
      trailing={<StatusChip {...IMPORT_ACTION_STYLES[rider.action]} />}
    />
  );
}
