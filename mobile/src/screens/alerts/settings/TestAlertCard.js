import { useState } from 'react';
import PillButton from '../../../components/controls/PillButton';
import AppText from '../../../components/display/AppText';
import Banner from '../../../components/feedback/Banner';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Card from '../../../components/layout/Card';
import { useSendTestAlert } from '../../../hooks/useAlerts';
import { usePushRegistration } from '../../../hooks/usePushRegistration';
import { describeTestResult } from './testAlertResult';

export default function TestAlertCard() {
  const pushRegistration = usePushRegistration();
  const { mutate, error, isPending } = useSendTestAlert();
  const [result, setResult] = useState(null);

  function sendTestAlert() {
    setResult(null);
    mutate(undefined, {
      onSuccess: (testAlert) => setResult(describeTestResult(testAlert, pushRegistration)),
    });
  }

  return (
    <Card>
      <AppText tone="neutral">
        Every alert is listed under Alerts. Check that notifications reach this phone too.
      </AppText>
      <PillButton
        label="Send a test alert"
        icon="paper-plane-outline"
        variant="secondary"
        size="small"
        isBusy={isPending}
        onPress={sendTestAlert}
      />
      <ErrorBanner error={error} />
      {result && <Banner {...result} />}
    </Card>
  );
}
