import {
  findStartAction,
  formatTime,
  isOpenStop,
  listStopActions,
  listStopGroups,
  MINUTE_MS,
} from '@ridebell/domain';
import ActionSheet from '../../../../components/sheets/ActionSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useNow } from '../../../../hooks/useClock';
import { STOP_TYPE_STYLES } from '../../../../utils/statusStyles';
import {
  formatStopGroupDetails,
  formatStopGroupTitle,
  getOnlyRider,
} from '../../../../utils/stopText';
import { joinDetails } from '../../../../utils/text';
import { buildMenuItem } from './actionText';

/** What dispatch can record for one rider's stop, or for everyone at a shared place. */
export default function StopActionSheet({ manifest, stopIds, commands, onClose }) {
  const organization = useOrganization();
  const now = useNow(MINUTE_MS);
  const stops = manifest.stops.filter((stop) => stopIds.includes(stop.id));
  // Another dispatcher's edit can remove the stops while the sheet is open.
  if (stops.length === 0) return null;

  const [stopGroup] = listStopGroups({ ...manifest, stops });
  const rider = getOnlyRider(stopGroup);
  const needsStart = manifest.status === 'scheduled' && stops.some(isOpenStop);
  const startAction = needsStart && findStartAction(manifest, now);
  const actions = [
    startAction && {
      ...buildMenuItem(startAction, commands),
      description: 'Needed before you record a stop for the driver',
    },
    ...listStopActions(manifest, stops, now).map((action) => buildMenuItem(action, commands)),
    rider && {
      label: 'View rider',
      description: 'Addresses and guardians',
      icon: 'person',
      tone: 'neutral',
      onPress: () => commands.openRider(rider.id),
    },
  ].filter(Boolean);
  const time = formatTime(stopGroup.scheduledAt, organization);
  return (
    <ActionSheet
      title={formatStopGroupTitle(stopGroup)}
      subtitle={joinDetails([
        `${STOP_TYPE_STYLES[stopGroup.type].label} at ${time}`,
        formatStopGroupDetails(stopGroup),
        actions.length === 0 && 'Nothing to record here now',
      ])}
      actions={actions}
      onClose={onClose}
    />
  );
}
