import { passwordChangeSchema } from '@ridebell/domain';
import NewPasswordField from '../../components/account/NewPasswordField';
import FormPasswordField from '../../components/forms/FormPasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import ScrollContent from '../../components/layout/ScrollContent';
import ModalSheet from '../../components/sheets/ModalSheet';
import { useSession } from '../../context/SessionProvider';
import { useToast } from '../../context/ToastProvider';
import { useChangePassword } from '../../hooks/useAccount';
import { useRequestForm } from '../../hooks/useRequestForm';

export default function PasswordSheet({ title, onClose }) {
  const { hasPassword } = useSession().user;
  const showToast = useToast();
  const { mutateAsync: changePassword } = useChangePassword();
  const form = useRequestForm({
    schema: passwordChangeSchema,
    defaultValues: hasPassword ? { currentPassword: '', password: '' } : { password: '' },
    async onSubmit(input) {
      await changePassword(input);
      onClose();
      showToast('Password saved');
    },
  });

  return (
    <ModalSheet
      title={title}
      subtitle="This signs you out on your other phones."
      hasUnsavedChanges={form.isDirty}
      footer={<SubmitButton form={form} label="Save password" />}
      onClose={onClose}
    >
      <ScrollContent>
        {hasPassword && (
          <FormPasswordField
            form={form}
            name="currentPassword"
            label="Current password"
            hint="Forgot it? Sign out, then tap “Forgot password?”"
            nextField="password"
          />
        )}
        <NewPasswordField form={form} />
      </ScrollContent>
    </ModalSheet>
  );
}
