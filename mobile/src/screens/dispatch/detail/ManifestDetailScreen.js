import Screen from '../../../components/layout/Screen';

export default function ManifestDetailScreen() {
  return <Screen title="Manifest" />;
}
