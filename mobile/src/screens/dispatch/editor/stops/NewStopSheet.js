import { STOP_TYPES } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import SelectorRow from '../../../../components/forms/SelectorRow';
import Column from '../../../../components/layout/Column';
import ScrollContent from '../../../../components/layout/ScrollContent';
import RecordPickerSheet from '../../../../components/records/RecordPickerSheet';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { STOP_TYPE_STYLES } from '../../../../utils/statusStyles';
import StopPlaceField from './StopPlaceField';
import StopTimeFields from './StopTimeFields';
import { useNewStop } from './useNewStop';

const TYPE_OPTIONS = STOP_TYPES.map((value) => ({ value, label: STOP_TYPE_STYLES[value].label }));

export default function NewStopSheet({ editor, onClose }) {
  const { plan, changePlan } = editor;
  const { stop, hasChoices, changeStop } = useNewStop(editor);
  const [isRiderPickerOpen, setIsRiderPickerOpen] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const needsRider = plan.kind === 'individual';

  function addStop() {
    if (!stop.place || (needsRider && !stop.rider)) {
      setShowsErrors(true);
      return;
    }
    changePlan({ stops: [...plan.stops, stop] });
    onClose();
  }

  return (
    <ModalSheet
      title="New stop"
      hasUnsavedChanges={hasChoices}
      footer={<PillButton label="Add stop" onPress={addStop} />}
      onClose={onClose}
    >
      <UnderlineTabs
        options={TYPE_OPTIONS}
        value={stop.type}
        onChange={(type) => changeStop({ type })}
      />
      <ScrollContent>
        <Column gap="smallGap">
          {needsRider && (
            <SelectorRow
              icon="person"
              label="Rider"
              value={stop.rider?.name}
              error={showsErrors && !stop.rider && 'Choose a rider'}
              onPress={() => setIsRiderPickerOpen(true)}
            />
          )}
          <StopPlaceField
            stop={stop}
            error={showsErrors && !stop.place && 'Choose a place'}
            onChange={(place) => changeStop({ place })}
          />
          <StopTimeFields
            editor={editor}
            scheduledAt={stop.scheduledAt}
            onChange={(scheduledAt) => changeStop({ scheduledAt })}
          />
        </Column>
      </ScrollContent>
      {isRiderPickerOpen && (
        <RecordPickerSheet
          recordType="rider"
          title="Rider"
          selectedId={stop.riderId}
          onChange={(rider) => changeStop({ rider })}
          onClose={() => setIsRiderPickerOpen(false)}
        />
      )}
    </ModalSheet>
  );
}
