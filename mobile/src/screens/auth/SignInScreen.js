import { signInSchema } from '@ridebell/domain';
import TextButton from '../../components/controls/TextButton';
import Banner from '../../components/feedback/Banner';
import FormEmailField from '../../components/forms/FormEmailField';
import FormIntro from '../../components/forms/FormIntro';
import FormPasswordField from '../../components/forms/FormPasswordField';
import SubmitButton from '../../components/forms/SubmitButton';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useSession } from '../../context/SessionProvider';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSignIn } from '../../hooks/useSignIn';

export default function SignInScreen({ navigation }) {
  const { isExpired } = useSession();
  const { signInWithPassword } = useSignIn();
  const form = useRequestForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signInWithPassword,
  });

  function openCodeRequest(params) {
    navigation.navigate('RequestCode', { email: form.getValues('email'), ...params });
  }

  return (
    <Screen title="Sign in" footer={<SubmitButton form={form} label="Sign in" />}>
      <ScrollContent>
        {isExpired ? (
          <Banner
            tone="info"
            title="You were signed out"
            message="Sign in again to keep getting alerts."
          />
        ) : (
          <FormIntro icon="log-in">
            Welcome back. Use your password, or a code that we email you.
          </FormIntro>
        )}
        <FormEmailField form={form} nextField="password" textContentType="username" />
        <FormPasswordField form={form} name="password" label="Password" />
        <Row isSpread wraps>
          <TextButton icon="mail-outline" label="Email me a code" onPress={openCodeRequest} />
          <TextButton
            label="Forgot password?"
            tone="neutral"
            onPress={() => openCodeRequest({ isPasswordForgotten: true })}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
