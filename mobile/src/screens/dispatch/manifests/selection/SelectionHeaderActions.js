import IconButton from '../../../../components/controls/IconButton';
import TextButton from '../../../../components/controls/TextButton';
import Row from '../../../../components/layout/Row';
import { filterManifests } from '../../../../utils/manifestText';

/** "Select all" adds the manifests that match `search`. */
export default function SelectionHeaderActions({ selection, search }) {
  const { selectableManifests, selectedManifests, isSelected, selectManifests } = selection;
  const matches = filterManifests(selectableManifests, search);
  return (
    <Row>
      {matches.every(isSelected) ? (
        <TextButton label="Clear" onPress={() => selectManifests([])} />
      ) : (
        <TextButton
          label="Select all"
          onPress={() => selectManifests([...selectedManifests, ...matches])}
        />
      )}
      <IconButton icon="close" label="Stop selecting" onPress={selection.endSelection} />
    </Row>
  );
}
