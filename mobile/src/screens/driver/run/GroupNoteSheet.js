import { eventNoteSchema, LIMITS } from '@ridebell/domain';
import { z } from 'zod';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import ScrollContent from '../../../components/layout/ScrollContent';
import ModalSheet from '../../../components/sheets/ModalSheet';
import { useRequestForm } from '../../../hooks/useRequestForm';

const FORMS = {
  other: {
    title: 'What happened?',
    subtitle: 'Dispatch, riders and guardians will read it.',
    label: 'Note',
    button: { label: 'Send update' },
    schema: z.object({
      note: eventNoteSchema.refine(Boolean, 'Add a note that says what happened.'),
    }),
  },
  cancelled: {
    title: 'Cancel this trip?',
    subtitle: "Dispatch and everyone who follows it are alerted. This can't be undone.",
    label: 'Reason (optional)',
    button: { label: 'Cancel trip', variant: 'danger' },
    schema: z.object({ note: eventNoteSchema }),
  },
};

/** Takes the note of the status 'other' or 'cancelled'. `onSubmit(note)` resolves to whether it was saved. */
export default function GroupNoteSheet({ groupStatus, onSubmit, onClose }) {
  const { title, subtitle, label, button, schema } = FORMS[groupStatus];
  const form = useRequestForm({
    schema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      if (await onSubmit(note)) onClose();
    },
  });
  return (
    <ModalSheet
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} size="large" {...button} />}
      onClose={onClose}
    >
      <ScrollContent>
        <FormTextField
          form={form}
          name="note"
          label={label}
          hint={`Up to ${LIMITS.eventNoteLength} characters`}
          maxLength={LIMITS.eventNoteLength}
          multiline
        />
      </ScrollContent>
    </ModalSheet>
  );
}
