import { useNavigation } from '@react-navigation/native';
import { formatCount, sortBy } from '@ridebell/domain';
import PillButton from '../../../../components/controls/PillButton';
import Banner from '../../../../components/feedback/Banner';
import ItemList from '../../../../components/lists/ItemList';
import ManifestSummaryRow from '../../../../components/manifests/ManifestSummaryRow';
import ModalSheet from '../../../../components/sheets/ModalSheet';

/** The result of reopening, with the drafts first. A draft opens in the editor. */
export default function RestoredTripsSheet({ manifests, datesText, onClose }) {
  const navigation = useNavigation();
  const sortedManifests = sortBy(manifests, (manifest) => manifest.firstStopAt ?? manifest.date);
  const drafts = sortedManifests.filter((manifest) => manifest.status === 'draft');
  const otherManifests = sortedManifests.filter((manifest) => manifest.status !== 'draft');

  function openManifest({ id, status }) {
    onClose();
    navigation.navigate(status === 'draft' ? 'ManifestEditor' : 'ManifestDetail', {
      manifestId: id,
    });
  }

  const draftBanner = (
    <Banner
      tone="accent"
      title={formatCount(drafts.length, 'trip is a draft', 'trips are drafts')}
      message="A draft doesn't run until you finish it. It stays under Needs attention."
    />
  );

  return (
    <ModalSheet
      title={`${formatCount(manifests.length, 'trip')} restored`}
      subtitle={`Reopened ${datesText}`}
      footer={<PillButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <ItemList
        items={[...drafts, ...otherManifests]}
        header={drafts.length > 0 ? draftBanner : null}
        renderRow={(manifest) => (
          <ManifestSummaryRow manifest={manifest} onPress={() => openManifest(manifest)} />
        )}
      />
    </ModalSheet>
  );
}
