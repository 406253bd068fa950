import IconButton from '../../components/controls/IconButton';
import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';

/** Calls the provider's dispatch phone. It renders nothing for a provider without one. */
export default function CallProviderButton({ organization: { name, phone } }) {
  const { links } = useServices().adapters;
  const showToast = useToast();

  function callProvider() {
    links
      .callPhone(phone)
      .catch(() => showToast(`The call didn't start. Dial ${phone}.`, { tone: 'danger' }));
  }

  if (!phone) return null;
  return <IconButton icon="call-outline" label={`Call ${name}`} onPress={callProvider} />;
}
