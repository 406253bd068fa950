import {
  getLocalDate,
  getLocalTime,
  LIMITS,
  reportedEventSchema,
  resolveReportedEvents,
} from '@ridebell/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import TimeZoneNotice from '../../../../components/display/TimeZoneNotice';
import DateField from '../../../../components/forms/DateField';
import FormTextField from '../../../../components/forms/FormTextField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import TimeField from '../../../../components/forms/TimeField';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useToast } from '../../../../context/ToastProvider';
import { getCurrentInstant } from '../../../../hooks/useClock';
import { useSendDispatchEvents } from '../../../../hooks/useManifestDetail';
import { useRequestForm } from '../../../../hooks/useRequestForm';
import { formatEventLabel, formatEventRiders } from '../../../../utils/stopText';
import EventCautions from './EventCautions';

/** Records an `action` for a driver whose phone is down, with the time at which it happened. */
export default function ReportedEventSheet({ manifest, action, onClose }) {
  const organization = useOrganization();
  const showToast = useToast();
  const eventSending = useSendDispatchEvents(manifest.id);
  const [openedAt] = useState(getCurrentInstant);
  const { timeZone, timeFormat } = organization;
  const today = getLocalDate(openedAt, timeZone);
  const [event] = action.events;
  const label = formatEventLabel(event);

  const form = useRequestForm({
    schema: reportedEventSchema,
    defaultValues: { date: today, localTime: getLocalTime(openedAt, timeZone), note: '' },
    async onSubmit(values) {
      const context = { organization, now: getCurrentInstant() };
      const result = resolveReportedEvents(manifest, action.events, values, context);
      if (result.errorMessage) throw new Error(result.errorMessage);
      await eventSending.mutateAsync(result.events);
      onClose();
      showToast(event.groupStatus ? 'Status recorded' : `${label} recorded`);
    },
  });
  const [date, localTime] = useWatch({ control: form.control, name: ['date', 'localTime'] });
  const setField = (name, value) => form.setValue(name, value, { shouldDirty: true });

  return (
    <ModalSheet
      title={label}
      subtitle={formatEventRiders(manifest, action.events) || `For ${manifest.driver.name}`}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Record" />}
      onClose={onClose}
    >
      <ScrollContent>
        {manifest.date < today && (
          <DateField
            label="Date it happened"
            value={date}
            maxDate={today}
            onChange={(value) => setField('date', value)}
          />
        )}
        <TimeField
          label="Time it happened"
          hint="Linked guardians are alerted with this time."
          value={localTime}
          timeFormat={timeFormat}
          onChange={(value) => setField('localTime', value)}
        />
        <TimeZoneNotice timeZone={timeZone} />
        <EventCautions manifest={manifest} action={action} values={{ date, localTime }} />
        {Boolean(event.groupStatus) && (
          <FormTextField
            form={form}
            name="note"
            label={event.groupStatus === 'other' ? 'Note' : 'Note (optional)'}
            hint={`Sent with the alert. Up to ${LIMITS.eventNoteLength} characters.`}
            maxLength={LIMITS.eventNoteLength}
            multiline
          />
        )}
      </ScrollContent>
    </ModalSheet>
  );
}
