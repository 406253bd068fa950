import Screen from '../../../components/layout/Screen';

export default function ManifestsScreen() {
  return <Screen title="Manifests" />;
}
