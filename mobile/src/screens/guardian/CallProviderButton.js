import IconButton from '../../components/controls/IconButton';
import { useExternalApps } from '../../hooks/useExternalApps';

/** Calls the provider's dispatch phone. It renders nothing for a provider without one. */
export default function CallProviderButton({ organization: { name, phone } }) {
  const { callPhone } = useExternalApps();
  if (!phone) return null;
  return <IconButton icon="call-outline" label={`Call ${name}`} onPress={() => callPhone(phone)} />;
}
