import Screen from '../../components/layout/Screen';

export default function RunManifestScreen() {
  return <Screen title="Trip" />;
}
