import { formatPlace, formatTime, listRides } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import PillButton from '../../../components/controls/PillButton';
import ListRow from '../../../components/display/ListRow';
import EmptyState from '../../../components/feedback/EmptyState';
import ScrollContent from '../../../components/layout/ScrollContent';
import RiderAvatar from '../../../components/manifests/RiderAvatar';
import ModalSheet from '../../../components/sheets/ModalSheet';
import { useOrganization } from '../../../context/SessionProvider';
import { touchTargets } from '../../../styles/tokens';
import { formatRiderNeeds } from '../../../utils/stopText';
import { joinDetails } from '../../../utils/text';
import { useTapGuard } from '../useTapGuard';

/** The riders on board, each with a Check-out for one who leaves before their stop. */
export default function OnboardSheet({ manifest, onRecord, onClose }) {
  const organization = useOrganization();
  const rides = listRides(manifest.stops).filter(({ pickup }) => pickup.state === 'onboard');
  const isLocked = useTapGuard(rides.length);

  function renderRide({ pickup, dropoff }) {
    // A check-out at the dropoff would also record an arrival there.
    const stopId = dropoff?.state === 'arrived' ? dropoff.id : pickup.id;
    return (
      <ListRow
        key={pickup.id}
        leading={<RiderAvatar rider={pickup.rider} />}
        title={pickup.rider.name}
        subtitle={joinDetails([
          dropoff &&
            `${formatPlace(dropoff.place)} ${formatTime(dropoff.scheduledAt, organization)}`,
          formatRiderNeeds(pickup),
        ])}
        subtitleLineCount={0}
        trailing={
          <PillButton
            label="Check-out"
            accessibilityLabel={`Check-out ${pickup.rider.name}`}
            variant="secondary"
            size="small"
            disabled={isLocked}
            onPress={() => onRecord([{ kind: 'check_out', stopId }])}
            style={styles.button}
          />
        }
      />
    );
  }

  return (
    <ModalSheet title="On board" subtitle={manifest.vehicle.label} onClose={onClose}>
      <ScrollContent>
        {rides.length === 0 && (
          <EmptyState icon="people-outline" tone="neutral" title="Nobody is on board" />
        )}
        {rides.map(renderRide)}
      </ScrollContent>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTargets.driver },
});
