import { useServices } from '../../context/ServicesProvider';
import { useToast } from '../../context/ToastProvider';
import TextButton from '../controls/TextButton';

/** Copies an address, so that the user can look up its coordinates in a maps app. */
export default function CopyAddressButton({ address }) {
  const { device } = useServices().adapters;
  const showToast = useToast();

  function copyAddress() {
    device.copyText(address).then(
      () => showToast('Copied. Find it in your maps app, and paste its coordinates here.'),
      () => showToast("The address couldn't be copied", { tone: 'danger' }),
    );
  }

  return <TextButton label="Copy address" icon="copy-outline" onPress={copyAddress} />;
}
