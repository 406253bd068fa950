import { absenceInputSchema, formatDateRange, LIMITS } from '@ridebell/domain';
import { useController } from 'react-hook-form';
import IconLine from '../../../components/display/IconLine';
import DateRangeFields from '../../../components/forms/DateRangeFields';
import SubmitButton from '../../../components/forms/SubmitButton';
import ScrollContent from '../../../components/layout/ScrollContent';
import ModalSheet from '../../../components/sheets/ModalSheet';
import { useToast } from '../../../context/ToastProvider';
import { useToday } from '../../../hooks/useClock';
import { useCreationId } from '../../../hooks/useCreationId';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useCreateAbsence } from '../../../hooks/useRiderTrips';
import { formatPossessive } from '../../../utils/riderText';

/** Marks a rider as not riding for a date range, which starts as `initialDate` or else today. */
export default function AbsenceSheet({ rider, initialDate, onClose }) {
  const showToast = useToast();
  const id = useCreationId();
  const today = useToday(rider.organization.timeZone);
  const createAbsence = useCreateAbsence(rider.id);
  const form = useRequestForm({
    schema: absenceInputSchema,
    defaultValues: { startDate: initialDate ?? today, endDate: initialDate ?? today },
    async onSubmit(dates) {
      const { startDate, endDate } = await createAbsence.mutateAsync({ ...dates, id });
      onClose();
      showToast(`Marked as not riding ${formatDateRange(startDate, endDate)}`);
    },
  });
  const start = useController({ control: form.control, name: 'startDate' });
  const end = useController({ control: form.control, name: 'endDate' });

  function changeRange({ startDate, endDate }) {
    start.field.onChange(startDate);
    end.field.onChange(endDate);
  }

  return (
    <ModalSheet
      title="Days not riding"
      subtitle={`${formatPossessive(rider)} pickups on these days will be cancelled, including any booked later.`}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Mark as not riding" />}
      onClose={onClose}
    >
      <ScrollContent>
        <DateRangeFields
          isStacked
          range={{ startDate: start.field.value, endDate: end.field.value }}
          minDate={today}
          maxDateCount={LIMITS.scheduleDays}
          error={(start.fieldState.error ?? end.fieldState.error)?.message}
          onChange={changeRange}
        />
        <IconLine
          icon="information-circle-outline"
          text="You can undo this for each trip until it starts. Group trips are not changed."
        />
      </ScrollContent>
    </ModalSheet>
  );
}
