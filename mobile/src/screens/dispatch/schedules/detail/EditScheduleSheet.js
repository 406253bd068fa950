import { useNavigation } from '@react-navigation/native';
import { formatDate, getFirstEditableDate } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import IconLine from '../../../../components/display/IconLine';
import DateField from '../../../../components/forms/DateField';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';

/** Asks from which date an edit applies, and opens the editor. */
export default function EditScheduleSheet({ schedule, today, onClose }) {
  const navigation = useNavigation();
  const minDate = getFirstEditableDate(schedule, today);
  const [effectiveDate, setEffectiveDate] = useState(minDate);

  function openEditor() {
    onClose();
    navigation.navigate('ManifestEditor', { scheduleId: schedule.id, effectiveDate });
  }

  return (
    <ModalSheet
      title="Edit from a date"
      subtitle="To change one date only, open it under Dates."
      footer={<PillButton label={`Edit from ${formatDate(effectiveDate)}`} onPress={openEditor} />}
      onClose={onClose}
    >
      <ScrollContent>
        <DateField
          label="Changes start on"
          value={effectiveDate}
          minDate={minDate}
          maxDate={schedule.endDate}
          onChange={setEffectiveDate}
        />
        <IconLine
          icon="information-circle-outline"
          text="Earlier dates don't change. Cancellations, substitutes and dates whose stops were edited on their own are kept."
        />
      </ScrollContent>
    </ModalSheet>
  );
}
