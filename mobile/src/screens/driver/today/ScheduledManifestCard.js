import { useNavigation } from '@react-navigation/native';
import { isOpenStop } from '@ridebell/domain';
import Row from '../../../components/layout/Row';
import ManifestFacts from '../ManifestFacts';
import SecondaryAction from '../SecondaryAction';
import { useRecordEvents } from '../useRecordEvents';
import CompactManifestCard from './CompactManifestCard';
import DriverManifestCard from './DriverManifestCard';
import NextStopTime from './NextStopTime';

/** A manifest that can be started. `isNext` marks the one that the driver should start first. */
export default function ScheduledManifestCard({ manifest, isNext }) {
  const navigation = useNavigation();
  const recordEvents = useRecordEvents(manifest);
  const openManifest = () => navigation.navigate('RunManifest', { manifestId: manifest.id });

  async function startManifest() {
    if (await recordEvents([{ kind: 'start_manifest' }])) openManifest();
  }

  // Its stops are not on the phone yet, and Run Manifest fetches them.
  if (!manifest.stops) return <CompactManifestCard manifest={manifest} />;
  return (
    <DriverManifestCard manifest={manifest} tone={isNext ? 'accent' : undefined}>
      {isNext && (
        <NextStopTime
          label="First stop"
          stop={manifest.stops.find(isOpenStop) ?? manifest.stops[0]}
        />
      )}
      <ManifestFacts manifest={manifest} />
      <Row gap="smallGap">
        <SecondaryAction label="View stops" onPress={openManifest} />
        <SecondaryAction
          label="Start"
          icon="play"
          variant={isNext ? 'primary' : 'secondary'}
          onPress={startManifest}
        />
      </Row>
    </DriverManifestCard>
  );
}
