import { INVITATION_LIFETIME_DAYS, invitationSchema } from '@ridebell/domain';
import { useWatch } from 'react-hook-form';
import FormEmailField from '../../../../components/forms/FormEmailField';
import FormRadioField from '../../../../components/forms/FormRadioField';
import SubmitButton from '../../../../components/forms/SubmitButton';
import Screen from '../../../../components/layout/Screen';
import ScrollContent from '../../../../components/layout/ScrollContent';
import { useToast } from '../../../../context/ToastProvider';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useRequestForm } from '../../../../hooks/useRequestForm';
import { useCreateInvitation } from '../../../../hooks/useStaff';
import { STAFF_ROLE_OPTIONS } from '../../../../utils/roleStyles';
import DriverRecordField from './DriverRecordField';

export default function InviteStaffScreen({ navigation, route }) {
  const { mutateAsync: createInvitation } = useCreateInvitation();
  const showToast = useToast();
  const form = useRequestForm({
    schema: invitationSchema,
    defaultValues: { email: '', role: 'driver', driverId: route.params?.driverId ?? null },
    onSubmit: sendInvitation,
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const allowLeaving = useDiscardGuard(form.isDirty);

  async function sendInvitation(input) {
    await createInvitation(input);
    allowLeaving();
    navigation.goBack();
    showToast(`Invitation sent to ${input.email}`);
  }

  return (
    <Screen title="Invite staff" footer={<SubmitButton form={form} label="Send invitation" />}>
      <ScrollContent>
        <FormEmailField
          form={form}
          hint={`They get a code that works for ${INVITATION_LIFETIME_DAYS} days, with this email only.`}
          autoComplete="off"
          onSubmitEditing={undefined}
        />
        <FormRadioField form={form} name="role" label="Role" options={STAFF_ROLE_OPTIONS} />
        {role === 'driver' && <DriverRecordField form={form} />}
      </ScrollContent>
    </Screen>
  );
}
