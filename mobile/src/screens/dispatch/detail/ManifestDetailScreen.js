import QueryStatus, { getVisibleData } from '../../../components/feedback/QueryStatus';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useLiveManifest } from '../../../hooks/useManifests';
import ManifestDetail from './ManifestDetail';

/** The route takes `{ manifestId }`. */
export default function ManifestDetailScreen({ route }) {
  const query = useLiveManifest(route.params.manifestId);
  const manifest = getVisibleData(query);
  if (manifest) return <ManifestDetail key={manifest.id} manifest={manifest} query={query} />;
  return (
    <Screen title="Manifest">
      <ScrollContent>
        <QueryStatus query={query} />
      </ScrollContent>
    </Screen>
  );
}
