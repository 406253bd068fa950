import { INVITE_CODE_LENGTH, linkRequestSchema } from '@ridebell/domain';
import { useEffect } from 'react';
import FormRadioField from '../../../components/forms/FormRadioField';
import FormTextField from '../../../components/forms/FormTextField';
import SubmitButton from '../../../components/forms/SubmitButton';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useSession } from '../../../context/SessionProvider';
import { useRequestLink } from '../../../hooks/useAccount';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { ROLE_STYLES } from '../../../utils/roleStyles';
import CodeField from './CodeField';

const ROLE_OPTIONS = [
  { ...ROLE_STYLES.guardian, value: 'guardian', description: 'A parent or caregiver of the rider' },
  { ...ROLE_STYLES.rider, value: 'rider', description: 'I take the trips myself' },
];

export default function LinkOrganizationScreen({ navigation, route }) {
  const givenCode = route.params?.inviteCode ?? '';
  const { user, membership } = useSession();
  const { mutateAsync: requestLink } = useRequestLink();
  const form = useRequestForm({
    schema: linkRequestSchema,
    defaultValues: { inviteCode: givenCode, role: 'guardian', riderName: '' },
    onSubmit: sendRequest,
  });
  const allowLeaving = useDiscardGuard(form.isDirty);
  const { getValues, setValue } = form;

  // An invite URL can be opened while this screen is on top.
  useEffect(() => {
    setValue('inviteCode', givenCode);
  }, [givenCode, setValue]);

  async function sendRequest(input) {
    await requestLink(input);
    allowLeaving();
    navigation.popTo(membership ? 'Waiting' : 'GetStarted', { inviteCode: input.inviteCode });
  }

  function suggestRiderName(role) {
    const riderName = getValues('riderName');
    if (role === 'rider' && !riderName)
      setValue('riderName', user.displayName, { shouldValidate: true });
    if (role === 'guardian' && riderName === user.displayName) setValue('riderName', '');
  }

  return (
    <Screen title="Link a provider" footer={<SubmitButton form={form} label="Send request" />}>
      <ScrollContent>
        <CodeField
          form={form}
          name="inviteCode"
          label="Invite code"
          hint={`${INVITE_CODE_LENGTH} characters, from your school or transport provider.`}
          nextField="riderName"
        />
        <FormRadioField
          form={form}
          name="role"
          label="I am the"
          options={ROLE_OPTIONS}
          onChange={suggestRiderName}
        />
        <FormTextField
          form={form}
          name="riderName"
          label="Rider's name"
          hint="The full name that the provider has on file."
          autoCapitalize="words"
          autoCorrect={false}
        />
      </ScrollContent>
    </Screen>
  );
}
