import { formatTimeRange, planShiftSchema, shiftStops } from '@ridebell/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import UnderlineTabs from '../../../../components/controls/UnderlineTabs';
import FormTextField from '../../../../components/forms/FormTextField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useRequestForm } from '../../../../hooks/useRequestForm';
import { SHIFT_SIGN_OPTIONS } from '../../../../utils/manifestText';

export default function ShiftSheet({ editor, onClose }) {
  const { plan, organization, validation, changePlan } = editor;
  const [sign, setSign] = useState(1);
  const form = useRequestForm({
    schema: planShiftSchema,
    defaultValues: { minutes: '10' },
    onSubmit({ minutes }) {
      changePlan({ stops: shiftStops(plan.stops, sign * minutes) });
      onClose();
    },
  });
  const { data: shift } = planShiftSchema.safeParse(useWatch({ control: form.control }));

  function formatShiftedTimes(minutes) {
    const { stops } = validation;
    const [firstStop, lastStop] = shiftStops([stops[0], stops.at(-1)], minutes);
    return formatTimeRange(firstStop.scheduledAt, lastStop.scheduledAt, organization);
  }

  return (
    <ModalSheet
      title="Shift times"
      subtitle={`The trip now runs ${formatShiftedTimes(0)}`}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Shift all times" />}
      onClose={onClose}
    >
      <UnderlineTabs options={SHIFT_SIGN_OPTIONS} value={sign} onChange={setSign} />
      <ScrollContent>
        <FormTextField
          form={form}
          name="minutes"
          label="Minutes"
          keyboardType="number-pad"
          autoComplete="off"
          selectTextOnFocus
          hint={shift && `It will run ${formatShiftedTimes(sign * shift.minutes)}`}
        />
      </ScrollContent>
    </ModalSheet>
  );
}
