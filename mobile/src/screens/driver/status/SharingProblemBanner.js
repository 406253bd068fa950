import { isSharingOverdue, MINUTE_MS } from '@ridebell/domain';
import Banner from '../../../components/feedback/Banner';
import { useNow } from '../../../hooks/useClock';
import { useSharingState, useStartSharing } from '../../../hooks/useLocationSharing';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useIsStable } from '../useIsStable';

// Sharing takes a moment to start, and that moment is not a problem to report.
const DISPLAY_DELAY_MS = 400;

const PROBLEMS = {
  off: { message: "Dispatch and riders can't see this trip.", actionLabel: 'Share' },
  permission_needed: { message: 'Ridebell needs your permission.', actionLabel: 'Allow' },
  permission_denied: { message: 'Allow location for Ridebell.', actionLabel: 'Settings' },
  services_off: { message: 'Turn on Location on this phone.', actionLabel: 'Try again' },
  failed: { message: "The phone couldn't start its GPS.", actionLabel: 'Try again' },
  overdue: { message: 'This trip is overdue. Sharing resumes when you record a stop.' },
};

/** Says why the phone shares no position with a manifest in progress, and offers the fix. */
export default function SharingProblemBanner({ manifest }) {
  const now = useNow(MINUTE_MS);
  const sharingState = useSharingState();
  const startSharing = useStartSharing();
  const { openSettings } = useExternalApps();
  const inactiveStatus = isSharingOverdue(manifest, now) ? 'overdue' : 'off';
  const status = sharingState.manifestId === manifest.id ? sharingState.status : inactiveStatus;
  const problem = manifest.status === 'in_progress' ? PROBLEMS[status] : undefined;
  const isStable = useIsStable(status, DISPLAY_DELAY_MS);
  if (!problem || (status === 'off' && !isStable)) return null;

  const onPress = status === 'permission_denied' ? openSettings : () => startSharing(manifest.id);
  return (
    <Banner
      icon="navigate-outline"
      title="Location isn't shared"
      message={problem.message}
      action={problem.actionLabel && { label: problem.actionLabel, onPress }}
    />
  );
}
