import { hasCoordinates, isRepeatingPlan } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/controls/IconButton';
import Column from '../../../components/layout/Column';
import Screen from '../../../components/layout/Screen';
import EditorSheet from './EditorSheet';
import PlanFields from './fields/PlanFields';
import EditorFooter from './saving/EditorFooter';
import { usePlanSaving } from './saving/usePlanSaving';
import StopList from './stops/StopList';
import { usePlanEditor } from './usePlanEditor';

export default function PlanEditor({ source, getTitle, onReload }) {
  const editor = usePlanEditor(source);
  const saving = usePlanSaving(editor);
  const { plan, openSheet } = editor;
  const mapButton = plan.stops.some((stop) => hasCoordinates(stop.place)) && (
    <IconButton icon="map-outline" label="Show map" onPress={() => openSheet('map')} />
  );

  return (
    <Screen
      title={getTitle(isRepeatingPlan(plan))}
      actions={mapButton}
      footer={<EditorFooter editor={editor} saving={saving} />}
    >
      <Column fills style={saving.isPending && styles.locked}>
        <StopList editor={editor} header={<PlanFields editor={editor} />} />
      </Column>
      <EditorSheet editor={editor} saving={saving} onReload={onReload} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // An edit during a save would be lost when the screen closes.
  locked: { pointerEvents: 'none' },
});
