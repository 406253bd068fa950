import {
  findStartAction,
  formatCount,
  formatDuration,
  listOverdueCheckOuts,
} from '@ridebell/domain';
import Banner from '../../../../components/feedback/Banner';
import { useOrganization } from '../../../../context/SessionProvider';
import { getCurrentInstant } from '../../../../hooks/useClock';
import { useLivePosition } from '../../../../hooks/useRealtime';
import { PROBLEM_STYLES } from '../../../../utils/statusStyles';
import { formatManifestTime, formatRiderNames, listOnboardPickups } from '../detailText';

function buildOnboardBanner(pickups, advice, commands) {
  return {
    title: `${formatCount(pickups.length, 'rider')} still on board`,
    message: `${formatRiderNames(pickups)}. ${advice}`,
    action: { label: 'Check out', onPress: () => commands.checkOutRiders(pickups) },
  };
}

const BANNER_BUILDERS = {
  cancelled_with_riders: ({ manifest, commands }) =>
    buildOnboardBanner(
      listOnboardPickups(manifest),
      'Tell the driver where to take them.',
      commands,
    ),

  check_out_overdue: ({ manifest, commands, formatInstant }) =>
    buildOnboardBanner(
      listOverdueCheckOuts(manifest, getCurrentInstant()).map(({ pickup }) => pickup),
      `Due off at ${formatInstant(manifest.checkOutDueAt)}. Have the driver check the vehicle.`,
      commands,
    ),

  not_started: ({ manifest, commands, formatInstant }) => ({
    title: 'Not started',
    message: `${manifest.driver.name} was due at the first stop at ${formatInstant(manifest.nextStopAt)}.`,
    action: {
      label: 'Record Start',
      onPress: () => commands.startAction(findStartAction(manifest, getCurrentInstant())),
    },
  }),

  sharing_overdue: () => ({
    title: 'Overdue',
    message: 'Nobody ended this trip, so location sharing stopped. Record what happened to end it.',
  }),

  no_gps: ({ manifest, position, formatInstant }) => ({
    title: position ? `No GPS since ${formatInstant(position.at)}` : 'No GPS',
    message: `If ${manifest.driver.name}'s phone is down, record the trip here as they call in.`,
  }),

  // A new position arrives up to a second before the problems are listed again.
  late: ({ position }) => ({
    title:
      position?.delayMinutes > 0
        ? `Running ${formatDuration(position.delayMinutes)} late`
        : 'Running late',
    message: 'Linked guardians get a delay alert.',
  }),
};

/** Explains a problem, with its fix. The summary card shows 'delayed' as the group's status. */
export default function ProblemBanner({ problem, manifest, commands }) {
  const organization = useOrganization();
  const position = useLivePosition(manifest.id);
  if (problem === 'delayed') return null;

  const formatInstant = (instant) => formatManifestTime(instant, manifest, organization);
  const banner = BANNER_BUILDERS[problem]({ manifest, position, commands, formatInstant });
  return <Banner tone={PROBLEM_STYLES[problem].tone} {...banner} />;
}
