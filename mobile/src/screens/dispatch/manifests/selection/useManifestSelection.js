import { useNavigation } from '@react-navigation/native';
import { indexById, isEndedManifest } from '@ridebell/domain';
import { useMemo, useState } from 'react';

const NO_MANIFESTS = [];

/** The multiple selection among the `manifests` of `date`. A selection ends with its date. */
export function useManifestSelection(date, manifests = NO_MANIFESTS) {
  const navigation = useNavigation();
  const [selection, setSelection] = useState(null);
  const isSelecting = selection?.date === date;
  const selectableManifestById = useMemo(
    () => indexById(manifests.filter((manifest) => !isEndedManifest(manifest))),
    [manifests],
  );

  // A manifest that is cancelled meanwhile stays selected, so that a cancellation can be retried.
  const isSelected = ({ id, status }) =>
    isSelecting && selection.ids.has(id) && status !== 'completed';
  const selectedManifests = manifests.filter(isSelected);

  function selectManifests(newManifests) {
    setSelection({ date, ids: new Set(newManifests.map((manifest) => manifest.id)) });
  }

  function toggleManifest(manifest) {
    const otherManifests = selectedManifests.filter(({ id }) => id !== manifest.id);
    selectManifests(isSelected(manifest) ? otherManifests : [...otherManifests, manifest]);
  }

  /** A press opens the manifest and a long press starts a selection, during which a press toggles it. */
  function getPressableProps(manifest) {
    const isSelectable = selectableManifestById.has(manifest.id);
    if (!isSelecting) {
      return {
        onPress: () => navigation.navigate('ManifestDetail', { manifestId: manifest.id }),
        onLongPress: isSelectable ? () => selectManifests([manifest]) : undefined,
      };
    }
    return {
      accessibilityRole: 'checkbox',
      'aria-checked': isSelected(manifest),
      disabled: !isSelectable && !isSelected(manifest),
      onPress: () => toggleManifest(manifest),
      // Without a handler, releasing the long press that started the selection counts as a press.
      onLongPress: () => toggleManifest(manifest),
    };
  }

  return {
    isSelecting,
    selectableManifests: [...selectableManifestById.values()],
    selectedManifests,
    isSelected,
    selectManifests,
    endSelection: () => setSelection(null),
    getPressableProps,
  };
}
