import { useNavigation } from '@react-navigation/native';
import { isSameBoardEntry } from '@ridebell/domain';
import { memo } from 'react';
import IconLine from '../../../components/display/IconLine';
import StatusChip from '../../../components/display/StatusChip';
import Row from '../../../components/layout/Row';
import LiveProgress from '../../../components/manifests/LiveProgress';
import ManifestCard from '../../../components/manifests/ManifestCard';
import { useOrganization } from '../../../context/SessionProvider';
import { listEntryChips } from './entryStyles';

function BoardCard({ entry, isSelected }) {
  const navigation = useNavigation();
  const organization = useOrganization();
  const { manifest } = entry;
  const [mainChip, ...otherChips] = listEntryChips(entry);
  const note = manifest.cancellationNote ?? manifest.groupNote;
  return (
    <ManifestCard
      manifest={manifest}
      organization={organization}
      statusStyle={mainChip}
      icon={isSelected ? 'locate' : 'bus'}
      tone={isSelected ? 'accent' : undefined}
      aria-selected={isSelected}
      onPress={() => navigation.navigate('ManifestDetail', { manifestId: manifest.id })}
    >
      {otherChips.length > 0 && (
        <Row gap="smallGap" wraps>
          {otherChips.map((chip) => (
            <StatusChip key={chip.label} {...chip} />
          ))}
        </Row>
      )}
      {Boolean(note) && <IconLine icon="chatbubble-outline" text={note} />}
      <LiveProgress entry={entry} tone={mainChip.tone} />
    </ManifestCard>
  );
}

function arePropsEqual(previous, next) {
  return previous.isSelected === next.isSelected && isSameBoardEntry(previous.entry, next.entry);
}

export default memo(BoardCard, arePropsEqual);
