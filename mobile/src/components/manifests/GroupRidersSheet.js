import { formatCount } from '@ridebell/domain';
import { formatRiderNeeds } from '../../utils/stopText';
import { joinDetails } from '../../utils/text';
import ListRow from '../display/ListRow';
import EmptyState from '../feedback/EmptyState';
import ScrollContent from '../layout/ScrollContent';
import ModalSheet from '../sheets/ModalSheet';
import RiderAvatar from './RiderAvatar';

export default function GroupRidersSheet({ manifest, onClose }) {
  const { riders, peakPassengerCount, vehicle } = manifest;
  return (
    <ModalSheet
      title={formatCount(peakPassengerCount, 'rider')}
      subtitle={joinDetails([vehicle?.label, `${riders.length} listed by name`])}
      onClose={onClose}
    >
      <ScrollContent>
        {riders.length === 0 && (
          <EmptyState icon="people-outline" tone="neutral" title="This group has no rider list" />
        )}
        {riders.map((rider) => (
          <ListRow
            key={rider.id}
            leading={<RiderAvatar rider={rider} />}
            title={rider.name}
            subtitle={formatRiderNeeds({ rider })}
            subtitleLineCount={0}
          />
        ))}
      </ScrollContent>
    </ModalSheet>
  );
}
