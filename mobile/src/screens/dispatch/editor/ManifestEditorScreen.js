import Screen from '../../../components/layout/Screen';

export default function ManifestEditorScreen() {
  return <Screen title="New manifest" />;
}
