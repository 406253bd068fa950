import { closureInputSchema, formatDateRange, LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import DateRangeFields from '../../../../components/forms/DateRangeFields';
import FormTextField from '../../../../components/forms/FormTextField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useToast } from '../../../../context/ToastProvider';
import { useToday } from '../../../../hooks/useClock';
import { useCreateClosure } from '../../../../hooks/useClosures';
import { useCreationId } from '../../../../hooks/useCreationId';
import { useRequestForm } from '../../../../hooks/useRequestForm';
import ClosureConfirmationSheet from './ClosureConfirmationSheet';

/** Closes a date or a range. If that cancels trips, a confirmation lists them and submits again. */
export default function NewClosureSheet({ initialDate, onClose }) {
  const today = useToday(useOrganization().timeZone);
  const showToast = useToast();
  const id = useCreationId();
  const creation = useCreateClosure();
  const [confirmation, setConfirmation] = useState(null);
  const defaultDate = initialDate && initialDate > today ? initialDate : today;

  async function createClosure(values) {
    try {
      await creation.mutateAsync({ ...values, id, confirm: confirmation !== null });
    } catch (error) {
      const needsConfirmation = error.code === 'confirmation_required';
      // Any other refusal returns to the form, which shows it.
      if (!error.isRetryable) setConfirmation(needsConfirmation ? error.details : null);
      if (needsConfirmation) return;
      throw error;
    }
    onClose();
    showToast(`Closed ${formatDateRange(values.date, values.endDate)}`);
  }

  const form = useRequestForm({
    schema: closureInputSchema,
    defaultValues: { date: defaultDate, endDate: defaultDate, note: '' },
    onSubmit: createClosure,
  });
  const start = useController({ control: form.control, name: 'date' });
  const end = useController({ control: form.control, name: 'endDate' });
  const range = { startDate: start.field.value, endDate: end.field.value };

  function changeRange({ startDate, endDate }) {
    start.field.onChange(startDate);
    end.field.onChange(endDate);
  }

  if (confirmation) {
    return (
      <ClosureConfirmationSheet
        form={form}
        range={range}
        {...confirmation}
        onClose={() => setConfirmation(null)}
      />
    );
  }
  return (
    <ModalSheet
      title="New closure"
      subtitle="You confirm any trips that it cancels."
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Add closure" />}
      onClose={onClose}
    >
      <ScrollContent>
        <DateRangeFields
          range={range}
          minDate={today}
          maxDateCount={LIMITS.closureDays}
          error={(start.fieldState.error ?? end.fieldState.error)?.message}
          onChange={changeRange}
        />
        <FormTextField
          form={form}
          name="note"
          label="Note (optional)"
          placeholder="Snow day"
          hint="Drivers, guardians and riders read it in the alert."
          autoComplete="off"
        />
      </ScrollContent>
    </ModalSheet>
  );
}
