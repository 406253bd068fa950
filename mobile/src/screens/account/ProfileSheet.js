import { profileSchema } from '@ridebell/domain';
import DisplayNameField from '../../components/account/DisplayNameField';
import FormTextField from '../../components/forms/FormTextField';
import SubmitButton from '../../components/forms/SubmitButton';
import ScrollContent from '../../components/layout/ScrollContent';
import ModalSheet from '../../components/sheets/ModalSheet';
import { useSession } from '../../context/SessionProvider';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';

export default function ProfileSheet({ onClose }) {
  const { displayName, phone } = useSession().user;
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useRequestForm({
    schema: profileSchema,
    defaultValues: { displayName, phone: phone ?? '' },
    async onSubmit(profile) {
      await updateProfile(profile);
      onClose();
    },
  });

  return (
    <ModalSheet
      title="Edit profile"
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Save" />}
      onClose={onClose}
    >
      <ScrollContent>
        <DisplayNameField form={form} nextField="phone" />
        <FormTextField
          form={form}
          name="phone"
          label="Phone"
          hint="Optional. Dispatch can call you on this number."
          keyboardType="phone-pad"
          autoComplete="tel"
        />
      </ScrollContent>
    </ModalSheet>
  );
}
