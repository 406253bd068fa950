import { useNavigation } from '@react-navigation/native';
import IconLine from '../../../components/display/IconLine';
import DriverManifestCard from './DriverManifestCard';

export default function CompactManifestCard({ manifest }) {
  const navigation = useNavigation();
  const { id: manifestId, cancellationNote } = manifest;
  return (
    <DriverManifestCard
      manifest={manifest}
      onPress={() => navigation.navigate('RunManifest', { manifestId })}
    >
      {Boolean(cancellationNote) && <IconLine icon="chatbubble-outline" text={cancellationNote} />}
    </DriverManifestCard>
  );
}
