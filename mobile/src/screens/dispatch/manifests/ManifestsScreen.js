import IconButton from '../../../components/controls/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/lists/QueryList';
import ManifestCard from '../../../components/manifests/ManifestCard';
import { useOrganization } from '../../../context/SessionProvider';
import { useToday } from '../../../hooks/useClock';
import { useDayManifests } from '../../../hooks/useManifests';

export default function ManifestsScreen({ navigation, route }) {
  const organization = useOrganization();
  const today = useToday(organization.timeZone);
  const date = route.params?.date ?? today;
  const query = useDayManifests(date);
  const openEditor = () => navigation.navigate('ManifestEditor', { date });
  return (
    <Screen
      title="Manifests"
      actions={<IconButton icon="add" label="New manifest" onPress={openEditor} />}
    >
      <QueryList
        query={query}
        items={query.data}
        emptyState={<EmptyState icon="calendar-outline" title="No trips scheduled today" />}
        renderRow={(manifest) => (
          <ManifestCard
            manifest={manifest}
            organization={organization}
            onPress={() => navigation.navigate('ManifestDetail', { manifestId: manifest.id })}
          />
        )}
      />
    </Screen>
  );
}
