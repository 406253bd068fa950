import { useNavigation } from '@react-navigation/native';
import { formatCount, formatTime } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import ManifestProgress from '../../../components/manifests/ManifestProgress';
import { useServices } from '../../../context/ServicesProvider';
import { useOrganization } from '../../../context/SessionProvider';
import { useLiveRun } from '../../../hooks/useDriverManifests';
import { joinDetails } from '../../../utils/text';
import CancellationBanner from '../status/CancellationBanner';
import SharingProblemBanner from '../status/SharingProblemBanner';
import DriverManifestCard from './DriverManifestCard';

/** A manifest in progress, or a cancelled one that still has riders on board. */
export default function ActiveManifestCard({ manifest }) {
  const navigation = useNavigation();
  const { positionPublisher } = useServices();
  const organization = useOrganization();
  const { id: manifestId, status, onboardCount, nextStopAt } = manifest;
  const openManifest = () => navigation.navigate('RunManifest', { manifestId });
  useLiveRun(manifestId);

  function resumeManifest() {
    positionPublisher.shareWithManifest(manifestId);
    openManifest();
  }

  if (status === 'cancelled') {
    return (
      <DriverManifestCard manifest={manifest} tone="danger">
        <CancellationBanner manifest={manifest} />
        <PillButton
          label={`Check out ${formatCount(onboardCount, 'rider')}`}
          size="large"
          onPress={openManifest}
        />
      </DriverManifestCard>
    );
  }
  return (
    <DriverManifestCard manifest={manifest} tone="success">
      <ManifestProgress
        manifest={manifest}
        detail={joinDetails([
          onboardCount > 0 && `${onboardCount} on board`,
          nextStopAt && `Next stop ${formatTime(nextStopAt, organization)}`,
        ])}
      />
      <SharingProblemBanner manifest={manifest} />
      <PillButton label="Resume" size="large" onPress={resumeManifest} />
    </DriverManifestCard>
  );
}
