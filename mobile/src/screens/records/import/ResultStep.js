import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@ridebell/domain';
import ShortcutCard from '../../../components/display/ShortcutCard';
import EmptyState from '../../../components/feedback/EmptyState';
import ScrollContent from '../../../components/layout/ScrollContent';
import OverloadedManifestsCard from '../rider/OverloadedManifestsCard';
import ImportCounts from './ImportCounts';

export default function ResultStep({ steps: { report } }) {
  const navigation = useNavigation();
  const { rowCount, needsPinCount, addressChangedCount, overloadedManifests } = report;

  function openMovedRiders() {
    const params = { recordType: 'rider', filter: 'address_changed' };
    navigation.navigate('Tabs', { screen: 'Records', params }, { pop: true });
  }

  return (
    <ScrollContent>
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={`${formatCount(rowCount, 'rider')} imported`}
        message={
          needsPinCount > 0
            ? 'Next, set the map pins. One pin serves every rider at an address.'
            : 'They are ready for manifests and schedules.'
        }
      />
      <ImportCounts report={report} />
      <OverloadedManifestsCard manifests={overloadedManifests} />
      {addressChangedCount > 0 && (
        <ShortcutCard
          icon="swap-horizontal"
          title={`${formatCount(addressChangedCount, 'rider has', 'riders have')} moved`}
          subtitle="Their future stops are still at the old place"
          onPress={openMovedRiders}
        />
      )}
    </ScrollContent>
  );
}
