import { useNavigation } from '@react-navigation/native';
import { findNextStopGroup, formatCount, listStopGroups } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import ManifestProgress from '../../../components/manifests/ManifestProgress';
import { useServices } from '../../../context/ServicesProvider';
import { useLiveRun } from '../../../hooks/useDriverManifests';
import { useRunAction } from '../../../hooks/useRunAction';
import CancellationBanner from '../status/CancellationBanner';
import SharingProblemBanner from '../status/SharingProblemBanner';
import DriverManifestCard from './DriverManifestCard';
import NextStopTime from './NextStopTime';

/** A manifest in progress, or a cancelled one that still has riders on board. */
export default function ActiveManifestCard({ manifest }) {
  const navigation = useNavigation();
  const { positionPublisher } = useServices();
  const runAction = useRunAction();
  const { id: manifestId, status, onboardCount } = manifest;
  const openManifest = () => navigation.navigate('RunManifest', { manifestId });
  const { run } = useLiveRun(manifestId);
  const nextStopGroup = run && findNextStopGroup(listStopGroups(run.manifest));

  function resumeManifest() {
    runAction(() => positionPublisher.shareWithManifest(manifestId));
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
      {nextStopGroup?.isOpen && <NextStopTime label="Next stop" stop={nextStopGroup} />}
      <ManifestProgress
        manifest={manifest}
        detail={onboardCount > 0 && `${onboardCount} on board`}
      />
      <SharingProblemBanner manifest={manifest} />
      <PillButton label="Resume" size="large" onPress={resumeManifest} />
    </DriverManifestCard>
  );
}
