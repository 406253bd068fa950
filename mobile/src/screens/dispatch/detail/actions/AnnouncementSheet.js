import { announcementSchema, formatCount, LIMITS, memoizeFunction } from '@ridebell/domain';
import { useState } from 'react';
import FormTextField from '../../../../components/forms/FormTextField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useServices } from '../../../../context/ServicesProvider';
import { useToast } from '../../../../context/ToastProvider';
import { useSendAnnouncement } from '../../../../hooks/useManifestDetail';
import { useRequestForm } from '../../../../hooks/useRequestForm';

export default function AnnouncementSheet({ manifest, onClose }) {
  const { adapters } = useServices();
  const showToast = useToast();
  const sending = useSendAnnouncement(manifest.id);
  // The server sends each id once. A retry must keep its id, and a reworded message needs a new one.
  const [getMessageId] = useState(() => memoizeFunction(() => adapters.createId()));

  const form = useRequestForm({
    schema: announcementSchema,
    defaultValues: { message: '' },
    async onSubmit({ message }) {
      const { recipientCount } = await sending.mutateAsync({ id: getMessageId(message), message });
      if (recipientCount === 0) {
        throw new Error('Not sent. Nobody on this trip can get alerts in Ridebell.');
      }
      onClose();
      showToast(`Sent to ${formatCount(recipientCount, 'person', 'people')}`);
    },
  });
  return (
    <ModalSheet
      title="Announcement"
      subtitle="Goes to the driver and to everyone linked to this trip's riders."
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Send" icon="megaphone" />}
      onClose={onClose}
    >
      <ScrollContent>
        <FormTextField
          form={form}
          name="message"
          label="Message"
          hint={`Every family reads it, so name no rider. Up to ${LIMITS.announcementLength} characters.`}
          maxLength={LIMITS.announcementLength}
          multiline
        />
      </ScrollContent>
    </ModalSheet>
  );
}
